import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { addHome } from '../backend/test/support/home';
import { expect, test } from './support/fixtures';
import { getButton, getField, getText } from './support/locators';
import { getTaskRows, openOverview, openTask } from './support/overview';

test('a handover note reaches a colleague, and its author sees who read it', async ({ server, openApp }) => {
  const { service, staff } = await addHome(server);
  const page = await openOverview(openApp, staff);
  const colleaguePage = await openOverview(openApp, await service.add('staff', { name: 'Ali Karim' }));

  await getButton(page, 'Handover').click();
  await getButton(page, 'Write a note').click();
  await getField(page, 'Note for the next shift').fill('Jonas slept badly');
  await getButton(page, 'Save').click();
  await getButton(colleaguePage, 'Handover, 1 unread note').click();
  await expect(getText(colleaguePage, 'Jonas slept badly')).toBeVisible();
  await getButton(colleaguePage, 'Mark as read').click();

  await expect(getText(page, 'Read by Ali Karim')).toBeVisible();
});

test("an open handover shows a colleague's skip with its reason", async ({ server, openApp }) => {
  const { service, staff, planTask } = await addHome(server);
  const colleague = await service.add('staff', { name: 'Ali Karim' });
  const { id } = await planTask({ title: 'Morning walk' });
  const page = await openOverview(openApp, staff);
  await getButton(page, 'Handover').click();
  await expect(getText(page, 'Still open')).toBeVisible();

  await colleague.call(api.tasks.setStatus, { id, status: 'skipped', skipReason: 'declined' });

  await expect(getButton(page, /Morning walk.*The citizen declined.*Ali Karim at 08:00/)).toBeVisible();
});

test('an unseen change can be marked as told in person', async ({ server, openApp }) => {
  const { staff, citizen, planAppointment } = await addHome(server);
  await planAppointment();
  const page = await openOverview(openApp, staff);

  await getButton(page, 'Jonas has not seen 1 change').click();
  await getButton(page, 'Told in person').click();

  await expect(getText(page, 'Every change has been seen')).toBeVisible();
  expect((await citizen.call(api.myDay.day)).changes).toEqual([]);
});

test("an away period's last day follows its first day", async ({ server, openApp }) => {
  const { staff, citizen, planTask } = await addHome(server);
  await planTask({ title: 'Air the flat', citizenId: citizen.id });
  const page = await openOverview(openApp, staff);
  await openTask(page, 'Air the flat');
  await getButton(page, 'Away periods').click();
  await getButton(page, 'Add a period').click();

  await getField(page, 'First day away').fill('20/02/2027');

  await expect(getField(page, 'Last day away')).toHaveValue('20/02/2027');
});

test('a new away period pauses the repeating tasks about a citizen', async ({ server, openApp }) => {
  const { staff, citizen, planTask } = await addHome(server);
  await planTask({ title: 'Evening check-in', citizenId: citizen.id, repeat: { freq: 'daily' } });
  await planTask({ title: 'Air the flat', citizenId: citizen.id });
  const page = await openOverview(openApp, staff);

  await openTask(page, 'Air the flat');
  await getButton(page, 'Away periods').click();
  await getButton(page, 'Add a period').click();
  await getField(page, 'Last day away').fill('12/02/2027');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Away now · 3 days')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await expect(getTaskRows(page)).toHaveText([/Air the flat.*Away/]);
});

test('shortening an away period brings the paused tasks back', async ({ server, openApp }) => {
  const { service, staff, citizen, planTask } = await addHome(server);
  await planTask({ title: 'Evening check-in', citizenId: citizen.id, repeat: { freq: 'daily' } });
  const period = { serviceId: service.id, citizenId: citizen.id, from: '2027-02-09', to: '2027-02-12' };
  await staff.call(api.away.create, { id: randomUUID(), ...period });
  const page = await openOverview(openApp, staff);

  await getButton(page, /Jonas Lind, Away from/).click();
  await getButton(page, /Away now/).click();
  await getButton(page, 'Back today').click();
  await getButton(page, 'Back').click();

  await expect(getTaskRows(page)).toHaveText([/Evening check-in/]);
});

test("a support note's draft survives a colleague's edit, which is shown beside it", async ({
  server,
  openApp,
}) => {
  const { service, staff, citizen, planTask } = await addHome(server);
  const colleague = await service.add('staff', { name: 'Ali Karim' });
  await planTask({ title: 'Morning walk', citizenId: citizen.id });
  const page = await openOverview(openApp, staff);
  await openTask(page, 'Morning walk');
  await getButton(page, /How to support me/).click();
  await getButton(page, 'Write the note').click();
  await getField(page, 'Support note').fill('Knock first');

  const noteKey = { serviceId: service.id, citizenId: citizen.id };
  await colleague.call(api.supportNotes.save, { ...noteKey, version: 0, body: 'Speak slowly' });
  await expect(getText(page, /Ali Karim has just saved this text:\sSpeak slowly/)).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getText(page, /Someone else changed this/)).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Updated by Mette Holm')).toBeVisible();
  await expect(getText(page, 'Knock first')).toBeVisible();
});
