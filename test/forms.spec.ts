import { addHome, stepsCalled } from '../backend/test/support/home';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import { openCitizenDay } from './support/myDaySteps';
import { openOverview } from './support/overview';
import { getRadio, openNewForm, selectItemAction } from './support/planning';

const SMALL_VIEWPORT = { width: 320, height: 568 };

async function openTaskForm(server, openApp) {
  const { staff, citizen, planTask } = await addHome(server);
  await planTask({
    title: 'Routine',
    assigneeUserId: citizen.id,
    steps: stepsCalled('Shower', 'Get dressed'),
  });
  const page = await openCitizenDay(openApp, staff, citizen);
  await selectItemAction(page, 'Routine', 'Edit');
  await page.setViewportSize(SMALL_VIEWPORT);
  return page;
}

async function saveFromTop(page) {
  await getField(page, 'Title').scrollIntoViewIfNeeded();
  await getButton(page, 'Save').click();
}

const expectFirstErrorInViewport = (page) =>
  expect(page.getByRole('alert').first()).toBeInViewport({ ratio: 1 });

test('a form scrolls to an error on a step', async ({ server, openApp }) => {
  const page = await openTaskForm(server, openApp);
  await getField(page, 'Step 2').fill('');
  await saveFromTop(page);
  await expect(getField(page, 'Step 2')).toBeInViewport({ ratio: 1 });
  await expectFirstErrorInViewport(page);
});

test('a form scrolls to an error on the weekdays', async ({ server, openApp }) => {
  const page = await openTaskForm(server, openApp);
  await getRadio(page, 'Weekly').click();
  await page.getByRole('checkbox', { name: 'Wednesday' }).click();
  await saveFromTop(page);
  await expect(page.getByRole('group', { name: 'Weekdays' })).toBeInViewport({ ratio: 1 });
  await expectFirstErrorInViewport(page);
});

test('a form scrolls to an error on a person', async ({ server, openApp }) => {
  const { staff } = await addHome(server);
  const page = await openOverview(openApp, staff, { viewport: SMALL_VIEWPORT });
  await openNewForm(page, 'Task');
  await getField(page, 'Title').fill('Pack lunch');
  await getRadio(page, 'About a citizen').click();
  await getRadio(page, 'Weekly').click();
  await getButton(page, 'Instructions and importance').click();
  await getField(page, 'Instructions').click();
  await expect(getButton(page, 'Citizen: Choose')).not.toBeInViewport();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Citizen: Choose')).toBeInViewport({ ratio: 1 });
  await expectFirstErrorInViewport(page);
});

test('a form scrolls to an error that belongs to no field', async ({ server, openApp }) => {
  const page = await openTaskForm(server, openApp);
  await getField(page, 'Title').fill('Morning routine');
  await page.route('**/api/tasks/*', (route) =>
    route.fulfill({ status: 500, json: { code: 'SERVER_ERROR', message: '' } }),
  );
  await saveFromTop(page);
  await expectFirstErrorInViewport(page);
});

test('closing a form after a single change asks for confirmation', async ({ server, openApp }) => {
  const page = await openTaskForm(server, openApp);
  await getRadio(page, 'Daily').click();
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Keep editing')).toBeVisible();
});
