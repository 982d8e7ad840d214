import type { api } from '@dagsro/contract';
import { Op, type WhereOptions } from 'sequelize';
import { pageBySequence } from '../database/rows';
import { now } from '../database/work';
import { DeviceToken, Notification } from '../models';
import type { Controller } from '../routes/controller';
import { announceToPeople } from '../sockets/announce';

async function markRead(userId: string, where: WhereOptions<Notification>): Promise<void> {
  await Notification.update({ readAt: now() }, { where: { ...where, userId, readAt: null } });
  announceToPeople('notifications', [userId]);
}

export const notifications: Controller<typeof api.notifications> = {
  async list(paging, { caller: { userId } }) {
    const page = await pageBySequence(Notification, paging, { where: { userId } });
    const unread = await Notification.count({ where: { userId, readAt: null } });
    return { ...page, unread };
  },

  async markRead({ id }, access) {
    await access.load(Notification, id);
    await markRead(access.caller.userId, { id });
  },

  markAllRead: ({ through }, { caller }) => markRead(caller.userId, { sequence: { [Op.lte]: through } }),

  async registerDevice(device, { caller: { signInId, userId } }) {
    await DeviceToken.upsert({ ...device, signInId, userId });
  },
};
