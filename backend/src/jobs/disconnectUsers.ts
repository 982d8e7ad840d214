import { findSignIns, socketsOf } from '../sockets/announce';
import type { Job, Payloads } from './queue';

/** Closes the sockets of `userIds`, so that their apps must authenticate again. */
export const disconnectUsers: Job<Payloads['disconnectUsers']> = {
  async run({ userIds }) {
    socketsOf(await findSignIns({ userId: userIds }))?.disconnectSockets(true);
  },
};
