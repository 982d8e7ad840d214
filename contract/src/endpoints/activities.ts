import type { Endpoints } from '../endpoint';

export const activitiesApi = {} as const satisfies Endpoints;
