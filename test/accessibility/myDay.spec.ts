import { api } from '@dagsro/contract';
import { addHome } from '../../backend/test/support/home';
import { TODAY } from '../../backend/test/support/testServer';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getButton, getHeading, getText } from '../support/locators';
import { openCitizenDay, openMyDay, planRoutine } from '../support/myDaySteps';

async function addHomeWithPlans(server) {
  const home = await addHome(server);
  await home.addShift(home.staff, TODAY, '07:00', '15:00');
  await home.planAppointment({ title: 'Wake up', startTime: '07:00', endTime: '07:15' });
  await home.planAppointment({ title: 'Shower', startTime: '08:00', companionUserId: home.staff.id });
  const { id } = await home.planAppointment();
  await home.staff.call(api.appointments.setCancelled, { id, cancelled: true, reason: 'She is ill' });
  await planRoutine(home);
  return home;
}

test("a citizen's day, routine and week are accessible", async ({ server, openApp }) => {
  const { citizen } = await addHomeWithPlans(server);
  const page = await openMyDay(openApp, citizen);
  await expect(getHeading(page, 'Here today')).toBeVisible();
  await expectAccessible(page, 'MyDay');

  await getButton(page, 'Morning routine.').click();
  await expect(getText(page, 'Step 1 of 4')).toBeVisible();
  await expectAccessible(page, 'DayItem');

  await getButton(page, 'Back').click();
  await getButton(page, /Show the whole week/).click();
  await expect(getHeading(page, 'Week 6')).toBeVisible();
  await expectAccessible(page, 'DayWeek');
});

test("a citizen's day and preferences are accessible to staff", async ({ server, openApp }) => {
  const { staff, citizen } = await addHomeWithPlans(server);
  const page = await openCitizenDay(openApp, staff, citizen);
  await expect(getButton(page, 'Told in person')).toBeVisible();
  await expectAccessible(page, 'CitizenDay');

  await getButton(page, 'More').click();
  await getButton(page, 'Set up My day').click();
  await expect(getText(page, 'Weekday colours')).toBeVisible();
  await expectAccessible(page, 'DayPreferences');

  await page.getByRole('radio', { name: 'One thing at a time' }).click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Next week')).toBeHidden();
  await expectAccessible(page, 'CitizenDay with one thing at a time');
});
