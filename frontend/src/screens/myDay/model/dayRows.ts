import { isTaskEntry, type DayEntry, type TaskEntry } from './dayEntries';
import { buildSchedule, DEFAULT_DURATION_MS, isRunning, type Slot } from './schedule';

export type Phase = 'past' | 'current' | 'upcoming';

export type DayRow = { id: string } & (
  | { kind: 'timelineHeading' | 'nowMarker' }
  | { kind: 'timelineEntry'; entry: DayEntry; phase: Phase }
  | { kind: 'tasksHeading'; done: number; total: number }
  | { kind: 'task'; entry: TaskEntry }
);

function getPhase(entry: DayEntry, schedule: Slot[], now: number): Phase {
  const slot = schedule.find((candidate) => candidate.entry === entry);
  if (slot && isRunning(slot, now)) return 'current';
  const end = slot?.end ?? entry.end ?? Number(entry.start) + DEFAULT_DURATION_MS;
  return end <= now ? 'past' : 'upcoming';
}

function buildTimelineRows(entries: DayEntry[], now: number, isToday: boolean): DayRow[] {
  const schedule = buildSchedule(entries);
  const rows = entries
    .filter((entry) => !isTaskEntry(entry))
    .map((entry) => ({
      id: entry.id,
      kind: 'timelineEntry' as const,
      entry,
      phase: getPhase(entry, schedule, now),
    }));
  if (rows.length === 0) return [];

  const needsMarker = isToday && rows.every(({ phase }) => phase !== 'current');
  const marker: DayRow[] = needsMarker ? [{ id: 'nowMarker', kind: 'nowMarker' }] : [];
  return [
    { id: 'timelineHeading', kind: 'timelineHeading' },
    ...rows.filter(({ entry }) => Number(entry.start) <= now),
    ...marker,
    ...rows.filter(({ entry }) => Number(entry.start) > now),
  ];
}

function buildTaskRows(entries: TaskEntry[]): DayRow[] {
  if (entries.length === 0) return [];
  const countByStatus = (status: string) => entries.filter(({ task }) => task.status === status).length;
  const done = countByStatus('done');
  return [
    { id: 'tasksHeading', kind: 'tasksHeading', done, total: done + countByStatus('open') },
    ...entries.map((entry) => ({ id: entry.id, kind: 'task' as const, entry })),
  ];
}

/** The list rows of the whole-day layout. A marker shows the present when no timeline entry is current. */
export function buildDayRows(entries: DayEntry[], now: number, isToday: boolean): DayRow[] {
  return [...buildTimelineRows(entries, now, isToday), ...buildTaskRows(entries.filter(isTaskEntry))];
}
