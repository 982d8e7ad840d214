import { api, type Preferences } from '@dagsro/contract';
import { useMe } from '../contexts/me';
import { useOptimisticMeMutation } from './useOptimisticQueryMutation';

export function useUpdateOwnPreferences(): (changes: Partial<Preferences>) => void {
  const me = useMe();
  const mutate = useOptimisticMeMutation(api.preferences.update);
  return (changes) =>
    mutate({ userId: me.user.id, ...changes }, { ...me, preferences: { ...me.preferences, ...changes } });
}
