import type { Endpoints } from '../endpoint';

export const mealsApi = {} as const satisfies Endpoints;
