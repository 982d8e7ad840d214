import type { Endpoints } from '../endpoint';

export const archiveApi = {} as const satisfies Endpoints;
