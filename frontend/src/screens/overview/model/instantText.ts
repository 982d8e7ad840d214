import { clockTimeIn, dateIn } from '@dagsro/contract';
import { i18n } from '../../../i18n';
import { dateText } from '../../../utils/dateText';

/** For example "at 07:32", with the date unless it is the same as that of `now`. */
export function formatInstant(instant: string, timeZone: string, now: number): string {
  const date = dateIn(instant, timeZone);
  const time = clockTimeIn(instant, timeZone);
  return date === dateIn(now, timeZone)
    ? i18n.t('staffTask.atTime', { time })
    : i18n.t('staffTask.atDateAndTime', { time, date: dateText(date, 'short', i18n.language) });
}
