import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { addHome, stepsCalled } from '../../backend/test/support/home';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getText } from '../support/locators';
import { openOverview, openTask } from '../support/overview';
import { getDialogButton } from '../support/planning';

test('the overview and the missed tasks are accessible', async ({ server, openApp, setTime }) => {
  const { staff, citizen, planTask, planAppointment } = await addHome(server);
  await planTask({ title: 'Check the fridge', repeat: { freq: 'daily' } });
  await planTask({ title: 'Pack lunch', citizenId: citizen.id, assigneeUserId: staff.id, important: true });
  await planAppointment({ date: '2027-02-11', companionUserId: staff.id });
  await setTime('2027-02-11T07:00:00Z');
  const page = await openOverview(openApp, staff);
  await page.getByRole('radio', { name: 'Citizen' }).click();
  await page.getByRole('checkbox', { name: 'Check the fridge' }).click();
  await expectAccessible(page, 'MyDay');

  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'Pack lunch' }).click();
  await expectAccessible(page, 'MyDay in selection mode');

  await getButton(page, '1 missed').click();
  await expect(getText(page, /Missed · Wed 10 Feb/)).toBeVisible();
  await expectAccessible(page, 'MissedTasks');
});

test("a task's detail, the support note and away periods are accessible", async ({ server, openApp }) => {
  const { staff, citizen, planTask } = await addHome(server);
  await planTask({
    title: 'Pack lunch',
    citizenId: citizen.id,
    instructions: 'No nuts',
    steps: stepsCalled('Bread'),
  });
  const page = await openOverview(openApp, staff);
  await openTask(page, 'Pack lunch');
  await expect(getText(page, 'No nuts')).toBeVisible();
  await expectAccessible(page, 'TaskDetail');

  await getButton(page, /How to support me/).click();
  await getButton(page, 'Write the note').click();
  await getField(page, 'Support note').fill('Speak slowly');
  await expectAccessible(page, 'SupportNoteForm');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Updated by')).toBeVisible();
  await expectAccessible(page, 'SupportNote');

  await getButton(page, 'Back').click();
  await getButton(page, 'Away periods').click();
  await getButton(page, 'Add a period').click();
  await expect(getField(page, 'Last day away')).toBeVisible();
  await expectAccessible(page, 'AwayForm');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Away now')).toBeVisible();
  await expectAccessible(page, 'Away');
});

test("the overview's sheets are accessible", async ({ server, openApp }) => {
  const { service, staff, planTask } = await addHome(server);
  await service.addDepartment('Ground floor');
  await planTask({ title: 'Pack lunch' });
  const page = await openOverview(openApp, staff);
  await getButton(page, 'Departments').click();
  await expectAccessible(page, 'DepartmentSheet');
  await getDialogButton(page, 'Close').click();

  await openTask(page, 'Pack lunch');
  await getButton(page, /^Not taken, Take it/).click();
  await expectAccessible(page, 'AssigneeSheet');

  await getDialogButton(page, 'Reassign').click();
  await expect(getDialogButton(page, /^Mette Holm/)).toBeVisible();
  await expectAccessible(page, 'ReassignSheet');
  await getDialogButton(page, 'Close').click();

  await getButton(page, 'Skip').click();
  await getDialogButton(page, 'Skip task').click();
  await expect(getText(page, 'Check the marked fields')).toBeVisible();
  await expectAccessible(page, 'SkipSheet');
});

test('the handover and unseen changes are accessible', async ({ server, openApp }) => {
  const { service, staff, planTask, planAppointment } = await addHome(server);
  const colleague = await service.add('staff', { name: 'Ali Karim' });
  await colleague.call(api.handover.addNote, {
    id: randomUUID(),
    serviceId: service.id,
    body: 'A quiet night',
  });
  await planTask({ dueTime: '07:00' });
  await planAppointment();
  const page = await openOverview(openApp, staff);
  await getButton(page, /has not seen/).click();
  await expect(getButton(page, 'Told in person')).toBeVisible();
  await expectAccessible(page, 'UnseenChanges');

  await getButton(page, 'Back').click();
  await getButton(page, /Handover/).click();
  await expect(getText(page, 'A quiet night')).toBeVisible();
  await expectAccessible(page, 'Handover');

  await getButton(page, 'Write a note').click();
  await expect(getField(page, 'Note for the next shift')).toBeVisible();
  await expectAccessible(page, 'HandoverNoteForm');
});
