import type { Endpoints } from '../endpoint';

export const callsApi = {} as const satisfies Endpoints;
