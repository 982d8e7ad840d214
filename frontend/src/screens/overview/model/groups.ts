import { clockTimeIn, type Person, type TaskOverview } from '@dagsro/contract';
import type { Grouping } from '../../../store/overviewView';
import { groupBy, memoizeByKey } from '../../../utils/collections';
import { getStartInstant, type Entry } from './entries';

const PERIODS = ['earlier', 'night', 'morning', 'afternoon', 'evening', 'afterMidnight', 'anyTime'] as const;
type Period = (typeof PERIODS)[number];

export type GroupTitleKey = Period | 'wholeService' | 'noCitizen';

/** A group is titled by a department's or a citizen's `name`, or else by the text of `titleKey`. */
export interface Group {
  key: string;
  name?: string;
  titleKey?: GroupTitleKey;
  citizen?: Person;
  entries: Entry[];
}

export interface GroupOrder {
  compareNames(a: string, b: string): number;
  /** The user's own departments, which are listed first. */
  ownDepartmentIds: string[];
}

type GroupEntries = (entries: Entry[], overview: TaskOverview, order: GroupOrder) => Group[];

const groupByDepartment: GroupEntries = (entries, { services }, { compareNames, ownDepartmentIds }) => {
  const entriesByDepartment = groupBy(entries, (entry) => entry.departmentId);
  const getRank = (departmentId: string) => (ownDepartmentIds.includes(departmentId) ? 0 : 1);
  const departmentGroups = services
    .flatMap((service) => service.departments)
    .sort((a, b) => getRank(a.id) - getRank(b.id) || compareNames(a.name, b.name))
    .map(({ id, name }) => ({ key: id, name, entries: entriesByDepartment.get(id) ?? [] }));
  return [
    ...departmentGroups,
    { key: 'wholeService', titleKey: 'wholeService', entries: entriesByDepartment.get(null) ?? [] },
  ];
};

function getPeriodOfTime(time: string): Period {
  if (time < '05:00') return 'night';
  if (time < '12:00') return 'morning';
  return time < '17:00' ? 'afternoon' : 'evening';
}

const groupByTime: GroupEntries = (entries, { date }) => {
  // Intl formatting is slow on Hermes, and many entries share an instant.
  const getFormatter = memoizeByKey((timeZone) => memoizeByKey((instant) => clockTimeIn(instant, timeZone)));

  function getPeriod(entry: Entry): Period {
    if (entry.date < date) return entry.kind === 'task' ? 'earlier' : 'night';
    if (entry.date > date) return 'afterMidnight';
    const instant = getStartInstant(entry);
    return instant ? getPeriodOfTime(getFormatter(entry.timeZone)(instant)) : 'anyTime';
  }

  const entriesByPeriod = groupBy(entries, getPeriod);
  return PERIODS.map((period) => ({
    key: period,
    titleKey: period,
    entries: entriesByPeriod.get(period) ?? [],
  }));
};

const groupByCitizen: GroupEntries = (entries, { people }, { compareNames }) => {
  const personIds = new Set<string | null>(people.map(({ id }) => id));
  // `people` lacks a citizen whose membership has ended.
  const entriesByCitizen = groupBy(entries, ({ citizenId }) => (personIds.has(citizenId) ? citizenId : null));
  const citizenGroups = people
    .filter(({ id }) => entriesByCitizen.has(id))
    .sort((a, b) => compareNames(a.displayName, b.displayName) || compareNames(a.id, b.id))
    .map((citizen) => ({
      key: citizen.id,
      name: citizen.displayName,
      citizen,
      entries: entriesByCitizen.get(citizen.id) ?? [],
    }));
  return [
    ...citizenGroups,
    { key: 'noCitizen', titleKey: 'noCitizen', entries: entriesByCitizen.get(null) ?? [] },
  ];
};

/** Each function returns its groups in display order, including empty ones. */
export const GROUP_FUNCTIONS: Record<Grouping, GroupEntries> = {
  department: groupByDepartment,
  time: groupByTime,
  citizen: groupByCitizen,
};
