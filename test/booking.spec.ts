import { bookSlot, createResource } from '../backend/test/support/dayTools';
import { addHome } from '../backend/test/support/home';
import { TOMORROW } from '../backend/test/support/planQueries';
import { fillFields, getAlert, openTool } from './support/dayToolSteps';
import { expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';

async function openLaundrySlots(page) {
  await openTool(page, 'Booking');
  await getButton(page, /^Laundry/).click();
}

test("acceptance 6: a second user's booking of the same slot is rejected, and the slot shows as taken", async ({
  server,
  openApp,
}) => {
  const home = await addHome(server);
  await bookSlot(await home.service.add('citizen'), await createResource(home), '10:00');
  const page = await openApp(home.citizen);
  await openLaundrySlots(page);

  await getButton(page, /^10:00–11:00/).click();

  await expect(getAlert(page, 'That time is taken')).toBeVisible();
  await expect(getButton(page, '10:00–11:00, Taken')).toBeVisible();
});

test('acceptance 7: a third booking in a week with a limit of 2 shows a limit message', async ({
  server,
  openApp,
}) => {
  const home = await addHome(server);
  const resource = await createResource(home, { maxPerUserPerWeek: 2 });
  await bookSlot(home.citizen, resource, '10:00');
  await bookSlot(home.citizen, resource, '10:00', TOMORROW);
  const page = await openApp(home.citizen);
  await openLaundrySlots(page);

  await getButton(page, '12:00–13:00, Free').click();

  await expect(getAlert(page, 'You have reached the limit of bookings for this week')).toBeVisible();
});

test("a tap books a free slot, and staff's open screen shows its holder", async ({ server, openApp }) => {
  const home = await addHome(server);
  await createResource(home);
  const [citizenPage, staffPage] = await Promise.all([openApp(home.citizen), openApp(home.staff)]);
  await openLaundrySlots(citizenPage);
  await openLaundrySlots(staffPage);
  await expect(getButton(staffPage, '10:00–11:00, Free')).toBeVisible();

  await getButton(citizenPage, '10:00–11:00, Free').click();

  await expect(getButton(citizenPage, '10:00–11:00, Your booking')).toBeVisible();
  await expect(getButton(staffPage, '10:00–11:00, Taken, Jonas Lind')).toBeVisible();
});

test('a citizen cancels a booking under My bookings', async ({ server, openApp }) => {
  const home = await addHome(server);
  await bookSlot(home.citizen, await createResource(home), '10:00');
  const page = await openApp(home.citizen);
  await openTool(page, 'Booking');
  await getButton(page, 'My bookings').click();

  await getButton(page, /^Cancel booking, Laundry/).click();
  await getButton(page, 'Cancel booking').click();

  await expect(getHeading(page, 'You have no bookings')).toBeVisible();
});

test('staff correct a slot length of zero and save the resource', async ({ server, openApp }) => {
  const page = await openApp((await addHome(server)).staff);
  await openTool(page, 'Booking');
  await getButton(page, 'Add resource').click();
  await fillFields(page, { Name: 'Bike', 'Slot length in minutes': '0' });
  await getButton(page, 'Save').click();
  await expect(getAlert(page, 'Use 10 or more')).toBeVisible();

  await fillFields(page, { 'Slot length in minutes': '30' });
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Bike, Open 08:00–20:00/)).toBeVisible();
});
