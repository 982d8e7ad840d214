import type { Endpoints } from '../endpoint';

export const mediaApi = {} as const satisfies Endpoints;
