import { addHome } from '../../backend/test/support/home';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getText } from '../support/locators';
import { openCitizenDay, openMyDay } from '../support/myDaySteps';
import { selectItemAction } from '../support/planning';

const SERVER_ERROR_RESPONSE = { status: 500, json: { code: 'SERVER_ERROR', message: '' } };

/** Leaves API requests pending. The returned function answers them, and all later ones, with status 500. */
async function holdApiRequests(page) {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(/\/api\/(?!socket)/, (route) => failure.then(() => route.fulfill(SERVER_ERROR_RESPONSE)));
  return failRequests;
}

test('My day is accessible while loading and after a server error', async ({ server, openApp }) => {
  const { citizen } = await addHome(server);
  const page = await openMyDay(openApp, citizen);
  const failRequests = await holdApiRequests(page);
  await getButton(page, 'Previous week').click();
  await expect(getField(page, 'Loading')).toBeVisible();
  await expectAccessible(page, 'MyDay while loading');

  failRequests();
  await expect(getText(page, 'This could not be loaded')).toBeVisible();
  await expectAccessible(page, 'MyDay after a server error');
});

test('My day is accessible offline', async ({ server, openApp }) => {
  const { citizen, planAppointment } = await addHome(server);
  await planAppointment();
  const page = await openMyDay(openApp, citizen);
  await expect(getButton(page, 'OK')).toBeVisible();
  page.network.disconnect();
  await expect(getText(page, 'Offline, showing saved data')).toBeVisible();
  await expectAccessible(page, 'MyDay while offline');
});

test('a planning form is accessible while loading and after a server error', async ({ server, openApp }) => {
  const { staff, citizen, planAppointment } = await addHome(server);
  await planAppointment();
  const page = await openCitizenDay(openApp, staff, citizen);
  await expect(getButton(page, /^Change Dentist/)).toBeVisible();
  const failRequests = await holdApiRequests(page);
  await selectItemAction(page, 'Dentist', 'Edit');
  await expect(getField(page, 'Loading')).toBeVisible();
  await expectAccessible(page, 'AppointmentForm while loading');

  failRequests();
  await expect(getText(page, 'This could not be loaded')).toBeVisible();
  await expectAccessible(page, 'AppointmentForm after a server error');
});
