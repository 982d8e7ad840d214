import { api } from '@dagsro/contract';
import { describe, expect, test } from 'vitest';
import { DeviceToken } from '../src/models';
import { addHomeWithAdmin, updateMember } from './support/administration';
import { addHomeWithGroup, getRelativesGroupId, sendMessage } from './support/community';
import { listNotificationKinds } from './support/dayTools';
import { addHome } from './support/home';
import { useServer } from './support/useServer';

const server = await useServer();

const getTitles = ({ items }) => items.map(({ params }) => params.title);

test('the list is paged, newest first', async () => {
  const { citizen, planAppointment } = await addHome(server);
  for (const title of ['First', 'Second', 'Third']) await planAppointment({ title });
  const firstPage = await citizen.call(api.notifications.list, { limit: 2 });
  const secondPage = await citizen.call(api.notifications.list, { limit: 2, cursor: firstPage.next });
  expect([getTitles(firstPage), getTitles(secondPage)]).toEqual([['Third', 'Second'], ['First']]);
});

test('marking all as read skips a notification that arrived after the list was fetched', async () => {
  const { citizen, planAppointment } = await addHome(server);
  await planAppointment();
  const { items } = await citizen.call(api.notifications.list);
  await planAppointment();
  await citizen.call(api.notifications.markAllRead, { through: items[0].sequence });
  expect((await citizen.call(api.notifications.list)).unread).toBe(1);
});

test('a device token is stored until its device signs out', async () => {
  const { citizen } = await addHome(server);
  const countTokens = () => server.system(() => DeviceToken.count({ where: { userId: citizen.id } }));
  await citizen.call(api.notifications.registerDevice, { token: 'device-1', platform: 'ios' });
  expect(await countTokens()).toBe(1);
  await citizen.call(api.auth.signOut);
  expect(await countTokens()).toBe(0);
});

describe('deleting an unread message', () => {
  test('withdraws its notification', async () => {
    const { staff, citizen, groupId } = await addHomeWithGroup(server);
    const { id } = await sendMessage(staff, groupId, 'Wrong group');
    await staff.call(api.groups.removeMessage, { id });
    expect(await listNotificationKinds(citizen)).toEqual([]);
  });

  test('keeps the notification while another message is unread', async () => {
    const { staff, citizen, groupId } = await addHomeWithGroup(server);
    await sendMessage(staff, groupId, 'Hello');
    const { id } = await sendMessage(staff, groupId, 'Wrong group');
    await staff.call(api.groups.removeMessage, { id });
    expect(await listNotificationKinds(citizen)).toEqual(['message']);
  });
});

describe("an assigned staff member's notification from a relatives group", () => {
  async function notifyAssignedStaff() {
    const home = await addHomeWithAdmin(server);
    await updateMember(home, home.citizen, { assignedStaffIds: [home.staff.id] });
    await sendMessage(home.citizen, await getRelativesGroupId(home.citizen, home.service), 'Hello');
    return home;
  }

  test('is deleted when they are unassigned', async () => {
    const home = await notifyAssignedStaff();
    await updateMember(home, home.citizen, { assignedStaffIds: [] });
    expect(await listNotificationKinds(home.staff)).toEqual([]);
  });

  test('is kept when a colleague is assigned too', async () => {
    const home = await notifyAssignedStaff();
    await updateMember(home, home.citizen, { assignedStaffIds: [home.staff.id, home.admin.id] });
    expect(await listNotificationKinds(home.staff)).toEqual(['message']);
  });
});
