import { addDays, daysBetween, WEEK_PAGE_DAYS } from '@dagsro/contract';
import { useState } from 'react';
import { useToday } from '../../hooks/useNow';

export type DateSelection = ReturnType<typeof useDateSelection>;

/**
 * The state of DateTabs. While today is selected, `date` advances at midnight. `firstDate` starts the
 * seven-day page that contains `date`, with pages counted from today.
 */
export function useDateSelection(timeZone: string, initialDate?: string) {
  const today = useToday(timeZone);
  const [fixedDate, setFixedDate] = useState(initialDate);
  if (fixedDate === today) setFixedDate(undefined);
  const date = fixedDate ?? today;
  const pageIndex = Math.floor(daysBetween(today, date) / WEEK_PAGE_DAYS);
  return {
    today,
    date,
    firstDate: addDays(today, pageIndex * WEEK_PAGE_DAYS),
    selectDate: (nextDate: string) => setFixedDate(nextDate),
  };
}
