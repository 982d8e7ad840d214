import { api, type TaskOverview } from '@dagsro/contract';
import { useMemo } from 'react';
import { useMe } from '../../contexts/me';
import { useApiQuery, type QueryResult } from '../../hooks/useApiQuery';
import { useNow, useToday } from '../../hooks/useNow';
import { useDayServices, useSelectedServices, useTimeZoneLookup } from '../../hooks/useServices';
import { useAppSelector } from '../../store';
import type { OverviewView } from '../../store/overviewView';
import type { Clock } from './model/entries';

export const useOverviewQuery = (date: string) =>
  useApiQuery(api.overview.get, { date, omit: 'appointments' });

/** The overview with its appointments. They are a separate query, so a tick does not refetch them. */
export function useFullOverviewQuery(date: string): QueryResult<TaskOverview> {
  const overviewQuery = useOverviewQuery(date);
  const appointmentsQuery = useApiQuery(api.overview.listAppointments, { date });
  const overview = overviewQuery.data;
  const appointments = appointmentsQuery.data;
  const data = useMemo(() => {
    if (!overview || !appointments) return undefined;
    const peopleById = new Map(
      [...overview.people, ...appointments.people].map((person) => [person.id, person]),
    );
    return { ...overview, appointments: appointments.items, people: [...peopleById.values()] };
  }, [overview, appointments]);
  return {
    ...overviewQuery,
    data,
    error: overviewQuery.error ?? appointmentsQuery.error,
    refetch: () => Promise.all([overviewQuery.refetch(), appointmentsQuery.refetch()]),
  };
}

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
