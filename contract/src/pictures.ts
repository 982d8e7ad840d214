import { z } from 'zod';
import { imagePath } from './fields';

/** Stored in rows, so a key is never renamed or removed. */
export const PICTURE_KEYS = ['appointment', 'task', 'meal', 'activity', 'booking'] as const;
export type PictureKey = (typeof PICTURE_KEYS)[number];

/** A bundled picture's key, or the path of an uploaded photo. */
export const picture = z.union([z.enum(PICTURE_KEYS), imagePath]);
