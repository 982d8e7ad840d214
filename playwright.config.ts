import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/support/chromium';

export default defineConfig({
  testDir: 'test',
  globalSetup: ['./backend/test/support/templateDatabase.ts', './test/support/buildApp.ts'],
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: getChromiumLaunchOptions(), actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
