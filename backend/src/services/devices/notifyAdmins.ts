import { User, type SignInScope } from '../../models';
import { found } from '../../refusal';
import { announce } from '../../sockets/announce';
import { notify } from '../notifications';
import { findMembers } from '../people';

export function announceDevices(serviceId: string): void {
  announce('devices', [], { serviceId, roles: ['staff'] });
}

/** Notifies the admins of the scope's service. Must run as the system, since `pairedBy` may have left. */
export async function notifyAdmins(
  kind: 'devicePaired' | 'deviceSignedOut',
  { serviceId, pairedBy }: SignInScope,
  citizenId: string,
): Promise<void> {
  const citizen = found(await User.findByPk(citizenId));
  const staffMember = found(await User.findByPk(pairedBy));
  const admins = await findMembers({ serviceId, isAdmin: true });
  const params = { citizenName: citizen.displayName, byName: staffMember.displayName };
  await notify(
    admins.map(({ userId }) => userId),
    { serviceId, kind, tool: null, params, targetId: citizenId },
  );
  announceDevices(serviceId);
}
