import { addDays, type api, type ShiftFields } from '@dagsro/contract';
import { Op } from 'sequelize';
import type { Standing } from '../caller';
import { nextVersion, pageByOffset } from '../database/rows';
import { Shift } from '../models';
import type { Controller } from '../routes/controller';
import { createFromInput } from '../services/createFromInput';
import { getWeekRange } from '../services/dayTools/weekRange';
import { requirePlannable, spanOf } from '../services/localTime';
import { findMembers, findPeople, requireDepartment, requireMembers } from '../services/people';
import { announce } from '../sockets/announce';

/** Validates `fields` against the service and converts its clock times to instants. */
async function buildShiftColumns({ serviceId, timeZone }: Standing, fields: ShiftFields) {
  const { staffUserId, departmentId, date } = fields;
  requirePlannable({ date }, timeZone);
  await requireMembers(serviceId, ['staff'], { staffUserId });
  await requireDepartment(serviceId, departmentId);
  return { staffUserId, departmentId, ...spanOf(fields, timeZone) };
}

/** Adds `staff` to each shift, and omits the shifts of people whose membership has ended. */
async function attachStaff(serviceId: string, rows: Shift[]) {
  const members = await findMembers({ serviceId, role: 'staff' });
  const jobTitles = new Map(members.map(({ userId, jobTitle }) => [userId, jobTitle]));
  const people = new Map((await findPeople([...jobTitles.keys()])).map((person) => [person.id, person]));
  return rows.flatMap((shift) => {
    const person = people.get(shift.staffUserId);
    return person ? { ...shift, staff: { ...person, jobTitle: jobTitles.get(person.id) ?? null } } : [];
  });
}

function announceShift({ serviceId }: Standing, id: string): void {
  announce('shifts', [id], { serviceId, roles: ['citizen', 'staff'] });
}

export const shifts: Controller<typeof api.shifts> = {
  async list({ serviceId, from, ...paging }, access) {
    const week = getWeekRange(access.to(serviceId).timeZone, from);
    const where = {
      serviceId,
      date: { [Op.between]: [addDays(week.from, -1), week.to] },
      lastDate: { [Op.gte]: week.from },
    };
    const { items, next } = await pageByOffset(paging, (range) =>
      Shift.findAll({ where, order: ['startsAt', 'endsAt', 'id'], raw: true, ...range }),
    );
    return { items: await attachStaff(serviceId, items), next, ...week };
  },

  async get({ id }, access) {
    const [shift] = await access.load(Shift, id);
    return shift;
  },

  create(input, access) {
    const { id, serviceId, ...fields } = input;
    const membership = access.to(serviceId);
    announceShift(membership, id);
    return createFromInput(Shift, input, async () =>
      Shift.create({ id, serviceId, ...(await buildShiftColumns(membership, fields)) }),
    );
  },

  async update({ id, version, ...fields }, access) {
    const [shift, membership] = await access.lock(Shift, id);
    announceShift(membership, id);
    return shift.update({
      version: nextVersion(shift, version),
      ...(await buildShiftColumns(membership, fields)),
    });
  },

  async remove({ id }, access) {
    const [shift, membership] = await access.lock(Shift, id);
    announceShift(membership, id);
    await shift.destroy();
  },
};
