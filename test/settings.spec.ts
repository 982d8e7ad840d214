import { api } from '@dagsro/contract';
import { addHome } from '../backend/test/support/home';
import { openLockedApp } from './support/adminSteps';
import { expect, test } from './support/fixtures';
import { getButton, getField, getHeading, getTab, getText } from './support/locators';

test('two notification switches turned off in quick succession are both saved', async ({
  server,
  openApp,
}) => {
  const { staff } = await addHome(server);
  const page = await openApp(staff);
  await getTab(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Tasks given to me' }).click();
  await page.getByRole('switch', { name: 'New messages' }).click();
  await expect
    .poll(async () => (await staff.call(api.auth.me)).preferences.muted)
    .toEqual(['tasks', 'messages']);
});

test('the largest text size scales text by 1.5', async ({ server, openApp }) => {
  const page = await openApp((await addHome(server)).citizen);
  await getTab(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Largest' }).click();
  await expect(getText(page, 'Sign out')).toHaveCSS('font-size', '24px');
});

test('the password unlocks the app when the biometric check fails', async ({ server, openApp }) => {
  const { staff } = await addHome(server);
  const page = await openLockedApp(openApp, staff);
  await getButton(page, 'Use face or fingerprint').click();
  await expect(getText(page, 'That did not unlock Dagsro')).toBeVisible();

  await getField(page, 'Password').fill(staff.password);
  await getButton(page, 'Unlock').click();
  await expect(getHeading(page, 'Good morning, Mette')).toBeVisible();
});
