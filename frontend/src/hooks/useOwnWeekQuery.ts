import { api, toolsFor } from '@dagsro/contract';
import { useMe } from '../contexts/me';
import { useApiQuery } from './useApiQuery';
import { useToday } from './useNow';
import { useTimeZoneLookup } from './useServices';

/**
 * The signed-in user's plan for today and the next six days. Disabled for a user without My day.
 * It must stay mounted while the user is signed in, because its persisted reply is My day's offline copy.
 */
export function useOwnWeekQuery() {
  const today = useToday(useTimeZoneLookup()());
  const hasMyDay = useMe().memberships.some((membership) => toolsFor(membership).includes('myDay'));
  return useApiQuery(api.myDay.week, { from: today }, { enabled: hasMyDay });
}
