import { Op } from 'sequelize';
import { now } from '../database/work';
import { Membership } from '../models';
import { endMembership } from '../services/memberships/endMembership';
import { lockMemberships } from '../services/memberships/lockMemberships';
import { enqueue, type Job, type Payloads } from './queue';

const getExpiredCondition = () => ({ isOffboarded: false, endsAt: { [Op.lte]: now() } });

/** The row rules revoke access at `endsAt`. This job applies the remaining consequences. */
export const endExpiredMemberships: Job = {
  schedule: '* * * * *',
  async run() {
    for (const { id, serviceId, userId } of await Membership.findAll({ where: getExpiredCondition() })) {
      await enqueue('endExpiredMembership', { serviceId, userId }, { key: `endMembership:${id}` });
    }
  },
};

export const endExpiredMembership: Job<Payloads['endExpiredMembership']> = {
  async run({ serviceId, userId }) {
    await lockMemberships(serviceId);
    // The user may have rejoined since the job was enqueued.
    const expiredCount = await Membership.count({ where: { serviceId, userId, ...getExpiredCondition() } });
    if (expiredCount > 0) await endMembership(serviceId, userId);
  },
};
