import { addHome } from '../backend/test/support/home';
import {
  acceptInvitation,
  addServiceWithAdmin,
  openDevices,
  openInvitations,
  waitForCode,
} from './support/accounts';
import { expect, test } from './support/fixtures';
import { getButton, getField, getHeading, getTab, getText } from './support/locators';

test('acceptance 2: an accepted invitation leads to Home with only the relative tools', async ({
  server,
  openApp,
}) => {
  const { inviteRelative } = await addServiceWithAdmin(server);
  const { code } = await inviteRelative();
  const page = await openApp();
  await acceptInvitation(page, code, 'Inger Dam');

  await expect(getHeading(page, 'Good morning, Inger')).toBeVisible();
  const tiles = await page.getByTestId('tools').getByRole('button').all();
  const toolNames = await Promise.all(tiles.map((tile) => tile.getAttribute('aria-label')));
  expect(toolNames).toEqual(['News', 'Relatives groups', 'Gallery', 'My archive', 'Profiles']);
});

test('a wrong code shows an inline error and keeps the typed values', async ({ openApp }) => {
  const page = await openApp();
  await acceptInvitation(page, 'AAAAAAAA', 'Inger Dam');
  await expect(getField(page, 'Code')).toHaveAccessibleDescription(/That code is not right/);
  await expect(getField(page, 'Name')).toHaveValue('Inger Dam');
});

test('a staff member invites a relative and sees the acceptance arrive', async ({ server, openApp }) => {
  const { staff } = await addHome(server);
  const page = await openApp(staff);
  await openInvitations(page);
  await getButton(page, 'Invite').click();
  await getButton(page, /^Relative of/).click();
  await getButton(page, /^Jonas Lind/).click();
  await getField(page, 'Email').fill(' Grete.Lind@People.example');
  await getButton(page, 'Send invitation').click();
  await expect(getText(page, 'Pending until 24 February')).toBeVisible();

  await acceptInvitation(
    await openApp(),
    await waitForCode(server, 'grete.lind@people.example'),
    'Grete Lind',
  );
  await expect(getText(page, 'Accepted')).toBeVisible();
});

test('a revoked invitation shows an inline error', async ({ server, openApp }) => {
  const { admin, inviteRelative } = await addServiceWithAdmin(server);
  const { email, code } = await inviteRelative();
  const adminPage = await openApp(admin);
  await openInvitations(adminPage);
  await getButton(adminPage, `Actions for ${email}`).click();
  await getButton(adminPage, 'Revoke').click();
  await getButton(adminPage.getByRole('dialog', { name: 'Revoke the invitation?' }), 'Revoke').click();
  await expect(getText(adminPage, 'Revoked')).toBeVisible();

  const page = await openApp();
  await acceptInvitation(page, code, 'Inger Dam');
  await expect(getField(page, 'Code')).toHaveAccessibleDescription(/That code has been revoked/);
});

test('a forgotten password is replaced with a mailed code', async ({ server, openApp }) => {
  const { staff } = await addHome(server);
  const page = await openApp();
  await getField(page, 'Email').fill(staff.email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();

  await getField(page, 'Code').fill(await waitForCode(server, staff.email));
  await getField(page, 'New password').fill('a brand new password');
  await getField(page, 'Repeat new password').fill('a brand new password');
  await getButton(page, 'Change password').click();
  await expect(getHeading(page, 'Good morning, Mette')).toBeVisible();
});

test('removing a device signs its open app out', async ({ server, openApp }) => {
  const { admin, citizen, pairDevice } = await addServiceWithAdmin(server);
  const devicePage = await openApp(await pairDevice());
  await expect(getHeading(devicePage, 'Good morning, Erik')).toBeVisible();

  const adminPage = await openApp(admin);
  await openDevices(adminPage, citizen);
  await getButton(adminPage, 'Remove iPad').click();
  await getButton(adminPage, 'Remove').click();
  await expect(getText(devicePage, 'You have been signed out')).toBeVisible();
});

test('a citizen joins a second service by a code mailed between admins', async ({ server, openApp }) => {
  const home = await addServiceWithAdmin(server);
  const workshop = await addServiceWithAdmin(server, 'Harbour Workshop');
  const homePage = await openApp(home.admin);
  await openDevices(homePage, home.citizen);
  await getButton(homePage, /^Join another service/).click();
  await getField(homePage, "The other administrator's email").fill(workshop.admin.email);
  await getButton(homePage, 'Send code').click();

  const workshopPage = await openApp(workshop.admin);
  await openInvitations(workshopPage);
  await getButton(workshopPage, /^Add a citizen with a code/).click();
  await getField(workshopPage, 'Code').fill(await waitForCode(server, workshop.admin.email));
  await getButton(workshopPage, 'Add').click();
  await expect(getText(workshopPage, 'Erik Dam now belongs to Harbour Workshop')).toBeVisible();
});

test('a paired device adds a service with a code', async ({ server, openApp }) => {
  const home = await addServiceWithAdmin(server);
  const workshop = await addServiceWithAdmin(server, 'Harbour Workshop');
  await workshop.service.admit(home.citizen, 'citizen');
  const page = await openApp(await home.pairDevice());
  await getTab(page, 'Settings').click();
  await getButton(page, 'Add a service with a code').click();
  await getField(page, 'Code').fill(await workshop.requestSignInCode(home.citizen.id));
  await getButton(page, 'Add').click();

  await getTab(page, 'Home').click();
  await getButton(page, /Change service/).click();
  await expect(getButton(page, /Harbour Workshop/)).toBeVisible();
});
