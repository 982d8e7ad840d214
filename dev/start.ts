// `npm run dev`: the server with sample data and a mailer that prints, and the app's browser preview.
import { createServer } from 'vite';
import { createDiskFileStore } from '../backend/src/adapters/diskFileStore';
import { startServer } from '../backend/src/app';
import type { Parts } from '../backend/src/runtime';
import { createApiProxy, createViteConfig } from './preview/viteConfig';
import { seedSampleData } from './sample';
import { describeLogins } from './sample/people';
import { ensureDatabase } from './support/databases';

const {
  DATABASE_URL,
  HOST = '127.0.0.1',
  PORT = '3000',
  PREVIEW_PORT = '5173',
  MEDIA_DIR = '.data/media',
} = process.env;

async function startDevServers(): Promise<void> {
  const parts: Parts = {
    settings: {
      databaseUrl: DATABASE_URL || (await ensureDatabase('dagsro_dev')),
      // Constant, so that mailed codes stay valid across restarts.
      signingSecret: 'the signing secret of the dev server',
      iceServers: [],
      trustedProxies: 0,
    },
    clock: { now: () => new Date() },
    mailer: {
      send: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`),
    },
    files: createDiskFileStore(MEDIA_DIR),
    log: console,
  };
  console.log('Seeding sample data…');
  await seedSampleData(parts);

  const server = await startServer(parts, { host: HOST, port: Number(PORT) });
  const serverUrl = `http://${HOST}:${server.port}`;
  const preview = await createServer({
    ...createViteConfig(),
    server: {
      host: HOST,
      port: Number(PREVIEW_PORT),
      strictPort: true,
      proxy: createApiProxy(serverUrl),
      warmup: { clientFiles: ['main.tsx'] },
    },
  });
  await preview.listen();
  console.log(
    `\nDagsro is running.\n  App     http://${HOST}:${PREVIEW_PORT}\n  Server  ${serverUrl}\n\n${describeLogins()}\n`,
  );
}

await startDevServers().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
