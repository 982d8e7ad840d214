import type { Pool } from 'pg';
import { Server } from 'socket.io';
import { authenticate } from '../middleware/access';
import { Refusal } from '../refusal';
import type { Log, Runtime } from '../runtime';
import { createClusterAdapter } from './adapter';

export function createSocketServer(pool: Pool, log: Log): Runtime['io'] {
  /** A closed transport makes each app reconnect and refetch its queries. */
  function closeTransports(): void {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  }
  const io: Runtime['io'] = new Server({
    serveClient: false,
    adapter: createClusterAdapter(pool, log, closeTransports),
  });
  return io;
}

/** Each socket joins its sign-in's room. An event's recipients are resolved when it is sent. */
export function admitSockets(runtime: Runtime): void {
  runtime.io.use((socket, next) => {
    authenticate(runtime, socket.handshake.headers.authorization, 'signedIn')
      .then((caller) => {
        socket.data.handshakeCaller = caller;
        return socket.join(caller.signInId);
      })
      .then(
        () => next(),
        (error: unknown) => next(new Error(error instanceof Refusal ? error.code : 'UNAVAILABLE')),
      );
  });
}
