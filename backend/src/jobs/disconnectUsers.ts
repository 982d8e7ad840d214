import { SignIn } from '../models';
import { socketsOf } from '../sockets/announce';
import type { Job, Payloads } from './queue';

/** Closes the sockets of `userIds`, so that their apps must authenticate again. */
export const disconnectUsers: Job<Payloads['disconnectUsers']> = {
  async run({ userIds }) {
    const signIns = await SignIn.findAll({ where: { userId: userIds }, attributes: ['id'] });
    socketsOf(signIns.map(({ id }) => ({ signInId: id })))?.disconnectSockets(true);
  },
};
