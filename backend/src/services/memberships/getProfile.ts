import { alphabetical, type MemberKey, type Profile, type ProfileSummary } from '@dagsro/contract';
import { Op } from 'sequelize';
import type { Standing } from '../../caller';
import { work } from '../../database/work';
import { Account, MemberDepartment, Membership, RelativeLink, StaffAssignment, User } from '../../models';
import { found } from '../../refusal';
import { canManageDevices, hasPassword } from '../devices/permissions';
import { findPeople } from '../people';

/** Throws NOT_FOUND if the membership has ended or the row rules hide it from the caller. */
export async function getMembership({ serviceId, userId }: MemberKey): Promise<Membership> {
  return found(await Membership.findOne({ where: { serviceId, userId, isOffboarded: false } }));
}

/** The members that a staff assignment or a relative link connects to `userId`, as far as the caller sees them. */
async function findRelatedMembers({ serviceId, userId }: MemberKey): Promise<ProfileSummary[]> {
  const assignments = await StaffAssignment.findAll({
    where: { serviceId, [Op.or]: [{ citizenId: userId }, { staffId: userId }] },
  });
  const links = await RelativeLink.findAll({
    where: { serviceId, [Op.or]: [{ citizenId: userId }, { relativeId: userId }] },
  });
  const relatedIds = [
    ...assignments.flatMap(({ citizenId, staffId }) => [citizenId, staffId]),
    ...links.flatMap(({ citizenId, relativeId }) => [citizenId, relativeId]),
  ].filter((id) => id !== userId);
  if (relatedIds.length === 0) return [];

  const memberships = await Membership.findAll({ where: { serviceId, userId: relatedIds } });
  const people = await findPeople(relatedIds);
  return people.flatMap((person) => {
    const membership = memberships.find((item) => item.userId === person.id);
    return membership ? { ...person, role: membership.role, jobTitle: membership.jobTitle } : [];
  });
}

export function canEditProfile({ userId, role }: Membership, viewer: Standing): boolean {
  return userId === work().caller?.userId || (viewer.role === 'staff' && role === 'citizen');
}

/** The profile of `membership`, limited by the row rules to what the caller may see. */
export async function getProfile(membership: Membership, viewer: Standing): Promise<Profile> {
  const { serviceId, userId, role, jobTitle } = membership;
  const user = found(await User.findByPk(userId, { raw: true }));
  const account = await Account.findByPk(userId);
  const departments = await MemberDepartment.findAll({ where: { serviceId, userId } });
  const compare = alphabetical(viewer.language);
  const related = (await findRelatedMembers(membership)).sort((a, b) =>
    compare(a.displayName, b.displayName),
  );
  const assignedStaff = related.filter((member) => member.role === 'staff');
  const assignedStaffIds = assignedStaff.map(({ id }) => id);

  return {
    ...user,
    role,
    jobTitle,
    email: account?.email ?? null,
    departmentIds: departments.map(({ departmentId }) => departmentId),
    assignedStaff,
    relatives: related.filter((member) => member.role === 'relative'),
    citizens: related.filter((member) => member.role === 'citizen'),
    canEdit: canEditProfile(membership, viewer),
    canManageDevices:
      role === 'citizen' && canManageDevices(viewer, assignedStaffIds) && !(await hasPassword(userId)),
  };
}
