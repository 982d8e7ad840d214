import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { Pool } from 'pg';
import { expect, test } from 'vitest';
import { createEmail } from './support/accounts';
import { getMissedCallNotifications, ringUser, sendEvent } from './support/calls';
import { addHomeWithGroup, sendMessage } from './support/community';
import { connectTo, getFutureDate, prepareDeployment } from './support/deployment';
import { listen } from './support/listen';
import { rescheduleJobs } from './support/testServer';

async function startTwoProcesses() {
  const deployment = await prepareDeployment(addHomeWithGroup);
  const [first, second] = await Promise.all([deployment.startProcess(), deployment.startProcess()]);
  return { ...deployment, first, second };
}

test('a tick on one process reaches a socket on the other', async () => {
  const { first, second, staff, citizen, taskInput } = await startTwoProcesses();
  const input = taskInput({ date: getFutureDate(), assigneeUserId: citizen.id });
  const listener = await listen(second, staff);
  await connectTo(second, staff).call(api.tasks.create, input);
  await connectTo(first, citizen).call(api.tasks.setStatus, { id: input.id, status: 'done' });
  await expect.poll(() => listener.topics().filter((topic) => topic === 'tasks')).toHaveLength(2);
});

test('a message sent to one process reaches a socket on the other', async () => {
  const { first, second, staff, citizen, groupId } = await startTwoProcesses();
  const listener = await listen(second, staff);
  await sendMessage(connectTo(first, citizen), groupId, 'Hello');
  await expect.poll(() => listener.heard('message:new')).toHaveLength(1);
});

/** The citizen's socket is on the first process and the staff member's on the second. */
async function startCallAcrossProcesses() {
  const deployment = await startTwoProcesses();
  const { first, second, service, staff, citizen } = deployment;
  const citizenDevice = await listen(first, citizen);
  const staffDevice = await listen(second, staff);
  const { id } = await ringUser(citizenDevice, service, staff);
  await expect.poll(() => staffDevice.heard('call:ring')).not.toEqual([]);
  await sendEvent(staffDevice, 'call:accept', { id });
  await expect.poll(() => citizenDevice.heard('call:accept')).toEqual([{ id }]);
  return { ...deployment, id, citizenDevice, staffDevice };
}

test('a call and a signal larger than 8,000 bytes cross between processes', async () => {
  const { id, citizenDevice, staffDevice } = await startCallAcrossProcesses();
  const event = { id, signal: { type: 'offer', sdp: 'x'.repeat(20_000) } };
  await sendEvent(citizenDevice, 'call:signal', event);
  await expect.poll(() => staffDevice.heard('call:signal')).toEqual([event]);
});

test('a process that stops ends its calls', async () => {
  const { id, first, staffDevice } = await startCallAcrossProcesses();
  await first.stop();
  await expect.poll(() => staffDevice.heard('call:end')).toEqual([{ id, status: 'ended' }]);
});

test('a device whose process was killed can end its call on the other', async () => {
  const { id, first, second, citizen, staffDevice } = await startCallAcrossProcesses();
  await first.stop('SIGKILL');
  await sendEvent(await listen(second, citizen), 'call:end', { id });
  await expect.poll(() => staffDevice.heard('call:end')).toEqual([{ id, status: 'ended' }]);
});

test('a call that was ringing when its process was killed is missed after the restart', async () => {
  const { service, staff, citizen, database, startProcess } = await prepareDeployment(addHomeWithGroup);
  const first = await startProcess();
  await ringUser(await listen(first, citizen), service, staff);
  await first.stop('SIGKILL');
  const pool = new Pool({ connectionString: database.url });
  await rescheduleJobs(pool);
  await pool.end();
  const restarted = await startProcess();
  await expect.poll(() => getMissedCallNotifications(connectTo(restarted, staff))).toHaveLength(1);
});

test('a sign-out on one process closes its socket on the other', async () => {
  const { first, second, staff } = await startTwoProcesses();
  const { socket } = await listen(second, staff);
  await connectTo(first, staff).call(api.auth.signOut);
  await expect.poll(() => socket.connected).toBe(false);
});

test('each mail job runs once', async () => {
  const { first, second, service, staff, citizen, smtpServer } = await startTwoProcesses();
  const emails = Array.from({ length: 10 }, createEmail);
  for (const email of emails) {
    await connectTo(first, staff).call(api.invitations.create, {
      id: randomUUID(),
      serviceId: service.id,
      role: 'relative',
      citizenId: citizen.id,
      email,
    });
  }
  await expect.poll(() => smtpServer.mails.length).toBeGreaterThanOrEqual(emails.length);
  // A graceful stop waits for running jobs, so a duplicate would have been delivered by now.
  await Promise.all([first.stop(), second.stop()]);
  expect(smtpServer.mails.map(({ to }) => to).sort()).toEqual(emails.sort());
});

test('failed sign-ins on one process count on the other', async () => {
  const { first, second, staff } = await startTwoProcesses();
  const input = { email: staff.email, password: 'not the password' };
  await Promise.all(Array.from({ length: 10 }, () => connectTo(first, {}).attempt(api.auth.signIn, input)));
  expect((await connectTo(second, {}).attempt(api.auth.signIn, input)).status).toBe(429);
});
