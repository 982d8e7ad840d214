import { addDays, WEEK_PAGE_DAYS } from '@dagsro/contract';
import { todayIn } from '../localTime';

/** The inclusive date range of a seven-day list that starts on `from`. */
export function getWeekRange(timeZone: string, from = todayIn(timeZone)) {
  return { from, to: addDays(from, WEEK_PAGE_DAYS - 1) };
}
