import { asSystem } from '../../database/work';
import { SignIn, SignInScope } from '../../models';
import { announceToPeople } from '../../sockets/announce';
import { endSignIns } from '../signIns';
import { announceDevices, notifyAdmins } from './notifyAdmins';

/** Signs a paired device out of every service. */
export function signOutDevice(signInId: string): Promise<void> {
  return asSystem(async () => {
    const scopes = await SignInScope.findAll({ where: { signInId } });
    for (const { serviceId } of scopes) announceDevices(serviceId);
    await endSignIns({ id: signInId });
  });
}

/** Removes `serviceId` from a paired device, and signs the device out if it has no other service. */
async function removeScope(signIn: SignIn, serviceId: string): Promise<void> {
  await SignInScope.destroy({ where: { signInId: signIn.id, serviceId } });
  const remainingCount = await SignInScope.count({ where: { signInId: signIn.id } });
  if (remainingCount === 0) await endSignIns({ id: signIn.id });
  else announceToPeople('access', [signIn.userId]);
}

/** Removes `serviceId` from the devices that a leaving member owns or paired. */
export function unpairMemberDevices(serviceId: string, userId: string): Promise<void> {
  return asSystem(async () => {
    for (const signIn of await SignIn.findAll({ where: { userId, paired: true }, lock: true })) {
      await removeScope(signIn, serviceId);
    }
    for (const scope of await SignInScope.findAll({ where: { serviceId, pairedBy: userId } })) {
      const signIn = await SignIn.findByPk(scope.signInId, { lock: true });
      if (!signIn) continue;
      await removeScope(signIn, serviceId);
      await notifyAdmins('deviceSignedOut', scope, signIn.userId);
    }
  });
}
