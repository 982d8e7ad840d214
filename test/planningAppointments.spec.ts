import sharp from 'sharp';
import { addHome } from '../backend/test/support/home';
import { listAppointments } from '../backend/test/support/planQueries';
import { expect, test } from './support/fixtures';
import { getButton, getField, getText } from './support/locators';
import { openCitizenDay, openMyDay } from './support/myDaySteps';
import { getDialogButton, getRadio, openNewForm } from './support/planning';

/** Runs in the page. */
function countTaps() {
  window.tapCount = 0;
  window.addEventListener('pointerdown', () => (window.tapCount += 1), true);
}

async function openSwimmingDraft(openApp, home) {
  const page = await openCitizenDay(openApp, home.staff, home.citizen);
  await openNewForm(page, 'Appointment');
  await getField(page, 'Title').fill('Swimming');
  await getField(page, 'Starts').pressSequentially('8.30');
  return page;
}

async function uploadPicture(page, buffer) {
  await getButton(page, /^Picture:/).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose photo').click();
  await (await fileChooser).setFiles({ name: 'pool.jpg', mimeType: 'image/jpeg', buffer });
}

async function saveSwimming(page) {
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Swimming is planned')).toBeVisible();
}

const createJpeg = () =>
  sharp({ create: { width: 400, height: 300, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

test('a weekly appointment with a picture takes a title and at most 8 taps', async ({ server, openApp }) => {
  const home = await addHome(server);
  const page = await openMyDay(openApp, home.staff);
  await page.evaluate(countTaps);

  await openNewForm(page, 'Appointment');
  await expect(getField(page, 'Title')).toBeFocused();
  await page.keyboard.type('Swimming');
  await getButton(page, 'For: Choose').click();
  await getDialogButton(page, /Jonas Lind/).click();
  await getButton(page, 'Choose a time: Starts').click();
  await getDialogButton(page, '15:30').click();
  await getRadio(page, 'Weekly').click();
  await saveSwimming(page);

  expect(await page.evaluate(() => window.tapCount)).toBe(8);
  const expectedFields = { title: 'Swimming', picture: 'swimming', startTime: '15:30', endTime: '16:30' };
  expect(await listAppointments(home, '2027-02-10', '2027-02-23')).toMatchObject([
    { ...expectedFields, date: '2027-02-10' },
    { ...expectedFields, date: '2027-02-17' },
  ]);
});

test('8.30 is saved as 08:30', async ({ server, openApp }) => {
  const home = await addHome(server);
  await saveSwimming(await openSwimmingDraft(openApp, home));
  expect(await listAppointments(home)).toMatchObject([{ startTime: '08:30', endTime: '09:30' }]);
});

test('"Check the marked fields" disappears when the last field is corrected', async ({ server, openApp }) => {
  const page = await openSwimmingDraft(openApp, await addHome(server));
  await getField(page, 'Date').fill('30.2.2027');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Check the marked fields')).toBeVisible();

  await getField(page, 'Date').fill('11.2.2027');

  await expect(getText(page, 'Check the marked fields')).toHaveCount(0);
});

test('the list of who an appointment is for has citizens before staff', async ({ server, openApp }) => {
  const home = await addHome(server);
  await home.service.add('staff', { name: 'Ali Karim' });
  const page = await openSwimmingDraft(openApp, home);

  await getButton(page, /^For:/).click();

  await expect(page.getByRole('dialog')).toContainText(new RegExp(`${home.citizen.name}.*Ali Karim`));
});

test('invalid input gets a message at its field, and the draft is kept', async ({ server, openApp }) => {
  const home = await addHome(server);
  const page = await openSwimmingDraft(openApp, home);

  await test.step('no such date', async () => {
    await getField(page, 'Date').fill('30.2.2027');
    await getButton(page, 'Save').click();
    await expect(getField(page, 'Date')).toHaveAccessibleDescription('There is no such date');
    await expect(getField(page, 'Date')).toHaveValue('30.2.2027');
    await getField(page, 'Date').fill('11.2.2027');
  });

  await test.step('a weekly rule without weekdays', async () => {
    await getRadio(page, 'Weekly').click();
    await getField(page, 'Thursday').uncheck();
    await getButton(page, 'Save').click();
    await expect(getField(page, 'Weekdays')).toHaveAccessibleDescription('Choose at least 1');
    await getField(page, 'Friday').check();
  });

  await test.step('an end date before the start', async () => {
    await getButton(page, 'Interval and end date').click();
    await getField(page, 'End date').fill('9.2.2027');
    await getButton(page, 'Save').click();
    await expect(getField(page, 'End date')).toHaveAccessibleDescription(
      'The end cannot be before the start',
    );
    await getField(page, 'End date').fill('12.2.2027');
  });

  await saveSwimming(page);
  expect(await listAppointments(home)).toMatchObject([{ date: '2027-02-12', startTime: '08:30' }]);
});

test('a span of more than 12 hours is saved only after a confirmation', async ({ server, openApp }) => {
  const home = await addHome(server);
  const page = await openSwimmingDraft(openApp, home);
  await getField(page, 'Ends').fill('7.30');
  await expect(getField(page, 'Ends')).toHaveAccessibleDescription('Ends the next day');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Does it last 23 hours?')).toBeVisible();
  expect(await listAppointments(home)).toEqual([]);

  await getButton(page, 'Yes, save').click();
  await expect(getText(page, 'Swimming is planned')).toBeVisible();
});

test('a clash for the citizen or the companion warns without blocking', async ({ server, openApp }) => {
  const home = await addHome(server);
  await home.planAppointment({ startTime: '09:00', companionUserId: home.staff.id });
  const page = await openSwimmingDraft(openApp, home);
  await expect(getButton(page, /Jonas Lind is busy then/)).toBeInViewport();

  await getButton(page, 'Place, companion and notes').click();
  await getButton(page, 'Companion: No companion').click();
  await getDialogButton(page, 'Mette Holm').click();
  await getButton(page, /2 people are busy then/).click();
  await expect(getText(page, 'Mette Holm: Dentist')).toBeVisible();
  await getDialogButton(page, 'Close').click();
  await saveSwimming(page);
});

test('a picked picture stops following the title', async ({ server, openApp }) => {
  const page = await openSwimmingDraft(openApp, await addHome(server));
  await getButton(page, 'Picture: Swimming').click();
  await getField(page, 'Search pictures').fill('tandlæge');
  await getDialogButton(page, 'Dentist').click();
  await getField(page, 'Title').fill('Shower');
  await expect(getButton(page, 'Picture: Dentist')).toBeVisible();
});

test('an own photo is saved as the picture', async ({ server, openApp }) => {
  const home = await addHome(server);
  const page = await openSwimmingDraft(openApp, home);
  await uploadPicture(page, await createJpeg());
  await expect(getButton(page, 'Picture: Own photo')).toBeVisible();
  await saveSwimming(page);
  expect(await listAppointments(home)).toMatchObject([{ picture: expect.stringMatching(/^image\//) }]);
});

test('a broken image gets a message in the picker, and the draft is kept', async ({ server, openApp }) => {
  const page = await openSwimmingDraft(openApp, await addHome(server));
  const truncatedJpeg = (await createJpeg()).subarray(0, 100);
  await uploadPicture(page, truncatedJpeg);
  await expect(getText(page, 'The file is damaged and cannot be opened')).toBeVisible();

  await getDialogButton(page, 'Close').click();
  await expect(getButton(page, 'Picture: Swimming')).toBeVisible();
  await expect(getField(page, 'Starts')).toHaveValue('08:30');
});
