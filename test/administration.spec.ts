import { addHomeWithAdmin, getMember, removeMember, setTool } from '../backend/test/support/administration';
import { openAdministration, openMember } from './support/adminSteps';
import { expect, test } from './support/fixtures';
import { getButton, getField, getHeading, getTab, getText } from './support/locators';

const readReminders = (page) => page.evaluate(() => localStorage.getItem('dagsro.reminders') ?? '');
const readPersistedQueries = (page) => page.evaluate(() => localStorage.getItem('dagsro.queries') ?? '');

test("a tool that is switched off vanishes from a citizen's open app", async ({ server, openApp }) => {
  const { admin, citizen } = await addHomeWithAdmin(server, { enabledTools: ['meals', 'news'] });
  const toolTiles = (await openApp(citizen)).getByTestId('tools').getByRole('button');
  await expect(toolTiles).toHaveText([/Meal plan/, /News/]);

  const adminPage = await openApp(admin);
  await openAdministration(adminPage);
  await getButton(adminPage, /^Tools/).click();
  await adminPage.getByRole('switch', { name: 'Meal plan' }).click();
  await expect(toolTiles).toHaveText([/News/]);
});

test('an open tool loses its content when it is switched off', async ({ server, openApp }) => {
  const home = await addHomeWithAdmin(server);
  const page = await openApp(home.citizen);
  await getButton(page, 'Profiles').click();
  await expect(getText(page, 'Mette Holm')).toBeVisible();

  await setTool(home, 'profiles', false);
  await expect(getText(page, 'This tool is switched off')).toBeVisible();
  await expect(getText(page, 'Mette Holm')).toHaveCount(0);
});

test('an admin creates a department', async ({ server, openApp }) => {
  const page = await openApp((await addHomeWithAdmin(server)).admin);
  await openAdministration(page);
  await getButton(page, /^Departments/).click();
  await getButton(page, 'New department').click();
  await getField(page, 'Name').fill('Ground floor');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Ground floor')).toBeVisible();
});

test('"Invite by email" opens the invitation form', async ({ server, openApp }) => {
  const page = await openApp((await addHomeWithAdmin(server)).admin);
  await openAdministration(page);
  await getButton(page, /^Members/).click();
  await getButton(page, 'Add member').click();
  await getButton(page, /^Invite by email/).click();
  await expect(getHeading(page, 'New invitation')).toBeVisible();
});

test('the citizen picker of a service without citizens says where to add them', async ({
  server,
  openApp,
}) => {
  const service = await server.addService();
  const page = await openApp(await service.add('staff'));
  await getTab(page, 'Settings').click();
  await getButton(page, /^Invitations/).click();
  await getButton(page, 'Invite').click();
  await getButton(page, /^Relative of/).click();
  await expect(getText(page, 'An administrator adds members')).toBeVisible();
});

test('a citizen created from a name can have a device paired', async ({ server, openApp }) => {
  const page = await openApp((await addHomeWithAdmin(server)).admin);
  await openAdministration(page);
  await getButton(page, /^Members/).click();
  await getButton(page, 'Add member').click();
  await getButton(page, /^Citizen without email/).click();
  await getField(page, 'Name').fill('Erik Dam');
  await getButton(page, 'Save').click();

  await getButton(page, 'Erik Dam, Citizen').click();
  await getButton(page, /^Devices/).click();
  await expect(getHeading(page, /^Devices/)).toBeVisible();
});

test('an end date is saved after its consequences are confirmed', async ({ server, openApp }) => {
  const home = await addHomeWithAdmin(server);
  const page = await openApp(home.admin);
  await openMember(page, home.staff);
  await getButton(page, /^Edit membership/).click();
  await getField(page, 'Last day (optional)').fill('28.2.2027');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Access ends at midnight after Sunday 28 February 2027')).toBeVisible();
  expect((await getMember(home, home.staff)).endDate).toBeNull();

  await getButton(page, 'Set last day').click();
  await expect(getText(page, 'Until 28/02/2027')).toBeVisible();
});

test('ending a membership says what will happen, then removes the member', async ({ server, openApp }) => {
  const home = await addHomeWithAdmin(server);
  const page = await openApp(home.admin);
  await openMember(page, home.staff);
  await getButton(page, 'End membership').click();
  await expect(getText(page, 'tasks go back to the pool')).toBeVisible();

  await getButton(page, 'End membership now').click();
  await expect(getButton(page, 'Jonas Lind, Citizen')).toBeVisible();
  await expect(getButton(page, 'Mette Holm, Staff')).toHaveCount(0);
});

test("leaving drops that service's saved data and keeps another's", async ({ server, openApp }) => {
  const home = await addHomeWithAdmin(server, { name: 'Birch House' });
  const workshop = await addHomeWithAdmin(server, { name: 'Harbour Workshop' });
  await workshop.service.admit(home.citizen, 'citizen');
  await home.planAppointment({ title: 'Hairdresser' });
  await workshop.planAppointment({ ownerUserId: home.citizen.id, title: 'Woodwork' });
  const page = await openApp(home.citizen, { service: home.service.id });
  await getTab(page, 'My day').click();
  await expect.poll(() => readPersistedQueries(page)).toContain('Hairdresser');

  await removeMember(home, home.citizen);
  await expect.poll(() => readPersistedQueries(page)).not.toMatch(/Hairdresser|Birch House/);
  await getTab(page, 'My day').click();
  await expect.poll(() => readPersistedQueries(page)).toContain('Woodwork');
  await expect.poll(() => readReminders(page)).toContain('Woodwork');
  await expect(getText(page, 'Hairdresser')).toHaveCount(0);
});

test('leaving the only service cancels its reminders', async ({ server, openApp }) => {
  const home = await addHomeWithAdmin(server);
  await home.planAppointment({ title: 'Hairdresser' });
  const page = await openApp(home.citizen);
  await expect.poll(() => readReminders(page)).toContain('Hairdresser');

  await removeMember(home, home.citizen);
  await expect.poll(() => readReminders(page)).toBe('[]');
});

test("staff find a citizen's profile and edit its text", async ({ server, openApp }) => {
  const { service, staff } = await addHomeWithAdmin(server);
  await service.add('citizen', { name: 'Søren Vang' });
  const page = await openApp(staff);
  await getButton(page, 'Profiles').click();
  await getField(page, 'Search by name').fill('soren');
  await expect(getButton(page, /, Citizen$/)).toHaveText([/Søren Vang/]);

  await getButton(page, /^Søren Vang/).click();
  await getButton(page, 'Edit profile').click();
  await getField(page, 'About Søren').fill('Loves <b>football</b>');
  await getButton(page, 'Save').click();
  await expect(getHeading(page, 'About Søren')).toBeVisible();
  await expect(getText(page, 'Loves <b>football</b>')).toBeVisible();
});
