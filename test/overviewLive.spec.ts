import { api } from '@dagsro/contract';
import { addHome, stepsCalled } from '../backend/test/support/home';
import { expect, test } from './support/fixtures';
import { getButton, getField, getText } from './support/locators';
import { getTaskRow, getTaskRows, openOverview, openTask } from './support/overview';

async function addHomeWithColleague(server) {
  const home = await addHome(server);
  return { ...home, colleague: await home.service.add('staff', { name: 'Ali Karim' }) };
}

test('a colleague sees a task being taken and then ticked', async ({ server, openApp }) => {
  const { staff, colleague, planTask } = await addHomeWithColleague(server);
  await planTask({ title: 'Order groceries' });
  const page = await openOverview(openApp, staff);
  const colleaguePage = await openOverview(openApp, colleague);
  await expect(getButton(colleaguePage, /^Take Order groceries/)).toBeVisible();

  await getButton(page, /^Take Order groceries/).click();
  await expect(getButton(colleaguePage, /^Mette Holm has Order groceries/)).toBeVisible();

  await page.getByRole('checkbox', { name: 'Order groceries' }).click();
  await expect(getTaskRow(colleaguePage, 'Order groceries')).toContainText('Done by Mette at 08:00');
});

test('the second of two who take a task is told who got it', async ({ server, openApp }) => {
  const { staff, colleague, planTask } = await addHomeWithColleague(server);
  const task = await planTask({ title: 'Order groceries' });
  const page = await openOverview(openApp, staff);
  await page.route('**/tasks/take', async (route) => {
    await colleague.call(api.tasks.take, { ids: [task.id] });
    await route.continue();
  });

  await getButton(page, /^Take Order groceries/).click();

  await expect(getText(page, 'Ali Karim took "Order groceries" first')).toBeVisible();
});

test('the second of two who skip a task is told so, and keeps the note', async ({ server, openApp }) => {
  const { staff, colleague, planTask } = await addHomeWithColleague(server);
  const { id } = await planTask({ title: 'Morning walk' });
  const page = await openOverview(openApp, staff);
  await openTask(page, 'Morning walk');
  await getButton(page, 'Skip').click();
  await page.getByRole('radio', { name: 'Another reason' }).click();
  await getField(page, 'Note').fill('The path was icy');

  await colleague.call(api.tasks.setStatus, { id, status: 'skipped', skipReason: 'notNeeded' });
  await getButton(page, 'Skip task').click();

  await expect(getText(page, 'The task is already closed. Undo that first')).toBeVisible();
  await expect(getField(page, 'Note')).toHaveValue('The path was icy');
});

test('several tasks are reassigned at once', async ({ server, openApp }) => {
  const { staff, planTask } = await addHomeWithColleague(server);
  for (const title of ['Air the flat', 'Book a taxi', 'Call the optician']) await planTask({ title });
  const page = await openOverview(openApp, staff);

  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'Air the flat' }).click();
  await page.getByRole('checkbox', { name: 'Call the optician' }).click();
  await getButton(page, 'Reassign').click();
  await getButton(page, 'Ali Karim').click();

  await expect(getTaskRows(page).filter({ has: getButton(page, /Ali Karim has/) })).toHaveText([
    /Air the flat/,
    /Call the optician/,
  ]);
});

test('a tick does not move the next row', async ({ server, openApp }) => {
  const { staff, planTask } = await addHome(server);
  await planTask({
    title: 'Pack lunch',
    dueTime: '07:30',
    important: true,
    steps: stepsCalled('Bread', 'Fruit'),
  });
  await planTask({ title: 'Order groceries' });
  const page = await openOverview(openApp, staff);
  const nextRow = getTaskRow(page, 'Order groceries');
  const expectedBox = await nextRow.boundingBox();

  await page.getByRole('checkbox', { name: 'Pack lunch' }).click();
  await expect(getButton(page, 'Done: 1')).toBeVisible();

  expect(await nextRow.boundingBox()).toEqual(expectedBox);
});

/** Runs in the page. Counts the socket's `changed` events in `window.changedEventCount`. */
function countChangedEvents() {
  window.changedEventCount = 0;
  window.WebSocket = class extends WebSocket {
    constructor(...args) {
      super(...args);
      this.addEventListener('message', ({ data }) => {
        if (data.includes('"changed"')) window.changedEventCount += 1;
      });
    }
  };
}

test('a burst of events causes one refetch', async ({ server, openApp }) => {
  const BURST_SIZE = 20;
  const { staff, planTask } = await addHome(server);
  const page = await openOverview(openApp, staff, { initScript: countChangedEvents });
  const getEventCount = () => page.evaluate(() => window.changedEventCount);
  await expect(getText(page, 'Nothing planned today')).toBeVisible();
  // This task only appears once the socket is connected.
  await planTask();
  await expect(getButton(page, 'Not taken: 1')).toBeVisible();

  // With the page's timers paused, all events fall within one debounce interval on any machine.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2_000);
  const expectedEventCount = (await getEventCount()) + BURST_SIZE;
  let refetchCount = 0;
  page.on('request', (request) => {
    if (request.url().includes('/task-overview')) refetchCount += 1;
  });
  await Promise.all(Array.from({ length: BURST_SIZE }, () => planTask()));
  await expect.poll(getEventCount).toBe(expectedEventCount);
  await page.clock.resume();

  await expect(getButton(page, `Not taken: ${BURST_SIZE + 1}`)).toBeVisible();
  expect(refetchCount).toBe(1);
});
