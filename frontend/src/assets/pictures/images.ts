// Written by `npm run pictures`. Do not edit.
import type { PictureKey } from '@dagsro/contract';
import * as images from './png';

export const PICTURE_IMAGES: Record<PictureKey, number | string> = images;
