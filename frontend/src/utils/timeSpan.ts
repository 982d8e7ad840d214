import { field } from '@dagsro/contract';

const MINUTES_PER_DAY = 24 * 60;

/** Clock times as typed, so either may be invalid. */
export interface TimeSpan {
  startTime: string;
  endTime: string;
}

function parseMinuteOfDay(clockTime: string): number | null {
  const { data } = field.endClockTime.safeParse(clockTime);
  return data ? Number(data.slice(0, 2)) * 60 + Number(data.slice(3)) : null;
}

/** An `endTime` at or before `startTime` is on the next day. Returns null if either is invalid. */
export function measureTimeSpan({ startTime, endTime }: TimeSpan) {
  const startMinute = parseMinuteOfDay(startTime);
  const endMinute = parseMinuteOfDay(endTime);
  if (startMinute === null || endMinute === null) return null;
  const endsNextDay = endMinute <= startMinute;
  return { endsNextDay, durationMinutes: endMinute - startMinute + (endsNextDay ? MINUTES_PER_DAY : 0) };
}

/** Returns `HH:mm`, wrapping at midnight, or null if `clockTime` is invalid. */
export function addClockMinutes(clockTime: string, minutes: number): string | null {
  const startMinute = parseMinuteOfDay(clockTime);
  if (startMinute === null) return null;
  const endMinute = (startMinute + minutes) % MINUTES_PER_DAY;
  return [Math.floor(endMinute / 60), endMinute % 60].map((part) => String(part).padStart(2, '0')).join(':');
}
