import type { Endpoints } from '../endpoint';

export const invitationsApi = {} as const satisfies Endpoints;
