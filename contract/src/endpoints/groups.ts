import type { Endpoints } from '../endpoint';

export const groupsApi = {} as const satisfies Endpoints;
