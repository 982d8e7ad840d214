import { api, type TaskOverview } from '@dagsro/contract';
import { useMemo } from 'react';
import { useMe } from '../../contexts/me';
import { useApiQuery, type QueryResult } from '../../hooks/useApiQuery';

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
