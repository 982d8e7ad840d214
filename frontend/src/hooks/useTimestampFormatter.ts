import { clockTimeIn, dateIn } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { capitalised, dateText } from '../utils/dateText';
import { useToday } from './useNow';
import { useTimeZoneLookup } from './useServices';

/** Returns a function that formats an instant as a day and a time in the zone of `serviceId`. */
export function useTimestampFormatter(serviceId: string): (instant: string) => string {
  const { t, i18n } = useTranslation();
  const timeZone = useTimeZoneLookup()(serviceId);
  const today = useToday(timeZone);

  function formatDate(date: string): string {
    if (date === today) return t('common.today');
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return capitalised(dateText(date, isCurrentYear ? 'short' : 'numeric', i18n.language));
  }

  return (instant) => `${formatDate(dateIn(instant, timeZone))} ${clockTimeIn(instant, timeZone)}`;
}
