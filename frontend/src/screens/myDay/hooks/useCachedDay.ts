import { api, type MyDay } from '@dagsro/contract';
import { notifyManager, useQueryClient, type QueryCache, type QueryState } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import type { QueryResult } from '../../../hooks/useApiQuery';
import { isRefusal } from '../../../services/api/ApiError';
import { buildQueryKey } from '../../../services/api/queryKeys';

function findDay(state: QueryState | undefined, userId: string, date: string): MyDay | undefined {
  const reply = state?.data as MyDay | { days: MyDay[] } | undefined;
  if (!reply) return undefined;
  return ('days' in reply ? reply.days : [reply]).find((day) => day.userId === userId && day.date === date);
}

function findNewestState(cache: QueryCache, userId: string, date: string): QueryState | undefined {
  return [api.myDay.day, api.myDay.week]
    .flatMap((endpoint) => cache.findAll({ queryKey: buildQueryKey(endpoint) }))
    .map(({ state }) => state)
    .filter((state) => !isRefusal(state.error) && findDay(state, userId, date))
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)[0];
}

/**
 * Returns the status of `query` with the newest copy of the day among all cached day and week replies,
 * so a day that was never opened is available offline from a persisted week.
 */
export function useCachedDay(query: QueryResult<unknown>, userId: string, date: string): QueryResult<MyDay> {
  const cache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (listener: () => void) => cache.subscribe(notifyManager.batchCalls(listener)),
    [cache],
  );
  const state = useSyncExternalStore(subscribe, () => findNewestState(cache, userId, date));
  const data = isRefusal(query.error) ? undefined : findDay(state, userId, date);
  return { ...query, data, updatedAt: state?.dataUpdatedAt ?? 0 };
}
