import { addHome, titlesOf } from '../backend/test/support/home';
import { getMyDay, listAppointments, TOMORROW } from '../backend/test/support/planQueries';
import { expect, test } from './support/fixtures';
import { getButton, getField, getTab, getText } from './support/locators';
import { openCitizenDay } from './support/myDaySteps';
import { getDialogButton, openCopyDay, selectItemAction } from './support/planning';

/** Opens the citizen's day on the second of three daily appointments. */
async function openSecondOccurrence(openApp, home) {
  await home.planAppointment({ repeat: { freq: 'daily', until: '2027-02-12' } });
  const page = await openCitizenDay(openApp, home.staff, home.citizen);
  await getTab(page, 'Thursday 11 February').click();
  return page;
}

for (const [choice, expectedStartTimes] of [
  ['Only this one', ['10:00', '13:00', '10:00']],
  ['This and following', ['10:00', '13:00', '13:00']],
]) {
  test(`editing a series with "${choice}"`, async ({ server, openApp }) => {
    const home = await addHome(server);
    const page = await openSecondOccurrence(openApp, home);
    await selectItemAction(page, 'Dentist', 'Edit');
    await getField(page, 'Starts').fill('13');
    await getButton(page, 'Save').click();
    await getDialogButton(page, choice).click();
    await expect(getText(page, 'Dentist is saved')).toBeVisible();

    const appointments = await listAppointments(home);
    expect(appointments.map(({ startTime }) => startTime)).toEqual(expectedStartTimes);
  });
}

test('deleting this and following keeps the earlier occurrences', async ({ server, openApp }) => {
  const home = await addHome(server);
  const page = await openSecondOccurrence(openApp, home);
  await selectItemAction(page, 'Dentist', 'Delete');
  await getDialogButton(page, 'Delete this and following').click();
  await expect(getText(page, 'Dentist is deleted')).toBeVisible();
  expect(await listAppointments(home)).toMatchObject([{ date: '2027-02-10' }]);
});

test('the second editor of a version keeps the draft, and saving again merges it', async ({
  server,
  openApp,
}) => {
  const home = await addHome(server);
  const { id } = await home.planAppointment();
  const page = await openCitizenDay(openApp, home.staff, home.citizen);
  await selectItemAction(page, 'Dentist', 'Edit');
  await getField(page, 'Title').fill('Dentist visit');
  await home.editAppointment(id, { place: 'Main Street 4' });

  await getButton(page, 'Save').click();
  await expect(getText(page, 'Someone else changed this')).toBeVisible();
  await expect(getField(page, 'Place')).toHaveValue('Main Street 4');
  await expect(getField(page, 'Title')).toHaveValue('Dentist visit');

  await getButton(page, 'Save').click();
  await expect(getText(page, 'Dentist visit is saved')).toBeVisible();
  expect(await listAppointments(home)).toMatchObject([{ title: 'Dentist visit', place: 'Main Street 4' }]);
});

test('the delete dialog offers cancelling with a reason instead', async ({ server, openApp }) => {
  const home = await addHome(server);
  await home.planAppointment();
  const page = await openCitizenDay(openApp, home.staff, home.citizen);
  await selectItemAction(page, 'Dentist', 'Delete');
  await expect(getText(page, 'Deleting is for mistakes')).toBeVisible();
  await getDialogButton(page, 'Cancel it instead').click();
  await getField(page, 'Reason').fill('The dentist is ill');
  await getDialogButton(page, 'Cancel it').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await listAppointments(home)).toMatchObject([
    { cancelled: true, cancelReason: 'The dentist is ill' },
  ]);
});

test('a day is copied to another date and another citizen', async ({ server, openApp }) => {
  const home = await addHome(server);
  const otherCitizen = await home.service.add('citizen', { name: 'Lone Berg' });
  await home.planAppointment();
  await home.planTask({ title: 'Make the bed', assigneeUserId: home.citizen.id });
  const page = await openCitizenDay(openApp, home.staff, home.citizen);
  await openCopyDay(page);
  await page.getByRole('checkbox', { name: 'Thursday 11 February' }).check();
  await getButton(page, 'For these citizens: Jonas Lind').click();
  await getDialogButton(page, 'Lone Berg').click();
  await getDialogButton(page, 'Done').click();
  await getButton(page, 'Copy').click();

  await expect(getText(page, '4 items copied.')).toBeVisible();
  const { timeline, tasks } = await getMyDay(otherCitizen, { date: TOMORROW });
  expect(titlesOf([...timeline, ...tasks])).toEqual(['Dentist', 'Make the bed']);
});
