import { asSystem, now } from '../../database/work';
import { OneTimeCode } from '../../models';
import { invalid } from '../../refusal';
import { limitAttempts } from '../attempts';
import { distinctIds, findMembers } from '../people';
import { hashCode } from './issueCode';

const MAX_WRONG_CODES = 20;

/** False once the issuer or the citizen has left. An end date applies before its job revokes the code. */
async function hasCurrentMembers({ serviceId, userId, issuedBy }: OneTimeCode): Promise<boolean> {
  if (!serviceId) return true;
  const userIds = distinctIds([userId, issuedBy]);
  const members = await asSystem(() => findMembers({ serviceId, userId: userIds }));
  return members.length === userIds.length;
}

async function requireUsableCode(storedCode: OneTimeCode): Promise<void> {
  if (storedCode.status === 'used') throw invalid({ code: 'usedCode' });
  if (storedCode.status === 'revoked') throw invalid({ code: 'revokedCode' });
  if (storedCode.expiresAt <= now()) throw invalid({ code: 'expiredCode' });
  if (!(await hasCurrentMembers(storedCode))) throw invalid({ code: 'revokedCode' });
}

/**
 * Finds a usable code that was typed without an email address. Wrong guesses are limited per `clientKey`:
 * a network address, or the id of a signed-in user.
 */
export async function findUsableCode(
  kind: OneTimeCode['kind'],
  code: string,
  clientKey: string,
): Promise<OneTimeCode> {
  const limit = { key: `codes by ${clientKey}`, failures: MAX_WRONG_CODES };
  const storedCode = await limitAttempts([limit], async () => {
    const match = await asSystem(() => OneTimeCode.findByPk(hashCode(code)));
    // Confirming a reset code here would bypass its own attempt limit.
    return match?.kind === 'passwordReset' ? null : match;
  });
  if (!storedCode) throw invalid({ code: 'wrongCode' });
  if (storedCode.kind !== kind) throw invalid({ code: 'otherKindOfCode' });
  await requireUsableCode(storedCode);
  return storedCode;
}

/** Marks `storedCode` as used in the open transaction. Of concurrent callers, all but the first are refused. */
export function consumeCode(storedCode: OneTimeCode): Promise<void> {
  return asSystem(async () => {
    await storedCode.reload({ lock: true });
    await requireUsableCode(storedCode);
    await storedCode.update({ status: 'used' });
  });
}
