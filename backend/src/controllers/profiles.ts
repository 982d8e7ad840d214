import type { api } from '@dagsro/contract';
import { Transaction } from 'sequelize';
import { nextVersion } from '../database/rows';
import { asSystem } from '../database/work';
import { User } from '../models';
import { found, invalid, Refusal } from '../refusal';
import { ownTransactions, type Controller } from '../routes/controller';
import { announceMemberChange } from '../services/memberships/announceMemberChange';
import { canEditProfile, getMembership, getProfile } from '../services/memberships/getProfile';
import { listMembers } from '../services/memberships/listMembers';
import { findMembers } from '../services/people';

export const profiles: Controller<typeof api.profiles> = {
  people: ownTransactions((filter, access) => listMembers(filter, access.to(filter.serviceId))),

  list: ownTransactions((filter, access) => listMembers(filter, access.to(filter.serviceId))),

  get: async (key, access) => getProfile(await getMembership(key), access.to(key.serviceId)),

  async update({ serviceId, userId, version, ...fields }, access) {
    const viewer = access.to(serviceId);
    if (!canEditProfile(await getMembership({ serviceId, userId }), viewer)) throw new Refusal('FORBIDDEN');

    const user = found(await User.findByPk(userId, { lock: Transaction.LOCK.NO_KEY_UPDATE }));
    // Staff identify a citizen's tasks and notes by the name, which all of the user's services share.
    const { caller } = access;
    const isOwnCitizenProfile =
      userId === caller.userId && caller.standings.some(({ role }) => role === 'citizen');
    if (isOwnCitizenProfile && fields.displayName !== user.displayName) {
      throw invalid({ displayName: 'staffOnly' });
    }
    await user.update({ ...fields, version: nextVersion(user, version) });

    const memberships = await asSystem(() => findMembers({ userId }));
    for (const membership of memberships) announceMemberChange(membership.serviceId);
  },
};
