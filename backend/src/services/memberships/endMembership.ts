import { Op } from 'sequelize';
import { asSystem, now } from '../../database/work';
import { Membership, Notification, RelativeLink, StaffAssignment } from '../../models';
import { endCalls, filterByParticipants } from '../calls/closeCalls';
import { unpairMemberDevices } from '../devices/unpair';
import { revokeMemberInvitations, revokeReceivedInvitations } from '../invitations/revoke';
import { openPlans } from '../plans/fill';
import { leavePlans } from '../plans/leaving';
import { announceMemberChange } from './announceMemberChange';
import { lockMemberships } from './lockMemberships';
import { releaseReservations } from './releaseReservations';
import { requireOtherAdmin } from './requireOtherAdmin';
import { setDepartments } from './setDepartments';

/**
 * Deletes the relative links of `userId`. A relative who is left with no linked citizen loses membership, but can
 * still accept an invitation for another citizen.
 */
async function deleteRelativeLinks(serviceId: string, userId: string): Promise<void> {
  await RelativeLink.destroy({ where: { serviceId, relativeId: userId } });
  for (const link of await RelativeLink.findAll({ where: { serviceId, citizenId: userId } })) {
    const { relativeId } = link;
    await link.destroy();
    const remainingLinkCount = await RelativeLink.count({ where: { serviceId, relativeId } });
    if (remainingLinkCount === 0)
      await endMembership(serviceId, relativeId, { keepReceivedInvitations: true });
    else announceMemberChange(serviceId, [relativeId]);
  }
}

/**
 * Ends the membership of `userId` in `serviceId` and applies every consequence. It is idempotent and runs as the
 * system, so the caller must authorize it. Throws LAST_ADMIN for the service's only permanent admin.
 */
export function endMembership(
  serviceId: string,
  userId: string,
  { keepReceivedInvitations = false } = {},
): Promise<void> {
  return asSystem(async () => {
    await lockMemberships(serviceId);
    const membership = await Membership.findOne({ where: { serviceId, userId, isOffboarded: false } });
    if (!membership) return;
    await requireOtherAdmin(membership);
    // A task edit locks the plans and then its assignee's membership row, so the order here is the same.
    const { timeZone } = await openPlans(serviceId);

    await membership.update({
      endsAt: membership.endsAt && membership.endsAt < now() ? membership.endsAt : now(),
      isAdmin: false,
      isOffboarded: true,
      version: membership.version + 1,
    });
    await leavePlans({ serviceId, timeZone }, membership);
    await releaseReservations({ serviceId, timeZone }, userId);
    await endCalls({ serviceId, ...filterByParticipants([userId]) });
    await deleteRelativeLinks(serviceId, userId);
    if (!keepReceivedInvitations) await revokeReceivedInvitations(serviceId, userId);
    // Revoking waits for a pairing that is using a code, so its device is visible to the next step.
    await revokeMemberInvitations(serviceId, userId);
    await unpairMemberDevices(serviceId, userId);
    await setDepartments(membership, []);
    await StaffAssignment.destroy({
      where: { serviceId, [Op.or]: [{ citizenId: userId }, { staffId: userId }] },
    });
    // The user could rejoin in a role that may not read the old notifications.
    await Notification.destroy({ where: { serviceId, userId } });
    announceMemberChange(serviceId, [userId]);
  });
}
