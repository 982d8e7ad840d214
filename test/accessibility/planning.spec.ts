import { addHome, stepsCalled } from '../../backend/test/support/home';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getText } from '../support/locators';
import { openCitizenDay } from '../support/myDaySteps';
import { getDialogButton, openCopyDay, selectItemAction } from '../support/planning';

test('the appointment form and its pickers are accessible', async ({ server, openApp }) => {
  const home = await addHome(server);
  await home.planAppointment({ companionUserId: home.staff.id, repeat: { freq: 'weekly', interval: 2 } });
  await home.planAppointment({ title: 'Swimming' });
  const page = await openCitizenDay(openApp, home.staff, home.citizen);
  await selectItemAction(page, 'Dentist', 'Edit');
  await expect(getButton(page, /is busy then/)).toBeVisible();
  await expectAccessible(page, 'AppointmentForm');

  await getButton(page, 'Picture: Appointment').click();
  await expectAccessible(page, 'PictureSheet');
  await getDialogButton(page, 'Close').click();

  await getButton(page, /is busy then/).click();
  await expectAccessible(page, 'Clash list');
  await getDialogButton(page, 'Close').click();

  await getButton(page, 'Open calendar: Date').click();
  await expectAccessible(page, 'CalendarSheet');
  await getDialogButton(page, 'Close').click();

  await getButton(page, 'Choose a time: Starts').click();
  await expectAccessible(page, 'TimeSheet');
});

test('the task form is accessible', async ({ server, openApp }) => {
  const home = await addHome(server);
  await home.service.addDepartment('Ground floor');
  const steps = stepsCalled('Shower', 'Get dressed');
  await home.planTask({ title: 'Routine', assigneeUserId: home.citizen.id, important: true, steps });
  const page = await openCitizenDay(openApp, home.staff, home.citizen);
  await selectItemAction(page, 'Routine', 'Edit');
  await getButton(page, 'Add a step').click();
  await getButton(page, 'Save').click();
  await expect(getField(page, 'Step 3')).toHaveAccessibleDescription('Fill this in');
  await expectAccessible(page, 'TaskForm');
});

test('Copy day is accessible', async ({ server, openApp }) => {
  const home = await addHome(server);
  await home.planAppointment();
  const page = await openCitizenDay(openApp, home.staff, home.citizen);
  await openCopyDay(page);
  await expect(getText(page, 'From Wednesday 10 February')).toBeVisible();
  await expectAccessible(page, 'CopyDay');

  await getButton(page, /^For these citizens/).click();
  await expect(getDialogButton(page, home.citizen.name)).toBeVisible();
  await expectAccessible(page, 'PeopleSheet');
});

test("an item's actions and their dialogs are accessible", async ({ server, openApp }) => {
  const home = await addHome(server);
  await home.planAppointment({ repeat: { freq: 'weekly' } });
  const page = await openCitizenDay(openApp, home.staff, home.citizen);
  await getButton(page, /^Change Dentist/).click();
  await expectAccessible(page, 'PlanActionsSheet');

  await getDialogButton(page, 'Delete').click();
  await expectAccessible(page, 'DeletePlanDialog');

  await getDialogButton(page, 'Cancel it instead').click();
  await expect(getField(page, 'Reason')).toBeVisible();
  await expectAccessible(page, 'CancelPlanDialog');
});
