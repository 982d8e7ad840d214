import type { api } from '@dagsro/contract';
import { Op } from 'sequelize';
import { pageByOffset } from '../database/rows';
import { now } from '../database/work';
import { PlanChange } from '../models';
import type { Controller } from '../routes/controller';
import { idsOf } from '../services/days/scope';
import { findPeople } from '../services/people';
import { markChangeSeen } from '../services/toldChanges';

export const planChanges: Controller<typeof api.planChanges> = {
  async listUnseen(paging, access) {
    const where = { serviceId: idsOf(access.standings), seenAt: null, expiresAt: { [Op.gt]: now() } };
    const page = await pageByOffset(paging, (range) =>
      PlanChange.findAll({ where, order: ['sequence'], raw: true, ...range }),
    );
    return { ...page, people: await findPeople(page.items.map(({ citizenId }) => citizenId)) };
  },

  // A change that has been replaced meanwhile is passed over, and its replacement stays unseen.
  async markSeen({ ids }, access) {
    const { userId } = access.caller;
    const changes = await PlanChange.findAll({ where: { id: ids, seenAt: null }, order: ['id'], lock: true });
    for (const change of changes) {
      access.to(change.serviceId);
      await markChangeSeen(change, userId);
    }
  },
};
