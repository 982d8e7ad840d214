import { api, type Activity, type ReplyOf } from '@dagsro/contract';
import { useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { preferNewerCopy, useApiQuery, type QueryResult } from '../../hooks/useApiQuery';
import { buildQueryKey } from '../../services/api/queryKeys';

type ListData = InfiniteData<ReplyOf<typeof api.activities.list>>;

function findInCachedLists(queryClient: QueryClient, id: string) {
  for (const { state } of queryClient
    .getQueryCache()
    .findAll({ queryKey: buildQueryKey(api.activities.list) })) {
    const activities = (state.data as ListData | undefined)?.pages.flatMap((page) => page.items);
    const data = activities?.find((activity) => activity.id === id);
    if (data) return { data, updatedAt: state.dataUpdatedAt };
  }
  return undefined;
}

/** Uses the list's copy of the activity when that is newer, so the persisted list also serves details offline. */
export function useActivityQuery(id: string): QueryResult<Activity> {
  const query = useApiQuery(api.activities.get, { id });
  return preferNewerCopy(query, findInCachedLists(useQueryClient(), id));
}
