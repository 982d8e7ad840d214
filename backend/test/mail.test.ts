import { api, MINUTE_MS } from '@dagsro/contract';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createSmtpMailer } from '../src/adapters/smtpMailer';
import { waitForCode } from './support/accounts';
import { startSmtpServer } from './support/smtpServer';
import { useServer } from './support/useServer';

const smtp = await startSmtpServer();
afterAll(smtp.stop);
const logEntries = [];
const recordEntry = (message, details) => logEntries.push({ message, ...details });
const server = await useServer({
  mailer: createSmtpMailer(smtp.url, 'Dagsro <sender@people.example>'),
  log: { info: recordEntry, error: recordEntry },
});

beforeEach(() => {
  smtp.mails.length = 0;
  logEntries.length = 0;
});

const selectRows = async (sql) => (await server.runtime.libraryPool.query(sql)).rows;
const listMailJobs = () =>
  selectRows(`SELECT last_error FROM graphile_worker.jobs WHERE task_identifier = 'sendMail'`);

/** Requests a sign-in code, and returns the recipient's address. */
async function requestMail({ language = 'en', citizenName = 'Åse Friis' } = {}) {
  const service = await server.addService({ language });
  const admin = await service.add('staff', { isAdmin: true });
  const citizen = await service.add('citizen', { name: citizenName, email: null });
  await admin.call(api.devices.sendSignInCode, { serviceId: service.id, citizenId: citizen.id });
  return admin.email;
}

async function receiveMail(options) {
  await requestMail(options);
  await expect.poll(() => smtp.mails).toHaveLength(1);
  return smtp.mails[0];
}

async function failFirstDelivery() {
  smtp.isRefusing = true;
  const email = await requestMail();
  await expect.poll(listMailJobs).toEqual([{ last_error: expect.stringContaining('451') }]);
  return email;
}

async function endOutage() {
  smtp.isRefusing = false;
  await server.rescheduleJobs();
}

test.for([
  ['da', 'Denne kode logger Åse Friis ind'],
  ['en', 'This code signs in Åse Friis'],
])('a service with the language %s sends mail in it', async ([language, expectedText]) => {
  expect((await receiveMail({ language })).text).toContain(expectedText);
});

test('mail comes from the configured sender', async () => {
  expect((await receiveMail()).headers).toContain('From: Dagsro <sender@people.example>');
});

test('a name with line breaks cannot add a line that looks like a code', async () => {
  const { text } = await receiveMail({ citizenName: 'Erik\nAAAAAAAA\nDam' });
  expect(text.match(/^[A-Z0-9]{8}$/gm)).toHaveLength(1);
});

test('mail is delivered after an SMTP outage', async () => {
  const email = await failFirstDelivery();
  await endOutage();
  const code = await waitForCode(smtp, email);
  expect((await server.nobody.attempt(api.devices.pair, { code })).status).toBe(200);
});

test('an undelivered code is not readable in the database or the log', async () => {
  const email = await failFirstDelivery();
  const jobRows = await selectRows('SELECT * FROM graphile_worker._private_jobs');
  const codeRows = await selectRows('SELECT * FROM one_time_codes');
  await endOutage();
  const code = await waitForCode(smtp, email);
  expect(JSON.stringify([jobRows, codeRows, logEntries])).not.toContain(code);
});

test('mail is dropped if its code expires during an outage', async () => {
  await failFirstDelivery();
  server.clock.advance(15 * MINUTE_MS);
  await endOutage();
  await expect.poll(listMailJobs).toEqual([]);
  expect(smtp.mails).toEqual([]);
});
