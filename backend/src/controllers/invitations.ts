import type { api } from '@dagsro/contract';
import { Invitation } from '../models';
import { Refusal } from '../refusal';
import { ownTransactions, type Access, type Controller } from '../routes/controller';
import { sendCitizenCode } from '../services/codes/citizenCodes';
import { revokeCodes } from '../services/codes/issueCode';
import { createFromInput } from '../services/createFromInput';
import { acceptInvitation, acceptJoinCode } from '../services/invitations/accept';
import { createInvitation, issueInvitationCode } from '../services/invitations/invite';
import { listInvitations } from '../services/invitations/listInvitations';
import { revokeInvitations } from '../services/invitations/revoke';
import { enqueueMail } from '../services/mail/mailQueue';
import { lockMemberships } from '../services/memberships/lockMemberships';
import { requireMembers } from '../services/people';

/** Loads an invitation under the lock that accepting takes, so that its status cannot change meanwhile. */
async function lockInvitation(access: Access, id: string): Promise<Invitation> {
  const [invitation] = await access.load(Invitation, id);
  await lockMemberships(invitation.serviceId);
  return invitation.reload();
}

export const invitations: Controller<typeof api.invitations> = {
  list: ownTransactions(listInvitations),

  create(input, access) {
    const { id, serviceId, email, role } = input;
    if (role !== 'relative' && !access.to(serviceId).isAdmin) throw new Refusal('FORBIDDEN');
    const citizenId = role === 'relative' ? input.citizenId : null;
    const invitedBy = access.caller.userId;
    return createFromInput(Invitation, input, async () => {
      await requireMembers(serviceId, ['citizen'], { citizenId });
      const invitation = await createInvitation({ id, serviceId, email, role, citizenId, invitedBy });
      await enqueueMail(await issueInvitationCode(invitation));
      return invitation;
    });
  },

  async resend({ id }, access) {
    const invitation = await lockInvitation(access, id);
    if (invitation.status !== 'pending') throw new Refusal('INVITATION_CLOSED');
    await enqueueMail(await issueInvitationCode(invitation));
  },

  async revoke({ id }, access) {
    const invitation = await lockInvitation(access, id);
    if (invitation.status === 'accepted') throw new Refusal('INVITATION_CLOSED');
    await revokeInvitations(invitation.serviceId, { id });
  },

  accept: ownTransactions((input, { networkAddress }) => acceptInvitation(input, networkAddress)),

  async sendJoinCode({ serviceId, citizenId, email }, { caller }) {
    // A join code has no revoke action, so a corrected `email` must revoke the code at the wrong address.
    await revokeCodes({ kind: 'join', serviceId, userId: citizenId });
    await sendCitizenCode({ kind: 'join', email, serviceId, userId: citizenId, issuedBy: caller.userId });
  },

  acceptJoinCode: ownTransactions(({ serviceId, code }, { caller }) =>
    acceptJoinCode(serviceId, code, caller.userId),
  ),
};
