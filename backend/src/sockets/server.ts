import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import { Server } from 'socket.io';
import { loggable } from '../faults';
import { authenticate } from '../middleware/access';
import { Refusal } from '../refusal';
import type { Log, Runtime } from '../runtime';

/** Events cross between server processes through PostgreSQL. */
export function createSocketServer(pool: Pool, log: Log): Runtime['io'] {
  const errorHandler = (error: Error) => log.error('A socket event was not passed on', loggable(error));
  return new Server({ serveClient: false, adapter: createAdapter(pool, { errorHandler }) });
}

/** A socket sits in its sign-in's room and no other. Who gets an event is worked out when it is sent. */
export function admitSockets(runtime: Runtime): void {
  runtime.io.use((socket, next) => {
    authenticate(runtime, socket.handshake.headers.authorization, 'signedIn')
      .then((caller) => socket.join(caller.signInId))
      .then(
        () => next(),
        (error: unknown) => next(new Error(error instanceof Refusal ? error.code : 'UNAVAILABLE')),
      );
  });
}
