import { field, weekdayOf, WEEKDAYS, type Repeat, type Weekday } from '@dagsro/contract';

export interface RepeatValues {
  /** Null for an item that does not repeat. */
  freq: Repeat['freq'] | null;
  interval: string;
  /** Null follows the weekday of the form's `date`. */
  weekdays: Weekday[] | null;
  until: string;
}

interface DatedRepeat {
  date: string;
  repeat: RepeatValues;
}

export const NO_REPEAT: RepeatValues = { freq: null, interval: '1', weekdays: null, until: '' };

export function toRepeatValues({ date, repeat }: { date: string; repeat?: Repeat | null }): RepeatValues {
  if (!repeat) return NO_REPEAT;
  const followsDate = repeat.weekdays?.length === 1 && repeat.weekdays[0] === weekdayOf(date);
  return {
    freq: repeat.freq,
    interval: String(repeat.interval),
    weekdays: followsDate ? null : repeat.weekdays,
    until: repeat.until ?? '',
  };
}

/** Returns null if the weekday follows `date` and `date` is invalid. */
export function resolveWeekdays({ date, repeat }: DatedRepeat): Weekday[] | null {
  if (repeat.weekdays) return repeat.weekdays;
  return field.date.safeParse(date).success ? [weekdayOf(date)] : null;
}

/** The `repeat` field of a request. */
export function toRepeatInput(values: DatedRepeat) {
  const { freq, interval, until } = values.repeat;
  if (freq === null) return null;
  return { freq, interval, until, weekdays: freq === 'weekly' ? resolveWeekdays(values) : null };
}

export function isSameRepeat(first: RepeatValues, second: RepeatValues): boolean {
  return (
    first.freq === second.freq &&
    first.interval === second.interval &&
    first.until === second.until &&
    WEEKDAYS.every((weekday) => first.weekdays?.includes(weekday) === second.weekdays?.includes(weekday))
  );
}
