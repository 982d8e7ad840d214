import type { Endpoint, InputOf, ReplyOf } from '@dagsro/contract';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { showToast } from '../components/Toasts';
import { useSession } from '../contexts/session';
import { validateInput } from '../services/api/ApiError';
import { getErrorText } from '../utils/errorText';

/** Validates and sends `input`, then invalidates the endpoint's topics. Rejects with an ApiError. */
export type SendRequest = <E extends Endpoint>(endpoint: E, input: InputOf<E>) => Promise<ReplyOf<E>>;

export function useSendRequest(): SendRequest {
  const { client, invalidateQueries } = useSession();
  return useCallback(
    async (endpoint, input) => {
      validateInput(endpoint, input);
      try {
        return await client.callEndpoint(endpoint, input);
      } finally {
        // Also after a refusal, which usually means that the cached data was stale.
        endpoint.topics?.forEach((topic) => invalidateQueries({ topic }));
      }
    },
    [client, invalidateQueries],
  );
}

export const showErrorToast = (error: unknown) => showToast({ tone: 'error', text: getErrorText(error) });

/** A mutation for a button. On failure, `mutate` shows an error toast and resolves to undefined. */
export function useApiMutation<E extends Endpoint>(endpoint: E) {
  const sendRequest = useSendRequest();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: InputOf<E>) => sendRequest(endpoint, input),
    onError: showErrorToast,
  });
  const mutate = useCallback((input: InputOf<E>) => mutateAsync(input).catch(() => undefined), [mutateAsync]);
  return { mutate, isPending };
}
