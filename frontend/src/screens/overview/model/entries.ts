// Entries hold primitive values only, so a shallow comparison tells whether a row must render again.
import {
  dateIn,
  taskState,
  type Person,
  type TaskOverview,
  type TaskRow,
  type TaskState,
  type OverviewAppointment,
} from '@dagsro/contract';
import { groupBy, memoizeByKey } from '../../../utils/collections';
import { getFirstName } from '../../../utils/names';
import { isAssigneeOffShift } from './shifts';

interface EntryFields {
  timeZone: string;
  citizenName?: string;
  citizenFullName?: string;
}

export interface TaskEntry extends TaskRow, EntryFields {
  kind: 'task';
  state: TaskState;
  assigneeName?: string;
  assigneePhotoPath?: string | null;
  isOffShift?: boolean;
  /** Missed occurrences of the task's series. */
  missedCount?: number;
}

export interface AppointmentEntry extends OverviewAppointment, EntryFields {
  kind: 'appointment';
  citizenId: string;
  departmentId: null;
  date: string;
  companionName?: string;
  state: 'open' | 'ended';
}

export type Entry = TaskEntry | AppointmentEntry;

export interface Clock {
  now: number;
  getTimeZone(serviceId: string): string;
}

const indexPeople = (people: Person[]) =>
  new Map<string | null, Person>(people.map((person) => [person.id, person]));

/** Maps each id to the first name, or to the full name where `people` share a first name. */
export function getShortNames(people: Person[]): Map<string | null, string> {
  const shortNames = new Map<string | null, string>();
  for (const [firstName, peopleWithName] of groupBy(people, ({ displayName }) => getFirstName(displayName))) {
    const isUnique = new Set(peopleWithName.map(({ id }) => id)).size === 1;
    for (const { id, displayName } of peopleWithName) shortNames.set(id, isUnique ? firstName : displayName);
  }
  return shortNames;
}

/** Returns a function that adds a task's state at `now` and the names of its people. */
export function createTaskEntryMapper(people: Person[], { now, getTimeZone }: Clock) {
  const peopleById = indexPeople(people);
  const shortNames = getShortNames(people);
  const getToday = memoizeByKey((timeZone) => dateIn(now, timeZone));
  return (task: TaskRow): TaskEntry => {
    const timeZone = getTimeZone(task.serviceId);
    const assignee = peopleById.get(task.assigneeUserId);
    return {
      ...task,
      kind: 'task',
      timeZone,
      state: taskState(task, now, getToday(timeZone)),
      citizenName: shortNames.get(task.citizenId),
      citizenFullName: peopleById.get(task.citizenId)?.displayName,
      assigneeName: assignee?.displayName,
      assigneePhotoPath: assignee?.photoPath,
    };
  };
}

export const getStartInstant = (entry: Entry) => (entry.kind === 'task' ? entry.dueAt : entry.startsAt);

/** By date and time, untimed last. Status and assignee are ignored, so ticking or taking never reorders. */
function sortEntries(entries: Entry[]): Entry[] {
  const UNTIMED = '9999';
  return entries
    .map((entry) => ({
      entry,
      sortKey: `${entry.date} ${getStartInstant(entry) ?? UNTIMED} ${entry.title} ${entry.citizenName} ${entry.id}`,
    }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
    .map(({ entry }) => entry);
}

/** The overview's tasks and appointments in display order. */
export function buildEntries(overview: TaskOverview, clock: Clock): Entry[] {
  const toTaskEntry = createTaskEntryMapper(overview.people, clock);
  const peopleById = indexPeople(overview.people);
  const shortNames = getShortNames(overview.people);
  const missedCounts = new Map<string | null, number>(
    overview.missed.map(({ seriesId, count }) => [seriesId, count]),
  );

  const tasks = overview.tasks.map(toTaskEntry).map((task) =>
    Object.assign(task, {
      isOffShift: isAssigneeOffShift(task, overview, clock.now),
      missedCount: missedCounts.get(task.seriesId),
    }),
  );
  const appointments = overview.appointments.map((appointment): AppointmentEntry => {
    const timeZone = clock.getTimeZone(appointment.serviceId);
    return {
      ...appointment,
      kind: 'appointment',
      timeZone,
      date: dateIn(appointment.startsAt, timeZone),
      citizenId: appointment.ownerUserId,
      departmentId: null,
      state: Date.parse(appointment.endsAt) <= clock.now ? 'ended' : 'open',
      citizenName: shortNames.get(appointment.ownerUserId),
      citizenFullName: peopleById.get(appointment.ownerUserId)?.displayName,
      companionName: shortNames.get(appointment.companionUserId),
    };
  });
  return sortEntries([...tasks, ...appointments]);
}
