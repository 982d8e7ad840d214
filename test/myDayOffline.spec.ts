import { api } from '@dagsro/contract';
import { addHome } from '../backend/test/support/home';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getTab } from './support/locators';
import { planRoutine, ROUTINE_PICTURES } from './support/myDaySteps';

/** Opens the app on My day and waits until the week is persisted. */
async function openWithSavedWeek(openApp, { citizen }) {
  await citizen.call(api.preferences.update, { userId: citizen.id, openOnMyDay: true });
  const page = await openApp(citizen);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('dagsro.queries') ?? ''))
    .toContain('/my-week');
  return page;
}

test("a device offline since Friday shows Saturday's plan from a cold start", async ({
  server,
  openApp,
  setTime,
}) => {
  await setTime('2027-02-12T16:00:00+01:00');
  const home = await addHome(server);
  await home.planAppointment({ title: 'Shopping', date: '2027-02-13' });
  const page = await openWithSavedWeek(openApp, home);

  page.network.disconnect();
  await setTime('2027-02-13T09:00:00+01:00');
  await page.reload();

  await expect(getButton(page, 'Next: Shopping at 10:00')).toBeVisible();
  await expect(page.getByRole('status')).toContainText(
    /Offline, showing saved data.*Saved Fri 12 Feb at 16:0/,
  );
});

test('an open screen moves to the new day at midnight', async ({ server, openApp, setTime }) => {
  const home = await addHome(server);
  await home.planAppointment({ date: '2027-02-11' });
  const page = await openWithSavedWeek(openApp, home);
  await getTab(page, 'Saturday 13 February').click();

  await setTime('2027-02-11T00:00:10+01:00');

  await expect(getTab(page, 'Today, Thursday 11 February')).toHaveAttribute('aria-selected', 'true');
  await expect(getButton(page, 'Next: Dentist at 10:00')).toBeVisible();
});

test('offline, a day that was never loaded says so', async ({ server, openApp }) => {
  const page = await openWithSavedWeek(openApp, await addHome(server));

  page.network.disconnect();
  await getButton(page, 'Next week').click();

  await expect(getHeading(page, 'This is not saved on this device')).toBeVisible();
  await expect(getHeading(page, 'Nothing planned')).toHaveCount(0);
});

test('a slow server shows the saved copy with the banner', async ({ server, openApp }) => {
  const home = await addHome(server);
  await home.planAppointment();
  const page = await openWithSavedWeek(openApp, home);

  page.network.stall();
  await page.reload();

  await expect(page.getByRole('status')).toContainText('Offline, showing saved data');
  await expect(getButton(page, 'Dentist. From 10:00 to 11:00.')).toBeVisible();
});

test('offline, a routine lists all its steps and cannot be ticked', async ({ server, openApp }) => {
  const home = await addHome(server);
  await planRoutine(home);
  const page = await openWithSavedWeek(openApp, home);

  page.network.disconnect();
  await getButton(page, 'Morning routine.').click();

  for (const picture of ROUTINE_PICTURES) await expect(page.getByTestId(`picture-${picture}`)).toBeVisible();
  await expect(getButton(page, 'Done')).toHaveCount(0);
});
