import { alphabetical, type api } from '@dagsro/contract';
import { nextVersion, pageByOffset } from '../database/rows';
import { now } from '../database/work';
import { Booking, Resource } from '../models';
import type { Controller } from '../routes/controller';
import { createFromInput } from '../services/createFromInput';
import { loadWithAdvisoryLock } from '../services/dayTools/advisoryLock';
import {
  announceResource,
  findFutureBookings,
  requireNotDeleted,
  tellHolders,
} from '../services/dayTools/bookings';
import { listSlots } from '../services/dayTools/slots';

export const resources: Controller<typeof api.resources> = {
  async list({ serviceId, ...paging }, access) {
    const compareText = alphabetical(access.to(serviceId).language);
    const rows = await Resource.findAll({ where: { serviceId, deletedAt: null }, order: ['id'], raw: true });
    rows.sort((a, b) => compareText(a.name, b.name));
    return pageByOffset(paging, ({ offset, limit }) => rows.slice(offset, offset + limit));
  },

  async get({ id }, access) {
    const [resource] = await access.load(Resource, id);
    requireNotDeleted(resource);
    return resource;
  },

  async listSlots({ id, date }, access) {
    const [resource, { timeZone }] = await access.load(Resource, id);
    requireNotDeleted(resource);
    return { items: await listSlots(resource, date, timeZone) };
  },

  async create(fields) {
    const resource = await createFromInput(Resource, fields, () => Resource.create(fields));
    announceResource(resource);
    return resource;
  },

  async update({ id, version, ...fields }, access) {
    const [resource, membership] = await loadWithAdvisoryLock(access, Resource, id);
    requireNotDeleted(resource);
    const before = { name: resource.name, picture: resource.picture };
    await resource.update({ version: nextVersion(resource, version), ...fields });
    if (resource.name !== before.name)
      await tellHolders(membership, {
        key: id,
        bookings: await findFutureBookings(id),
        before,
        after: resource,
      });
    announceResource(resource);
    return resource;
  },

  async remove({ id }, access) {
    const [resource, membership] = await loadWithAdvisoryLock(access, Resource, id);
    requireNotDeleted(resource);
    const bookings = await findFutureBookings(id);
    await Booking.update({ status: 'cancelled' }, { where: { id: bookings.map((booking) => booking.id) } });
    await tellHolders(membership, { key: id, bookings, before: resource, after: null });
    await resource.update({ deletedAt: now() });
    announceResource(resource);
  },
};
