import { useMemo } from 'react';
import { useNow } from '../../hooks/useNow';
import { useTimeZoneLookup } from '../../hooks/useServices';
import type { Clock } from './model/entries';

export function useClock(): Clock {
  const now = useNow();
  const getTimeZone = useTimeZoneLookup();
  return useMemo(() => ({ now, getTimeZone }), [now, getTimeZone]);
}
