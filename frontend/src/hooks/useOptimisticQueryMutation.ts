import { api, type Endpoint, type InputOf, type Me } from '@dagsro/contract';
import { hashKey, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { buildQueryKey } from '../services/api/queryKeys';
import { useSendRequest } from './useApiMutation';
import { useOptimisticMutation } from './useOptimisticMutation';

/** Returns a function that sends `input`, and shows `optimisticData` in `queryKey` unless the request fails. */
export function useOptimisticQueryMutation<E extends Endpoint, Data>(endpoint: E, queryKey: QueryKey) {
  const queryClient = useQueryClient();
  const sendRequest = useSendRequest();
  const mutate = useOptimisticMutation();

  return (input: InputOf<E>, optimisticData: Data): void => {
    void queryClient.cancelQueries({ queryKey });
    const previousData = queryClient.getQueryData(queryKey);
    queryClient.setQueryData(queryKey, optimisticData);
    mutate({
      targetId: hashKey(queryKey),
      request: () => sendRequest(endpoint, input),
      rollBack: () => queryClient.setQueryData(queryKey, previousData),
    });
  };
}

export function useOptimisticMeMutation<E extends Endpoint>(endpoint: E) {
  return useOptimisticQueryMutation<E, Me>(endpoint, buildQueryKey(api.auth.me, {}));
}
