import { hash, verify } from '@node-rs/argon2';
import { randomUUID } from 'node:crypto';
import { Op } from 'sequelize';
import { asSystem } from '../database/work';
import { Account, Credential } from '../models';
import { limitAttempts } from './attempts';
import { endSignIns } from './signIns';

export async function isCurrentPassword(userId: string, password: string): Promise<boolean> {
  const credential = await asSystem(() => Credential.findByPk(userId));
  if (credential) return verify(credential.passwordHash, password);
  // An unknown account takes as long to refuse as a wrong password.
  await hash(password);
  return false;
}

/** The account with that address and password, or null. Wrong guesses are limited. */
export function checkPassword(email: string, password: string, guesser: string): Promise<Account | null> {
  // A home shares one network address, so one person's mistakes stop well short of locking the others out.
  const limits = [
    { key: `password of ${email} by ${guesser}`, failures: 10 },
    { key: `password of ${email}`, failures: 50 },
    { key: `passwords by ${guesser}`, failures: 300 },
  ];
  return limitAttempts(limits, async () => {
    const account = await asSystem(() => Account.findOne({ where: { email } }));
    return (await isCurrentPassword(account?.userId ?? randomUUID(), password)) ? account : null;
  });
}

/** Sets an account's password and ends its sign-ins, but for the one that is named. */
export async function setPassword(userId: string, password: string, keptSignInId?: string): Promise<void> {
  const passwordHash = await hash(password);
  await asSystem(async () => {
    await Credential.upsert({ userId, passwordHash });
    await Account.update({ mustChangePassword: false }, { where: { userId } });
    await endSignIns({ userId, ...(keptSignInId && { id: { [Op.ne]: keptSignInId } }) });
  });
}
