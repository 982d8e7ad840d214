import type { Caller } from '../../caller';
import { asSystem, now } from '../../database/work';
import { SignInScope, type OneTimeCode } from '../../models';
import { found, invalid } from '../../refusal';
import { announceToPeople } from '../../sockets/announce';
import { consumeCode, findUsableCode } from '../codes/redeemCode';
import { findMembers } from '../people';
import { startSignIn } from '../signIns';
import { notifyAdmins } from './notifyAdmins';

/** The services where the code's citizen is a citizen and its issuer is staff. */
async function findGrantedServiceIds({ userId, issuedBy }: OneTimeCode): Promise<string[]> {
  const staffMemberships = await findMembers({ userId: found(issuedBy), role: 'staff' });
  const citizenMemberships = await findMembers({
    userId: found(userId),
    role: 'citizen',
    serviceId: staffMemberships.map(({ serviceId }) => serviceId),
  });
  return citizenMemberships.map(({ serviceId }) => serviceId);
}

async function addScopes(signInId: string, serviceIds: string[], storedCode: OneTimeCode): Promise<void> {
  const pairedBy = found(storedCode.issuedBy);
  for (const serviceId of serviceIds) {
    const [scope] = await SignInScope.upsert({ signInId, serviceId, pairedBy, createdAt: now() });
    await notifyAdmins('devicePaired', scope, found(storedCode.userId));
  }
}

/** Redeems a sign-in code on a signed-out device, and returns the citizen's token. */
export async function pairDevice(code: string, deviceName: string | null, networkAddress: string) {
  const storedCode = await findUsableCode('signIn', code, networkAddress);
  return asSystem(async () => {
    await consumeCode(storedCode);
    const { token, signInId } = await startSignIn(found(storedCode.userId), { deviceName });
    await addScopes(signInId, await findGrantedServiceIds(storedCode), storedCode);
    return token;
  });
}

/** Redeems a sign-in code on a paired device. The services that it already opens keep their `pairedBy`. */
export async function addDeviceServices(code: string, caller: Caller): Promise<void> {
  const storedCode = await findUsableCode('signIn', code, caller.userId);
  if (storedCode.userId !== caller.userId) throw invalid({ code: 'otherPersonsCode' });
  await asSystem(async () => {
    const currentServiceIds = caller.standings.map(({ serviceId }) => serviceId);
    const grantedServiceIds = await findGrantedServiceIds(storedCode);
    const newServiceIds = grantedServiceIds.filter((serviceId) => !currentServiceIds.includes(serviceId));
    if (newServiceIds.length === 0) throw invalid({ code: 'serviceAlreadyAdded' });
    await consumeCode(storedCode);
    await addScopes(caller.signInId, newServiceIds, storedCode);
    announceToPeople('access', [caller.userId]);
  });
}
