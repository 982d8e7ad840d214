import { expectAccessible } from '../support/accessibility';
import { acceptInvitation, addServiceWithAdmin, openDevices, openInvitations } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getTab, getText } from '../support/locators';

test('the signed-out code screens are accessible', async ({ openApp }) => {
  const page = await openApp();
  await acceptInvitation(page, 'AAAAAAAA', 'Inger Dam');
  await expect(getText(page, 'That code is not right')).toBeVisible();
  await expectAccessible(page, 'AcceptInvitation');

  await getButton(page, 'Back to sign in').click();
  await getButton(page, 'Sign in with a code').click();
  await getField(page, 'Code').fill('AAAAAAAA');
  await expectAccessible(page, 'CodeSignIn');

  await getButton(page, 'Back to sign in').click();
  await getButton(page, 'Forgot password?').click();
  await getField(page, 'Email').fill('inger@people.example');
  await expectAccessible(page, 'ForgotPassword');

  await getButton(page, 'Send code').click();
  await getField(page, 'Code').fill('AAAAAAAA');
  await expectAccessible(page, 'ResetPassword');
});

test('the invitation screens are accessible', async ({ server, openApp }) => {
  const { admin, inviteRelative } = await addServiceWithAdmin(server);
  const { email } = await inviteRelative();
  const page = await openApp(admin);
  await openInvitations(page);
  await expect(getText(page, email)).toBeVisible();
  await expectAccessible(page, 'Invitations');

  await getButton(page, 'Invite').click();
  await expect(getField(page, 'Email')).toBeVisible();
  await expectAccessible(page, 'InvitationForm');

  await getButton(page, 'Close').click();
  await getButton(page, /^Add a citizen with a code/).click();
  await getField(page, 'Code').fill('AAAAAAAA');
  await expectAccessible(page, 'AcceptJoinCode');
});

test("a citizen's devices are accessible", async ({ server, openApp }) => {
  const { admin, citizen, pairDevice } = await addServiceWithAdmin(server);
  await pairDevice();
  const page = await openApp(admin);
  await openDevices(page, citizen);
  await expect(getText(page, 'Paired by Hanne Krog')).toBeVisible();
  await expectAccessible(page, 'Devices');

  await getButton(page, /^Join another service/).click();
  await expect(getButton(page, 'Send code')).toBeVisible();
  await expectAccessible(page, 'SendJoinCode');
});

test('adding a service to a paired device is accessible', async ({ server, openApp }) => {
  const { pairDevice } = await addServiceWithAdmin(server);
  const page = await openApp(await pairDevice());
  await getTab(page, 'Settings').click();
  await getButton(page, 'Add a service with a code').click();
  await getField(page, 'Code').fill('AAAAAAAA');
  await expectAccessible(page, 'AddDeviceService');
});
