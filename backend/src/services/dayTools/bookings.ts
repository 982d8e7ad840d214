import { Op } from 'sequelize';
import type { Standing } from '../../caller';
import { now } from '../../database/work';
import { Booking, type Resource } from '../../models';
import { Refusal } from '../../refusal';
import { announce } from '../../sockets/announce';
import { notify } from '../notifications';
import { distinctIds } from '../people';
import { tellChanges } from '../toldChanges';
import { buildItemState } from '../itemState';

type ResourceLabel = Pick<Resource, 'name' | 'picture'>;

interface BookingsChange {
  /** The id of the booking or resource that changed. Each holder gets one notice for it. */
  key: string;
  bookings: Booking[];
  before: ResourceLabel;
  /** Null for a cancellation. */
  after: ResourceLabel | null;
}

/** A deleted resource keeps its row for past bookings, but the API treats it as missing. */
export function requireNotDeleted(resource: Resource): void {
  if (resource.deletedAt) throw new Refusal('NOT_FOUND');
}

export function announceResource({ id, serviceId }: Resource): void {
  announce('bookings', [id], { serviceId, roles: ['citizen', 'staff'] });
}

export function findFutureBookings(resourceId: string): Promise<Booking[]> {
  return Booking.findAll({
    where: { resourceId, status: 'active', startsAt: { [Op.gt]: now() } },
    order: ['startsAt'],
  });
}

function buildBookingState({ date, startsAt, endsAt }: Booking, { name, picture }: ResourceLabel) {
  return buildItemState({ title: name, picture, date, startsAt, endsAt });
}

/** Gives each citizen who holds one of `bookings` a told change, and notifies every holder of a cancellation. */
export async function tellHolders(
  membership: Standing,
  { key, bookings, before, after }: BookingsChange,
): Promise<void> {
  for (const holderId of distinctIds(bookings.map(({ userId }) => userId))) {
    const changes = bookings
      .filter(({ userId }) => userId === holderId)
      .map((booking) => ({
        itemType: 'booking' as const,
        itemId: booking.id,
        before: buildBookingState(booking, before),
        after: after && buildBookingState(booking, after),
      }));
    await tellChanges(
      membership,
      [holderId],
      { key, reach: changes.length > 1 ? 'series' : 'item' },
      changes,
    );

    const firstCancellation = changes.find((change) => change.after === null);
    if (!firstCancellation) continue;
    // The shared `key` makes this replace the told change's notification.
    await notify([holderId], {
      serviceId: membership.serviceId,
      kind: 'bookingCancelled',
      tool: 'booking',
      params: { title: before.name, date: firstCancellation.before.date },
      key,
    });
  }
}
