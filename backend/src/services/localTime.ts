// The one place where dates and clock times become instants.
import { addDays, dateIn, LIMITS, problem } from '@dagsro/contract';
import { Temporal } from 'temporal-polyfill';
import { now } from '../database/work';
import { invalid } from '../refusal';

export const todayIn = (timeZone: string) => dateIn(now(), timeZone);

/** A time that does not exist moves forward, and one that occurs twice takes its first pass. */
function zoned(date: string, time: string, timeZone: string): Temporal.ZonedDateTime {
  return Temporal.PlainDateTime.from(`${date}T${time}`).toZonedDateTime(timeZone, {
    disambiguation: 'compatible',
  });
}

export function instantAt(date: string, time: string, timeZone: string): Date {
  return new Date(zoned(date, time, timeZone).epochMilliseconds);
}

export const startOfDay = (date: string, timeZone: string) => instantAt(date, '00:00', timeZone);
export const endOfDay = (date: string, timeZone: string) => startOfDay(addDays(date, 1), timeZone);

/** An end at or before the start means the next day. `lastDate` is the last date that the span touches. */
export function spanOf(
  { date, startTime, endTime }: { date: string; startTime: string; endTime: string },
  timeZone: string,
) {
  const endDate = endTime <= startTime ? addDays(date, 1) : date;
  const typedStart = Temporal.PlainDateTime.from(`${date}T${startTime}`);
  const start = zoned(date, startTime, timeZone);
  // A start that the clock change moved keeps its length.
  const end = start.toPlainDateTime().equals(typedStart)
    ? zoned(endDate, endTime, timeZone)
    : start.add(typedStart.until(`${endDate}T${endTime}`, { largestUnit: 'minutes' }));
  return {
    date,
    lastDate: dateIn(end.epochMilliseconds - 1, timeZone),
    startsAt: new Date(start.epochMilliseconds),
    endsAt: new Date(end.epochMilliseconds),
  };
}

export function lastPlannableDate(timeZone: string): string {
  return Temporal.PlainDate.from(todayIn(timeZone)).add({ years: LIMITS.yearsAhead }).toString();
}

/** Refuses, at its field, a date that is too far off to plan on. Most are a mistyped year. */
export function requirePlannable(dates: Record<string, string | null | undefined>, timeZone: string): void {
  const today = todayIn(timeZone);
  for (const [field, date] of Object.entries(dates)) {
    if (!date) continue;
    if (date > lastPlannableDate(timeZone))
      throw invalid({ [field]: problem('tooFarAhead', LIMITS.yearsAhead) });
    if (date < addDays(today, -LIMITS.rangeDays))
      throw invalid({ [field]: problem('tooFarBack', LIMITS.rangeDays) });
  }
}
