import { addHomeWithAdmin, updateMember } from '../../backend/test/support/administration';
import { expectAccessible } from '../support/accessibility';
import { openAdministration, openLockedApp } from '../support/adminSteps';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getTab, getText } from '../support/locators';

/** Opens the app as the admin of a service whose citizen has a department, assigned staff and a relative. */
async function openAdminApp(server, openApp) {
  const home = await addHomeWithAdmin(server);
  const { id } = await home.service.addDepartment('Ground floor');
  await home.service.add('relative', { name: 'Grete Lind', citizens: [home.citizen] });
  await updateMember(home, home.citizen, { departmentIds: [id], assignedStaffIds: [home.staff.id] });
  return openApp(home.admin);
}

test('Administration, Tools and Departments are accessible', async ({ server, openApp }) => {
  const page = await openAdminApp(server, openApp);
  await openAdministration(page);
  await expect(getButton(page, /^Tools/)).toBeVisible();
  await expectAccessible(page, 'Admin');

  await getButton(page, /^Tools/).click();
  await expect(page.getByRole('switch', { name: 'Meal plan' })).toBeVisible();
  await expectAccessible(page, 'Tools');

  await getButton(page, 'Back').click();
  await getButton(page, /^Departments/).click();
  await expect(getButton(page, 'Ground floor')).toBeVisible();
  await expectAccessible(page, 'Departments');

  await getButton(page, 'New department').click();
  await expect(getField(page, 'Name')).toBeVisible();
  await expectAccessible(page, 'DepartmentForm');
});

test('the member screens are accessible', async ({ server, openApp }) => {
  const page = await openAdminApp(server, openApp);
  await openAdministration(page);
  await getButton(page, /^Members/).click();
  await expect(getButton(page, /^Jonas Lind/)).toBeVisible();
  await expectAccessible(page, 'Members');

  await getButton(page, 'Add member').click();
  await getButton(page, /^Citizen without email/).click();
  await expect(getField(page, 'Name')).toBeVisible();
  await expectAccessible(page, 'CitizenForm');

  await getButton(page, 'Close').click();
  await getButton(page, /^Jonas Lind/).click();
  await expect(getButton(page, 'End membership')).toBeVisible();
  await expectAccessible(page, 'Member');

  await getButton(page, /^Edit membership/).click();
  await expect(getButton(page, 'Assigned staff: Mette Holm')).toBeVisible();
  await expectAccessible(page, 'MemberForm');
});

test('the profile screens are accessible', async ({ server, openApp }) => {
  const page = await openAdminApp(server, openApp);
  await getButton(page, 'Profiles').click();
  await expect(getButton(page, /^Jonas Lind/)).toBeVisible();
  await expectAccessible(page, 'Profiles');

  await getButton(page, /^Jonas Lind/).click();
  await expect(getText(page, 'About Jonas')).toBeVisible();
  await expectAccessible(page, 'Profile');

  await getButton(page, 'Edit profile').click();
  await expect(getField(page, 'About Jonas')).toBeVisible();
  await expectAccessible(page, 'ProfileForm');
});

test('the settings screens are accessible', async ({ server, openApp }) => {
  const page = await openAdminApp(server, openApp);
  await getTab(page, 'Settings').click();
  await expect(getButton(page, 'Credits')).toBeVisible();
  await expectAccessible(page, 'Settings');

  await getButton(page, 'Credits').click();
  await expect(getText(page, 'designed by OpenMoji')).toBeVisible();
  await expectAccessible(page, 'Credits');

  await getButton(page, 'Back').click();
  await getButton(page, 'Change password').click();
  await expect(getField(page, 'Current password')).toBeVisible();
  await expectAccessible(page, 'ChangePassword');
});

test('Unlock is accessible', async ({ server, openApp }) => {
  const page = await openLockedApp(openApp, await server.addPerson());
  await expect(getButton(page, 'Unlock')).toBeVisible();
  await expectAccessible(page, 'Unlock');
});
