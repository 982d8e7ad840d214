import type { Role } from '@dagsro/contract';
import { asSystem, now } from '../../database/work';
import { Membership, RelativeLink } from '../../models';
import { Refusal } from '../../refusal';
import { announceMemberChange } from './announceMemberChange';
import { endMembership } from './endMembership';
import { lockMemberships } from './lockMemberships';
import { setDepartments } from './setDepartments';

interface NewMembership {
  serviceId: string;
  userId: string;
  role: Role;
  isAdmin?: boolean;
  jobTitle?: string | null;
  endsAt?: Date | null;
  departmentIds?: string[];
  /** The citizen to link to when `role` is `relative`. */
  citizenId?: string | null;
}

/** Creates the membership row, or reuses the `previous` one that the service's history references. */
async function startMembership(input: NewMembership, previous: Membership | null): Promise<Membership> {
  const { serviceId, userId, role, isAdmin = false, jobTitle = null, endsAt = null } = input;
  // The end date may have passed moments ago, before the job applied its consequences.
  if (previous) await endMembership(serviceId, userId);
  const fields = { serviceId, userId, role, isAdmin, jobTitle, endsAt, isOffboarded: false };
  const membership = previous
    ? await (await previous.reload()).update(fields)
    : await Membership.create(fields);
  await setDepartments(membership, input.departmentIds ?? []);
  return membership;
}

/** An active membership keeps its settings. It can only gain the admin flag. */
async function extendMembership(input: NewMembership, membership: Membership): Promise<Membership> {
  if (membership.role !== input.role) throw new Refusal('OTHER_ROLE');
  // The version also covers a new relative link, which an open edit form would otherwise overwrite.
  return membership.update({ isAdmin: input.isAdmin || membership.isAdmin, version: membership.version + 1 });
}

/**
 * Makes `userId` a member of `serviceId`. Runs as the system, so the caller must authorize it. Throws OTHER_ROLE
 * if the user is an active member with a different role.
 */
export function addMembership(input: NewMembership): Promise<Membership> {
  const { serviceId, userId, role, citizenId } = input;
  return asSystem(async () => {
    await lockMemberships(serviceId);
    const existing = await Membership.findOne({ where: { serviceId, userId } });
    const isActive = existing && !existing.isOffboarded && (!existing.endsAt || existing.endsAt > now());
    const membership = isActive
      ? await extendMembership(input, existing)
      : await startMembership(input, existing);
    if (role === 'relative' && citizenId) {
      await RelativeLink.bulkCreate([{ serviceId, relativeId: userId, citizenId }], {
        ignoreDuplicates: true,
      });
    }
    announceMemberChange(serviceId, [userId]);
    return membership;
  });
}
