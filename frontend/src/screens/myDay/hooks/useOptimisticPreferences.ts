import { api, type Preferences } from '@dagsro/contract';
import { useMe } from '../../../contexts/me';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useMeQuery } from '../../../hooks/useMeQuery';
import { useOptimisticQueryMutation } from '../../../hooks/useOptimisticQueryMutation';
import { useUpdateOwnPreferences } from '../../../hooks/useUpdateOwnPreferences';
import { buildQueryKey } from '../../../services/api/queryKeys';

/** The preferences of `userId` with the pending updates applied. The signed-in user's are part of `me`. */
export function useOptimisticPreferences(userId: string) {
  const me = useMe();
  const isSelf = me.user.id === userId;
  const meQuery = useMeQuery();
  const updateOwnPreferences = useUpdateOwnPreferences();
  const citizenQuery = useApiQuery(api.preferences.get, { userId }, { enabled: !isSelf });
  const mutate = useOptimisticQueryMutation(
    api.preferences.update,
    buildQueryKey(api.preferences.get, { userId }),
  );

  function updateCitizenPreferences(changes: Partial<Preferences>): void {
    mutate({ userId, ...changes }, { ...citizenQuery.data, ...changes });
  }

  if (isSelf) return { query: { ...meQuery, data: me.preferences }, updatePreferences: updateOwnPreferences };
  return { query: citizenQuery, updatePreferences: updateCitizenPreferences };
}
