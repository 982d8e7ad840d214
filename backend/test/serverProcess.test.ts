import { api } from '@dagsro/contract';
import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { uploadFile } from '../../dev/support/uploadFile';
import { waitForCode } from './support/accounts';
import { connectTo, connectToDatabase, getFutureDate, prepareDeployment } from './support/deployment';
import { addHome } from './support/home';

test('a missing setting stops the server with one line that names it', () => {
  const { status, stderr } = spawnSync(process.execPath, ['backend/dist/server.js'], {
    env: {},
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr).toMatch(/^DATABASE_URL is missing: .*\n$/);
});

test('SIGTERM lets a pending request finish before the process exits', async () => {
  const { staff, taskInput, database, startProcess } = await prepareDeployment(addHome);
  const serverProcess = await startProcess();
  const lockHolder = await connectToDatabase(database);
  await lockHolder.query('BEGIN; LOCK TABLE task_events');
  const pendingResponse = connectTo(serverProcess, staff).attempt(
    api.tasks.create,
    taskInput({ date: getFutureDate() }),
  );
  const waitingLockSql = `SELECT FROM pg_locks WHERE relation = 'task_events'::regclass AND NOT granted`;
  await expect.poll(async () => (await lockHolder.query(waitingLockSql)).rowCount).toBe(1);

  const exitCode = serverProcess.stop('SIGTERM');
  await expect.poll(() => fetch(`${serverProcess.url}/health`).catch(() => 'refused')).toBe('refused');
  await lockHolder.query('COMMIT');

  expect((await pendingResponse).status).toBe(200);
  expect(await exitCode).toBe(0);
});

test('logs of failures contain no token, code, signed URL or personal text', async () => {
  const { staff, taskInput, database, smtpServer, startProcess } = await prepareDeployment(addHome);
  const serverProcess = await startProcess();
  const client = connectTo(serverProcess, staff);
  const path = await uploadFile(serverProcess, staff);
  const [{ url: signedUrl }] = (await client.call(api.media.signUrls, { paths: [path] })).items;
  const readLog = () => serverProcess.logLines.join('\n');

  // PostgreSQL's error for a violated check constraint quotes the rejected row.
  const databaseClient = await connectToDatabase(database);
  await databaseClient.query('ALTER TABLE tasks ADD CHECK (false); ALTER TABLE files RENAME TO missing');
  await client.attempt(api.tasks.create, taskInput({ title: 'Private title', date: getFutureDate() }));
  await fetch(serverProcess.url + signedUrl);
  smtpServer.isRefusing = true;
  await client.call(api.passwordResets.request, { email: staff.email });
  await expect.poll(() => readLog().match(/"level":"error"/g)?.length).toBeGreaterThanOrEqual(3);
  smtpServer.isRefusing = false;
  const code = await waitForCode(smtpServer, staff.email);

  const signature = new URL(signedUrl, serverProcess.url).searchParams.get('signature');
  for (const secret of [staff.token, staff.email, code, signature, 'Private title'])
    expect(readLog()).not.toContain(secret);
});
