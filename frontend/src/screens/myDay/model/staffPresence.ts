import { dateIn, HOUR_MS, type MyDay, type Person } from '@dagsro/contract';

/** A shift counts as a night shift when it lasts at least this long past midnight. */
const NIGHT_OVERLAP_MS = 2 * HOUR_MS;

export interface StaffPresence {
  person: Person;
  period: 'now' | 'later' | 'night';
  start: number;
  timeZone: string;
}

/** Each staff member's first remaining shift of `day`, sorted by start. Omits `day.awayServiceIds`. */
export function listStaffPresence(
  day: MyDay,
  now: number,
  getTimeZone: (serviceId: string) => string,
): StaffPresence[] {
  const presenceByUserId = new Map<string, StaffPresence>();
  for (const shift of day.shifts) {
    if (day.awayServiceIds.includes(shift.serviceId)) continue;
    const person = day.people.find(({ id }) => id === shift.staffUserId);
    const timeZone = getTimeZone(shift.serviceId);
    const start = Date.parse(shift.startsAt);
    const end = Date.parse(shift.endsAt);
    if (!person || presenceByUserId.has(person.id) || end <= now) continue;

    if (start <= now && dateIn(now, timeZone) === day.date) {
      presenceByUserId.set(person.id, { person, start, timeZone, period: 'now' });
    } else if (dateIn(start, timeZone) === day.date) {
      const period = dateIn(end - NIGHT_OVERLAP_MS, timeZone) > day.date ? 'night' : 'later';
      presenceByUserId.set(person.id, { person, start, timeZone, period });
    }
  }
  return [...presenceByUserId.values()];
}
