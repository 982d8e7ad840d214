import { expect } from '@playwright/test';

export const readLocalStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

/** The query cache's writes are throttled, so a test must wait for one before it reloads the page. */
export const waitUntilPersisted = (page, text) => expect.poll(() => readLocalStorage(page)).toContain(text);
