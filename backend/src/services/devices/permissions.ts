import type { Standing } from '../../caller';
import { asSystem, work } from '../../database/work';
import { Credential, StaffAssignment } from '../../models';
import { Refusal } from '../../refusal';

/** Only a citizen without a password can get a sign-in or join code. */
export async function hasPassword(userId: string): Promise<boolean> {
  return (await asSystem(() => Credential.count({ where: { userId } }))) > 0;
}

/** A citizen's devices are managed by admins and by the citizen's assigned staff. `membership` is the caller's. */
export function canManageDevices(membership: Standing, assignedStaffIds: string[]): boolean {
  return membership.isAdmin || assignedStaffIds.some((staffId) => staffId === work().caller?.userId);
}

export async function requireDeviceManager(membership: Standing, citizenId: string): Promise<void> {
  const assignments = await StaffAssignment.findAll({
    where: { serviceId: membership.serviceId, citizenId },
  });
  const assignedStaffIds = assignments.map(({ staffId }) => staffId);
  if (!canManageDevices(membership, assignedStaffIds)) throw new Refusal('FORBIDDEN');
}
