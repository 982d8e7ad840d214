import type { api } from '@dagsro/contract';
import { asSystem, select, takeTurn } from '../database/work';
import { Preference } from '../models';
import { Refusal } from '../refusal';
import type { Controller } from '../routes/controller';
import { findMembers } from '../services/people';
import { preferencesOf } from '../services/preferences';
import { announce, announceToPeople } from '../sockets/announce';

async function requireLookedAfter(userId: string): Promise<void> {
  const allowed = await select('SELECT WHERE app.looks_after($userId)', { userId });
  if (allowed.length === 0) throw new Refusal('NOT_FOUND');
}

/** Staff get the event too, since they see a citizen's day in that citizen's layout. */
async function announcePreferences(userId: string): Promise<void> {
  announceToPeople('preferences', [userId]);
  const memberships = await asSystem(() => findMembers({ userId, role: 'citizen' }));
  for (const { serviceId } of memberships) announce('preferences', [userId], { serviceId, roles: ['staff'] });
}

export const preferences: Controller<typeof api.preferences> = {
  async get({ userId }) {
    await requireLookedAfter(userId);
    return preferencesOf(userId);
  },

  async update({ userId, ...changes }) {
    await requireLookedAfter(userId);
    await takeTurn(`preferences of ${userId}`);
    const before = await Preference.findByPk(userId);
    await Preference.upsert({ userId, chosen: { ...before?.chosen, ...changes } });
    await announcePreferences(userId);
    return preferencesOf(userId);
  },
};
