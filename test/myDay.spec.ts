import { addDays, api } from '@dagsro/contract';
import { addHome } from '../backend/test/support/home';
import { TODAY } from '../backend/test/support/testServer';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getTab, getText } from './support/locators';
import { openCitizenDay, openMyDay, planRoutine, ROUTINE_PICTURES } from './support/myDaySteps';

const getTask = (home, { id }) => home.staff.call(api.tasks.get, { id });
const setPreferences = ({ citizen }, changes) =>
  citizen.call(api.preferences.update, { userId: citizen.id, ...changes });

async function markChangesSeen({ citizen }) {
  const { changes } = await citizen.call(api.myDay.day);
  await citizen.call(api.planChanges.markSeen, { ids: changes.map(({ id }) => id) });
}

/** Matches an icon by its glyph in the Material Design Icons font. */
const ICON_GLYPHS = { checkBold: '\u{F0E1E}', undo: '\u{F054C}' };
const getIconButton = (page, icon) => page.getByRole('button').filter({ hasText: ICON_GLYPHS[icon] });
const getPictureButton = (page, picture) =>
  page.getByRole('button').filter({ has: page.getByTestId(`picture-${picture}`) });
const getLargePicture = (page, picture) => page.getByTestId('focus-card').getByTestId(`picture-${picture}`);

test('a planned appointment and task arrive live, and the task is ticked', async ({ server, openApp }) => {
  const home = await addHome(server);
  const page = await openMyDay(openApp, home.citizen);
  await expect(getHeading(page, 'Nothing planned today')).toBeVisible();

  await home.planAppointment({ companionUserId: home.staff.id, place: 'The clinic' });
  const task = await home.planTask({ title: 'Make the bed', assigneeUserId: home.citizen.id });
  await expect(getButton(page, 'Dentist. From 10:00 to 11:00. With Mette. The clinic.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Make the bed' }).click();

  await expect.poll(() => getTask(home, task)).toMatchObject({ status: 'done', doneByName: 'Jonas Lind' });
});

test('a citizen finishes a four-step routine by pictures and icons alone', async ({ server, openApp }) => {
  const home = await addHome(server);
  const routine = await planRoutine(home, { dueTime: '08:00' });
  const page = await openApp(home.citizen);

  await getPictureButton(page, 'morning').click();
  for (const picture of ROUTINE_PICTURES) {
    await expect(getLargePicture(page, picture)).toBeVisible();
    await getIconButton(page, 'checkBold').click();
  }

  await expect(getLargePicture(page, 'morning')).toContainText(ICON_GLYPHS.checkBold);
  await expect.poll(() => getTask(home, routine)).toMatchObject({ status: 'done', stepsDone: 4 });
});

test('with one thing at a time, the tick that completes a task can be undone', async ({
  server,
  openApp,
}) => {
  const home = await addHome(server);
  const task = await home.planTask({ title: 'Make the bed', assigneeUserId: home.citizen.id });
  await setPreferences(home, { dayLayout: 'oneAtATime' });
  const page = await openMyDay(openApp, home.citizen);
  await getButton(page, 'Done').click();
  await expect.poll(() => getTask(home, task)).toMatchObject({ status: 'done' });

  await getIconButton(page, 'undo').click();

  await expect(getHeading(page, 'Make the bed')).toBeVisible();
  await expect.poll(() => getTask(home, task)).toMatchObject({ status: 'open' });
});

test('a moved appointment shows both times on the open screen until OK', async ({ server, openApp }) => {
  const home = await addHome(server);
  const { id } = await home.planAppointment();
  await markChangesSeen(home);
  await setPreferences(home, { openOnMyDay: true });
  const page = await openApp(home.citizen);
  await expect(getButton(page, 'Dentist. From 10:00 to 11:00.')).toBeVisible();

  await home.editAppointment(id, { startTime: '13:30', endTime: '14:30' });
  await expect(page.getByTestId('told-change')).toContainText(/Dentist has moved.*10:00.*13:30/);
  await expect(getText(page, 'Moved from 10:00')).toBeVisible();
  await getButton(page, 'OK').click();

  await expect(getText(page, '10:00')).toHaveCount(0);
  await expect(getButton(page, 'Dentist. From 13:30 to 14:30.')).toBeVisible();
});

test("Home's My day tile counts an unseen change to another day", async ({ server, openApp }) => {
  const home = await addHome(server);
  await home.planAppointment({ date: addDays(TODAY, 1) });
  const page = await openApp(home.citizen);

  await expect(getButton(page, 'My day, 1 new')).toBeVisible();
});

test('a cancelled appointment stays crossed out with its reason', async ({ server, openApp }) => {
  const home = await addHome(server);
  const { id } = await home.planAppointment();
  await home.staff.call(api.appointments.setCancelled, { id, cancelled: true, reason: 'She is ill' });
  const page = await openMyDay(openApp, home.citizen);

  const row = getButton(page, /^Dentist is cancelled/);
  await expect(row.getByText('Dentist')).toHaveCSS('text-decoration-line', 'line-through');
  await expect(row).toContainText('She is ill');
});

test('Now and Next moves on by itself', async ({ server, openApp, setTime }) => {
  const home = await addHome(server);
  await home.planAppointment({ title: 'Shower', startTime: '08:00', endTime: '08:30' });
  await home.planAppointment();
  const page = await openApp(home.citizen);
  await expect(getButton(page, /^Now: Shower/)).toBeVisible();
  await expect(getButton(page, 'Next: Dentist at 10:00')).toBeVisible();

  await setTime('2027-02-10T10:41:00+01:00');

  await expect(getButton(page, /^Now: Dentist/)).toBeVisible();
  await expect(page.getByRole('img', { name: '19 minutes left' })).toBeVisible();
});

test('the whole day is read aloud in the language of the app', async ({ server, openApp }) => {
  const home = await addHome(server);
  await home.planAppointment({ title: 'Tandlæge' });
  await home.addShift(home.staff, TODAY, '07:00', '15:00');
  const initScript = () => {
    speechSynthesis.speak = ({ text, lang }) => (window.lastUtterance = { text, lang });
  };
  const page = await openApp(home.citizen, { locale: 'da-DK', initScript });

  await getTab(page, 'Min dag').click();
  await getButton(page, 'Læs dagen op').click();

  expect(await page.evaluate(() => window.lastUtterance)).toEqual({
    lang: 'da-DK',
    text: 'Onsdag 10. februar. Tandlæge. Fra klokken 10:00 til 11:00. Hvem er her. Mette: Nu.',
  });
});

test("staff change a citizen's layout, and the open screen follows", async ({ server, openApp }) => {
  const home = await addHome(server);
  await planRoutine(home);
  const citizenPage = await openMyDay(openApp, home.citizen);
  await expect(getHeading(citizenPage, 'My tasks')).toBeVisible();
  const staffPage = await openCitizenDay(openApp, home.staff, home.citizen);

  await getButton(staffPage, 'More').click();
  await getButton(staffPage, 'Set up My day').click();
  await staffPage.getByRole('radio', { name: 'One thing at a time' }).click();

  await expect(getText(citizenPage, 'Step 1 of 4')).toBeVisible();
});

test("a day service's staff see the home's appointment as Busy", async ({ server, openApp }) => {
  const home = await addHome(server);
  const workshop = await server.addService({ name: 'Harbour Workshop' });
  await workshop.admit(home.citizen, 'citizen');
  await home.planAppointment();

  const page = await openCitizenDay(openApp, await workshop.add('staff'), home.citizen);

  await expect(getButton(page, 'Busy. From 10:00 to 11:00.')).toBeVisible();
  await expect(page.getByText('Dentist')).toHaveCount(0);
});

test('the week view shows all seven days on a tablet', async ({ server, openApp }) => {
  const home = await addHome(server);
  await home.planAppointment({ date: addDays(TODAY, -2), repeat: { freq: 'daily' } });
  const page = await openMyDay(openApp, home.citizen, { viewport: { width: 768, height: 1024 } });

  await getButton(page, /Show the whole week/).click();

  for (const name of ['Monday 8 February', 'Sunday 14 February'])
    await expect(getButton(page.getByRole('group', { name }), /^Dentist/)).toBeInViewport({ ratio: 1 });
});
