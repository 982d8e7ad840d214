import { publishPost } from '../backend/test/support/community';
import { addHome } from '../backend/test/support/home';
import { expect, test } from './support/fixtures';
import { getButton, getText } from './support/locators';

const getToolTiles = (page) => page.getByTestId('tools').getByRole('button');

async function addMemberOfTwoServices(server, role) {
  const home = await server.addService({ name: 'Birch House', enabledTools: ['myDay', 'meals'] });
  const workshop = await server.addService({ name: 'Harbour Workshop', enabledTools: ['news'] });
  const department = await home.addDepartment('Ground floor');
  const member = await home.add(role, { departmentIds: [department.id] });
  await workshop.admit(member, role);
  return member;
}

test('a citizen gets each service with its departments, but not "All services"', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await addMemberOfTwoServices(server, 'citizen'));
  await expect(getButton(page, 'Birch House, Citizen · Ground floor')).toBeVisible();
  await expect(getText(page, 'All services')).toHaveCount(0);
});

test("Home shows only the selected service's tools", async ({ server, openApp }) => {
  const page = await openApp(await addMemberOfTwoServices(server, 'citizen'));
  await getButton(page, /Harbour Workshop/).click();
  await expect(getToolTiles(page)).toHaveText([/News/]);
});

test('the "All services" selection persists across a restart', async ({ server, openApp }) => {
  const page = await openApp(await addMemberOfTwoServices(server, 'staff'));
  await getButton(page, /All services/).click();
  await expect(getToolTiles(page)).toHaveCount(3);

  await page.reload();
  await expect(getToolTiles(page)).toHaveText([/My day/, /Meal plan/, /News/]);
});

test('under "All services", a tool says which service has the unread items', async ({ server, openApp }) => {
  const home = await addHome(server);
  const workshop = await server.addService({ name: 'Harbour Workshop' });
  const colleague = await home.service.add('staff');
  await workshop.admit(colleague, 'staff');
  await publishPost(home);
  const page = await openApp(colleague);
  await getButton(page, /All services/).click();

  await getButton(page, 'News, 1 new').click();

  await expect(getButton(page, `${home.service.name}, 1 new`)).toBeVisible();
  await expect(getButton(page, 'Harbour Workshop')).toBeVisible();
});
