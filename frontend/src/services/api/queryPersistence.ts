import { api, DAY_MS, type Endpoint } from '@dagsro/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';
import { isRefusal } from './ApiError';
import { buildQueryKey, parseQueryKey } from './queryKeys';

/** The endpoints persisted for offline use, highest priority first. */
const PERSISTED_ENDPOINTS: Endpoint[] = [
  api.auth.me,
  api.myDay.week,
  api.myDay.day,
  api.overview.get,
  api.overview.listAppointments,
  api.meals.list,
  api.activities.list,
  api.shifts.list,
  api.news.list,
  api.groups.list,
  api.groups.get,
  api.groups.listMessages,
  api.unread.list,
];

const MAX_AGE_MS = 14 * DAY_MS;
const STORAGE_KEY = 'dagsro.queries';
/** AsyncStorage on Android cannot read an entry larger than about 2 MB. */
const MAX_SERIALIZED_LENGTH = 1_700_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** The index in PERSISTED_ENDPOINTS, or -1 for a query that is not persisted. */
function getPriorityIndex(queryKey: QueryKey): number {
  const { endpoint } = parseQueryKey(queryKey);
  return endpoint ? PERSISTED_ENDPOINTS.indexOf(endpoint) : -1;
}

function compareByPriority(a: PersistedQuery, b: PersistedQuery): number {
  return (
    getPriorityIndex(a.queryKey) - getPriorityIndex(b.queryKey) ||
    b.state.dataUpdatedAt - a.state.dataUpdatedAt
  );
}

function replaceQueries(client: PersistedClient, queries: PersistedQuery[]): PersistedClient {
  return { ...client, clientState: { mutations: [], queries } };
}

/** Serializes the queries that fit, each marked as invalidated so that it refetches after a restore. */
function serializeCache(client: PersistedClient): string {
  const queries: PersistedQuery[] = [];
  let remainingLength = MAX_SERIALIZED_LENGTH;
  for (const query of [...client.clientState.queries].sort(compareByPriority)) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    remainingLength -= length;
    queries.push({
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    });
  }
  return JSON.stringify(replaceQueries(client, queries));
}

/** False for an expired query, and for data that does not match this app version's reply schema. */
function isRestorable({ queryKey, state }: PersistedQuery): boolean {
  const { endpoint, isPaged } = parseQueryKey(queryKey);
  if (!endpoint || state.dataUpdatedAt < Date.now() - MAX_AGE_MS) return false;
  const schema = isPaged ? z.object({ pages: z.array(endpoint.reply) }) : endpoint.reply;
  return schema.safeParse(state.data).success;
}

function deserializeCache(json: string): PersistedClient {
  const client = JSON.parse(json) as PersistedClient;
  return replaceQueries(client, client.clientState.queries.filter(isRestorable));
}

/** The library's default drops a query after a failed refetch, which is when its data is needed. */
function shouldDehydrateQuery({ queryKey, state }: Query): boolean {
  return getPriorityIndex(queryKey) >= 0 && state.data !== undefined && !isRefusal(state.error);
}

/** Restores `queryClient` from AsyncStorage, then persists its changes until `signal` aborts. */
export async function persistQueries(
  queryClient: QueryClient,
  signal: AbortSignal,
  onCorruptCache: () => void,
): Promise<void> {
  for (const endpoint of PERSISTED_ENDPOINTS)
    queryClient.setQueryDefaults(buildQueryKey(endpoint), { gcTime: MAX_AGE_MS });
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    serialize: serializeCache,
    deserialize: deserializeCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can arrive after sign-out has cleared the storage.
      setItem: (key, value) => (signal.aborted ? undefined : AsyncStorage.setItem(key, value)),
    },
  });
  await persistQueryClientRestore({ queryClient, persister, maxAge: MAX_AGE_MS }).catch(onCorruptCache);
  const unsubscribe = persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: { shouldDehydrateQuery },
  });
  signal.addEventListener('abort', unsubscribe);
}

export const clearPersistedQueries = () => AsyncStorage.removeItem(STORAGE_KEY);
