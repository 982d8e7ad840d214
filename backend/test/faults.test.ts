import { api, MINUTE_MS } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { onServer } from '../../dev/support/databases';
import { addHomeWithGroup } from './support/community';
import { buildBookingInput, createResource, toInstant } from './support/dayTools';
import { connectTo, connectToDatabase, getFutureDate, prepareDeployment } from './support/deployment';
import { listen } from './support/listen';

const WRITES_PER_KIND = 40;
const CLIENT_COUNT = 6;
const FAULT_INTERVAL = 35;

/** A list of ticks, bookings and messages, each as `[endpoint, input]`. */
async function seedWrites(server) {
  const home = await addHomeWithGroup(server);
  const date = getFutureDate();
  const resource = await createResource(home, { slotMinutes: 15, maxPerUserPerWeek: WRITES_PER_KIND });
  const writes = [];
  for (let index = 0; index < WRITES_PER_KIND; index++) {
    const task = await home.planTask({ date });
    const slotStart = new Date(Date.parse(toInstant('08:00', date)) + index * 15 * MINUTE_MS);
    writes.push(
      [api.tasks.setStatus, { id: task.id, status: 'done' }],
      [api.bookings.create, buildBookingInput(resource, slotStart.toISOString())],
      [api.groups.sendMessage, { id: randomUUID(), groupId: home.groupId, body: `Message ${index}` }],
    );
  }
  return { ...home, writes };
}

/** Sends `writes` concurrently, retrying each until it is acknowledged, and injects a fault at intervals. */
async function sendWritesWithFaults(client, writes, injectFault) {
  const queue = [...writes.entries()];
  async function drainQueue() {
    while (queue.length > 0) {
      const [index, [endpoint, input]] = queue.shift();
      if (index > 0 && index % FAULT_INTERVAL === 0) await injectFault();
      await vi.waitFor(() => client.call(endpoint, input), { timeout: 50_000 });
    }
  }
  await Promise.all(Array.from({ length: CLIENT_COUNT }, drainQueue));
}

async function expectEachWriteStoredOnce(database, writes) {
  const client = await connectToDatabase(database);
  const { rows } = await client.query(`
    SELECT task_id AS id FROM task_events WHERE kind = 'done'
    UNION ALL SELECT id FROM bookings UNION ALL SELECT id FROM messages`);
  expect(rows.map(({ id }) => id).sort()).toEqual(writes.map(([, { id }]) => id).sort());
}

const terminateConnections = (database) =>
  onServer('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1', [database.name]);

test('every acknowledged write is stored once when the server is killed', async () => {
  const { staff, writes, database, startProcess } = await prepareDeployment(seedWrites);
  let serverProcess = await startProcess();
  await sendWritesWithFaults(connectTo(serverProcess, staff), writes, async () => {
    await serverProcess.stop('SIGKILL');
    serverProcess = await startProcess({ PORT: serverProcess.port });
  });
  await expectEachWriteStoredOnce(database, writes);
});

test('every acknowledged write is stored once when database connections are terminated', async () => {
  const { staff, writes, database, startProcess } = await prepareDeployment(seedWrites);
  const serverProcess = await startProcess();
  await sendWritesWithFaults(connectTo(serverProcess, staff), writes, () => terminateConnections(database));
  await expectEachWriteStoredOnce(database, writes);
});

test('sockets are closed after each database outage, so that apps reconnect and refetch', async () => {
  const { staff, database, startProcess } = await prepareDeployment(addHomeWithGroup);
  const serverProcess = await startProcess();
  for (let outageIndex = 0; outageIndex < 3; outageIndex++) {
    const { socket } = await listen(serverProcess, staff);
    await terminateConnections(database);
    await expect.poll(() => socket.connected).toBe(false);
  }
  expect(await serverProcess.stop()).toBe(0);
});
