import { clockTimeIn, dateIn } from '@dagsro/contract';
import { formatDayLabel } from '../utils/dateLabels';
import { useToday } from './useNow';
import { useTimeZoneLookup } from './useServices';

/** Returns a function that formats an instant as a day and a time in the zone of `serviceId`. */
export function useTimestampFormatter(serviceId: string): (instant: string) => string {
  const timeZone = useTimeZoneLookup()(serviceId);
  const today = useToday(timeZone);

  return (instant) =>
    `${formatDayLabel(dateIn(instant, timeZone), today, 'short')} ${clockTimeIn(instant, timeZone)}`;
}
