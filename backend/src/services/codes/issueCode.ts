import { DAY_MS, LIMITS, LONG_CODE_DAYS, MINUTE_MS, SHORT_CODE_MINUTES } from '@dagsro/contract';
import { createHmac, randomInt } from 'node:crypto';
import { Op, type CreationAttributes, type WhereOptions } from 'sequelize';
import { asSystem, now, takeTurn, work } from '../../database/work';
import { OneTimeCode } from '../../models';
import { composeCodeMail, type MailContext } from '../mail/mailTexts';

/** Omits one or both of each pair of look-alikes: 0 O, 1 I L, 2 Z, 5 S, 6 G, 8 B and U V. */
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUWXYZ3479';

const LIFETIME_MS: Record<OneTimeCode['kind'], number> = {
  invitation: LONG_CODE_DAYS * DAY_MS,
  join: LONG_CODE_DAYS * DAY_MS,
  passwordReset: SHORT_CODE_MINUTES * MINUTE_MS,
  signIn: SHORT_CODE_MINUTES * MINUTE_MS,
};

type CodePurpose = Omit<
  CreationAttributes<OneTimeCode>,
  'codeHash' | 'expiresAt' | 'status' | 'attemptCount'
>;

function generateCode(): string {
  const pickCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  return Array.from({ length: LIMITS.codeLength }, pickCharacter).join('');
}

/** Keyed, because an unkeyed hash of 8 characters could be brute-forced from a database backup. */
export function hashCode(code: string): string {
  return createHmac('sha256', work().runtime.settings.signingSecret).update(`code ${code}`).digest('hex');
}

export const getCodeExpiry = (kind: OneTimeCode['kind']) => new Date(now().getTime() + LIFETIME_MS[kind]);

export async function revokeCodes(where: WhereOptions<OneTimeCode>): Promise<void> {
  await asSystem(() =>
    OneTimeCode.update({ status: 'revoked' }, { where: { [Op.and]: [where, { status: 'active' }] } }),
  );
}

/** Replaces any active code for `purpose` with a new one. The returned mail is the only copy of the code. */
export async function issueCode(purpose: CodePurpose, mailContext: MailContext) {
  const code = generateCode();
  const expiresAt = getCodeExpiry(purpose.kind);
  await asSystem(async () => {
    await takeTurn(`codes for ${purpose.email}`);
    await revokeCodes(purpose);
    await OneTimeCode.create({ ...purpose, codeHash: hashCode(code), expiresAt });
  });
  return { mail: { to: purpose.email, ...composeCodeMail(purpose.kind, code, mailContext) }, expiresAt };
}
