import type { Endpoints } from '../endpoint';

export const passwordResetsApi = {} as const satisfies Endpoints;
