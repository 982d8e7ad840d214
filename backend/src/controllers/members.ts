import { dateIn, type api } from '@dagsro/contract';
import { nextVersion } from '../database/rows';
import { asSystem } from '../database/work';
import { User } from '../models';
import { invalid } from '../refusal';
import { ownTransactions, type Controller } from '../routes/controller';
import { createFromInput } from '../services/createFromInput';
import { endOfDay, requirePlannable, todayIn } from '../services/localTime';
import { addMembership } from '../services/memberships/addMembership';
import { announceMemberChange } from '../services/memberships/announceMemberChange';
import { endMembership } from '../services/memberships/endMembership';
import { getMembership, getProfile } from '../services/memberships/getProfile';
import { listMembers } from '../services/memberships/listMembers';
import { lockMemberships } from '../services/memberships/lockMemberships';
import { requireOtherAdmin } from '../services/memberships/requireOtherAdmin';
import { setDepartments } from '../services/memberships/setDepartments';
import { setAssignedStaff, setLinkedCitizens } from '../services/memberships/setRelatedMembers';

/** The last date with access. `endsAt` is exclusive. */
function getEndDate(endsAt: Date | string | null, timeZone: string): string | null {
  return endsAt === null ? null : dateIn(new Date(endsAt).getTime() - 1, timeZone);
}

/** The midnight after `endDate`. A past date is refused, since a mistyped year would end the membership at once. */
function parseEndDate(endDate: string | null, timeZone: string): Date | null {
  if (endDate === null) return null;
  if (endDate < todayIn(timeZone)) throw invalid({ endDate: 'pastEndDate' });
  requirePlannable({ endDate }, timeZone);
  return endOfDay(endDate, timeZone);
}

export const members: Controller<typeof api.members> = {
  list: ownTransactions(async (filter, access) => {
    const service = access.to(filter.serviceId);
    const { items, next } = await listMembers(filter, service);
    return {
      items: items.map((item) => ({ ...item, endDate: getEndDate(item.endsAt, service.timeZone) })),
      next,
    };
  }),

  async get(key, access) {
    const viewer = access.to(key.serviceId);
    const membership = await getMembership(key);
    const { isAdmin, endsAt, version } = membership;
    const profile = await getProfile(membership, viewer);
    return { ...profile, isAdmin, endDate: getEndDate(endsAt, viewer.timeZone), version };
  },

  createCitizen(input) {
    const { id, serviceId, displayName, departmentIds, assignedStaffIds } = input;
    return createFromInput(User, input, async () => {
      const user = await asSystem(() => User.create({ id, displayName }));
      const membership = await addMembership({ serviceId, userId: id, role: 'citizen', departmentIds });
      await setAssignedStaff(membership, assignedStaffIds);
      return user;
    });
  },

  async update(input, access) {
    const { serviceId, userId, jobTitle, isAdmin, assignedStaffIds, linkedCitizenIds } = input;
    await lockMemberships(serviceId);
    const membership = await getMembership(input);
    const version = nextVersion(membership, input.version);
    const endsAt = parseEndDate(input.endDate, access.to(serviceId).timeZone);
    const { role } = membership;
    if (isAdmin && role !== 'staff') throw invalid({ isAdmin: 'staffOnly' });
    if (jobTitle && role !== 'staff') throw invalid({ jobTitle: 'staffOnly' });
    if (assignedStaffIds && role !== 'citizen') throw invalid({ assignedStaffIds: 'invalid' });
    if (linkedCitizenIds && role !== 'relative') throw invalid({ linkedCitizenIds: 'invalid' });
    if (!isAdmin || endsAt) await requireOtherAdmin(membership);

    await asSystem(() => membership.update({ jobTitle, isAdmin, endsAt, version }));
    await setDepartments(membership, input.departmentIds);
    if (assignedStaffIds) await setAssignedStaff(membership, assignedStaffIds);
    if (linkedCitizenIds) await setLinkedCitizens(membership, linkedCitizenIds);
    announceMemberChange(serviceId, [userId]);
  },

  async remove(key) {
    const { serviceId, userId } = await getMembership(key);
    await endMembership(serviceId, userId);
  },
};
