import { afterAll, beforeEach } from 'vitest';
import { NOW, startTestServer } from './testServer';

/** One server for a test file. Each test makes its own service and people on it, and starts at the same time. */
export async function useServer(options = {}) {
  const server = await startTestServer(options);
  beforeEach(() => server.clock.set(options.now ?? NOW));
  afterAll(server.stop);
  return server;
}
