import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createEmail } from './support/accounts';
import { addHomeWithGroup, sendMessage } from './support/community';
import { connectTo, getFutureDate, prepareDeployment } from './support/deployment';
import { listen } from './support/listen';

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
