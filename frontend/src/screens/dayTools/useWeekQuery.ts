import type { api, InputOf } from '@dagsro/contract';
import { useEffect, useEffectEvent } from 'react';
import { usePagedQuery } from '../../hooks/useApiQuery';
import type { DateSelection } from './useDateSelection';

type WeekEndpoint = typeof api.meals.list | typeof api.shifts.list;

/**
 * Fetches all items of a seven-day range that contains the selected `date`.
 *
 * The current range is requested without `from`, so its query key is the same every day and the persisted
 * reply is still found offline on later days. A date outside that reply is requested with an explicit `from`.
 */
export function useWeekQuery<E extends WeekEndpoint>(
  endpoint: E,
  serviceId: string,
  { today, date, firstDate }: DateSelection,
) {
  const currentWeek = usePagedQuery(endpoint, { serviceId } as InputOf<E>);
  const currentRange: { from: string; to: string } | undefined = currentWeek.pages?.[0];
  const isInCurrentWeek = currentRange
    ? currentRange.from <= date && date <= currentRange.to
    : firstDate === today;
  const otherWeek = usePagedQuery(endpoint, { serviceId, from: firstDate } as InputOf<E>, {
    enabled: !isInCurrentWeek,
  });
  const { pages, loadMore, ...query } = isInCurrentWeek ? currentWeek : otherWeek;

  // Screens filter the items by date, so a partial result would show a day as empty.
  const hasAllPages = pages?.at(-1)?.next === null;
  const loadNextPage = useEffectEvent(loadMore);
  useEffect(() => {
    if (!hasAllPages) loadNextPage();
  }, [hasAllPages, query.updatedAt]);

  return { ...query, data: hasAllPages ? query.data : undefined };
}
