import type { RosterShift } from '@dagsro/contract';

type RosterSection = 'now' | 'later' | 'ended';

interface RosterRow extends RosterShift {
  /** Set on the first row of each section. */
  sectionHeading?: RosterSection;
}

interface Options {
  date: string;
  today: string;
  /** Epoch milliseconds. */
  now: number;
  includeEnded: boolean;
}

function getSection({ startsAt, endsAt }: RosterShift, now: number): RosterSection {
  if (now < Date.parse(startsAt)) return 'later';
  return now < Date.parse(endsAt) ? 'now' : 'ended';
}

/** The shifts that overlap `date`. Today's are grouped into sections. */
export function buildRosterRows(
  shifts: RosterShift[],
  { date, today, now, includeEnded }: Options,
): RosterRow[] {
  const shiftsOnDate = shifts.filter((shift) => shift.date <= date && date <= shift.lastDate);
  if (date !== today) return shiftsOnDate;
  const sections: RosterSection[] = includeEnded ? ['now', 'later', 'ended'] : ['now', 'later'];
  return sections.flatMap((section) =>
    shiftsOnDate
      .filter((shift) => getSection(shift, now) === section)
      .map((shift, index) => (index === 0 ? { ...shift, sectionHeading: section } : shift)),
  );
}
