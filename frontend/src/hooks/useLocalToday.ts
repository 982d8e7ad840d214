import { useToday } from './useNow';
import { useSelectedServices, useTimeZoneLookup } from './useServices';

/** The current date in the selected service's time zone. */
export function useLocalToday(): string {
  const getTimeZone = useTimeZoneLookup();
  return useToday(getTimeZone(useSelectedServices().selected[0]?.serviceId));
}
