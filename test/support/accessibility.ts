import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { findClippedText, findDuplicateControls, findShortScrollViews } from './pageAudits';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Danish has the longer words. */
const LARGE_TEXT_SETTINGS = { fontScale: 2, locale: 'da-DK' };
const SMALL_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 667, height: 375 },
];

const softExpect = expect.configure({ soft: true });

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_AA_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function findLayoutProblems(page) {
  return [...(await page.evaluate(findClippedText)), ...(await page.evaluate(findShortScrollViews))];
}

const emulateSystemSettings = (page, settings) =>
  page.evaluate((pageSettings) => window.emulateSystemSettings(pageSettings), settings);

/** The resize event fires in the first frame, and React has rendered by the second. */
async function resizeViewport(page, viewport) {
  await page.setViewportSize(viewport);
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

async function expectLargeTextToFit(page, screenName) {
  const originalViewport = page.viewportSize();
  await emulateSystemSettings(page, LARGE_TEXT_SETTINGS);
  for (const viewport of SMALL_VIEWPORTS) {
    await resizeViewport(page, viewport);
    const message = `${screenName}, 200% text at ${viewport.width}×${viewport.height}`;
    await softExpect.poll(() => findLayoutProblems(page), { message }).toEqual([]);
  }
  await emulateSystemSettings(page, { fontScale: 1, locale: await page.evaluate(() => navigator.language) });
  await resizeViewport(page, originalViewport);
}

/**
 * Asserts that the current screen has no WCAG AA violation in either theme, no two controls with one name, and
 * no clipped content with 200% text on a small phone. `screenName` is its route, or its sheet's component.
 */
export async function expectAccessible(page, screenName) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    softExpect(await findViolations(page), `${screenName}, ${colorScheme} theme`).toEqual([]);
  }
  softExpect(await page.evaluate(findDuplicateControls), `${screenName}, duplicate names`).toEqual([]);
  await expectLargeTextToFit(page, screenName);
}
