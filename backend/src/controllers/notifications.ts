import type { api } from '@dagsro/contract';
import { Op, type WhereOptions } from 'sequelize';
import { toPage } from '../database/rows';
import { now } from '../database/work';
import { DeviceToken, Notification } from '../models';
import type { Controller } from '../routes/controller';
import { announceToPeople } from '../sockets/announce';

async function markRead(userId: string, where: WhereOptions<Notification>): Promise<void> {
  await Notification.update({ readAt: now() }, { where: { ...where, userId, readAt: null } });
  announceToPeople('notifications', [userId]);
}

export const notifications: Controller<typeof api.notifications> = {
  async list({ cursor, limit }, { caller: { userId } }) {
    const rows = await Notification.findAll({
      where: { userId, ...(cursor !== undefined && { sequence: { [Op.lt]: cursor } }) },
      order: [['sequence', 'DESC']],
      limit: limit + 1,
    });
    const unread = await Notification.count({ where: { userId, readAt: null } });
    return { ...toPage(rows, limit, (last) => last.sequence), unread };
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
