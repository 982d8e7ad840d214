import { api, type Endpoint, type InputOf, type Me } from '@dagsro/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { buildQueryKey } from '../services/api/queryKeys';
import { OPTIMISTIC_MUTATION_KEY } from '../services/realtime/invalidator';
import { showErrorToast, useSendRequest } from './useApiMutation';

const ME_QUERY_KEY = buildQueryKey(api.auth.me, {});

/** Returns a function that sends `input` and shows `optimisticMe` immediately. It rolls back on failure. */
export function useOptimisticMeMutation<E extends Endpoint>(endpoint: E) {
  const queryClient = useQueryClient();
  const sendRequest = useSendRequest();
  const { mutate } = useMutation({
    mutationKey: OPTIMISTIC_MUTATION_KEY,
    // A scope serializes the requests, so that quick toggles reach the server in order.
    scope: { id: 'me' },
    mutationFn: ({ input }: { input: InputOf<E>; previousMe: Me | undefined }) =>
      sendRequest(endpoint, input),
    onError(error, { previousMe }) {
      queryClient.setQueryData(ME_QUERY_KEY, previousMe);
      showErrorToast(error);
    },
  });

  return (input: InputOf<E>, optimisticMe: Me): void => {
    void queryClient.cancelQueries({ queryKey: ME_QUERY_KEY });
    const previousMe = queryClient.getQueryData<Me>(ME_QUERY_KEY);
    queryClient.setQueryData(ME_QUERY_KEY, optimisticMe);
    mutate({ input, previousMe });
  };
}
