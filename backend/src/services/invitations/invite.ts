import type { CreationAttributes } from 'sequelize';
import { asSystem } from '../../database/work';
import { Account, Invitation, Membership, RelativeLink, Service, StaffAssignment } from '../../models';
import { found, invalid } from '../../refusal';
import { getCodeExpiry, issueCode } from '../codes/issueCode';
import { announceMemberChange } from '../memberships/announceMemberChange';
import { lockMemberships } from '../memberships/lockMemberships';
import { findMembers } from '../people';
import { announceInvitations, revokeInvitations } from './revoke';

type NewInvitation = Omit<CreationAttributes<Invitation>, 'expiresAt'>;

/** Refuses an `email` that belongs to a current member, unless a relative would gain another citizen. */
async function requireNonMember({ serviceId, email, citizenId }: NewInvitation): Promise<void> {
  const account = await asSystem(() => Account.findOne({ where: { email } }));
  if (!account) return;
  const [membership] = await findMembers({ serviceId, userId: account.userId });
  if (!membership) return;
  if (membership.role !== 'relative' || !citizenId) throw invalid({ email: 'alreadyMember' });
  const linkCount = await RelativeLink.count({ where: { serviceId, citizenId, relativeId: account.userId } });
  if (linkCount > 0) throw invalid({ email: 'alreadyRelative' });
}

/** Ensures that a citizen's relatives group starts with a staff member in it. */
async function assignFirstInviter(serviceId: string, citizenId: string, staffId: string): Promise<void> {
  const where = { serviceId, citizenId };
  if ((await StaffAssignment.count({ where })) > 0 || (await RelativeLink.count({ where })) > 0) return;
  await asSystem(async () => {
    await StaffAssignment.create({ serviceId, citizenId, staffId });
    // An open edit form would otherwise overwrite the assignment.
    await Membership.increment('version', { where: { serviceId, userId: citizenId } });
  });
  announceMemberChange(serviceId, [staffId]);
}

/** Creates an invitation without a code. It replaces a pending one for the same `email` and `citizenId`. */
export async function createInvitation(input: NewInvitation): Promise<Invitation> {
  const { serviceId, email, citizenId = null, invitedBy } = input;
  await lockMemberships(serviceId);
  await requireNonMember(input);
  await revokeInvitations(serviceId, { email, citizenId });
  if (citizenId && invitedBy) await assignFirstInviter(serviceId, citizenId, invitedBy);
  return Invitation.create({ ...input, expiresAt: getCodeExpiry('invitation') });
}

/** Gives `invitation` a new code and expiry. The caller must send the returned mail. */
export async function issueInvitationCode(invitation: Invitation) {
  const { id, serviceId, email, citizenId, invitedBy } = invitation;
  const { name: serviceName, language } = found(await Service.findByPk(serviceId));
  const issued = await issueCode(
    { kind: 'invitation', email, serviceId, invitationId: id, userId: citizenId, issuedBy: invitedBy },
    { language, serviceName },
  );
  await invitation.update({ expiresAt: issued.expiresAt });
  announceInvitations(serviceId);
  return issued;
}
