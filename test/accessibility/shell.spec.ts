import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getButton, getHeading, getText } from '../support/locators';
import { signIn } from '../support/steps';

test('Sign in and the required password change are accessible', async ({ server, openApp }) => {
  const service = await server.addService();
  const staff = await service.add('staff', { mustChangePassword: true });
  const page = await openApp();
  await signIn(page, { ...staff, password: 'not the password' });
  await expect(getText(page, 'Wrong details')).toBeVisible();
  await expectAccessible(page, 'SignIn');

  await signIn(page, staff);
  await expect(getHeading(page, 'Change password')).toBeVisible();
  await expectAccessible(page, 'RequiredPassword');
});

test('the service picker and Home are accessible', async ({ server, openApp }) => {
  const home = await server.addService({ name: 'Birch House' });
  const workshop = await server.addService({ name: 'Harbour Workshop' });
  const staff = await home.add('staff', { name: 'Mette Holm' });
  await workshop.admit(staff, 'staff');
  const page = await openApp(staff);
  await expect(getButton(page, /All services/)).toBeVisible();
  await expectAccessible(page, 'FirstService');

  await getButton(page, /All services/).click();
  await expect(getHeading(page, 'Good morning, Mette')).toBeVisible();
  await expectAccessible(page, 'Home');

  await getButton(page, /All services/).click();
  await expect(getButton(page, /Harbour Workshop/)).toBeVisible();
  await expectAccessible(page, 'ServicePicker');
});

test('the start-up screen is accessible', async ({ server, openApp }) => {
  const page = await openApp(await server.addPerson());
  await expect(getButton(page, 'Try again')).toBeVisible();
  await expectAccessible(page, 'Startup');
});
