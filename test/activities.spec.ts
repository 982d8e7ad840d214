import { api } from '@dagsro/contract';
import { addCitizens, createActivity, signUp } from '../backend/test/support/dayTools';
import { addHome } from '../backend/test/support/home';
import { deleteThroughMenu, fillFields, getAlert, openTool } from './support/dayToolSteps';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getText } from './support/locators';

async function openActivity(page) {
  await openTool(page, 'Activities');
  await getButton(page, /^Swimming/).click();
}

test('acceptance 5: a staff member who signs up for an activity with capacity 2 and 2 sign-ups sees "Full"', async ({
  server,
  openApp,
}) => {
  const home = await addHome(server);
  const activity = await createActivity(home, { capacity: 2 });
  for (const citizen of await addCitizens(home, 2)) await signUp(citizen, api.activities, activity);
  const page = await openApp(home.staff);
  await openActivity(page);

  await getButton(page, 'Sign up').click();

  await expect(getAlert(page, 'Full')).toBeVisible();
});

test('signing up takes a spot and withdrawing frees it', async ({ server, openApp }) => {
  const home = await addHome(server);
  await createActivity(home, { capacity: 2 });
  const page = await openApp(home.citizen);
  await openActivity(page);

  await getButton(page, 'Sign up').click();
  await expect(getText(page, '1 of 2 spots free')).toBeVisible();
  await getButton(page, 'Withdraw').click();
  await expect(getText(page, '2 of 2 spots free')).toBeVisible();
});

test('staff create an activity', async ({ server, openApp }) => {
  const page = await openApp((await addHome(server)).staff);
  await openTool(page, 'Activities');

  await getButton(page, 'Add activity').click();
  await fillFields(page, {
    Title: 'Bowling',
    Starts: '14',
    Ends: '15.30',
    Place: 'The hall',
    'Number of spots': '6',
  });
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Bowling, Today, 14:00–15:30 · The hall, 6 of 6 spots free')).toBeVisible();
});

test('saving an activity that has already ended asks for confirmation', async ({ server, openApp }) => {
  const page = await openApp((await addHome(server)).staff);
  await openTool(page, 'Activities');

  await getButton(page, 'Add activity').click();
  await fillFields(page, { Title: 'Morning walk', Starts: '6', Ends: '7' });
  await getButton(page, 'Save').click();

  await expect(getText(page, 'That time has already passed')).toBeVisible();
});

test('deleting an activity returns to the list', async ({ server, openApp }) => {
  const home = await addHome(server);
  await createActivity(home);
  const page = await openApp(home.staff);
  await openActivity(page);

  await deleteThroughMenu(page);

  await expect(getHeading(page, 'No upcoming activities')).toBeVisible();
});
