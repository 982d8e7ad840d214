import type { api, Language } from '@dagsro/contract';
import { asSystem } from '../database/work';
import { Account, Membership, OneTimeCode, Service } from '../models';
import { found, invalid } from '../refusal';
import { ownTransactions, type Controller } from '../routes/controller';
import { limitAttempts } from '../services/attempts';
import { hashCode, issueCode } from '../services/codes/issueCode';
import { consumeCode } from '../services/codes/redeemCode';
import { enqueueMail } from '../services/mail/mailQueue';
import { isCurrentPassword, setPassword } from '../services/passwords';
import { startSignIn } from '../services/signIns';

const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_REQUESTS_PER_EMAIL = 5;
const MAX_PER_NETWORK_ADDRESS = 100;

/** The language of the service whose membership lasts longest. */
async function findMailLanguage(userId: string): Promise<Language> {
  const membership = await Membership.findOne({ where: { userId }, order: [['endsAt', 'DESC NULLS FIRST']] });
  const service = membership && (await Service.findByPk(membership.serviceId));
  return service?.language ?? 'da';
}

async function sendResetCode(email: string): Promise<void> {
  const account = await Account.findOne({ where: { email } });
  if (!account) return;
  const language = await findMailLanguage(account.userId);
  await enqueueMail(await issueCode({ kind: 'passwordReset', email, userId: account.userId }, { language }));
}

/** Counts an attempt against the active code of `email`, and returns the code that matches, if any. */
async function matchResetCode(email: string, code: string): Promise<OneTimeCode | null> {
  await OneTimeCode.increment('attemptCount', { where: { kind: 'passwordReset', email, status: 'active' } });
  return OneTimeCode.findOne({ where: { kind: 'passwordReset', email, codeHash: hashCode(code) } });
}

export const passwordResets: Controller<typeof api.passwordResets> = {
  request: ownTransactions(async ({ email }, { networkAddress }) => {
    const limits = [
      { key: `reset requests for ${email}`, failures: MAX_REQUESTS_PER_EMAIL },
      { key: `reset requests by ${networkAddress}`, failures: MAX_PER_NETWORK_ADDRESS },
    ];
    // A null result makes every request count, whether or not the account exists.
    await limitAttempts(limits, () => Promise.resolve(null));
    await asSystem(() => sendResetCode(email));
  }),

  complete: ownTransactions(async ({ email, code, newPassword }, { networkAddress }) => {
    const limit = { key: `reset codes by ${networkAddress}`, failures: MAX_PER_NETWORK_ADDRESS };
    const storedCode = await limitAttempts([limit], () => asSystem(() => matchResetCode(email, code)));
    if (!storedCode) throw invalid({ code: 'wrongCode' });
    if (storedCode.attemptCount > MAX_ATTEMPTS_PER_CODE) throw invalid({ code: 'lockedCode' });

    const userId = found(storedCode.userId);
    return asSystem(async () => {
      await consumeCode(storedCode);
      // Otherwise a reset would satisfy a required password change without changing the password.
      if (await isCurrentPassword(userId, newPassword)) throw invalid({ newPassword: 'samePassword' });
      await setPassword(userId, newPassword);
      const { token } = await startSignIn(userId);
      return { token, mustChangePassword: false };
    });
  }),
};
