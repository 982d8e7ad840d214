import type { api, InvitationStatus } from '@dagsro/contract';
import { Op } from 'sequelize';
import { createOnce, toPage } from '../database/rows';
import { now } from '../database/work';
import { Invitation } from '../models';
import { Refusal } from '../refusal';
import { ownTransactions, type Access, type Controller } from '../routes/controller';
import { sendCitizenCode } from '../services/codes/citizenCodes';
import { acceptInvitation, acceptJoinCode } from '../services/invitations/accept';
import { createInvitation, issueInvitationCode } from '../services/invitations/invite';
import { revokeInvitations } from '../services/invitations/revoke';
import { enqueueMail } from '../services/mail/mailQueue';
import { lockMemberships } from '../services/memberships/lockMemberships';
import { findPeople, requireMembers } from '../services/people';

function getStatus({ status, expiresAt }: Invitation): InvitationStatus {
  return status === 'pending' && expiresAt <= now() ? 'expired' : status;
}

/** Loads an invitation under the lock that accepting takes, so that its status cannot change meanwhile. */
async function lockInvitation(access: Access, id: string): Promise<Invitation> {
  const [invitation] = await access.load(Invitation, id);
  await lockMemberships(invitation.serviceId);
  return invitation.reload();
}

export const invitations: Controller<typeof api.invitations> = {
  async list({ serviceId, cursor, limit }) {
    const rows = await Invitation.findAll({
      where: { serviceId, ...(cursor !== undefined && { sequence: { [Op.lt]: cursor } }) },
      order: [['sequence', 'DESC']],
      limit: limit + 1,
      raw: true,
    });
    const citizens = await findPeople(rows.map(({ citizenId }) => citizenId));
    const items = rows.map((row) => ({
      ...row,
      status: getStatus(row),
      citizenName: citizens.find(({ id }) => id === row.citizenId)?.displayName ?? null,
    }));
    return toPage(items, limit, (last) => Number(last.sequence));
  },

  create({ id, serviceId, email, role, ...input }, access) {
    if (role !== 'relative' && !access.to(serviceId).isAdmin) throw new Refusal('FORBIDDEN');
    const citizenId = role === 'relative' ? input.citizenId : null;
    const invitedBy = access.caller.userId;
    return createOnce(Invitation, id, async () => {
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

  sendJoinCode: ({ serviceId, citizenId, email }, { caller }) =>
    sendCitizenCode({ kind: 'join', email, serviceId, userId: citizenId, issuedBy: caller.userId }),

  acceptJoinCode: ownTransactions(({ serviceId, code }, { caller }) =>
    acceptJoinCode(serviceId, code, caller.userId),
  ),
};
