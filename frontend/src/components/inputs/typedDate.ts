import { addDays, field } from '@dagsro/contract';

const DAY_FIRST = /^(\d{1,2})-(\d{1,2})-(\d{2}|\d{4})$/;
const WITHOUT_YEAR = /^(\d{1,2})-(\d{1,2})-?$/;
const DIGITS_ONLY = /^(\d{2})(\d{2})(\d{2}|\d{4})$/;
const YEAR_FIRST = /^(\d{4})-(\d{1,2})-(\d{1,2})$/;
const MAX_INFERRED_PAST_DAYS = 30;

/** The year of the first `monthAndDay` (`MM-DD`) that is at most MAX_INFERRED_PAST_DAYS before `today`. */
function inferYear(monthAndDay: string, today: string): number {
  const earliestDate = addDays(today, -MAX_INFERRED_PAST_DAYS);
  const earliestYear = Number(earliestDate.slice(0, 4));
  return `${earliestYear}-${monthAndDay}` >= earliestDate ? earliestYear : earliestYear + 1;
}

/** Converts `7/1`, `7/1/2027`, `7.1.27`, `070127` or `2027-01-07` to `YYYY-MM-DD`. Null for an invalid date. */
export function readTypedDate(typed: string, today: string): string | null {
  const text = typed.trim().replace(/[\s./,-]+/g, '-');
  const [day, month, year] =
    (DAY_FIRST.exec(text) ?? WITHOUT_YEAR.exec(text) ?? DIGITS_ONLY.exec(text))?.slice(1) ??
    YEAR_FIRST.exec(text)?.slice(1).reverse() ??
    [];
  if (!day || !month) return null;
  const monthAndDay = `${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const fullYear = year ? year.padStart(4, '20') : inferYear(monthAndDay, today);
  const date = `${fullYear}-${monthAndDay}`;
  return field.date.safeParse(date).success ? date : null;
}
