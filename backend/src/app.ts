import { HOUR_MS } from '@dagsro/contract';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { connectRestricted, openLibraryPool } from './database/connection';
import { migrate } from './database/migrate';
import { startJobs } from './jobs/runner';
import { createRoutes } from './routes';
import type { Parts, Runtime } from './runtime';
import { ADAPTER_POOL_SIZE, flushAdapterPool } from './sockets/adapter';
import { serveCalls } from './sockets/calls';
import { admitSockets, createSocketServer } from './sockets/server';

/** Migrates and connects, without serving anything. */
export async function openRuntime(parts: Parts): Promise<Runtime> {
  const libraryPool = openLibraryPool(parts.settings.databaseUrl, parts.log);
  const role = await migrate(libraryPool, parts.log);
  const sequelize = connectRestricted(parts.settings.databaseUrl, role);
  const adapterPool = openLibraryPool(parts.settings.databaseUrl, parts.log, ADAPTER_POOL_SIZE);
  return { ...parts, libraryPool, adapterPool, sequelize, io: createSocketServer(adapterPool, parts.log) };
}

async function closeRuntime({ sequelize, libraryPool, adapterPool }: Runtime): Promise<void> {
  await Promise.all([sequelize.close(), libraryPool.end(), adapterPool.end()]);
}

export async function startServer(parts: Parts, address: { port: number; host?: string }) {
  const runtime = await openRuntime(parts);
  // Node's own five minutes are too short for a large video on a slow line.
  const http = createServer({ requestTimeout: 2 * HOUR_MS }, createRoutes(runtime));
  runtime.io.attach(http);
  admitSockets(runtime);
  const callHandlers = serveCalls(runtime);
  await once(http.listen(address), 'listening');
  const jobs = await startJobs(runtime);

  return {
    runtime,
    port: (http.address() as AddressInfo).port,
    /** Takes no new requests, and finishes the requests and jobs under way. */
    async stop() {
      const closingIdle = setInterval(() => http.closeIdleConnections(), 50);
      await Promise.all([runtime.io.close(), jobs.stop()]);
      clearInterval(closingIdle);
      await callHandlers.drain();
      await flushAdapterPool(runtime.adapterPool);
      await closeRuntime(runtime);
    },
  };
}
