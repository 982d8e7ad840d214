import { isOwnTask, searchFor, type Member } from '@dagsro/contract';
import type { CountFilter } from '../../../store/overviewView';
import type { Entry, TaskEntry } from './entries';

export type TaskCounts = Record<CountFilter, number>;

/** Returns undefined until the service's members have loaded. */
export type FindMember = (serviceId: string, userId: string) => Member | undefined;

interface EntryFilter {
  departmentIds: string[];
  search?: string;
  findMember?: FindMember;
}

export const isStaffTask = (entry: Entry): entry is TaskEntry => entry.kind === 'task' && !isOwnTask(entry);

const COUNT_PREDICATES: Record<CountFilter, (task: TaskEntry, userId: string) => boolean> = {
  overdue: (task) => task.state === 'overdue',
  mine: (task, userId) => task.status === 'open' && task.assigneeUserId === userId,
  notTaken: (task) => task.status === 'open' && task.assigneeUserId === null,
  done: (task) => task.status === 'done',
};

/** Counts cover staff tasks only, so that they are equal in every grouping. */
export function matchesCountFilter(entry: Entry, countFilter: CountFilter, userId: string): boolean {
  return isStaffTask(entry) && COUNT_PREDICATES[countFilter](entry, userId);
}

export function countTasks(entries: Entry[], userId: string): TaskCounts {
  const countMatches = (countFilter: CountFilter) =>
    entries.filter((entry) => matchesCountFilter(entry, countFilter, userId)).length;
  return {
    overdue: countMatches('overdue'),
    mine: countMatches('mine'),
    notTaken: countMatches('notTaken'),
    done: countMatches('done'),
  };
}

function getSearchText(entry: Entry): string {
  const details = entry.kind === 'task' ? [entry.assigneeName] : [entry.companionName, entry.place];
  return [entry.title, entry.citizenFullName, ...details].join(' ');
}

/**
 * Applies the department filter and the search, and drops staff's personal appointments. A citizen's own entry
 * without a department belongs to the citizen's departments. Every filter includes whole-service entries.
 */
export function filterEntries(entries: Entry[], { departmentIds, search = '', findMember }: EntryFilter) {
  const matchesSearch = searchFor(search);

  function matchesDepartments(entryDepartmentIds: string[]): boolean {
    if (departmentIds.length === 0 || entryDepartmentIds.length === 0) return true;
    return entryDepartmentIds.some((id) => departmentIds.includes(id));
  }

  return entries.filter((entry) => {
    const { serviceId, citizenId, departmentId } = entry;
    const owner = citizenId && !isStaffTask(entry) ? findMember?.(serviceId, citizenId) : undefined;
    return (
      owner?.role !== 'staff' &&
      matchesDepartments(departmentId ? [departmentId] : (owner?.departmentIds ?? [])) &&
      (search === '' || matchesSearch(getSearchText(entry)))
    );
  });
}
