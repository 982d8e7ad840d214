import type { api, ParsedInputOf } from '@dagsro/contract';
import { asSystem } from '../../database/work';
import { Account, Invitation, User } from '../../models';
import { found, invalid } from '../../refusal';
import { consumeCode, findUsableCode } from '../codes/redeemCode';
import { addMembership } from '../memberships/addMembership';
import { lockMemberships } from '../memberships/lockMemberships';
import { checkPassword, setPassword } from '../passwords';
import { isCitizen } from '../people';
import { startSignIn } from '../signIns';
import { announceInvitations } from './revoke';

/** Returns the account of `email`, or null if there is none. Refuses a `password` that is not that account's. */
async function verifyExistingAccount(email: string, password: string, networkAddress: string) {
  const accountCount = await asSystem(() => Account.count({ where: { email } }));
  if (accountCount === 0) return null;
  const account = await checkPassword(email, password, networkAddress);
  if (!account) throw invalid({ password: 'existingAccount' });
  return account;
}

async function createAccount(email: string, displayName: string, password: string): Promise<Account> {
  const user = await User.create({ displayName });
  const account = await Account.create({ userId: user.id, email });
  await setPassword(user.id, password);
  return account;
}

export async function acceptInvitation(
  { code, name, password }: ParsedInputOf<typeof api.invitations.accept>,
  networkAddress: string,
) {
  const storedCode = await findUsableCode('invitation', code, networkAddress);
  const existingAccount = await verifyExistingAccount(storedCode.email, password, networkAddress);
  return asSystem(async () => {
    const invitation = found(await Invitation.findByPk(found(storedCode.invitationId)));
    const { serviceId, email, role, isAdmin, citizenId } = invitation;
    await lockMemberships(serviceId);
    await consumeCode(storedCode);
    await invitation.update({ status: 'accepted' });
    announceInvitations(serviceId);

    const { userId, mustChangePassword } = existingAccount ?? (await createAccount(email, name, password));
    await addMembership({ serviceId, userId, role, isAdmin, citizenId });
    const { token } = await startSignIn(userId);
    return { token, mustChangePassword };
  });
}

/** Adds the code's citizen to `serviceId`. The code must have been mailed to the address of `adminId`. */
export async function acceptJoinCode(serviceId: string, code: string, adminId: string) {
  const storedCode = await findUsableCode('join', code, adminId);
  const citizenId = found(storedCode.userId);
  return asSystem(async () => {
    const adminAccount = found(await Account.findByPk(adminId));
    if (storedCode.email !== adminAccount.email) throw invalid({ code: 'otherPersonsCode' });
    if (await isCitizen(serviceId, citizenId)) throw invalid({ code: 'alreadyMember' });
    await consumeCode(storedCode);
    await addMembership({ serviceId, userId: citizenId, role: 'citizen' });
    return { citizenName: found(await User.findByPk(citizenId)).displayName };
  });
}
