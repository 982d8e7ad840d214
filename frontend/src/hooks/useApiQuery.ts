import { LIMITS, type Endpoint, type InputOf, type ReplyOf } from '@dagsro/contract';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSession } from '../contexts/session';
import { isRefusal } from '../services/api/ApiError';
import { buildQueryKey } from '../services/api/queryKeys';

/** The query state that layouts use to render loading, error and offline states. */
export interface QueryResult<Data> {
  data: Data | undefined;
  error: unknown;
  /** The fetch time of `data`, in epoch milliseconds. */
  updatedAt: number;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

interface QueryOptions {
  enabled?: boolean;
  /** Keeps the previous input's data while a new input loads, for example during a search. */
  keepPrevious?: boolean;
}

type LibraryQuery = Pick<QueryResult<unknown>, 'error' | 'isFetching' | 'refetch'> & {
  dataUpdatedAt: number;
};

/** Hides cached `data` after a refusal, since the user may no longer have access to it. */
export function toQueryResult<Data>(
  { error, dataUpdatedAt, isFetching, refetch }: LibraryQuery,
  data: Data | undefined,
): QueryResult<Data> {
  return { data: isRefusal(error) ? undefined : data, error, updatedAt: dataUpdatedAt, isFetching, refetch };
}

/** Returns `query` with the data of `listCopy`, the same item in a list's reply, if that was fetched later. */
export function preferNewerCopy<Data>(
  query: QueryResult<Data>,
  listCopy: { data: Data; updatedAt: number } | undefined,
): QueryResult<Data> {
  if (!listCopy || listCopy.updatedAt <= query.updatedAt || isRefusal(query.error)) return query;
  return { ...query, ...listCopy };
}

/** Fetches `endpoint`, and refetches when one of its topics is invalidated. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options: QueryOptions = {},
): QueryResult<ReplyOf<E>> {
  const { client } = useSession();
  const query = useQuery<unknown>({
    queryKey: buildQueryKey(endpoint, input),
    queryFn: () => client.callEndpoint(endpoint, input),
    enabled: options.enabled,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
  return toQueryResult(query, query.data as ReplyOf<E> | undefined);
}

interface Page {
  items: unknown[];
  next: number | null;
}
type PagedEndpoint = Endpoint & { reply: { parse(data: unknown): Page } };
type ItemsOf<E extends PagedEndpoint> = ReturnType<E['reply']['parse']>['items'];

function useFetchPage<E extends PagedEndpoint>(endpoint: E) {
  const { client } = useSession();
  return (input: InputOf<E>, paging: { cursor?: number; limit?: number }) =>
    client.callEndpoint(endpoint, { ...input, ...paging }) as Promise<ReplyOf<E> & Page>;
}

/** `data` holds the items of the pages fetched so far, and `loadMore` fetches the next page. */
export function usePagedQuery<E extends PagedEndpoint>(
  endpoint: E,
  input: InputOf<E>,
  options: QueryOptions = {},
) {
  const fetchPage = useFetchPage(endpoint);
  const query = useInfiniteQuery({
    queryKey: buildQueryKey(endpoint, input, 'paged'),
    queryFn: ({ pageParam }) => fetchPage(input, { cursor: pageParam ?? undefined }),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.next,
    enabled: options.enabled,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) as ItemsOf<E> | undefined, [pages]);
  function loadMore(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }
  return { ...toQueryResult(query, items), pages, loadMore };
}

/** Returns a function from `input` to the options of a query that fetches every page of `endpoint`. */
export function useAllPagesQueryOptions<E extends PagedEndpoint>(endpoint: E) {
  const fetchPage = useFetchPage(endpoint);
  async function fetchRemainingItems(input: InputOf<E>, cursor?: number): Promise<ItemsOf<E>> {
    const { items, next } = await fetchPage(input, { cursor, limit: LIMITS.pageSize });
    return next === null ? items : [...items, ...(await fetchRemainingItems(input, next))];
  }
  return (input: InputOf<E>) => ({
    queryKey: buildQueryKey(endpoint, input, 'allPages'),
    queryFn: () => fetchRemainingItems(input),
  });
}

/** Fetches every page of `endpoint`, for a picker that must list all items. */
export function useAllPagesQuery<E extends PagedEndpoint>(
  endpoint: E,
  input: InputOf<E>,
  { enabled }: QueryOptions = {},
): QueryResult<ItemsOf<E>> {
  const getQueryOptions = useAllPagesQueryOptions(endpoint);
  const query = useQuery<unknown[]>({ ...getQueryOptions(input), enabled });
  return toQueryResult(query, query.data);
}
