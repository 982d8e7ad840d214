import type { Endpoints } from '../endpoint';

export const bookingsApi = {} as const satisfies Endpoints;
