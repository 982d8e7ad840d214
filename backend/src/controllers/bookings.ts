import { addDays, dateIn, mondayOf, type api } from '@dagsro/contract';
import { ExclusionConstraintError, Op, type CreationAttributes } from 'sequelize';
import { createOnce, pageByOffset } from '../database/rows';
import { now } from '../database/work';
import { Booking, Resource } from '../models';
import { found, Refusal } from '../refusal';
import type { Controller } from '../routes/controller';
import { loadWithAdvisoryLock } from '../services/dayTools/advisoryLock';
import { announceResource, requireNotDeleted, tellHolders } from '../services/dayTools/bookings';
import { requireSlot } from '../services/dayTools/slots';
import { todayIn } from '../services/localTime';

/** The limit applies per resource, in the ISO week of the local `date`. */
async function requireBelowWeeklyLimit(resource: Resource, userId: string, date: string): Promise<void> {
  const monday = mondayOf(date);
  const bookingCount = await Booking.count({
    where: {
      resourceId: resource.id,
      userId,
      status: 'active',
      date: { [Op.between]: [monday, addDays(monday, 6)] },
    },
  });
  if (bookingCount >= resource.maxPerUserPerWeek) throw new Refusal('LIMIT');
}

/** The table's exclusion constraint detects an overlap, also with a booking that the caller cannot read. */
async function insertBooking(columns: CreationAttributes<Booking>): Promise<Booking> {
  try {
    return await Booking.create(columns);
  } catch (error) {
    throw error instanceof ExclusionConstraintError ? new Refusal('TAKEN') : error;
  }
}

export const bookings: Controller<typeof api.bookings> = {
  async listOwn({ serviceId, ...paging }, access) {
    const where = {
      serviceId,
      userId: access.caller.userId,
      status: 'active',
      date: { [Op.gte]: addDays(todayIn(access.to(serviceId).timeZone), -1) },
      endsAt: { [Op.gt]: now() },
    };
    const { items, next } = await pageByOffset(paging, (range) =>
      Booking.findAll({ where, order: ['startsAt', 'id'], raw: true, ...range }),
    );
    const resources = await Resource.findAll({ where: { serviceId }, raw: true });
    const resourcesById = new Map(resources.map((resource) => [resource.id, resource]));
    return {
      items: items.map((booking) => ({ ...booking, resource: found(resourcesById.get(booking.resourceId)) })),
      next,
    };
  },

  async create({ id, resourceId, startsAt }, access) {
    const { userId } = access.caller;
    const [resource, { serviceId, timeZone }] = await loadWithAdvisoryLock(access, Resource, resourceId);
    requireNotDeleted(resource);
    return createOnce(Booking, id, async () => {
      const slot = requireSlot(resource, new Date(startsAt), timeZone);
      const date = dateIn(slot.startsAt, timeZone);
      const lastDate = dateIn(slot.endsAt.getTime() - 1, timeZone);
      await requireBelowWeeklyLimit(resource, userId, date);
      announceResource(resource);
      return insertBooking({ id, serviceId, resourceId, userId, date, lastDate, ...slot });
    });
  },

  async cancel({ id }, access) {
    const [{ resourceId }] = await access.load(Booking, id);
    const [resource] = await loadWithAdvisoryLock(access, Resource, resourceId);
    const [booking, membership] = await access.lock(Booking, id);
    if (booking.status === 'cancelled') return;
    if (booking.startsAt <= now()) throw new Refusal('CLOSED', { id: 'bookingStarted' });
    await booking.update({ status: 'cancelled' });
    await tellHolders(membership, { key: id, bookings: [booking], before: resource, after: null });
    announceResource(resource);
  },
};
