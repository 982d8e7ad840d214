import { Op, type WhereOptions } from 'sequelize';
import { asSystem } from '../../database/work';
import { Account, Invitation } from '../../models';
import { announce } from '../../sockets/announce';
import { revokeCodes } from '../codes/issueCode';

export function announceInvitations(serviceId: string): void {
  announce('invitations', [], { serviceId, roles: ['staff'] });
}

/** Revokes the pending invitations of `serviceId` that match `where`, and their codes. */
export function revokeInvitations(serviceId: string, where: WhereOptions<Invitation>): Promise<void> {
  return asSystem(async () => {
    const [revokedCount, invitations] = await Invitation.update(
      { status: 'revoked' },
      { where: { [Op.and]: [where, { serviceId, status: 'pending' }] }, returning: true },
    );
    if (revokedCount === 0) return;
    await revokeCodes({ invitationId: invitations.map(({ id }) => id) });
    announceInvitations(serviceId);
  });
}

/** Revokes the invitations and codes that a leaving member sent or is the subject of. */
export async function revokeMemberInvitations(serviceId: string, userId: string): Promise<void> {
  await revokeInvitations(serviceId, { [Op.or]: [{ invitedBy: userId }, { citizenId: userId }] });
  await revokeCodes({ serviceId, [Op.or]: [{ issuedBy: userId }, { userId }] });
}

/** Revokes the invitations to the address of `userId`, which would let a removed member rejoin. */
export async function revokeReceivedInvitations(serviceId: string, userId: string): Promise<void> {
  const account = await asSystem(() => Account.findByPk(userId));
  if (account) await revokeInvitations(serviceId, { email: account.email });
}
