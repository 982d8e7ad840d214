// Calendar arithmetic on `YYYY-MM-DD` text, and reading instants in a zone. None of it depends on the
// host's zone. Turning a date and a clock time into an instant is the server's job alone.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const WEEKDAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

type Moment = Date | string | number;

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function datesFrom(first: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => addDays(first, index));
}

type MaybeDate = string | null | undefined;

export function earliest(first: string, ...others: MaybeDate[]): string {
  return others.reduce<string>((best, date) => (date && date < best ? date : best), first);
}

export function latest(first: string, ...others: MaybeDate[]): string {
  return others.reduce<string>((best, date) => (date && date > best ? date : best), first);
}

/** 0 for Monday, 6 for Sunday. */
export function weekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function weekdayOf(date: string): Weekday {
  return WEEKDAYS[weekdayIndex(date)] as Weekday;
}

export function mondayOf(date: string): string {
  return addDays(date, -weekdayIndex(date));
}

function zonedFormat(options: Intl.DateTimeFormatOptions) {
  const byZone: Record<string, Intl.DateTimeFormat> = {};
  return (moment: Moment, timeZone: string) =>
    (byZone[timeZone] ??= new Intl.DateTimeFormat('en-GB', { ...options, timeZone })).format(
      new Date(moment),
    );
}

const dayMonthYear = zonedFormat({ day: '2-digit', month: '2-digit', year: 'numeric' });

/** The date on the wall calendar in that zone. */
export function dateIn(moment: Moment, timeZone: string): string {
  return dayMonthYear(moment, timeZone).split('/').reverse().join('-');
}

/** The time on the wall clock in that zone, as `HH:mm`. */
export const clockTimeIn = zonedFormat({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });

/** `8`, `830`, `8.30`, `kl. 8:30` and `8:30 pm` become `HH:mm`. Anything else is returned as typed. */
export function tidyClockTime(typed: string): string {
  const parts = /^(?:kl\.? ?)?(\d{1,2})[:., ]?(\d{2})?(?::00)? ?([ap]m)?$/.exec(typed.trim().toLowerCase());
  if (!parts) return typed.trim();
  const [, typedHour, minute = '00', half] = parts;
  const hour = Number(typedHour);
  if (half && hour > 12) return typed;
  return `${String(half ? (hour % 12) + (half === 'pm' ? 12 : 0) : hour).padStart(2, '0')}:${minute}`;
}
