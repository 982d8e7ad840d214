import { addDays, dateIn, MINUTE_MS } from '@dagsro/contract';
import { now, select } from '../../database/work';
import type { Resource } from '../../models';
import { invalid } from '../../refusal';
import { requirePlannable, spanOf } from '../localTime';

interface TimeRange {
  startsAt: Date;
  endsAt: Date;
}

/** `id`, `userId` and `displayName` are null where the caller's row rules hide them. */
interface BookedTime extends TimeRange {
  id: string | null;
  userId: string | null;
  displayName: string | null;
}

/** The opening hours that overlap `date`. Those that pass midnight also extend into it from the day before. */
function listOpeningHours({ openFrom, openTo }: Resource, date: string, timeZone: string): TimeRange[] {
  const openingDates = openTo <= openFrom ? [addDays(date, -1), date] : [date];
  return openingDates.map((openingDate) =>
    spanOf({ date: openingDate, startTime: openFrom, endTime: openTo }, timeZone),
  );
}

/** Steps through `openingHours` in elapsed minutes, and drops a partial slot at the end. */
function generateSlots(openingHours: TimeRange, slotMinutes: number): TimeRange[] {
  const slotMs = slotMinutes * MINUTE_MS;
  const opensAt = openingHours.startsAt.getTime();
  const slotCount = Math.floor((openingHours.endsAt.getTime() - opensAt) / slotMs);
  return Array.from({ length: slotCount }, (_, index) => ({
    startsAt: new Date(opensAt + index * slotMs),
    endsAt: new Date(opensAt + (index + 1) * slotMs),
  }));
}

/** Returns the future slot that starts at `startsAt`, or refuses with the reason why there is none. */
export function requireSlot(resource: Resource, startsAt: Date, timeZone: string): TimeRange {
  if (startsAt <= now()) throw invalid({ startsAt: 'slotInPast' });
  const date = dateIn(startsAt, timeZone);
  requirePlannable({ startsAt: date }, timeZone);

  const openingHours = listOpeningHours(resource, date, timeZone);
  const slot = openingHours
    .flatMap((hours) => generateSlots(hours, resource.slotMinutes))
    .find((candidate) => candidate.startsAt.getTime() === startsAt.getTime());
  if (slot) return slot;

  const isOpen = openingHours.some((hours) => hours.startsAt <= startsAt && startsAt < hours.endsAt);
  throw invalid({ startsAt: isOpen ? 'noSuchSlot' : 'outsideOpeningHours' });
}

/** The caller's bookings come first, so that a slot that overlaps two bookings shows the caller's. */
function findBookedTimes(resourceId: string, { startsAt, endsAt }: TimeRange): Promise<BookedTime[]> {
  return select<BookedTime>(
    `SELECT t.starts_at AS "startsAt", t.ends_at AS "endsAt", b.id, b.user_id AS "userId",
       (SELECT display_name FROM users WHERE id = b.user_id) AS "displayName"
     FROM app.list_booked_times($resourceId, tstzrange($startsAt, $endsAt)) t
     LEFT JOIN bookings b ON (b.resource_id, b.starts_at) = ($resourceId, t.starts_at) AND b.status = 'active'
     ORDER BY b.user_id IS DISTINCT FROM app.me(), t.starts_at`,
    { resourceId, startsAt, endsAt },
  );
}

/** The slots that start on `date`, each with the booking that overlaps it. */
export async function listSlots(resource: Resource, date: string, timeZone: string) {
  const slots = listOpeningHours(resource, date, timeZone)
    .flatMap((hours) => generateSlots(hours, resource.slotMinutes))
    .filter(({ startsAt }) => dateIn(startsAt, timeZone) === date);
  const firstSlot = slots.at(0);
  const lastSlot = slots.at(-1);
  if (!firstSlot || !lastSlot) return [];

  const bookedTimes = await findBookedTimes(resource.id, {
    startsAt: firstSlot.startsAt,
    endsAt: lastSlot.endsAt,
  });
  return slots.map((slot) => {
    const bookedTime = bookedTimes.find(
      ({ startsAt, endsAt }) => startsAt < slot.endsAt && slot.startsAt < endsAt,
    );
    if (!bookedTime) return { ...slot, taken: false, booking: null };
    const { id, userId } = bookedTime;
    return { ...slot, taken: true, booking: id && userId ? { ...bookedTime, id, userId } : null };
  });
}
