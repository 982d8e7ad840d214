import type { TaskOverview, TaskStatus } from '@dagsro/contract';
import type { Grouping } from '../../../store/overviewView';
import { groupBy } from '../../../utils/collections';
import type { Entry, TaskEntry } from './entries';
import { isStaffTask } from './filters';
import { GROUP_FUNCTIONS, type Group, type GroupOrder, type GroupTitleKey } from './groups';
import type { Placements } from './placements';

export interface ServiceRow {
  kind: 'service';
  id: string;
  name: string;
  index: number;
  openCount: number;
  overdueCount: number;
  isExpanded: boolean;
}

export interface GroupRow {
  kind: 'group';
  id: string;
  name?: string;
  titleKey?: GroupTitleKey;
  citizenId?: string;
  citizenPhotoPath?: string | null;
  /** Done or skipped. Cancelled tasks are in neither count. */
  closedCount: number;
  taskCount: number;
}

export interface ClosedToggleRow extends Pick<GroupRow, 'name' | 'titleKey'> {
  kind: 'closedToggle';
  id: string;
  done: number;
  skipped: number;
  cancelled: number;
  ended: number;
  isExpanded: boolean;
}

/** `serviceName` is set where no header implies the service. */
type EntryRow = Entry & { isLast: boolean; serviceName?: string };

export type Row = ServiceRow | GroupRow | ClosedToggleRow | EntryRow;

interface RowOptions extends GroupOrder {
  grouping: Grouping;
  /** Null under "All services". */
  pickedServiceId: string | null;
  /** An active filter or search expands every service with a match, and hides the others. */
  isFiltering: boolean;
  /** The ids of service and closed-section rows that the user toggled from their default. */
  toggledIds: readonly string[];
  placements: Placements;
}

const countByStatus = (entries: Entry[], ...statuses: TaskStatus[]) =>
  entries.filter((entry) => entry.kind === 'task' && statuses.includes(entry.status)).length;

function buildGroupRows(
  id: string,
  { name, titleKey, citizen, entries }: Group,
  { placements, toggledIds }: RowOptions,
  serviceNames?: Map<string, string>,
): Row[] {
  const toggleId = `${id}/closed`;
  const isExpanded = toggledIds.includes(toggleId);
  const sections = groupBy(entries, (entry) => {
    const placement = placements.get(entry.id);
    if (placement === 'reopened') return isExpanded ? 'closed' : 'listed';
    return placement;
  });
  const listed = sections.get('listed') ?? [];
  const closed = sections.get('closed') ?? [];
  if (listed.length + closed.length === 0) return [];

  const lastEntry = closed.at(-1) ?? listed.at(-1);
  const needsServiceName = !citizen || new Set(entries.map(({ serviceId }) => serviceId)).size > 1;
  const toRow = (entry: Entry): EntryRow => ({
    ...entry,
    isLast: entry === lastEntry,
    serviceName: needsServiceName ? serviceNames?.get(entry.serviceId) : undefined,
  });
  const header: GroupRow = {
    kind: 'group',
    id,
    name,
    titleKey,
    citizenId: citizen?.id,
    citizenPhotoPath: citizen?.photoPath,
    closedCount: countByStatus(entries, 'done', 'skipped'),
    taskCount: countByStatus(entries, 'open', 'done', 'skipped'),
  };
  if (closed.length === 0) return [header, ...listed.map(toRow)];

  const toggle: ClosedToggleRow = {
    kind: 'closedToggle',
    id: toggleId,
    name: header.name,
    titleKey,
    isExpanded,
    done: countByStatus(closed, 'done'),
    skipped: countByStatus(closed, 'skipped'),
    cancelled: countByStatus(closed, 'cancelled'),
    ended: closed.filter(({ state }) => state === 'ended').length,
  };
  return [header, ...listed.map(toRow), toggle, ...(isExpanded ? closed.map(toRow) : [])];
}

function countOpenTasks(tasks: TaskEntry[]) {
  return {
    openCount: countByStatus(tasks, 'open'),
    overdueCount: tasks.filter(({ state }) => state === 'overdue').length,
  };
}

/** Flattens `entries` into the rows of one virtualised list. */
export function buildRows(overview: TaskOverview, entries: Entry[], options: RowOptions): Row[] {
  const { grouping, pickedServiceId, isFiltering, toggledIds, compareNames } = options;
  const groupedEntries = grouping === 'department' ? entries.filter(isStaffTask) : entries;

  function buildSection(sectionId: string, sectionEntries: Entry[], serviceNames?: Map<string, string>) {
    return GROUP_FUNCTIONS[grouping](sectionEntries, overview, options).flatMap((group) =>
      buildGroupRows(`${sectionId}/${group.key}`, group, options, serviceNames),
    );
  }

  if (groupedEntries.length === 0) return [];
  if (overview.services.length === 1) return buildSection('all', groupedEntries);
  if (grouping !== 'department' && pickedServiceId === null)
    return buildSection('all', groupedEntries, new Map(overview.services.map(({ id, name }) => [id, name])));

  const entriesByService = groupBy(groupedEntries, (entry) => entry.serviceId);
  const getRank = (serviceId: string) => (serviceId === pickedServiceId ? 0 : 1);
  return [...overview.services]
    .sort((a, b) => getRank(a.id) - getRank(b.id) || compareNames(a.name, b.name))
    .flatMap(({ id, name }, index): Row[] => {
      const serviceEntries = entriesByService.get(id) ?? [];
      const rows = buildSection(id, serviceEntries);
      if (isFiltering && rows.length === 0) return [];
      const isExpandedByDefault = isFiltering || pickedServiceId === null || pickedServiceId === id;
      const isExpanded = toggledIds.includes(id) ? !isExpandedByDefault : isExpandedByDefault;
      const counts = countOpenTasks(serviceEntries.filter(isStaffTask));
      return [{ kind: 'service', id, name, index, isExpanded, ...counts }, ...(isExpanded ? rows : [])];
    });
}
