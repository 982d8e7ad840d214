import { NOTIFICATION_KINDS, type AppNotification, type NotificationKind, type Tool } from '@dagsro/contract';
import { asSystem, now, work } from '../database/work';
import { Notification, Preference } from '../models';
import { announce } from '../sockets/announce';
import { findMembers } from './people';

interface Notice {
  serviceId: string;
  kind: NotificationKind;
  /** The notification is hidden while this tool is switched off. */
  tool: Tool | null;
  params: AppNotification['params'];
  targetId?: string;
  /** It replaces an unread notification with the same key. */
  key?: string;
}

/** Notifies members of a service, but never the one who caused it nor those who have silenced its kind. */
export async function notify(userIds: string[], notice: Notice): Promise<void> {
  const { serviceId, kind, key } = notice;
  const others = userIds.filter((userId) => userId !== work().caller?.userId);
  if (others.length === 0) return;
  await asSystem(async () => {
    const silencer = NOTIFICATION_KINDS[kind];
    const preferences = await Preference.findAll({ where: { userId: others } });
    const muted = preferences.filter(({ chosen }) => silencer && chosen.muted?.includes(silencer));
    const recipients = (await findMembers({ serviceId, userId: others }))
      .map(({ userId }) => userId)
      .filter((userId) => !muted.some((preference) => preference.userId === userId));

    if (key) await Notification.destroy({ where: { serviceId, userId: recipients, key, readAt: null } });
    await Notification.bulkCreate(recipients.map((userId) => ({ ...notice, userId })));
    announce('notifications', [], { serviceId, userIds: recipients });
  });
}

/** Settles someone's unread notification once its news has been seen elsewhere, or no longer holds. */
export async function settleNotification(
  about: { serviceId: string; userId: string; key: string },
  outcome: 'read' | 'withdrawn',
): Promise<void> {
  const where = { ...about, readAt: null };
  const count = await asSystem(async () =>
    outcome === 'read'
      ? (await Notification.update({ readAt: now() }, { where }))[0]
      : Notification.destroy({ where }),
  );
  if (count > 0) announce('notifications', [], { serviceId: about.serviceId, userIds: [about.userId] });
}
