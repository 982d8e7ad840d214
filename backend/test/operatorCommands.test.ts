import { api, TOOLS } from '@dagsro/contract';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { apiClient } from '../../dev/support/apiClient';
import { createService } from '../src/commands/createService';
import { requirePasswordChange } from '../src/commands/requirePasswordChange';
import { Service } from '../src/models';
import { acceptInvitation, createEmail } from './support/accounts';
import { addHome } from './support/home';
import { listen } from './support/listen';
import { takeMailedCode } from './support/mailedCodes';
import { startSmtpServer } from './support/smtpServer';
import { useServer } from './support/useServer';

// The command runs on the system clock, so the server must agree with it about expiry.
const server = await useServer({ now: new Date() });
const smtp = await startSmtpServer();
afterAll(smtp.stop);
beforeEach(() => void (smtp.isRefusing = false));

function runCommand(args) {
  const env = {
    ...process.env,
    DATABASE_URL: server.database.url,
    SIGNING_SECRET: server.parts.settings.signingSecret,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'sender@people.example',
    MEDIA_DIR: server.mediaDir,
  };
  return new Promise((resolve) => {
    execFile('node', ['backend/dist/admin.js', ...args], { env }, (error, _stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, errorLines: stderr.split('\n').filter(Boolean) }),
    );
  });
}

function buildServiceArgs(overrides) {
  const options = {
    name: 'Ash House',
    municipality: 'Nordby',
    'time-zone': 'Europe/Copenhagen',
    'admin-email': createEmail(),
    ...overrides,
  };
  return Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
}

async function runCreateService({ name = randomUUID(), ...overrides } = {}) {
  const email = createEmail();
  const result = await runCommand([
    'create-service',
    ...buildServiceArgs({ ...overrides, name, 'admin-email': email }),
  ]);
  return { ...result, name, code: takeMailedCode(smtp.mails, email) };
}

function expectOneLineError(result, expectedText) {
  expect(result).toMatchObject({ exitCode: 1, errorLines: [expect.stringContaining(expectedText)] });
}

const countServices = (name) => server.system(() => Service.count({ where: { name } }));

describe('create-service', () => {
  test('mails an admin invitation to a service with every tool before it exits', async () => {
    const { code } = await runCreateService({ 'time-zone': 'america/nuuk' });
    const { body } = await acceptInvitation(server, code);
    expect((await apiClient(server.url, body.token).call(api.auth.me)).memberships).toMatchObject([
      { role: 'staff', isAdmin: true, enabledTools: TOOLS, timeZone: 'America/Nuuk', language: 'da' },
    ]);
  });

  test('saves nothing if the mail is refused', async () => {
    smtp.isRefusing = true;
    const result = await runCreateService();
    expectOneLineError(result, 'SMTP_URL');
    expect(await countServices(result.name)).toBe(0);
  });

  test('a rerun replaces an invitation that has not been accepted', async () => {
    const first = await runCreateService();
    const second = await runCreateService({ name: first.name });
    expect((await acceptInvitation(server, first.code)).body.fields).toEqual({ code: 'revokedCode' });
    expect((await acceptInvitation(server, second.code)).status).toBe(200);
    expect(await countServices(first.name)).toBe(1);
  });

  test('refuses the name of a service that has members', async () => {
    await addHome(server, { name: 'Oak House' });
    expectOneLineError(await runCreateService({ name: 'oak house' }), 'already exists');
  });

  test.for([
    ['time-zone', 'Europe/Nordby'],
    ['time-zone', '+01:00'],
    ['admin-email', 'hanne'],
    ['colour', 'blue'],
  ])('refuses --%s %s', ([name, value]) => {
    expect(() => createService(buildServiceArgs({ [name]: value }))).toThrow(`--${name}`);
  });

  test('names a missing option', async () => {
    expectOneLineError(await runCommand(['create-service']), '--name is missing');
  });
});

describe('require-password-change', () => {
  const getRefusalCode = async (person) => (await person.attempt(api.auth.me)).body.code;

  test('--email blocks the requests and the socket of that account only', async () => {
    const { staff, citizen } = await addHome(server);
    const { socket } = await listen(server, staff);
    await runCommand(['require-password-change', '--email', staff.email.toUpperCase()]);
    expect([await getRefusalCode(staff), await getRefusalCode(citizen)]).toEqual([
      'PASSWORD_CHANGE_REQUIRED',
      undefined,
    ]);
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('--all skips citizens without a password', async () => {
    const { service, staff } = await addHome(server);
    const citizen = await service.add('citizen', { email: null });
    await runCommand(['require-password-change', '--all']);
    expect([await getRefusalCode(staff), await getRefusalCode(citizen)]).toEqual([
      'PASSWORD_CHANGE_REQUIRED',
      undefined,
    ]);
  });

  test('refuses to run without --email or --all', () => {
    expect(() => requirePasswordChange([])).toThrow('--all');
  });

  test('refuses an unknown address', async () => {
    expectOneLineError(await runCommand(['require-password-change', '--email', createEmail()]), 'no account');
  });
});
