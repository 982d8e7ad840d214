import type { Endpoints } from '../endpoint';

export const unreadApi = {} as const satisfies Endpoints;
