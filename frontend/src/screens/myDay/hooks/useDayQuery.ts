import { api } from '@dagsro/contract';
import { useMe } from '../../../contexts/me';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useCachedDay } from './useCachedDay';

/** Omits the signed-in user's own `userId`, so that the query key equals that of `useOwnWeekQuery`. */
function useOwnerInput(userId: string): { userId?: string } {
  return useMe().user.id === userId ? {} : { userId };
}

export function useDayQuery(userId: string, date: string, options?: { enabled: boolean }) {
  const query = useApiQuery(api.myDay.day, { ...useOwnerInput(userId), date }, options);
  return useCachedDay(query, userId, date);
}

export function useWeekQuery(userId: string, from: string) {
  return useApiQuery(api.myDay.week, { ...useOwnerInput(userId), from });
}
