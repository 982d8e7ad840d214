import type { Changed } from '@dagsro/contract';
import type { Query, QueryClient } from '@tanstack/react-query';
import { parseQueryKey } from '../api/queryKeys';

const DEBOUNCE_MS = 60;
const MAX_DEBOUNCE_MS = 1_000;

/** Invalidation is deferred while a mutation with this key is pending. */
export const OPTIMISTIC_MUTATION_KEY = ['optimistic'];

type Invalidation = (Pick<Changed, 'topic'> & Partial<Changed>) | 'all';

function matchesInvalidation({ queryKey }: Query, invalidation: Invalidation): boolean {
  const { endpoint, input } = parseQueryKey(queryKey);
  if (invalidation === 'all') return endpoint !== undefined;
  const { topic, serviceId, userIds } = invalidation;
  if (serviceId && typeof input.serviceId === 'string' && input.serviceId !== serviceId) return false;
  if (userIds && typeof input.userId === 'string' && !userIds.includes(input.userId)) return false;
  return endpoint?.topics?.includes(topic) ?? false;
}

/** Returns a debounced function that invalidates matching queries, so a burst of events causes one refetch. */
export function createInvalidator(queryClient: QueryClient): (invalidation: Invalidation) => void {
  let pendingInvalidations: Invalidation[] = [];
  let batchStartedAt = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function flushInvalidations(): Promise<void> {
    // A refetch that completes before the mutation would overwrite its optimistic update.
    if (queryClient.isMutating({ mutationKey: OPTIMISTIC_MUTATION_KEY })) return scheduleFlush();
    const batch = pendingInvalidations;
    pendingInvalidations = [];
    const predicate = (query: Query) =>
      batch.some((invalidation) => matchesInvalidation(query, invalidation));
    // invalidateQueries does not restart an initial fetch, whose response may predate the change.
    await queryClient.cancelQueries({ predicate });
    await queryClient.invalidateQueries({ predicate });
  }

  function scheduleFlush(): void {
    clearTimeout(timer);
    timer = setTimeout(() => void flushInvalidations(), DEBOUNCE_MS);
  }

  return (invalidation) => {
    if (pendingInvalidations.length === 0) batchStartedAt = Date.now();
    pendingInvalidations.push(invalidation);
    if (Date.now() - batchStartedAt < MAX_DEBOUNCE_MS) scheduleFlush();
  };
}
