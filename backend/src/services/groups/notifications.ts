import { GROUP_TOOLS } from '@dagsro/contract';
import { asSystem, select } from '../../database/work';
import type { Group } from '../../models';
import { notify, settleNotification } from '../notifications';
import { buildUnreadMessagesSql } from '../readMarkers';
import { getGroupName } from './members';

/** A member has at most one unread notification per group. */
const getNotificationKey = (group: Group) => `message:${group.id}`;

export async function notifyGroupMembers(group: Group, memberIds: string[]): Promise<void> {
  await notify(memberIds, {
    serviceId: group.serviceId,
    kind: 'message',
    tool: GROUP_TOOLS[group.kind],
    params: { groupName: await getGroupName(group), groupKind: group.kind },
    targetId: group.id,
    key: getNotificationKey(group),
  });
}

/** Settles the notification from `group` of each user in `userIds` who has no unread message there. */
export async function settleGroupNotifications(
  group: Group,
  userIds: string[],
  outcome: 'read' | 'withdrawn',
): Promise<void> {
  const upToDateReaders = await asSystem(() =>
    select<{ userId: string }>(
      `SELECT reader_id AS "userId" FROM unnest($userIds::uuid[]) reader_id
       WHERE NOT EXISTS (${buildUnreadMessagesSql('$groupId', 'reader_id')})`,
      { groupId: group.id, userIds },
    ),
  );
  for (const { userId } of upToDateReaders) {
    await settleNotification({ serviceId: group.serviceId, userId, key: getNotificationKey(group) }, outcome);
  }
}
