import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['contract/test/**/*.test.ts', 'backend/test/**/*.test.ts'],
    globalSetup: ['backend/test/support/templateDatabase.ts', 'backend/test/support/buildServer.ts'],
    // Each file runs a server with up to 17 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    // Each file has its own server and database, so files can share imported modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
