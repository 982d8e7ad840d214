import { field } from '@dagsro/contract';

const DAY_FIRST = /^(\d{1,2})-(\d{1,2})-(\d{2}|\d{4})$/;
const DIGITS_ONLY = /^(\d{2})(\d{2})(\d{2}|\d{4})$/;
const YEAR_FIRST = /^(\d{4})-(\d{1,2})-(\d{1,2})$/;

/** `7/1/2027`, `7.1.27`, `070127` and `2027-01-07` become `YYYY-MM-DD`. Null when there is no such date. */
export function readTypedDate(typed: string): string | null {
  const text = typed.trim().replace(/[\s./,-]+/g, '-');
  const [day, month, year] =
    (DAY_FIRST.exec(text) ?? DIGITS_ONLY.exec(text))?.slice(1) ??
    YEAR_FIRST.exec(text)?.slice(1).reverse() ??
    [];
  if (!day || !month || !year) return null;
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return field.date.safeParse(date).success ? date : null;
}
