import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { startSmtpServer } from '../backend/test/support/smtpServer';
import { createTestDatabase } from '../backend/test/support/templateDatabase';
import { startServerProcess } from '../dev/support/serverProcess';
import { acceptInvitation, waitForCode } from './support/accounts';
import { openAdministration } from './support/adminSteps';
import { test as base, expect } from './support/fixtures';
import { getButton, getField, getTab } from './support/locators';
import { getDialogButton, getRadio, openNewForm } from './support/planning';

/** Replaces the test server with the production build, on an empty database and the system clock. */
const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright parses a fixture's dependencies from this pattern
    async ({}, use) => {
      const database = await createTestDatabase({ empty: true });
      const smtp = await startSmtpServer();
      const settings = {
        DATABASE_URL: database.url,
        SMTP_URL: smtp.url,
        MAIL_FROM: 'sender@people.example',
        MEDIA_DIR: await mkdtemp(join(tmpdir(), 'dagsro-media-')),
        SIGNING_SECRET: randomUUID(),
      };
      const runScript = (...args) =>
        promisify(execFile)('npm', ['run', ...args], { env: { ...process.env, ...settings } });
      await runScript('build');
      const serverProcess = await startServerProcess(settings);
      await use({
        url: serverProcess.url,
        mails: smtp.mails,
        clock: { set() {}, now: () => new Date() },
        runScript,
      });
      await serverProcess.stop();
      await Promise.all([smtp.stop(), database.drop(), rm(settings.MEDIA_DIR, { recursive: true })]);
    },
    { scope: 'worker' },
  ],
});

/** A zone where midnight is hours away, so that the date cannot change during the test. */
const pickTimeZone = () => (new Date().getUTCHours() < 18 ? 'Europe/Copenhagen' : 'America/Vancouver');

async function addCitizen(page, name) {
  await openAdministration(page);
  await getButton(page, /^Members/).click();
  await getButton(page, 'Add member').click();
  await getButton(page, /^Citizen without email/).click();
  await getField(page, 'Name').fill(name);
  await getButton(page, 'Save').click();
}

async function planOwnTask(page, citizenName, title) {
  await getTab(page, 'My day').click();
  await openNewForm(page, 'Task');
  await getField(page, 'Title').fill(title);
  await getRadio(page, "Citizen's own").click();
  await getButton(page, /^Citizen/).click();
  await getDialogButton(page, new RegExp(`^${citizenName}`)).click();
  await getButton(page, 'Save').click();
}

test('a municipality gets from an empty database to a paired citizen ticking a task', async ({
  server,
  openApp,
}) => {
  const adminEmail = 'hanne@people.example';
  const options = ['--name', 'Birch House', '--municipality', 'Nordby', '--time-zone', pickTimeZone()];
  await server.runScript('admin', '--', 'create-service', ...options, '--admin-email', adminEmail);

  const adminPage = await openApp();
  await acceptInvitation(adminPage, await waitForCode(server, adminEmail), 'Hanne Krog');
  await addCitizen(adminPage, 'Erik Dam');
  await getButton(adminPage, /^Erik Dam,/).click();
  await getButton(adminPage, /^Devices/).click();
  await getButton(adminPage, 'Pair a device').click();
  await getButton(adminPage, 'Send code').click();
  await planOwnTask(adminPage, 'Erik Dam', 'Water the plants');

  const citizenPage = await openApp();
  await getButton(citizenPage, 'Sign in with a code').click();
  await getField(citizenPage, 'Code').fill(await waitForCode(server, adminEmail));
  await getButton(citizenPage, 'Sign in').click();
  await getTab(citizenPage, 'My day').click();
  await citizenPage.getByRole('checkbox', { name: /Water the plants/ }).click();

  await getButton(adminPage, 'Citizens').click();
  await getDialogButton(adminPage, /^Erik Dam/).click();
  await expect(adminPage.getByRole('checkbox', { name: /Water the plants/ })).toBeChecked();
});
