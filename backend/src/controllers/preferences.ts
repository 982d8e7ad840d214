import type { api } from '@dagsro/contract';
import { select, takeTurn } from '../database/work';
import { Preference } from '../models';
import { Refusal } from '../refusal';
import type { Controller } from '../routes/controller';
import { preferencesOf } from '../services/preferences';
import { announceToPeople } from '../sockets/announce';

async function requireLookedAfter(userId: string): Promise<void> {
  const allowed = await select('SELECT WHERE app.looks_after($userId)', { userId });
  if (allowed.length === 0) throw new Refusal('NOT_FOUND');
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
    announceToPeople('preferences', [userId]);
    return preferencesOf(userId);
  },
};
