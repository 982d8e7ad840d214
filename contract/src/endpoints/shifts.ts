import type { Endpoints } from '../endpoint';

export const shiftsApi = {} as const satisfies Endpoints;
