import { api } from '@dagsro/contract';
import { useMe } from '../contexts/me';
import { useApiQuery } from './useApiQuery';
import { useEarliestToday } from './useNow';
import { useHasMyDay } from './useServices';

/**
 * The signed-in user's plan for today and the next six days. Disabled for a user without My day.
 * It must stay mounted while the user is signed in, because its persisted reply is My day's offline copy.
 */
export function useOwnWeekQuery() {
  const { user, memberships } = useMe();
  const today = useEarliestToday(memberships.map(({ timeZone }) => timeZone));
  const hasMyDay = useHasMyDay();
  // With `userId` in the query key, a change to another person's day causes no refetch.
  return useApiQuery(api.myDay.week, { userId: user.id, from: today }, { enabled: hasMyDay });
}
