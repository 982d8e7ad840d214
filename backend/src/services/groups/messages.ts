import type { api, MessageChanged, ParsedInputOf } from '@dagsro/contract';
import type { Caller } from '../../caller';
import { afterCommit, now } from '../../database/work';
import { Message, type Group } from '../../models';
import { findListeners, socketsOf, type Audience } from '../../sockets/announce';
import { advanceReadMarker } from '../readMarkers';
import { getGroupAudience, listMemberIds } from './members';
import { notifyGroupMembers, settleGroupNotifications } from './notifications';

/** The group's highest `changeSequence`, or 0 without messages. */
export async function getLatestChangeSequence(groupId: string): Promise<number> {
  const latest = await Message.findOne({
    where: { groupId },
    attributes: ['changeSequence'],
    order: [['changeSequence', 'DESC']],
    raw: true,
  });
  return latest?.changeSequence ?? 0;
}

function emitMessageEvent(
  name: 'message:new' | 'message:deleted',
  message: Message,
  audience: Audience,
): void {
  const event: MessageChanged = { id: message.id, groupId: message.groupId, serviceId: message.serviceId };
  afterCommit(async () => {
    socketsOf(await findListeners(audience))?.emit(name, event);
  });
}

/** `group` must come from `lockGroup`. */
export async function createMessage(
  group: Group,
  sender: Caller,
  input: ParsedInputOf<typeof api.groups.sendMessage>,
): Promise<Message> {
  const { id: groupId, serviceId } = group;
  const sequence = (await getLatestChangeSequence(groupId)) + 1;
  const message = await Message.create({
    ...input,
    serviceId,
    sequence,
    changeSequence: sequence,
    senderId: sender.userId,
    senderName: sender.displayName,
  });
  const memberIds = await listMemberIds(group);
  emitMessageEvent('message:new', message, getGroupAudience(group, memberIds));
  await notifyGroupMembers(group, memberIds);
  return message;
}

/** `group` must come from `lockGroup`. */
export async function eraseMessage(group: Group, message: Message): Promise<void> {
  const changeSequence = (await getLatestChangeSequence(group.id)) + 1;
  await message.update({ body: '', mediaPath: null, deletedAt: now(), changeSequence });
  const memberIds = await listMemberIds(group);
  emitMessageEvent('message:deleted', message, getGroupAudience(group, memberIds));
  await settleGroupNotifications(group, memberIds, 'withdrawn');
}

/** Advances the user's read marker, and marks the group's notification as read if no unread message remains. */
export async function markMessagesRead(
  group: Group,
  userId: string,
  requestedSequence: number,
): Promise<void> {
  const { id: groupId, serviceId } = group;
  const through = Math.min(requestedSequence, await getLatestChangeSequence(groupId));
  await advanceReadMarker({ serviceId, userId, targetType: 'group', targetId: groupId, through });
  await settleGroupNotifications(group, [userId], 'read');
}
