import { expect, test } from '@playwright/test';
import { findClippedText, findDuplicateControls, findShortScrollViews } from '../support/pageAudits';

async function auditHtml(page, audit, html) {
  await page.setContent(html);
  return page.evaluate(audit);
}

test('findClippedText reports text below a box that hides its overflow', async ({ page }) => {
  const html = '<div style="height: 8px; overflow: hidden">Dentist</div>';
  expect(await auditHtml(page, findClippedText, html)).toEqual(['clipped text: Dentist']);
});

test('findClippedText reports text beside a vertical scroll view', async ({ page }) => {
  const html = '<div style="width: 20px; overflow: hidden auto">Dentist</div>';
  expect(await auditHtml(page, findClippedText, html)).toEqual(['clipped text: Dentist']);
});

test('findClippedText reports a short word that breaks', async ({ page }) => {
  const html = '<div style="width: 20px; overflow-wrap: break-word">Dentist</div>';
  expect(await auditHtml(page, findClippedText, html)).toEqual(['line break inside a word: Dentist']);
});

test('findShortScrollViews reports a scroll view below the minimum height', async ({ page }) => {
  const html = '<div style="height: 8px; overflow-y: auto">Dentist</div>';
  expect(await auditHtml(page, findShortScrollViews, html)).toEqual(['scroll view of 8px: Dentist']);
});

test('findDuplicateControls reports two buttons with one name', async ({ page }) => {
  const html = '<button>Take</button><button aria-label="Take"></button>';
  expect(await auditHtml(page, findDuplicateControls, html)).toEqual(['button "Take" in the screen']);
});
