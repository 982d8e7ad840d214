import { useState, type ReactNode } from 'react';
import type { QueryResult } from '../hooks/useApiQuery';
import { QueryFallback } from './QueryFallback';
import { ScrollScreen } from './ScrollScreen';

interface Props<Data> {
  title: string;
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/**
 * Renders an edit form once `query` has finished fetching, so that it never starts from a stale cache entry.
 * The form then stays mounted with its draft, even if a later refetch fails.
 */
export function EditLoader<Data>({ title, query, children }: Props<Data>) {
  const [loadedData, setLoadedData] = useState<Data>();
  const canUseData = loadedData !== undefined || !query.isFetching;
  if (canUseData && query.data !== undefined && query.data !== loadedData) setLoadedData(query.data);
  if (loadedData !== undefined) return children(loadedData);
  return (
    <ScrollScreen closeIcon title={title}>
      <QueryFallback query={query} skeleton="form" />
    </ScrollScreen>
  );
}
