import { api } from '@dagsro/contract';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useCachedDay } from './useCachedDay';

export function useDayQuery(userId: string, date: string, options?: { enabled: boolean }) {
  const query = useApiQuery(api.myDay.day, { userId, date }, options);
  return useCachedDay(query, userId, date);
}
