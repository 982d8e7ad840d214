import { clockTimeIn, dateIn } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useNow';
import { dateText } from '../../utils/dateText';

/** Returns a function that formats an instant as "at 07:32", with the date unless it is today. */
export function useInstantText(timeZone: string): (instant: string) => string {
  const { t, i18n } = useTranslation();
  const today = useToday(timeZone);
  return (instant) => {
    const date = dateIn(instant, timeZone);
    const time = clockTimeIn(instant, timeZone);
    return date === today
      ? t('staffTask.atTime', { time })
      : t('staffTask.atDateAndTime', { time, date: dateText(date, 'short', i18n.language) });
  };
}
