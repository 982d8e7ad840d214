import { expect } from '@playwright/test';
import { addHome } from '../../backend/test/support/home';
import { createImage } from '../../dev/support/uploadFile';
import { getButton } from './locators';

/** A service with a staff member, a citizen and the citizen's relative. */
export async function addHomeWithRelative(server) {
  const home = await addHome(server);
  return { ...home, server, relative: await home.service.add('relative', { citizens: [home.citizen] }) };
}

export async function createPhotoFile(name) {
  return { name, mimeType: 'image/jpeg', buffer: await createImage().jpeg().toBuffer() };
}

/** Clicks the button `buttonName` and selects `files` in the picker that it opens. */
export async function pickFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}

export async function expectImageLoaded(page, name) {
  const image = page.getByRole('img', { name, exact: true });
  await expect(image).toBeInViewport({ ratio: 0.99 });
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
}
