import { createActivity, createMeal, createShift, toInstant } from '../backend/test/support/dayTools';
import { addHome } from '../backend/test/support/home';
import { TOMORROW } from '../backend/test/support/planQueries';
import { openTool } from './support/dayToolSteps';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getTab, getText } from './support/locators';

/** Loads `toolName` until `item` is persisted, then opens it after a cold start without a connection tomorrow. */
async function reopenOfflineTomorrow(page, setTime, toolName, item) {
  await openTool(page, toolName);
  await page.waitForFunction((id) => localStorage.getItem('dagsro.queries')?.includes(id), item.id);
  page.network.disconnect();
  await setTime(toInstant('08:00', TOMORROW));
  await page.reload();
  await openTool(page, toolName);
  await expect(getText(page, 'Offline, showing saved data')).toBeVisible();
}

test("offline on the next day, the meal plan shows that day's menu with sign-up disabled", async ({
  server,
  openApp,
  setTime,
}) => {
  const home = await addHome(server);
  const meal = await createMeal(home, { date: TOMORROW });
  const page = await openApp(home.citizen);

  await reopenOfflineTomorrow(page, setTime, 'Meal plan', meal);

  await expect(page.getByRole('group', { name: 'Lasagne' }).getByRole('switch')).toBeDisabled();
});

test('offline, a date outside the saved roster is reported as not saved', async ({
  server,
  openApp,
  setTime,
}) => {
  const home = await addHome(server);
  const shift = await createShift(home, { date: TOMORROW });
  const page = await openApp(home.citizen);
  await reopenOfflineTomorrow(page, setTime, 'Duty roster', shift);
  await expect(getHeading(page, 'On shift now')).toBeVisible();

  await getTab(page, 'Wednesday 17 February').click();

  await expect(getHeading(page, 'This is not saved on this device')).toBeVisible();
});

test("offline, an activity's details open from the saved list with sign-up disabled", async ({
  server,
  openApp,
  setTime,
}) => {
  const home = await addHome(server);
  const activity = await createActivity(home, { date: TOMORROW });
  const page = await openApp(home.citizen);
  await reopenOfflineTomorrow(page, setTime, 'Activities', activity);

  await getButton(page, /^Swimming, Today/).click();

  await expect(getButton(page, 'Sign up')).toBeDisabled();
});
