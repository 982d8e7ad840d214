import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { select } from '../src/database/work';
import { expireCalls } from '../src/jobs';
import { CallSession, Membership } from '../src/models';
import { getCallStatuses, getMissedCallNotifications, ringUser, sendEvent } from './support/calls';
import { connectHome, startActiveCall, startRingingCall } from './support/callScenarios';
import { listen } from './support/listen';
import { useServer } from './support/useServer';

const server = await useServer();

function findRingTimeoutJobs(id) {
  return server.system(() =>
    select(
      `SELECT extract(epoch FROM run_at - created_at)::int AS "delaySeconds"
       FROM graphile_worker._private_jobs WHERE payload ->> 'id' = $id`,
      { id },
    ),
  );
}

async function runRingTimeoutJob(id) {
  server.clock.advance(45_000);
  await server.rescheduleJobs();
  await expect.poll(() => findRingTimeoutJobs(id)).toEqual([]);
}

describe('the ring timeout', () => {
  test('its job is delayed by 45 s', async () => {
    const { id } = await startRingingCall(server);
    expect(await findRingTimeoutJobs(id)).toEqual([{ delaySeconds: 45 }]);
  });

  test('a call to a closed app is missed, with one notification', async () => {
    const { service, citizen, citizenDevice } = await connectHome(server);
    const callee = await service.add('staff');
    const { id } = await ringUser(citizenDevice, service, callee);
    await runRingTimeoutJob(id);
    await expect.poll(() => citizenDevice.heard('call:end')).toEqual([{ id, status: 'missed' }]);
    expect(await getMissedCallNotifications(callee)).toMatchObject([
      { params: { byName: 'Jonas Lind' }, targetId: citizen.id },
    ]);
  });

  test('it does not affect an accepted call', async () => {
    const { id, service, staff } = await startActiveCall(server);
    await runRingTimeoutJob(id);
    expect(await getCallStatuses(server, service)).toEqual(['active']);
    expect(await getMissedCallNotifications(staff)).toEqual([]);
  });

  test('an accept after 45 s is refused even if the job is late', async () => {
    const { id, staffDevice } = await startRingingCall(server);
    server.clock.advance(45_000);
    expect((await sendEvent(staffDevice, 'call:accept', { id })).code).toBe('NOT_FOUND');
  });

  test('a caller who hangs up before it leaves one notification', async () => {
    const { id, staff, citizenDevice } = await startRingingCall(server);
    await sendEvent(citizenDevice, 'call:end', { id });
    const [notification] = await getMissedCallNotifications(staff);
    await runRingTimeoutJob(id);
    expect(await getMissedCallNotifications(staff)).toEqual([notification]);
  });
});

describe('a lost connection', () => {
  /** Simulates the reply to a Socket.IO ping, which is otherwise due every 25 s. */
  const emitHeartbeat = (device) =>
    server.runtime.io.sockets.sockets.get(device.socket.id).conn.emit('heartbeat');

  test.for([
    ['citizenDevice', 'staffDevice'],
    ['staffDevice', 'citizenDevice'],
  ])('a disconnect of %s ends the call for %s', async ([closedDevice, peerDevice]) => {
    const call = await startActiveCall(server);
    call[closedDevice].socket.close();
    await expect.poll(() => call[peerDevice].heard('call:end')).toEqual([{ id: call.id, status: 'ended' }]);
  });

  test('a disconnect while the ring is being handled closes the call', async () => {
    const { service, staff, citizenDevice } = await connectHome(server);
    const serverSocket = server.runtime.io.sockets.sockets.get(citizenDevice.socket.id);
    serverSocket.on('call:ring', () => serverSocket.disconnect(true));
    citizenDevice.socket.emit('call:ring', { id: randomUUID(), serviceId: service.id, calleeId: staff.id });
    await expect.poll(() => getCallStatuses(server, service)).toEqual(['missed']);
  });

  test('a call with no heartbeat for 60 s does not make its users busy', async () => {
    const { service, staff } = await startActiveCall(server);
    const device = await listen(server, await service.add('citizen'));
    server.clock.advance(60_000);
    await ringUser(device, service, staff);
    expect(await getCallStatuses(server, service)).toEqual(['ended', 'ringing']);
  });

  test('heartbeats keep a call active beyond 60 s', async () => {
    const { id, service, citizenDevice, staffDevice } = await startActiveCall(server);
    server.clock.advance(50_000);
    [citizenDevice, staffDevice].forEach(emitHeartbeat);
    const where = { id, callerHeartbeatAt: server.clock.now(), calleeHeartbeatAt: server.clock.now() };
    await expect.poll(() => server.system(() => CallSession.count({ where }))).toBe(1);
    server.clock.advance(50_000);
    await server.system(expireCalls.run);
    expect(await getCallStatuses(server, service)).toEqual(['active']);
  });
});

describe('lost access ends the call on both devices', () => {
  async function expectEnded({ id, citizenDevice, staffDevice }) {
    for (const device of [citizenDevice, staffDevice]) {
      await expect.poll(() => device.heard('call:end')).toEqual([{ id, status: 'ended' }]);
    }
  }

  test('an admin removes a member', async () => {
    const call = await startActiveCall(server);
    const admin = await call.service.add('staff', { isAdmin: true });
    await admin.call(api.members.remove, { serviceId: call.service.id, userId: call.staff.id });
    await expectEnded(call);
  });

  test("a membership's end date passes", async () => {
    const call = await startActiveCall(server);
    await server.system(() =>
      Membership.update({ endsAt: server.clock.now() }, { where: { userId: call.staff.id } }),
    );
    await server.system(expireCalls.run);
    await expectEnded(call);
  });

  test('an admin switches the tool off', async () => {
    const call = await startActiveCall(server);
    const admin = await call.service.add('staff', { isAdmin: true });
    await admin.call(api.services.setTool, { serviceId: call.service.id, tool: 'calls', enabled: false });
    await expectEnded(call);
  });
});
