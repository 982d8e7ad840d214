import type { api } from '@dagsro/contract';
import { Op } from 'sequelize';
import { createOnce, nextVersion, pageByOffset, pageBySequence, toPage } from '../database/rows';
import { Group, Message } from '../models';
import { ownTransactions, type Access, type Controller } from '../routes/controller';
import { createFromInput } from '../services/createFromInput';
import { loadGroup, lockGroup, requireGroupTool } from '../services/groups/access';
import { getGroupName, listMembers, replaceMembers } from '../services/groups/members';
import {
  createMessage,
  eraseMessage,
  getLatestChangeSequence,
  markMessagesRead,
} from '../services/groups/messages';
import { listGroupSummaries } from '../services/groups/summaries';

/** The row rules make a relatives group read-only, so `access.lock` refuses one. */
async function lockCommunityGroup(access: Access, groupId: string): Promise<Group> {
  await lockGroup(access.caller, groupId);
  const [group] = await access.lock(Group, groupId);
  return group;
}

export const groups: Controller<typeof api.groups> = {
  list: ownTransactions(async ({ serviceId, kind, ...paging }, { caller }) => {
    const summaries = await listGroupSummaries(requireGroupTool(caller, { serviceId, kind }), kind);
    return pageByOffset(paging, ({ offset, limit }) => summaries.slice(offset, offset + limit));
  }),

  async get({ id }, access) {
    const group = await loadGroup(access.caller, id);
    const members = await listMembers(group, access.to(group.serviceId).language);
    return { ...group.get(), name: await getGroupName(group), members };
  },

  async create(input) {
    const { id, serviceId, name, memberIds } = input;
    await createFromInput(Group, input, async () => {
      const group = await Group.create({ id, serviceId, name, kind: 'community' });
      await replaceMembers(group, memberIds);
      return group;
    });
  },

  async update({ id, version, name, memberIds }, access) {
    const group = await lockCommunityGroup(access, id);
    await group.update({ name, version: nextVersion(group, version) });
    await replaceMembers(group, memberIds);
  },

  async remove({ id }, access) {
    const group = await lockCommunityGroup(access, id);
    await replaceMembers(group, []);
    await group.destroy();
  },

  async listMessages({ groupId, ...paging }, { caller }) {
    await loadGroup(caller, groupId);
    // Read before the page, so that a concurrent change is delivered twice rather than skipped.
    const syncedThrough = await getLatestChangeSequence(groupId);
    const page = await pageBySequence(Message, paging, { where: { groupId } });
    return { ...page, syncedThrough };
  },

  async listMessageChanges({ groupId, cursor = 0, limit }, { caller }) {
    await loadGroup(caller, groupId);
    const messages = await Message.findAll({
      where: { groupId, changeSequence: { [Op.gt]: cursor } },
      order: ['changeSequence'],
      limit: limit + 1,
      raw: true,
    });
    return toPage(messages, limit, (last) => last.changeSequence);
  },

  async sendMessage(input, { caller }) {
    const group = await lockGroup(caller, input.groupId);
    return createOnce(Message, input.id, () => createMessage(group, caller, input));
  },

  async removeMessage({ id }, access) {
    const [{ groupId }] = await access.load(Message, id);
    const group = await lockGroup(access.caller, groupId);
    const [message] = await access.lock(Message, id);
    if (!message.deletedAt) await eraseMessage(group, message);
  },

  async markRead({ groupId, through }, { caller }) {
    await markMessagesRead(await lockGroup(caller, groupId), caller.userId, through);
  },
};
