import { api } from '@dagsro/contract';
import { addHome, stepsCalled, titlesOf } from '../backend/test/support/home';
import { getMyDay, getOverview } from '../backend/test/support/planQueries';
import { expect, test } from './support/fixtures';
import { getButton, getField, getText } from './support/locators';
import { openCitizenDay, openMyDay } from './support/myDaySteps';
import { getDialogButton, getRadio, openNewForm, selectItemAction } from './support/planning';

async function selectStepAction(page, stepNumber, action) {
  await getButton(page, `Move or remove step ${stepNumber}`).click();
  await getDialogButton(page, action).click();
}

test('steps keep their pictures when they are reordered and removed', async ({ server, openApp }) => {
  const home = await addHome(server);
  const page = await openCitizenDay(openApp, home.staff, home.citizen);
  await openNewForm(page, 'Task');
  await getField(page, 'Title').fill('Morning routine');
  for (const [index, stepTitle] of ['Toilet', 'Brush teeth', 'Shower'].entries()) {
    await getButton(page, 'Add a step').click();
    await getField(page, `Step ${index + 1}`).pressSequentially(stepTitle);
  }
  await selectStepAction(page, 3, 'Move up');
  await selectStepAction(page, 1, 'Remove');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Morning routine is planned')).toBeVisible();

  const { tasks } = await getMyDay(home.citizen);
  expect(tasks[0].steps).toMatchObject([
    { title: 'Shower', picture: 'shower' },
    { title: 'Brush teeth', picture: 'brushTeeth' },
  ]);
});

test("a staff task about two citizens is created in each citizen's department", async ({
  server,
  openApp,
}) => {
  const { service, staff } = await addHome(server);
  const groundFloor = await service.addDepartment('Ground floor');
  const firstFloor = await service.addDepartment('First floor');
  const lone = await service.add('citizen', { name: 'Lone Berg', departmentIds: [groundFloor.id] });
  const erik = await service.add('citizen', { name: 'Erik Dahl', departmentIds: [firstFloor.id] });
  const page = await openMyDay(openApp, staff);
  await openNewForm(page, 'Task');
  await getField(page, 'Title').fill('Pack lunch');
  await getRadio(page, 'About a citizen').click();
  await getButton(page, 'Citizen: Choose').click();
  await getDialogButton(page, 'Lone Berg').click();
  await getButton(page, 'More citizens').click();
  await getButton(page, 'Also for: Choose').click();
  await getDialogButton(page, 'Erik Dahl').click();
  await getDialogButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Pack lunch is planned')).toBeVisible();

  const { tasks } = await getOverview(staff);
  const departmentIdsByCitizen = Object.fromEntries(tasks.map((task) => [task.citizenId, task.departmentId]));
  expect(departmentIdsByCitizen).toEqual({ [lone.id]: groundFloor.id, [erik.id]: firstFloor.id });
});

test('a version conflict keeps the edited list of steps whole', async ({ server, openApp }) => {
  const home = await addHome(server);
  const steps = stepsCalled('Toilet', 'Shower', 'Get dressed');
  const { id } = await home.planTask({ title: 'Routine', assigneeUserId: home.citizen.id, steps });
  const page = await openCitizenDay(openApp, home.staff, home.citizen);
  await selectItemAction(page, 'Routine', 'Edit');
  await selectStepAction(page, 2, 'Remove');
  await home.editTask(id, { dueTime: '09:00', steps: [...steps].reverse() });

  await getButton(page, 'Save').click();
  await expect(getField(page, 'Time')).toHaveValue('09:00');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Routine is saved')).toBeVisible();

  const task = await home.staff.call(api.tasks.get, { id });
  expect(titlesOf(task.steps)).toEqual(['Toilet', 'Get dressed']);
});

test('a cancelled task can be restored', async ({ server, openApp }) => {
  const home = await addHome(server);
  const { id } = await home.planTask({ title: 'Laundry', assigneeUserId: home.citizen.id });
  await home.staff.call(api.tasks.setStatus, { id, status: 'cancelled' });
  const page = await openCitizenDay(openApp, home.staff, home.citizen);
  await selectItemAction(page, 'Laundry', 'Restore');
  await expect.poll(() => home.staff.call(api.tasks.get, { id })).toMatchObject({ status: 'open' });
});

test('under "All services", the service is asked for unless a citizen decides it', async ({
  server,
  openApp,
}) => {
  const { staff, citizen } = await addHome(server, { name: 'Birch House' });
  const workshop = await server.addService({ name: 'Harbour Workshop' });
  await workshop.admit(staff, 'staff');
  const page = await openMyDay(openApp, staff, { service: 'all' });
  await openNewForm(page, 'Task');
  await getButton(page, 'Harbour Workshop').click();
  await expect(getField(page, 'Title')).toBeVisible();
  await getButton(page, 'Close').click();

  await getButton(page, 'Citizens').click();
  await getDialogButton(page, 'Birch House').click();
  await getDialogButton(page, citizen.name).click();
  await openNewForm(page, 'Task');
  await expect(getButton(page, 'Citizen: Jonas Lind')).toBeVisible();
});
