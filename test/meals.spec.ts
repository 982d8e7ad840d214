import { api } from '@dagsro/contract';
import { createMeal, signUp } from '../backend/test/support/dayTools';
import { addHome } from '../backend/test/support/home';
import { chooseMenuAction, fillFields, getAlert, openTool } from './support/dayToolSteps';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getTab, getText } from './support/locators';

test('acceptance 4: a citizen who taps sign-up after the deadline sees "Sign-up closed", and no row is created', async ({
  server,
  openApp,
}) => {
  const home = await addHome(server);
  const { id } = await createMeal(home, { deadlineTime: '07:30' });
  const page = await openApp(home.citizen);
  await openTool(page, 'Meal plan');

  await page.getByRole('switch', { name: 'Sign up' }).click();

  await expect(getAlert(page, 'Sign-up closed')).toBeVisible();
  expect((await home.staff.call(api.meals.listSignups, { id })).items).toEqual([]);
});

test("the count follows the user's own sign-up and other people's", async ({ server, openApp }) => {
  const home = await addHome(server);
  const meal = await createMeal(home);
  const page = await openApp(home.citizen);
  await openTool(page, 'Meal plan');

  await page.getByRole('switch', { name: 'Sign up' }).click();
  await expect(getText(page, '1 signed up')).toBeVisible();
  await signUp(home.staff, api.meals, meal);
  await expect(getText(page, '2 signed up')).toBeVisible();
});

test('staff create a meal with allergens and edit its serving time', async ({ server, openApp }) => {
  const page = await openApp((await addHome(server)).staff);
  await openTool(page, 'Meal plan');

  await getButton(page, 'Add meal').click();
  await fillFields(page, { Name: 'Pancakes', 'Serving time': '12.30' });
  await page.getByRole('checkbox', { name: 'Eggs' }).click();
  await getButton(page, 'Save').click();
  await chooseMenuAction(page, 'Edit');
  await fillFields(page, { 'Serving time': '11:45' });
  await getButton(page, 'Save').click();

  await expect(page.getByRole('group', { name: 'Pancakes' })).toContainText(/Served at 11:45.*Eggs/);
});

test('staff sign a citizen up from the list of participants', async ({ server, openApp }) => {
  const home = await addHome(server);
  await createMeal(home);
  const page = await openApp(home.staff);
  await openTool(page, 'Meal plan');

  await getButton(page, 'Who is coming').click();
  await getButton(page, 'Sign up a citizen').click();
  await getButton(page, 'Jonas Lind').click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Withdraw Jonas Lind')).toBeVisible();
});

test('a meal dated 2027-06-15 is under Tuesday 15 June on a phone west of UTC', async ({
  server,
  openApp,
  setTime,
}) => {
  await setTime('2027-06-14T10:00:00Z');
  const home = await addHome(server);
  await createMeal(home, { date: '2027-06-15', servingTime: '07:00' });
  const page = await openApp(home.citizen, { timezoneId: 'America/Los_Angeles' });
  await openTool(page, 'Meal plan');
  await expect(getHeading(page, 'No meals on this day')).toBeVisible();

  await getTab(page, 'Tuesday 15 June').click();

  await expect(getText(page, 'Served at 07:00')).toBeVisible();
});
