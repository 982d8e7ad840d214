import { clockTimeIn, dateIn } from '@dagsro/contract';
import { i18n } from '../i18n';
import { capitalised, dateText, type DateStyle } from './dateText';

const STYLES_WITH_YEAR = { short: 'numeric', long: 'full' } as const;

/** `date` in the app's language, with a capital first letter. */
export function formatDateHeading(date: string, style: DateStyle): string {
  return capitalised(dateText(date, style, i18n.language));
}

/** "Today", or else `date`, with its year if that differs from the year of `today`. */
export function formatDayLabel(date: string, today: string, style: keyof typeof STYLES_WITH_YEAR): string {
  if (date === today) return i18n.t('common.today');
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDateHeading(date, isCurrentYear ? style : STYLES_WITH_YEAR[style]);
}

/** For example "at 07:32", with the date unless it is the same as that of `now`. */
export function formatInstant(instant: string, timeZone: string, now: number): string {
  const date = dateIn(instant, timeZone);
  const time = clockTimeIn(instant, timeZone);
  return date === dateIn(now, timeZone)
    ? i18n.t('staffTask.atTime', { time })
    : i18n.t('staffTask.atDateAndTime', { time, date: dateText(date, 'short', i18n.language) });
}
