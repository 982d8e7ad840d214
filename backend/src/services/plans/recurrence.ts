// A rule gives dates only. Given a clock time, the library would drop one that a clock change skips.
import { addDays, earliest, WEEKDAYS, weekdayOf, type Repeat } from '@dagsro/contract';
import { RRuleTemporal } from 'rrule-temporal';

export type Rule = Repeat & { startDate: string };

function expander({ freq, interval, weekdays, startDate }: Rule): RRuleTemporal {
  const parts = [`FREQ=${freq.toUpperCase()}`, `INTERVAL=${interval}`];
  if (weekdays) parts.push(`BYDAY=${weekdays.join()}`);
  // The 29th to the 31st use a short month's last day.
  if (freq === 'monthly') parts.push('RSCALE=GREGORIAN', 'SKIP=BACKWARD');
  return new RRuleTemporal({
    rruleString: `DTSTART:${startDate.replaceAll('-', '')}T000000Z\nRRULE:${parts.join(';')}`,
  });
}

/** Spells the weekdays out in their order, so that two rules that mean the same are the same. */
export function ruleFrom({ freq, interval, weekdays, until }: Repeat, startDate: string): Rule {
  const chosen = WEEKDAYS.filter((day) => (weekdays ?? [weekdayOf(startDate)]).includes(day));
  return { freq, interval, weekdays: freq === 'weekly' ? chosen : null, until, startDate };
}

/** The rule's dates from `from` to `to`, both included. */
export function datesOf(rule: Rule, from: string, to: string): string[] {
  const last = earliest(to, rule.until);
  if (last < from) return [];
  return expander(rule)
    .between(new Date(from), new Date(last), true)
    .map((moment) => moment.toPlainDate().toString());
}

export function dateAfter(rule: Rule, date: string): string | null {
  const next = expander(rule).next(new Date(date))?.toPlainDate().toString() ?? null;
  return next && rule.until && next > rule.until ? null : next;
}

export const firstDateOf = (rule: Rule) => dateAfter(rule, addDays(rule.startDate, -1));
