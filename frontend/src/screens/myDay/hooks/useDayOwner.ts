import { api, DEFAULT_PREFERENCES } from '@dagsro/contract';
import { useMe } from '../../../contexts/me';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useOffline } from '../../../hooks/useOffline';
import { useDayRole } from '../../../hooks/useServices';
import { TEXT_SCALES } from '../../../theme/metrics';

export type DayOwner = ReturnType<typeof useDayOwner>;

/** The preferences of the user whose day is displayed, and the signed-in user's relation to them. */
export function useDayOwner(userId: string) {
  const me = useMe();
  const isSelf = me.user.id === userId;
  const isStaff = useDayRole() === 'staff';
  const isOffline = useOffline();
  const query = useApiQuery(api.preferences.get, { userId }, { enabled: !isSelf });
  const preferences = isSelf ? me.preferences : (query.data ?? DEFAULT_PREFERENCES);
  return {
    isSelf,
    preferences,
    canPlan: isStaff || !isSelf,
    textScale: TEXT_SCALES[preferences.textSize],
    isLoading: !isSelf && !query.data && !query.error && !isOffline,
  };
}
