import { addDays, dateIn } from '@dagsro/contract';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { apiClient } from '../../../dev/support/apiClient';
import { startServerProcess } from '../../../dev/support/serverProcess';
import { startSmtpServer } from './smtpServer';
import { startTestServer } from './testServer';

/** Production processes use the system clock, so their tests plan relative to the real date. */
export const getFutureDate = (dayCount = 2) => addDays(dateIn(new Date(), 'Europe/Copenhagen'), dayCount);

export const connectTo = (serverProcess, person) => ({
  ...person,
  ...apiClient(serverProcess.url, person.token),
});

/** Connects as the database's owner until the current test ends. */
export async function connectToDatabase(database) {
  const client = new pg.Client(database.url);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/**
 * Prepares a database and an SMTP server for production processes, until the current test ends.
 * `seed` creates the test's data on an in-process server, which is stopped before any process starts.
 */
export async function prepareDeployment(seed) {
  const seedServer = await startTestServer({ now: new Date() });
  const fixture = await seed(seedServer);
  await seedServer.stopListening();

  const smtpServer = await startSmtpServer();
  const processes = [];
  onTestFinished(async () => {
    await Promise.all(processes.map((serverProcess) => serverProcess.stop('SIGKILL')));
    await Promise.all([smtpServer.stop(), seedServer.deleteData()]);
  });

  async function startProcess(settings) {
    const serverProcess = await startServerProcess({
      DATABASE_URL: seedServer.database.url,
      MEDIA_DIR: seedServer.mediaDir,
      SMTP_URL: smtpServer.url,
      ...settings,
    });
    processes.push(serverProcess);
    return serverProcess;
  }

  return { ...fixture, database: seedServer.database, smtpServer, startProcess };
}
