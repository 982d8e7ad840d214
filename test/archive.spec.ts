import { addArchiveFile, createPdfBytes } from '../backend/test/support/files';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getText } from './support/locators';
import { addHomeWithRelative, pickFiles } from './support/mediaSteps';

const PDF_FILE = { name: 'Blåbærgrød.pdf', mimeType: 'application/pdf', buffer: createPdfBytes() };

async function startFileForCitizen(page) {
  await getButton(page, /^My archive/).click();
  await getButton(page, 'Add file').click();
  await pickFiles(page, 'Choose PDF', PDF_FILE);
  await page.getByRole('radio', { name: 'A citizen' }).click();
}

test("staff share a PDF with a citizen's relatives, who can open it", async ({ server, openApp }) => {
  const { staff, relative } = await addHomeWithRelative(server);
  const staffPage = await openApp(staff);
  await startFileForCitizen(staffPage);
  await getButton(staffPage, 'Citizen: Choose').click();
  await getButton(staffPage, /^Jonas Lind/).click();
  await staffPage.getByRole('radio', { name: 'Staff and relatives' }).click();
  await expect(getText(staffPage, "Jonas Lind and this citizen's own relatives can see it")).toBeVisible();
  await getButton(staffPage, 'Save').click();

  const relativePage = await openApp(relative);
  await getButton(relativePage, /^My archive/).click();
  await getButton(relativePage, /^Blåbærgrød\.pdf/).click();
  await expect(relativePage.getByTitle('Blåbærgrød.pdf')).toHaveAttribute('src', /^blob:/);
});

test('a file for a citizen is not saved until the citizen is chosen', async ({ server, openApp }) => {
  const page = await openApp((await addHomeWithRelative(server)).staff);
  await startFileForCitizen(page);
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Fill this in')).toBeVisible();
  await expect(getText(page, PDF_FILE.name)).toBeVisible();
});

test('Save is disabled during the upload', async ({ server, openApp }) => {
  const page = await openApp((await addHomeWithRelative(server)).staff);
  const interceptedRoute = new Promise((resolve) => page.route('**/api/media', resolve));
  await startFileForCitizen(page);
  await expect(getButton(page, 'Save')).toBeDisabled();
  await (await interceptedRoute).continue();
  await expect(getButton(page, 'Save')).toBeEnabled();
});

test('a citizen deletes their own file', async ({ server, openApp }) => {
  const home = await addHomeWithRelative(server);
  await addArchiveFile(home, home.citizen);
  const page = await openApp(home.citizen);
  await getButton(page, /^My archive/).click();
  await getButton(page, 'Edit or delete Plan.pdf').click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(getHeading(page, 'No files yet')).toBeVisible();
});
