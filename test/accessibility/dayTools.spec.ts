import { api } from '@dagsro/contract';
import {
  bookSlot,
  createActivity,
  createMeal,
  createResource,
  createShift,
  signUp,
} from '../../backend/test/support/dayTools';
import { addHome } from '../../backend/test/support/home';
import { expectAccessible } from '../support/accessibility';
import { chooseMenuAction, openTool } from '../support/dayToolSteps';
import { expect, test } from '../support/fixtures';
import { getButton, getText } from '../support/locators';

/** Checks the open form, then closes it. */
async function expectFormAccessible(page, routeName) {
  await expect(getButton(page, 'Save')).toBeVisible();
  await expectAccessible(page, routeName);
  await getButton(page, 'Close').click();
}

async function expectParticipantsAccessible(page, routeName) {
  await getButton(page, /^Who is coming/).click();
  await expect(getButton(page, 'Withdraw Jonas Lind')).toBeVisible();
  await expectAccessible(page, routeName);
}

test('the meal plan screens are accessible', async ({ server, openApp }) => {
  const home = await addHome(server);
  await signUp(
    home.citizen,
    api.meals,
    await createMeal(home, { allergens: ['milk'], description: 'With salad' }),
  );
  const page = await openApp(home.staff);
  await openTool(page, 'Meal plan');
  await expect(getText(page, 'With salad')).toBeVisible();
  await expectAccessible(page, 'MealPlan');

  await getButton(page, 'Add meal').click();
  await expectFormAccessible(page, 'NewMeal');
  await chooseMenuAction(page, 'Edit');
  await expectFormAccessible(page, 'EditMeal');
  await expectParticipantsAccessible(page, 'MealParticipants');
});

test('the activity screens are accessible', async ({ server, openApp }) => {
  const home = await addHome(server);
  await signUp(home.citizen, api.activities, await createActivity(home, { capacity: 1, place: 'The pool' }));
  const page = await openApp(home.staff);
  await openTool(page, 'Activities');
  await expect(getButton(page, /^Swimming/)).toBeVisible();
  await expectAccessible(page, 'Activities');

  await getButton(page, 'Add activity').click();
  await expectFormAccessible(page, 'NewActivity');
  await getButton(page, /^Swimming/).click();
  await expect(getButton(page, 'Sign up')).toBeVisible();
  await expectAccessible(page, 'Activity');
  await chooseMenuAction(page, 'Edit');
  await expectFormAccessible(page, 'EditActivity');
  await expectParticipantsAccessible(page, 'ActivityParticipants');
});

test('the duty roster screens are accessible', async ({ server, openApp }) => {
  const home = await addHome(server);
  const department = await home.service.addDepartment('Ground floor');
  await createShift(home, { startTime: '23:00', endTime: '07:00', departmentId: department.id });
  const page = await openApp(home.staff);
  await openTool(page, 'Duty roster');
  await expect(getText(page, 'Night, until Thursday')).toBeVisible();
  await expectAccessible(page, 'Roster');

  await getButton(page, 'Add shift').click();
  await expectFormAccessible(page, 'NewShift');
  await chooseMenuAction(page, 'Edit');
  await expectFormAccessible(page, 'EditShift');
});

test('the booking screens are accessible', async ({ server, openApp }) => {
  const home = await addHome(server);
  const resource = await createResource(home, { openTo: '13:00' });
  await bookSlot(home.citizen, resource, '10:00');
  await bookSlot(home.staff, resource, '11:00');
  const page = await openApp(home.staff);
  await openTool(page, 'Booking');
  await expect(getButton(page, /^Laundry/)).toBeVisible();
  await expectAccessible(page, 'Booking');

  await getButton(page, 'Add resource').click();
  await expectFormAccessible(page, 'NewResource');
  await getButton(page, /^Laundry/).click();
  await expect(getButton(page, '11:00–12:00, Your booking')).toBeVisible();
  await expectAccessible(page, 'Slots');
  await chooseMenuAction(page, 'Edit');
  await expectFormAccessible(page, 'EditResource');

  await getButton(page, 'Back').click();
  await getButton(page, 'My bookings').click();
  await expect(getButton(page, /^Cancel booking/)).toBeVisible();
  await expectAccessible(page, 'MyBookings');
});
