import { api } from '@dagsro/contract';
import { useMemo } from 'react';
import { useMe } from '../../contexts/me';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useNow, useToday } from '../../hooks/useNow';
import { useDayServices, useSelectedServices, useTimeZoneLookup } from '../../hooks/useServices';
import { useAppSelector } from '../../store';
import type { OverviewView } from '../../store/overviewView';
import type { Clock } from './model/entries';

export const useOverviewQuery = (date: string) => useApiQuery(api.overview.get, { date });

export const useOwnDayQuery = (date: string) => useApiQuery(api.myDay.day, { userId: useMe().user.id, date });

export function useClock(): Clock {
  const now = useNow();
  const getTimeZone = useTimeZoneLookup();
  return useMemo(() => ({ now, getTimeZone }), [now, getTimeZone]);
}

/** Null under "All services". */
export function usePickedServiceId(): string | null {
  const { selected, isAllSelected } = useSelectedServices();
  return isAllSelected ? null : (selected[0]?.serviceId ?? null);
}

/** The current date in the first selected service. */
export function useOverviewToday(): string {
  return useToday(useTimeZoneLookup()(useSelectedServices().selected[0]?.serviceId));
}

/** The remembered view, without the ids of departments that the user no longer has. */
export function useOverviewView(): OverviewView {
  const view = useAppSelector((state) => state.overviewView);
  const services = useDayServices('staff');
  return useMemo(() => {
    const validIds = services.flatMap(({ departments }) => departments.map(({ id }) => id));
    return { ...view, departmentIds: view.departmentIds.filter((id) => validIds.includes(id)) };
  }, [view, services]);
}
