import { useToday } from './useNow';
import { useTimeZoneLookup } from './useServices';

/** The current date in the time zone of `serviceId`, or else of the first selected service. */
export function useLocalToday(serviceId?: string): string {
  const getTimeZone = useTimeZoneLookup();
  return useToday(getTimeZone(serviceId));
}
