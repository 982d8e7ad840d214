import type { Endpoints } from '../endpoint';

export const membersApi = {} as const satisfies Endpoints;
