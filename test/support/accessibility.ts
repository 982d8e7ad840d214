import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_AA_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Asserts that axe finds no WCAG AA violation on the current screen, in the dark and the light theme. */
export async function expectAccessible(page, screenName) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    expect.soft(await findViolations(page), `${screenName}, ${colorScheme} theme`).toEqual([]);
  }
}
