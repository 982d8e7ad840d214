import { api } from '@dagsro/contract';
import { addHome } from '../backend/test/support/home';
import { TODAY } from '../backend/test/support/testServer';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getTab, getText } from './support/locators';
import { getTaskRow, getTaskRows, openOverview, openTask } from './support/overview';

test('acceptance 8: staff see the tasks of two services, grouped by service', async ({ server, openApp }) => {
  const { staff, planTask } = await addHome(server, { name: 'Birch House' });
  const workshop = await server.addService({ name: 'Harbour Workshop' });
  await workshop.admit(staff, 'staff');
  await planTask({ title: 'Order groceries' });
  await planTask({ title: 'Meet the bus', serviceId: workshop.id });

  const page = await openApp(staff);
  await getButton(page, /All services/).click();
  await getTab(page, 'My day').click();

  await expect(page.getByTestId('overview')).toHaveText(
    /Birch House.*Order groceries.*Harbour Workshop.*Meet the bus/,
  );
});

test('a count on Home opens the overview with that filter', async ({ server, openApp }) => {
  const { staff, planTask } = await addHome(server);
  await planTask({ title: 'Pack lunch', dueTime: '07:34' });
  await planTask({ title: 'Order groceries' });

  const page = await openApp(staff);
  await getButton(page, 'Overdue: 1').click();

  await expect(getTaskRows(page)).toHaveText([/Pack lunch.*07:34 · 26 min late/]);
});

test('the grouping and the department filter persist across a restart', async ({ server, openApp }) => {
  const { service, staff, planTask } = await addHome(server);
  const groundFloor = await service.addDepartment('Ground floor');
  const firstFloor = await service.addDepartment('First floor');
  await planTask({ title: 'Pack lunch', departmentId: groundFloor.id });
  await planTask({ title: 'Morning walk', departmentId: firstFloor.id });
  const page = await openOverview(openApp, staff);
  await page.getByRole('radio', { name: 'Time' }).click();
  await getButton(page, 'Departments').click();
  await page.getByRole('checkbox', { name: 'First floor' }).click();

  await page.reload();
  await getTab(page, 'My day').click();

  await expect(page.getByRole('radio', { name: 'Time' })).toBeChecked();
  await expect(getTaskRows(page)).toHaveText([/Morning walk/]);
});

test('a skip and its undo both stay in the history', async ({ server, openApp }) => {
  const { staff, planTask } = await addHome(server);
  await planTask({ title: 'Morning walk' });
  const page = await openOverview(openApp, staff);
  await openTask(page, 'Morning walk');

  await getButton(page, 'Skip').click();
  await page.getByRole('radio', { name: 'Another reason' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('The path was icy');
  await getButton(page, 'Skip task').click();
  await getButton(page, 'Undo').click();

  await expect(getText(page, /^(Reopened|Skipped: |The path was icy|Added)/)).toHaveText([
    'Reopened',
    'Skipped: Another reason',
    'The path was icy Mette Holm at 08:00',
    'Added',
  ]);
});

test('a missed task can be closed late', async ({ server, openApp, setTime }) => {
  const { staff, planTask } = await addHome(server);
  await planTask({ title: 'Check the fridge', repeat: { freq: 'daily' } });
  await setTime('2027-02-14T07:00:00Z');
  const page = await openOverview(openApp, staff);

  await getButton(page, '4 missed').click();
  await getButton(page, /Missed · Sat 13 Feb/).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await expect(getTaskRows(page)).toHaveText([/Check the fridge.*3 missed/]);
});

test('an assignee who is not on shift at the due time is flagged', async ({ server, openApp }) => {
  const { staff, planTask, addShift } = await addHome(server);
  await addShift(staff, TODAY, '07:00', '15:00');
  await planTask({ title: 'Lock the doors', dueTime: '22:00', assigneeUserId: staff.id });

  const page = await openOverview(openApp, staff);

  await expect(getTaskRow(page, 'Lock the doors')).toContainText('Mette is not on shift');
});

test('a tablet shows the detail beside the list', async ({ server, openApp }) => {
  const { staff, citizen, service, planTask } = await addHome(server);
  await planTask({ title: 'Morning walk', citizenId: citizen.id });
  const supportNote = { serviceId: service.id, citizenId: citizen.id, version: 0, body: 'Speak slowly' };
  await staff.call(api.supportNotes.save, supportNote);
  const page = await openOverview(openApp, staff, { viewport: { width: 1024, height: 768 } });

  await openTask(page, 'Morning walk');

  await expect(getText(page, 'Speak slowly')).toBeVisible();
  await expect(getHeading(page, 'Whole service')).toBeVisible();
});
