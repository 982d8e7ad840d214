import { addDays, dateIn, MINUTE_MS } from '@dagsro/contract';
import { now, select } from '../../database/work';
import type { Resource } from '../../models';
import { invalid } from '../../refusal';
import { requirePlannable, spanOf } from '../localTime';

type SlotRules = Pick<Resource, 'openFrom' | 'openTo' | 'slotMinutes'>;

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

function getOpeningHours({ openFrom, openTo }: SlotRules, date: string, timeZone: string): TimeRange {
  return spanOf({ date, startTime: openFrom, endTime: openTo }, timeZone);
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
export function requireSlot(resource: SlotRules, startsAt: Date, timeZone: string): TimeRange {
  if (startsAt <= now()) throw invalid({ startsAt: 'slotInPast' });
  const date = dateIn(startsAt, timeZone);
  requirePlannable({ startsAt: date }, timeZone);

  // Opening hours that pass midnight begin on the previous date.
  const openingHours = [date, addDays(date, -1)].map((openingDate) =>
    getOpeningHours(resource, openingDate, timeZone),
  );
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

export async function listSlots(resource: Resource, date: string, timeZone: string) {
  const openingHours = getOpeningHours(resource, date, timeZone);
  const bookedTimes = await findBookedTimes(resource.id, openingHours);
  return generateSlots(openingHours, resource.slotMinutes).map((slot) => {
    const bookedTime = bookedTimes.find(
      ({ startsAt, endsAt }) => startsAt < slot.endsAt && slot.startsAt < endsAt,
    );
    if (!bookedTime) return { ...slot, taken: false, booking: null };
    const { id, userId } = bookedTime;
    return { ...slot, taken: true, booking: id && userId ? { ...bookedTime, id, userId } : null };
  });
}
