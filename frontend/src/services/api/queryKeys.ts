import { api, type Endpoint, type Endpoints } from '@dagsro/contract';
import type { QueryKey } from '@tanstack/react-query';

const getEndpointName = ({ method, path }: Endpoint) => `${method} ${path}`;

const ALL_ENDPOINTS = Object.values<Endpoints>(api).flatMap((subject) => Object.values(subject));
const ENDPOINTS_BY_NAME = new Map<unknown, Endpoint>(
  ALL_ENDPOINTS.map((endpoint) => [getEndpointName(endpoint), endpoint]),
);

/** Without `input`, the key is a prefix that matches every query of `endpoint`. */
export function buildQueryKey(endpoint: Endpoint, input?: object, variant?: 'paged' | 'allPages'): QueryKey {
  return [getEndpointName(endpoint), input, variant].filter((part) => part !== undefined);
}

export function parseQueryKey([name, input, variant]: QueryKey) {
  return {
    endpoint: ENDPOINTS_BY_NAME.get(name),
    input: (input ?? {}) as Record<string, unknown>,
    isPaged: variant === 'paged',
  };
}
