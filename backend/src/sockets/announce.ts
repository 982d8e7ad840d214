import type { Changed, Role, Topic } from '@dagsro/contract';
import type { WhereOptions } from 'sequelize';
import { afterCommit, asSystem, now, select, work } from '../database/work';
import { SignIn } from '../models';

/** Members of one service: everyone with one of the roles, and these people. */
export interface Audience {
  serviceId: string;
  roles?: readonly Role[];
  userIds?: string[];
}

interface Listener {
  signInId: string;
  role: Role;
}

/** The sign-ins that open the service to the audience at this moment. */
export function findListeners({ serviceId, roles = [], userIds = [] }: Audience): Promise<Listener[]> {
  return select<Listener>(
    'SELECT sign_in_id AS "signInId", role FROM app.find_listeners($serviceId, $roles, $userIds, $now)',
    { serviceId, roles, userIds, now: now() },
  );
}

/** The sign-ins that match `where`, whatever services they open. */
export async function findSignIns(where: WhereOptions<SignIn>): Promise<{ signInId: string }[]> {
  const signIns = await asSystem(() => SignIn.findAll({ where, attributes: ['id'] }));
  return signIns.map(({ id }) => ({ signInId: id }));
}

/** The sockets of these sign-ins, or undefined for none: to Socket.IO, no rooms would mean everyone. */
export function socketsOf(signIns: { signInId: string }[]) {
  return signIns.length > 0 ? work().runtime.io.to(signIns.map(({ signInId }) => signInId)) : undefined;
}

/** After the commit, tells open apps to read again. `userIds` also says whose days it touches. */
export function announce(topic: Topic, ids: string[], audience: Audience): void {
  const event: Changed = { topic, serviceId: audience.serviceId, ids };
  afterCommit(async () => {
    const listeners = await findListeners(audience);
    const staff = listeners.filter(({ role }) => role === 'staff');
    const others = listeners.filter(({ role }) => role !== 'staff');
    socketsOf(staff)?.emit('changed', { ...event, userIds: audience.userIds });
    socketsOf(others)?.emit('changed', event);
  });
}

/** As `announce`, for what is a person's own whatever their services, such as which services they have. */
export function announceToPeople(topic: Topic, userIds: string[]): void {
  afterCommit(async () => {
    socketsOf(await findSignIns({ userId: userIds }))?.emit('changed', { topic, serviceId: null, ids: [] });
  });
}
