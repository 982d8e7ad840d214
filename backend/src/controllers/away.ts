import { addDays, MISSED_DAYS, type api } from '@dagsro/contract';
import { Op } from 'sequelize';
import type { Place } from '../caller';
import { nextVersion } from '../database/rows';
import { AwayPeriod } from '../models';
import type { Controller } from '../routes/controller';
import { createFromInput } from '../services/createFromInput';
import { requirePlannable, todayIn } from '../services/localTime';
import { requireMembers } from '../services/people';
import { openPlans } from '../services/plans/fill';
import { announce } from '../sockets/announce';

/** The database marks the citizen's items as the period changes, so no others may be made meanwhile. */
async function beginChange(
  { serviceId }: Place,
  { id, citizenId }: { id: string; citizenId: string },
): Promise<void> {
  await openPlans(serviceId);
  // Companions and assignees are touched too, so staff get no list of whose days.
  announce('away', [id], { serviceId, roles: ['staff'] });
  announce('away', [id], { serviceId, userIds: [citizenId] });
  // Meal sign-up counts exclude citizens who are away.
  announce('meals', [], { serviceId, roles: ['citizen', 'staff'] });
}

export const away: Controller<typeof api.away> = {
  async list({ serviceId, citizenId }, access) {
    const recent = { [Op.gte]: addDays(todayIn(access.to(serviceId).timeZone), -MISSED_DAYS) };
    return {
      items: await AwayPeriod.findAll({ where: { serviceId, citizenId, to: recent }, order: ['from'] }),
    };
  },

  create(period, access) {
    const { serviceId, citizenId, from, to } = period;
    const place = access.to(serviceId);
    return createFromInput(AwayPeriod, period, async () => {
      requirePlannable({ from, to }, place.timeZone);
      await beginChange(place, period);
      await requireMembers(serviceId, ['citizen'], { citizenId });
      return AwayPeriod.create(period);
    });
  },

  async update({ id, version, from, to }, access) {
    const [period, place] = await access.load(AwayPeriod, id);
    requirePlannable({ from, to }, place.timeZone);
    await beginChange(place, period);
    const [locked] = await access.lock(AwayPeriod, id);
    return locked.update({ from, to, version: nextVersion(locked, version) });
  },

  async remove({ id }, access) {
    const [period, place] = await access.load(AwayPeriod, id);
    await beginChange(place, period);
    await period.destroy();
  },
};
