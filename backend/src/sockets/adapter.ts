import { createAdapter } from '@socket.io/postgres-adapter';
import { setTimeout as delay } from 'node:timers/promises';
import type { Pool, PoolClient } from 'pg';
import { loggable } from '../faults';
import type { Log } from '../runtime';

/** One connection listens and one publishes, which keeps a process's events in order. */
export const ADAPTER_POOL_SIZE = 2;

/** The adapter reconnects within 3 s of losing its LISTEN connection. */
const RECONNECT_DELAY_MS = 3_500;

/**
 * Creates the Socket.IO adapter that relays events between server processes through `pool`, which must have no
 * other user. `onEventsLost` is called after a lost connection, when events may have been dropped.
 */
export function createClusterAdapter(pool: Pool, log: Log, onEventsLost: () => void) {
  const acquiredClients = new Set<PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => {
      if (!acquiredClients.has(client)) return;
      // The adapter never releases a closed LISTEN client, which would exhaust the pool.
      client.release(true);
      void delay(RECONNECT_DELAY_MS, undefined, { ref: false }).then(onEventsLost);
    });
  });
  return createAdapter(pool, {
    errorHandler: (error) => log.error('Relaying a socket event failed', loggable(error)),
  });
}

/** Waits until the events queued on `pool` have a connection, since `pool.end()` drops queued queries. */
export async function flushAdapterPool(pool: Pool): Promise<void> {
  // The pool serves queries in order. If this one fails, the database is unreachable and the events are lost.
  await pool.query('SELECT 1').catch(() => undefined);
}
