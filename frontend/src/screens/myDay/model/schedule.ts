import { HOUR_MS, MINUTE_MS, type PictureKey } from '@dagsro/contract';
import { isTaskEntry, type DayEntry, type TaskEntry } from './dayEntries';

/** The duration of a meal or a timed task, unless the next entry starts sooner. */
export const DEFAULT_DURATION_MS = 30 * MINUTE_MS;

export const FREE_TIME_PICTURE: PictureKey = 'rest';

/** A half-open interval in epoch milliseconds. */
export interface Interval {
  start: number;
  end: number;
}

export interface Slot extends Interval {
  entry: DayEntry;
}

export interface NowAndNext {
  current?: Slot;
  next?: Slot;
  /** The interval to count down: `current`, or the free time before `next`. */
  countdown?: Interval;
}

function isScheduled({ type, cancelled, away, task }: DayEntry): boolean {
  if (task) return task.status === 'open';
  // An appointment can be the trip away itself, while sign-ups and bookings take place at the service.
  return !cancelled && (!away || type === 'appointment');
}

/** The timed entries that still take place, sorted by start, each with an end. */
export function buildSchedule(entries: DayEntry[]): Slot[] {
  const timedEntries = entries
    .flatMap((entry) => (entry.start !== null && isScheduled(entry) ? { entry, start: entry.start } : []))
    .sort((a, b) => a.start - b.start);
  return timedEntries.map(({ entry, start }) => {
    const nextStart = timedEntries.find((other) => other.start > start)?.start ?? Infinity;
    return { entry, start, end: entry.end ?? Math.min(start + DEFAULT_DURATION_MS, nextStart) };
  });
}

export const isRunning = ({ start, end }: Interval, now: number) => start <= now && now < end;

function getFreeInterval(schedule: Slot[], upcoming: Slot, now: number): Interval {
  const pastEnds = schedule.map(({ end }) => end).filter((end) => end <= now);
  return {
    start: pastEnds.length > 0 ? Math.max(...pastEnds) : upcoming.start - HOUR_MS,
    end: upcoming.start,
  };
}

/** Of overlapping slots, the one that started last is current, so lunch interrupts a day at the workshop. */
export function findNowAndNext(schedule: Slot[], now: number): NowAndNext {
  const upcoming = schedule.find(({ start }) => start > now);
  const [current, ...overlapping] = schedule
    .filter((slot) => isRunning(slot, now))
    .sort((a, b) => b.start - a.start || a.end - b.end);
  if (!current) return { next: upcoming, countdown: upcoming && getFreeInterval(schedule, upcoming, now) };

  const simultaneous = overlapping.find(({ start }) => start === current.start);
  const hasGapAfter = !upcoming || upcoming.start > current.end;
  const resumed = hasGapAfter ? overlapping.find(({ end }) => end > current.end) : undefined;
  return { current, next: simultaneous ?? resumed ?? upcoming, countdown: current };
}

/**
 * The open tasks to offer in free time: the most recently due first, then those without a time.
 * An earlier day's occurrence of a series is excluded, so an evening routine is not offered next morning.
 */
export function listPendingTasks(entries: DayEntry[], today: string, now: number): TaskEntry[] {
  return entries
    .filter(isTaskEntry)
    .filter(({ task, start }) => task.status === 'open' && (start === null || start <= now))
    .filter(({ task }) => task.date === today || task.seriesId === null)
    .sort((a, b) => (b.start ?? 0) - (a.start ?? 0));
}
