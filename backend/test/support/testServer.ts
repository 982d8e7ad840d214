import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { movableClock } from '../../../dev/support/movableClock';
import { openWorld } from '../../../dev/support/world';
import { createDiskFileStore } from '../../src/adapters/diskFileStore';
import { startServer } from '../../src/app';
import { beginWork, select, transact } from '../../src/database/work';
import { findCaller } from '../../src/services/signIns';
import { createTestDatabase } from './templateDatabase';

/** Tests start on Wednesday 10 February 2027 at 08:00 in Copenhagen, whatever the real date. */
export const TODAY = '2027-02-10';
export const NOW = '2027-02-10T07:00:00.000Z';

/** Reschedules every job in the database of `pool` to run now. */
export const rescheduleJobs = (pool) =>
  pool.query('SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), now())');

/** The real server on loopback, with a database of its own, a clock that tests move and a mailer that keeps. */
export async function startTestServer({ now = NOW, ...otherParts } = {}) {
  const database = await createTestDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'dagsro-media-'));
  const clock = movableClock(now);
  const mails = [];
  const errors = [];
  const parts = {
    settings: { databaseUrl: database.url, signingSecret: randomUUID(), iceServers: [], trustedProxies: 0 },
    clock,
    mailer: { send: async (mail) => void mails.push(mail) },
    files: createDiskFileStore(mediaDir),
    log: {
      info() {},
      error(message, details) {
        errors.push({ message, ...details });
        console.error(message, details);
      },
    },
    ...otherParts,
  };
  const server = await startServer(parts, { port: 0, host: '127.0.0.1' });
  const { runtime } = server;

  /** Runs in a transaction under someone's row rules, with no controller in between. */
  async function asPerson({ token }, run) {
    return beginWork(runtime, token ? await findCaller(runtime, token) : null, () => transact(run));
  }

  const deleteData = () => Promise.all([database.drop(), rm(mediaDir, { recursive: true })]);

  return {
    ...openWorld(server, 'a long test password'),
    runtime,
    parts,
    database,
    clock,
    mails,
    errors,
    mediaDir,
    asPerson,
    queryAs: (person, sql, bind) => asPerson(person, () => select(sql, bind)),
    rescheduleJobs: () => rescheduleJobs(runtime.libraryPool),
    stopListening: server.stop,
    deleteData,
    async stop() {
      await server.stop();
      await deleteData();
    },
  };
}
