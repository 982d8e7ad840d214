import { api, DAY_MS, LIMITS, TOOLS } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { Service } from '../src/models';
import {
  addHomeWithGroup,
  createGroup,
  getRelativesGroupId,
  listGroups,
  listMessageBodies,
  sendMessage,
  setGroupMembers,
} from './support/community';
import { listen } from './support/listen';
import { useServer } from './support/useServer';

const server = await useServer();

const listNotifications = async (person) => (await person.call(api.notifications.list)).items;

describe('sending', () => {
  test('members get message:new with ids only', async () => {
    const { service, staff, citizen, groupId } = await addHomeWithGroup(server);
    const listener = await listen(server, citizen);
    const { id } = await sendMessage(staff, groupId, 'Hello');
    await expect.poll(() => listener.heard('message:new')).toEqual([{ id, groupId, serviceId: service.id }]);
  });

  test('concurrent messages get consecutive sequence numbers', async () => {
    const { staff, groupId } = await addHomeWithGroup(server);
    const messages = await Promise.all([...'abcdef'].map((body) => sendMessage(staff, groupId, body)));
    expect(messages.map(({ sequence }) => sequence).sort()).toEqual([1, 2, 3, 4, 5, 6]);
  });

  test.for([
    ['blank text', '  \n ', 'required'],
    ['text over the limit', 'a'.repeat(LIMITS.noteLength + 1), 'tooLong:2000'],
  ])('%s is refused', async ([, body, expectedProblem]) => {
    const { citizen, groupId } = await addHomeWithGroup(server);
    const response = await citizen.attempt(api.groups.sendMessage, { id: randomUUID(), groupId, body });
    expect(response.body.fields).toEqual({ body: expectedProblem });
  });

  test('a retry a week later makes one message and one notification', async () => {
    const { staff, citizen, groupId } = await addHomeWithGroup(server);
    const { id } = await sendMessage(citizen, groupId, 'Hello');
    await staff.call(api.groups.markRead, { groupId, through: 1 });
    server.clock.advance(7 * DAY_MS);
    await sendMessage(citizen, groupId, 'Hello', { id });
    expect(await listMessageBodies(staff, groupId)).toEqual(['Hello']);
    expect(await listNotifications(staff)).toHaveLength(1);
  });

  test('a retry does not restore a deleted message', async () => {
    const { staff, citizen, groupId } = await addHomeWithGroup(server);
    const { id } = await sendMessage(citizen, groupId, 'Hello');
    await staff.call(api.groups.removeMessage, { id });
    await sendMessage(citizen, groupId, 'Hello', { id });
    expect(await listMessageBodies(staff, groupId)).toEqual(['']);
  });
});

describe('reading', () => {
  test('a message sent between two page requests does not shift the second page', async () => {
    const { staff, groupId } = await addHomeWithGroup(server);
    for (const body of 'abc') await sendMessage(staff, groupId, body);
    const firstPage = await staff.call(api.groups.listMessages, { groupId, limit: 2 });
    await sendMessage(staff, groupId, 'd');
    const secondPage = await staff.call(api.groups.listMessages, { groupId, cursor: firstPage.next });
    expect(secondPage).toMatchObject({ items: [{ body: 'a' }], next: null });
  });

  test('the changes after a page include deletions and new messages, in order', async () => {
    const { staff, citizen, groupId } = await addHomeWithGroup(server);
    const deleted = await sendMessage(staff, groupId, 'Wrong group');
    await sendMessage(staff, groupId, 'Unchanged');
    const { syncedThrough } = await citizen.call(api.groups.listMessages, { groupId });
    await sendMessage(staff, groupId, 'New');
    await staff.call(api.groups.removeMessage, { id: deleted.id });
    const { items } = await citizen.call(api.groups.listMessageChanges, { groupId, cursor: syncedThrough });
    expect(items).toMatchObject([
      { body: 'New' },
      { id: deleted.id, body: '', sequence: 1, changeSequence: 4 },
    ]);
  });

  test('the list orders own groups by latest message, before moderated ones', async () => {
    const home = await addHomeWithGroup(server);
    const walkingId = await createGroup(home, [home.staff], 'Walking');
    const moderatedId = await createGroup(home, [home.citizen], 'Baking');
    await sendMessage(home.staff, walkingId, 'Hello');
    await sendMessage(home.citizen, moderatedId, 'Hello');
    const groups = await listGroups(home.staff, home.service, 'community');
    expect(groups.map(({ name }) => name)).toEqual(['Walking', 'Music club', 'Baking']);
  });
});

describe('deleting', () => {
  test('members get message:deleted', async () => {
    const { staff, citizen, groupId } = await addHomeWithGroup(server);
    const { id } = await sendMessage(citizen, groupId, 'Hello');
    const listener = await listen(server, citizen);
    await staff.call(api.groups.removeMessage, { id });
    await expect.poll(() => listener.heard('message:deleted')).toMatchObject([{ id, groupId }]);
  });

  test("the list's preview skips a deleted message", async () => {
    const { service, staff, groupId } = await addHomeWithGroup(server);
    await sendMessage(staff, groupId, 'Kept');
    const { id } = await sendMessage(staff, groupId, 'Deleted');
    await staff.call(api.groups.removeMessage, { id });
    expect(await listGroups(staff, service, 'community')).toMatchObject([{ lastMessage: { body: 'Kept' } }]);
  });

  test('staff moderate a community group without being members', async () => {
    const { service, citizen, groupId } = await addHomeWithGroup(server);
    const moderator = await service.add('staff');
    const { id } = await sendMessage(citizen, groupId, 'Hello');
    await moderator.call(api.groups.removeMessage, { id });
    expect(await listMessageBodies(citizen, groupId)).toEqual(['']);
  });
});

describe('community members', () => {
  test('a citizen outside the group cannot read it', async () => {
    const { service, groupId } = await addHomeWithGroup(server);
    const outsider = await service.add('citizen');
    expect((await outsider.attempt(api.groups.listMessages, { groupId })).status).toBe(404);
  });

  test('a relative cannot be added', async () => {
    const { service, staff, citizen, groupId } = await addHomeWithGroup(server);
    const relative = await service.add('relative', { citizens: [citizen] });
    await expect(setGroupMembers(staff, groupId, [relative])).rejects.toThrow('notInService');
  });

  test("none of a removed member's devices gets the next message", async () => {
    const home = await addHomeWithGroup(server);
    const { staff, citizen, groupId } = home;
    const otherGroupId = await createGroup(home, [citizen]);
    const devices = [await listen(server, citizen), await listen(server, await server.signIn(citizen.id))];
    await setGroupMembers(staff, groupId, [staff]);
    await sendMessage(staff, groupId, 'After the removal');
    // Events arrive in order, so this one proves that the previous one was not sent.
    await sendMessage(staff, otherGroupId, 'Sentinel');
    for (const device of devices)
      await expect.poll(() => device.heard('message:new')).toMatchObject([{ groupId: otherGroupId }]);
  });

  test('an edit from an old version is refused', async () => {
    const { staff, groupId } = await addHomeWithGroup(server);
    const edit = { id: groupId, version: 1, name: 'Choir', memberIds: [] };
    await staff.call(api.groups.update, edit);
    expect((await staff.attempt(api.groups.update, edit)).body.code).toBe('STALE');
  });
});

describe('notifications', () => {
  test('two messages make one notification that names only the group', async () => {
    const { staff, citizen, groupId } = await addHomeWithGroup(server);
    await sendMessage(staff, groupId, 'First');
    await sendMessage(staff, groupId, 'Second');
    const notifications = await listNotifications(citizen);
    expect(notifications.map(({ kind, targetId, params }) => ({ kind, targetId, params }))).toEqual([
      { kind: 'message', targetId: groupId, params: { groupName: 'Music club', groupKind: 'community' } },
    ]);
  });

  test.for([
    [1, 1],
    [2, 0],
  ])('reading %i of two messages leaves %i unread notifications', async ([through, expectedCount]) => {
    const { staff, citizen, groupId } = await addHomeWithGroup(server);
    await sendMessage(staff, groupId, 'First');
    await sendMessage(staff, groupId, 'Second');
    await citizen.call(api.groups.markRead, { groupId, through });
    expect((await citizen.call(api.notifications.list)).unread).toBe(expectedCount);
  });

  test('deleting a group deletes its notifications', async () => {
    const { staff, citizen, groupId } = await addHomeWithGroup(server);
    await sendMessage(staff, groupId, 'Hello');
    await staff.call(api.groups.remove, { id: groupId });
    expect(await listNotifications(citizen)).toEqual([]);
  });
});

test.for([
  ['groups', { community: 403, relatives: 200 }],
  ['relativesGroups', { community: 200, relatives: 403 }],
])('disabling the %s tool refuses only its own kind of group', async ([disabledTool, expectedStatuses]) => {
  const { service, citizen, groupId } = await addHomeWithGroup(server);
  const relativesGroupId = await getRelativesGroupId(citizen, service);
  const enabledTools = TOOLS.filter((tool) => tool !== disabledTool);
  await server.system(() => Service.update({ enabledTools }, { where: { id: service.id } }));
  expect({
    community: (await citizen.attempt(api.groups.listMessages, { groupId })).status,
    relatives: (await citizen.attempt(api.groups.listMessages, { groupId: relativesGroupId })).status,
  }).toEqual(expectedStatuses);
});
