import type { ItemType, MyDay, Person, Task, TimelineItem } from '@dagsro/contract';
import { i18n } from '../../../i18n';

/** A timeline item, a task or a busy block, in one shape. Instants are epoch milliseconds. */
export interface DayEntry {
  id: string;
  type: ItemType | 'busy';
  title: string;
  picture: string;
  timeZone: string;
  /** Null for a task without a due time. */
  start: number | null;
  /** Null for a meal or a task. */
  end: number | null;
  seriesId: string | null;
  cancelled: boolean;
  serviceId?: string;
  cancelReason?: string | null;
  place?: string | null;
  note?: string | null;
  away?: boolean;
  /** The other participant: the companion, or the citizen on a companion's own day. */
  companion?: Person;
  task?: Task;
}

export type TaskEntry = DayEntry & { task: Task };
type TimeZoneLookup = (serviceId?: string) => string;

export const isTaskEntry = (entry: DayEntry): entry is TaskEntry => entry.task !== undefined;

const parseInstant = (instant: string | null) => (instant === null ? null : Date.parse(instant));

function buildTimelineEntry(item: TimelineItem, day: MyDay, timeZone: string): DayEntry {
  const { startsAt, endsAt, ownerUserId, companionUserId, ...fields } = item;
  const companionId = ownerUserId === day.userId ? companionUserId : ownerUserId;
  return {
    ...fields,
    timeZone,
    start: parseInstant(startsAt),
    end: parseInstant(endsAt),
    companion: day.people.find(({ id }) => id === companionId),
  };
}

function buildBusyEntry(
  { startsAt, endsAt }: MyDay['busy'][number],
  index: number,
  timeZone: string,
): DayEntry {
  return {
    id: `busy-${index}`,
    type: 'busy',
    title: i18n.t('myDay.busy'),
    picture: 'appointment',
    timeZone,
    start: parseInstant(startsAt),
    end: parseInstant(endsAt),
    seriesId: null,
    cancelled: false,
  };
}

function buildTaskEntry(task: Task, timeZone: string): TaskEntry {
  return {
    ...task,
    task,
    timeZone,
    type: 'task',
    start: parseInstant(task.dueAt),
    end: null,
    note: task.instructions,
    cancelled: task.status === 'cancelled',
  };
}

/** The timeline items and busy blocks sorted by start, followed by the tasks. */
export function buildDayEntries(day: MyDay, getTimeZone: TimeZoneLookup): DayEntry[] {
  const timeline = [
    ...day.timeline.map((item) => buildTimelineEntry(item, day, getTimeZone(item.serviceId))),
    ...day.busy.map((block, index) => buildBusyEntry(block, index, getTimeZone(day.serviceIds[0]))),
  ].sort((a, b) => Number(a.start) - Number(b.start));
  return [...timeline, ...day.tasks.map((task) => buildTaskEntry(task, getTimeZone(task.serviceId)))];
}

export function getOwnerName(day: MyDay | undefined): string | undefined {
  return day?.people.find(({ id }) => id === day.userId)?.displayName;
}
