import { useMemo } from 'react';
import { useDayServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store';
import type { OverviewView } from '../../store/overviewView';

/** The remembered view, without the ids of departments that the user no longer has. */
export function useOverviewView(): OverviewView {
  const view = useAppSelector((state) => state.overviewView);
  const services = useDayServices('staff');
  return useMemo(() => {
    const validIds = services.flatMap(({ departments }) => departments.map(({ id }) => id));
    return { ...view, departmentIds: view.departmentIds.filter((id) => validIds.includes(id)) };
  }, [view, services]);
}
