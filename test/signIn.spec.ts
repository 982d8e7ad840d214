import { api } from '@dagsro/contract';
import { expect, test } from './support/fixtures';
import { getButton, getField, getHeading, getTab, getText } from './support/locators';
import { signIn } from './support/steps';
import { readLocalStorage, waitUntilPersisted } from './support/storage';

async function addCitizen(server, options) {
  const service = await server.addService();
  return service.add('citizen', { name: 'Jonas Lind', ...options });
}

async function submitNewPassword(page, password, repeatedPassword = password) {
  await getField(page, 'New password').fill(password);
  await getField(page, 'Repeat new password').fill(repeatedPassword);
  await getButton(page, 'Save').click();
}

async function signOut(page, label = 'Sign out') {
  await getButton(page, label).click();
  await getButton(page.getByRole('dialog'), label).click();
}

test('acceptance 1: a required password change comes before Home', async ({ server, openApp }) => {
  const citizen = await addCitizen(server, { mustChangePassword: true });
  const page = await openApp();
  await signIn(page, citizen);
  await expect(getHeading(page, 'Change password')).toBeVisible();

  await submitNewPassword(page, 'a much better password');
  await expect(getHeading(page, 'Good morning, Jonas')).toBeVisible();
});

test('a new password must have 12 characters', async ({ server, openApp }) => {
  const page = await openApp(await addCitizen(server, { mustChangePassword: true }));
  await submitNewPassword(page, 'too short');
  await expect(getText(page, 'Use at least 12 characters')).toBeVisible();
});

test('a new password must match its repetition', async ({ server, openApp }) => {
  const page = await openApp(await addCitizen(server, { mustChangePassword: true }));
  await submitNewPassword(page, 'a much better password', 'another long password');
  await expect(getText(page, 'The two passwords are not the same')).toBeVisible();
});

test('a wrong password shows an inline error', async ({ server, openApp }) => {
  const citizen = await addCitizen(server);
  const page = await openApp();
  await signIn(page, { ...citizen, password: 'not the password' });
  await expect(getText(page, 'Wrong details')).toBeVisible();
});

test('a sign-in without a connection can be retried without retyping', async ({ server, openApp }) => {
  const citizen = await addCitizen(server);
  const page = await openApp();
  page.network.disconnect();
  await signIn(page, citizen);
  await expect(getText(page, 'No connection')).toBeVisible();

  page.network.reconnect();
  await getButton(page, 'Sign in').click();
  await expect(getHeading(page, 'Good morning, Jonas')).toBeVisible();
});

test('signing out revokes the token and clears personal data', async ({ server, openApp }) => {
  const citizen = await addCitizen(server);
  const page = await openApp(citizen);
  await waitUntilPersisted(page, 'Jonas Lind');

  await getTab(page, 'Settings').click();
  await signOut(page);
  await expect(getButton(page, 'Sign in')).toBeVisible();

  expect((await citizen.attempt(api.auth.me)).status).toBe(401);
  await expect.poll(() => readLocalStorage(page)).not.toMatch(new RegExp(`Jonas|${citizen.id}|dagsro.token`));
});

test('the language persists across sign-out and restart', async ({ server, openApp }) => {
  const page = await openApp(await addCitizen(server));
  await getTab(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Dansk', exact: true }).click();
  await signOut(page, 'Log ud');
  await expect(getButton(page, 'Log ind')).toBeVisible();

  await page.reload();
  await expect(getButton(page, 'Log ind')).toBeVisible();
});

test('a token revoked on the server signs the open app out', async ({ server, openApp }) => {
  const citizen = await addCitizen(server);
  const page = await openApp(citizen);
  await expect(getTab(page, 'Home')).toBeVisible();
  await citizen.call(api.auth.signOut);
  await expect(getText(page, 'You have been signed out')).toBeVisible();
});
