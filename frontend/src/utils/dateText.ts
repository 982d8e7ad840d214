import { format } from 'date-fns/format';
import { da } from 'date-fns/locale/da';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

const PATTERNS = {
  weekday: { en: 'EEEE', da: 'EEEE' },
  weekdayShort: { en: 'EEE', da: 'EEE' },
  dayMonth: { en: 'd MMMM', da: 'd. MMMM' },
  long: { en: 'EEEE d MMMM', da: 'EEEE d. MMMM' },
  short: { en: 'EEE d MMM', da: 'EEE d. MMM' },
  full: { en: 'EEEE d MMMM yyyy', da: 'EEEE d. MMMM yyyy' },
  numeric: { en: 'dd/MM/yyyy', da: 'dd.MM.yyyy' },
  weekNumber: { en: 'I', da: 'I' },
};
export type DateStyle = keyof typeof PATTERNS;

/** A `YYYY-MM-DD` date in words, as it stands inside a sentence: Danish weekdays have no capital. */
export function dateText(date: string, style: DateStyle, language: string): string {
  const danish = language === 'da';
  const text = format(parseISO(date), PATTERNS[style][danish ? 'da' : 'en'], { locale: danish ? da : enGB });
  return style === 'weekdayShort' ? text.replace('.', '') : text;
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
