import { test as base, expect } from '@playwright/test';
import { NOW, startTestServer } from '../../backend/test/support/testServer';
import { servePreview } from '../../dev/preview/productionBuild';
import { startNetworkProxy } from './networkProxy';

export { expect };

/** `timezoneId` differs from every test service's zone, so a time formatted in the device's zone fails. */
const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'America/Nuuk',
  reducedMotion: 'reduce',
};

/** Runs in the page, on the first load only, so that a reload sees what the app has stored. */
function seedLocalStorage(entries) {
  if (window.top !== window || localStorage.getItem('seeded')) return;
  for (const [key, value] of Object.entries({ ...entries, seeded: 'true' })) {
    if (value) localStorage.setItem(key, value);
  }
}

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright parses a fixture's dependencies from this pattern
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /**
   * `openApp(person, options)` opens the app in a new browser context, signed in as `person` if given.
   * `options.service` is a service id or 'all'; other options are Playwright's, such as `viewport`.
   * `page.network` controls that context's connection to the server, and `page.reload()` is a cold start.
   */
  openApp: async ({ browser, server }, use) => {
    const cleanups = [];
    const pageErrors = [];
    server.clock.set(NOW);
    await use(async (person, { service, initScript, ...contextOptions } = {}) => {
      const network = await startNetworkProxy(server.url);
      const preview = await servePreview(process.env.PREVIEW_BUILD_DIRECTORY, network.url);
      const context = await browser.newContext({ ...PHONE_OPTIONS, ...contextOptions });
      cleanups.push(() => context.close(), network.close, preview.close);
      await context.clock.setSystemTime(server.clock.now());
      await context.addInitScript(seedLocalStorage, {
        'dagsro.token': person?.token,
        'dagsro.service': service && JSON.stringify({ selected: service }),
      });
      if (initScript) await context.addInitScript(initScript);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await page.goto(preview.url);
      return Object.assign(page, { network });
    });
    for (const cleanup of cleanups) await cleanup();
    expect(pageErrors).toEqual([]);
  },

  /** `setTime(instant)` sets the server's clock and that of every open browser context. */
  setTime: async ({ browser, server, openApp: _resetsClockFirst }, use) => {
    await use(async (instant) => {
      server.clock.set(instant);
      for (const { clock } of browser.contexts()) {
        // Fast-forwarding the last minute fires the app's timers.
        await clock.setSystemTime(new Date(instant).getTime() - 60_000);
        await clock.fastForward(60_000);
      }
    });
  },
});
