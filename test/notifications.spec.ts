import { api } from '@dagsro/contract';
import { addHome } from '../backend/test/support/home';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getTab, getText } from './support/locators';
import { getPushMessages, installRecordingPushService, tapPushMessage } from './support/recordingPushService';

const WITH_RECORDED_PUSH = { initScript: installRecordingPushService };

const getReminders = (page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('dagsro.reminders') ?? '[]'));

test('opening the app stores its device token on the server', async ({ server, openApp }) => {
  const { citizen } = await addHome(server);
  await openApp(citizen, WITH_RECORDED_PUSH);
  await expect.poll(() => server.queryAs(citizen, 'SELECT token FROM device_tokens')).toHaveLength(1);
});

test('a notification from before the app opened is displayed once, also across a restart', async ({
  server,
  openApp,
}) => {
  const { citizen, planAppointment } = await addHome(server);
  await planAppointment();
  const page = await openApp(citizen, WITH_RECORDED_PUSH);
  await expect
    .poll(() => getPushMessages(page))
    .toMatchObject([{ title: 'New in your plan', body: 'Dentist, Wednesday 10 February' }]);

  await page.reload();
  await planAppointment({ title: 'Haircut' });
  await expect.poll(() => getPushMessages(page)).toMatchObject([{ body: 'Haircut, Wednesday 10 February' }]);
});

test("a plan change's notification shows the item's picture", async ({ server, openApp }) => {
  const { citizen, planAppointment } = await addHome(server);
  await planAppointment({ picture: 'haircut' });
  const page = await openApp(citizen);

  await getTab(page, 'Notifications').click();

  await expect(getButton(page, /^New in your plan/).getByTestId('picture-haircut')).toBeVisible();
});

test("tapping a plan change's notification opens the item on its date", async ({ server, openApp }) => {
  const { citizen, planAppointment } = await addHome(server);
  await citizen.call(api.preferences.update, { userId: citizen.id, dayLayout: 'oneAtATime' });
  await planAppointment({ date: '2027-02-12' });
  const page = await openApp(citizen);
  await getTab(page, 'Notifications').click();

  await getButton(page, /^New in your plan/).click();

  await expect(getHeading(page, 'Friday 12 February')).toBeVisible();
  await expect(getHeading(page, 'Dentist')).toBeVisible();
});

test("tapping a new series' notification opens the day", async ({ server, openApp }) => {
  const { citizen, planAppointment } = await addHome(server);
  await planAppointment({ repeat: { freq: 'daily' } });
  const page = await openApp(citizen);
  await getTab(page, 'Notifications').click();

  await getButton(page, /^New in your plan/).click();

  await expect(getHeading(page, 'My day')).toBeVisible();
});

test('tapping a notification opens its task and marks it as read', async ({ server, openApp }) => {
  const { service, planTask } = await addHome(server);
  const colleague = await service.add('staff');
  const page = await openApp(colleague, WITH_RECORDED_PUSH);
  await planTask({ assigneeUserId: colleague.id, instructions: 'The list is on the fridge' });
  await expect.poll(() => getPushMessages(page)).toMatchObject([{ title: 'Mette Holm gave you a task' }]);

  await tapPushMessage(page, (await getPushMessages(page))[0]);
  await expect(getText(page, 'The list is on the fridge')).toBeVisible();
  await expect(getTab(page, 'Notifications')).toHaveAccessibleName('Notifications');
});

test('"Mark all as read" clears the badge', async ({ server, openApp }) => {
  const { citizen, planAppointment } = await addHome(server);
  await planAppointment();
  await planAppointment({ title: 'Haircut' });
  const page = await openApp(citizen);
  await getTab(page, /Notifications.*2/).click();
  await expect(getText(page, '2 new')).toBeVisible();
  await expectAccessible(page, 'Notifications');

  await getButton(page, 'Mark all as read').click();
  await expect(getTab(page, 'Notifications')).toHaveAccessibleName('Notifications');
});

test('a deleted series has no reminders after the next sync', async ({ server, openApp }) => {
  const { citizen, staff, planAppointment } = await addHome(server);
  const { id } = await planAppointment({ repeat: { freq: 'daily' } });
  const page = await openApp(citizen);
  await expect.poll(() => getReminders(page)).toHaveLength(7);

  await staff.call(api.appointments.remove, { id, scope: 'following' });
  await expect.poll(() => getReminders(page)).toEqual([]);
});

test('tapping a reminder opens its item', async ({ server, openApp }) => {
  const { citizen, planAppointment } = await addHome(server);
  await planAppointment();
  const page = await openApp(citizen, WITH_RECORDED_PUSH);
  await expect.poll(() => getReminders(page)).toHaveLength(1);

  await tapPushMessage(page, (await getReminders(page))[0]);
  await expect(getHeading(page, 'Dentist')).toBeVisible();
});
