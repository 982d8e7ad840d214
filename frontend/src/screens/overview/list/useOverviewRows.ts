import { alphabetical, type TaskOverview } from '@dagsro/contract';
import { useCallback, useMemo, useState } from 'react';
import { useMe } from '../../../contexts/me';
import { usePickedServiceId, useSelectedServices } from '../../../hooks/useServices';
import { toggleValue } from '../../../utils/collections';
import { buildEntries } from '../model/entries';
import { countTasks, filterEntries } from '../model/filters';
import { updatePlacements, type Placements } from '../model/placements';
import { buildRows } from '../model/rows';
import { useClock } from '../useClock';
import { useOverviewView } from '../useOverviewView';
import { useMemberLookup } from './useMemberLookup';

const NO_PLACEMENTS: Placements = new Map();
const NO_TOGGLED_IDS: string[] = [];

/**
 * The list's rows and counts for the remembered view. Rows keep their position until the date, the view or
 * `search` changes, or until `resetPlacements` is called.
 */
export function useOverviewRows(overview: TaskOverview | undefined, search: string) {
  const { user, memberships } = useMe();
  const userId = user.id;
  const language = useSelectedServices().selected[0]?.language ?? 'en';
  const pickedServiceId = usePickedServiceId();
  const clock = useClock();
  const view = useOverviewView();
  const { grouping, countFilter, departmentIds } = view;
  const findMember = useMemberLookup(grouping !== 'department');

  const allEntries = useMemo(() => (overview ? buildEntries(overview, clock) : []), [overview, clock]);
  const entries = useMemo(
    () => filterEntries(allEntries, { departmentIds, search, findMember }),
    [allEntries, departmentIds, search, findMember],
  );
  const counts = useMemo(() => countTasks(entries, userId), [entries, userId]);

  const viewKey = JSON.stringify([overview?.date, pickedServiceId, view, search]);
  const initialLayout = { viewKey, placements: NO_PLACEMENTS, toggledIds: NO_TOGGLED_IDS };
  const [storedLayout, setLayout] = useState(initialLayout);
  const layout = storedLayout.viewKey === viewKey ? storedLayout : initialLayout;
  const { toggledIds } = layout;
  const placements = updatePlacements(layout.placements, entries, countFilter, userId);
  if (layout !== storedLayout || placements !== layout.placements) setLayout({ ...layout, placements });

  const isFiltering = countFilter !== null || search !== '' || departmentIds.length > 0;
  const rows = useMemo(() => {
    const order = {
      compareNames: alphabetical(language),
      ownDepartmentIds: memberships.flatMap((membership) => membership.departmentIds),
    };
    const options = { grouping, pickedServiceId, isFiltering, toggledIds, placements, ...order };
    return overview && buildRows(overview, entries, options);
  }, [
    overview,
    entries,
    grouping,
    pickedServiceId,
    isFiltering,
    toggledIds,
    placements,
    language,
    memberships,
  ]);

  const toggleRow = useCallback(
    (rowId: string) =>
      setLayout((current) => ({ ...current, toggledIds: toggleValue(current.toggledIds, rowId) })),
    [],
  );
  const resetPlacements = useCallback(
    () => setLayout((current) => ({ ...current, placements: NO_PLACEMENTS })),
    [],
  );

  return { rows, allEntries, counts, isFiltering, toggleRow, resetPlacements };
}
