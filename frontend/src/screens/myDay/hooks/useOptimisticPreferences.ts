import { api, type Preferences } from '@dagsro/contract';
import { useQueryClient } from '@tanstack/react-query';
import { startTransition, useOptimistic } from 'react';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { buildQueryKey } from '../../../services/api/queryKeys';

/** Returns `saved` with the pending updates applied. A failed update is reverted and shows an error toast. */
export function useOptimisticPreferences(userId: string, saved: Preferences) {
  const queryClient = useQueryClient();
  const { mutate } = useApiMutation(api.preferences.update);
  const [preferences, applyOptimistically] = useOptimistic(
    saved,
    (current, changes: Partial<Preferences>) => ({
      ...current,
      ...changes,
    }),
  );

  function updatePreferences(changes: Partial<Preferences>): void {
    startTransition(async () => {
      applyOptimistically(changes);
      const reply = await mutate({ userId, ...changes });
      if (reply) queryClient.setQueryData(buildQueryKey(api.preferences.get, { userId }), reply);
    });
  }

  return { preferences, updatePreferences };
}
