import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { OPTIMISTIC_MUTATION_KEY } from '../services/realtime/invalidator';
import { showErrorToast } from './useApiMutation';

interface OptimisticUpdate {
  /** Equal for updates that change the same cached data. */
  targetId: string;
  request(): Promise<unknown>;
  /** Restores the cached data from before this update. */
  rollBack(): void;
}

/** The updates that have failed since the queue was last empty, newest first. */
const failedUpdatesByClient = new WeakMap<QueryClient, OptimisticUpdate[]>();

/** Returns a function that queues the request of an update which the caller has applied to the cache. */
export function useOptimisticMutation(): (update: OptimisticUpdate) => void {
  const queryClient = useQueryClient();
  const getFailedUpdates = () => failedUpdatesByClient.get(queryClient) ?? [];

  const { mutate } = useMutation({
    mutationKey: OPTIMISTIC_MUTATION_KEY,
    // A scope serializes the requests, so an undo cannot reach the server before its tick.
    scope: { id: 'optimistic' },
    mutationFn: ({ request }: OptimisticUpdate) => request(),
    onError(error, update) {
      // The data from before `update` can include earlier failed updates, so those are rolled back again.
      failedUpdatesByClient.set(queryClient, [update, ...getFailedUpdates()]);
      getFailedUpdates().forEach(({ rollBack }) => rollBack());
      showErrorToast(error);
    },
    onSuccess(_reply, update) {
      const otherUpdates = getFailedUpdates().filter(({ targetId }) => targetId !== update.targetId);
      failedUpdatesByClient.set(queryClient, otherUpdates);
    },
    onSettled() {
      const isLastInQueue = queryClient.isMutating({ mutationKey: OPTIMISTIC_MUTATION_KEY }) === 1;
      if (isLastInQueue) failedUpdatesByClient.delete(queryClient);
    },
  });
  return mutate;
}
