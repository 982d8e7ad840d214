import { alphabetical, type GroupDetail, type Language, type Role } from '@dagsro/contract';
import { asSystem, now, select } from '../../database/work';
import { GroupMember, User, type Group } from '../../models';
import { found } from '../../refusal';
import { announce, type Audience } from '../../sockets/announce';
import { findPeople, requireMembers } from '../people';

export async function getGroupName({ name, citizenId }: Group): Promise<string> {
  return citizenId ? found(await User.findByPk(citizenId)).displayName : found(name);
}

export async function listMemberIds(group: Group): Promise<string[]> {
  const members = await GroupMember.findAll({ where: { groupId: group.id }, raw: true });
  return members.map(({ userId }) => userId);
}

/** Everyone who can read `group`: `memberIds`, and all staff for a community group. */
export function getGroupAudience({ serviceId, kind }: Group, memberIds: string[]): Audience {
  return { serviceId, userIds: memberIds, roles: kind === 'community' ? ['staff'] : [] };
}

/** Two relatives of one citizen cannot read each other's profile, but must know who reads their messages. */
export async function listMembers(group: Group, language: Language): Promise<GroupDetail['members']> {
  const members = await asSystem(() =>
    select<{ id: string; displayName: string; role: Role }>(
      `SELECT users.id, display_name AS "displayName", role
       FROM group_members JOIN app.memberships_at($now) USING (service_id, user_id) JOIN users ON users.id = user_id
       WHERE group_id = $groupId`,
      { groupId: group.id, now: now() },
    ),
  );
  const readableProfiles = await findPeople(members.map(({ id }) => id));
  const photoPaths = new Map(readableProfiles.map(({ id, photoPath }) => [id, photoPath]));
  const compare = alphabetical(language);
  return members
    .map((member) => ({ ...member, photoPath: photoPaths.get(member.id) ?? null }))
    .sort((a, b) => compare(a.displayName, b.displayName));
}

async function removeMembers({ id: groupId, serviceId }: Group, userIds: string[]): Promise<void> {
  await GroupMember.destroy({ where: { groupId, userId: userIds } });
  // A trigger deletes their notifications from the group.
  announce('notifications', [], { serviceId, userIds });
}

/** Makes `memberIds` the members of a community group, and announces it to former and current members. */
export async function replaceMembers(group: Group, memberIds: string[]): Promise<void> {
  const { id: groupId, serviceId } = group;
  await requireMembers(serviceId, ['citizen', 'staff'], { memberIds });
  const removedIds = (await listMemberIds(group)).filter((userId) => !memberIds.includes(userId));
  if (removedIds.length > 0) await removeMembers(group, removedIds);
  await GroupMember.bulkCreate(
    memberIds.map((userId) => ({ groupId, serviceId, userId })),
    { ignoreDuplicates: true },
  );
  announce('groups', [groupId], getGroupAudience(group, [...memberIds, ...removedIds]));
}
