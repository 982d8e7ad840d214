import { addDays, clockTimeIn, dateIn, field } from '@dagsro/contract';

const MINUTES_PER_DAY = 24 * 60;

/** Clock times as typed, so either may be invalid. */
export interface TimeSpan {
  startTime: string;
  endTime: string;
}

export interface DatedTimeSpan extends TimeSpan {
  date: string;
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

/** `now` is in epoch milliseconds. Returns false if `date` or either clock time is invalid. */
export function hasTimeSpanEnded(timeSpan: DatedTimeSpan, now: number, timeZone: string): boolean {
  const startDate = field.date.safeParse(timeSpan.date).data;
  const endTime = field.endClockTime.safeParse(timeSpan.endTime).data;
  const measurement = measureTimeSpan(timeSpan);
  if (!startDate || !endTime || !measurement) return false;
  const endDate = measurement.endsNextDay ? addDays(startDate, 1) : startDate;
  const today = dateIn(now, timeZone);
  return endDate < today || (endDate === today && endTime <= clockTimeIn(now, timeZone));
}

/** Formats minutes since midnight as `HH:mm`, wrapping at 24 hours. */
export function formatClockTime(minutes: number): string {
  const parts = [Math.floor(minutes / 60) % 24, minutes % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** Returns null if `clockTime` is invalid. */
export function addClockMinutes(clockTime: string, minutes: number): string | null {
  const startMinute = parseMinuteOfDay(clockTime);
  return startMinute === null ? null : formatClockTime(startMinute + minutes);
}
