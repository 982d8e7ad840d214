import type { Endpoints } from '../endpoint';

export const servicesApi = {} as const satisfies Endpoints;
