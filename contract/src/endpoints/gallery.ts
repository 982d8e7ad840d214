import type { Endpoints } from '../endpoint';

export const galleryApi = {} as const satisfies Endpoints;
