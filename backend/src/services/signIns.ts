import { DAY_MS } from '@dagsro/contract';
import { createHash, randomBytes } from 'node:crypto';
import { Op, QueryTypes, type WhereOptions } from 'sequelize';
import type { Caller } from '../caller';
import { afterCommit, asSystem, now } from '../database/work';
import { SignIn } from '../models';
import type { Runtime } from '../runtime';
import { findSignIns, socketsOf } from '../sockets/announce';

/** A sign-in by password ends when the app has not been opened for this long. A paired device has no such end. */
const IDLE_DAYS = 90;

const hashToken = (token: string) => createHash('sha256').update(token).digest('hex');
const daysFromNow = (days: number) => new Date(now().getTime() + days * DAY_MS);

export async function findCaller({ sequelize, clock }: Runtime, token: string): Promise<Caller | null> {
  const [row] = await sequelize.query<{ caller: Caller | null }>(
    // Both values are ours, and a statement without parameters is the cheaper kind for every request to pay for.
    `SELECT app.find_caller('${hashToken(token)}', '${clock.now().toISOString()}') AS caller`,
    { type: QueryTypes.SELECT },
  );
  return row?.caller ?? null;
}

export async function startSignIn(userId: string, pairedDevice?: { deviceName: string | null }) {
  const token = randomBytes(32).toString('base64url');
  const kind = pairedDevice ? { paired: true, ...pairedDevice } : { expiresAt: daysFromNow(IDLE_DAYS) };
  const { id } = await asSystem(() => SignIn.create({ userId, tokenHash: hashToken(token), ...kind }));
  return { token, signInId: id };
}

export async function keepSignInAlive(id: string): Promise<void> {
  const notYetToday = { [Op.lt]: daysFromNow(IDLE_DAYS - 1) };
  await asSystem(() =>
    SignIn.update({ expiresAt: daysFromNow(IDLE_DAYS) }, { where: { id, expiresAt: notYetToday } }),
  );
}

/** Their tokens stop working, and their sockets close on every server process. */
export async function endSignIns(where: WhereOptions<SignIn>): Promise<void> {
  await asSystem(async () => {
    const signIns = await findSignIns(where);
    await SignIn.destroy({ where: { id: signIns.map(({ signInId }) => signInId) } });
    afterCommit(() => socketsOf(signIns)?.disconnectSockets(true));
  });
}
