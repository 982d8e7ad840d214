import type { Endpoints } from '../endpoint';

export const devicesApi = {} as const satisfies Endpoints;
