import type { Endpoints } from '../endpoint';

export const newsApi = {} as const satisfies Endpoints;
