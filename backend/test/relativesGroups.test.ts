import { api, HOUR_MS } from '@dagsro/contract';
import { describe, expect, test } from 'vitest';
import { RelativeLink, StaffAssignment, User } from '../src/models';
import { addMembership } from '../src/services/memberships/addMembership';
import { endMembership } from '../src/services/memberships/endMembership';
import {
  createGroup,
  getRelativesGroupId,
  getUnreadCounts,
  listGroups,
  sendMessage,
} from './support/community';
import { listen } from './support/listen';
import { useServer } from './support/useServer';

const server = await useServer();

async function addFamily(service, citizenOptions) {
  const citizen = await service.add('citizen', { name: 'Jonas Lind', ...citizenOptions });
  const relative = await service.add('relative', { name: 'Grete Lind', citizens: [citizen] });
  const staff = await service.add('staff', { name: 'Mette Holm', citizens: [citizen] });
  return { service, citizen, relative, staff, groupId: await getRelativesGroupId(citizen, service) };
}

async function listMemberNames(reader, groupId) {
  const { members } = await reader.call(api.groups.get, { id: groupId });
  return members.map(({ displayName }) => displayName);
}

async function leaveAndRejoin(service, person, role) {
  await server.system(() => endMembership(service.id, person.id));
  await server.system(() => addMembership({ serviceId: service.id, userId: person.id, role }));
}

describe('members', () => {
  test('are the citizen, every linked relative and the assigned staff', async () => {
    const { service, citizen, relative, groupId } = await addFamily(await server.addService());
    await service.add('relative', { name: 'Anders Lind', citizens: [citizen] });
    await service.add('staff', { name: 'Not Assigned' });
    expect(await listMemberNames(relative, groupId)).toEqual([
      'Anders Lind',
      'Grete Lind',
      'Jonas Lind',
      'Mette Holm',
    ]);
  });

  test.for([
    ['relative link', RelativeLink, ['Jonas Lind', 'Mette Holm']],
    ['staff assignment', StaffAssignment, ['Grete Lind', 'Jonas Lind']],
  ])('lose the person whose %s is deleted', async ([, model, expectedNames]) => {
    const { citizen, groupId } = await addFamily(await server.addService());
    await server.system(() => model.destroy({ where: { citizenId: citizen.id } }));
    expect(await listMemberNames(citizen, groupId)).toEqual(expectedNames);
  });

  test('cannot be edited by assigned staff', async () => {
    const { staff, groupId } = await addFamily(await server.addService());
    const edit = { id: groupId, version: 1, name: 'Family', memberIds: [] };
    expect((await staff.attempt(api.groups.update, edit)).body.code).toBe('FORBIDDEN');
  });
});

test("the group's name follows the citizen's", async () => {
  const { service, citizen, relative } = await addFamily(await server.addService());
  await server.system(() => User.update({ displayName: 'Jonas Berg' }, { where: { id: citizen.id } }));
  expect(await listGroups(relative, service, 'relatives')).toMatchObject([{ name: 'Jonas Berg' }]);
});

describe('leaving', () => {
  test.for(['community', 'relatives'])('staff who rejoin are in no %s group', async (kind) => {
    const family = await addFamily(await server.addService());
    await createGroup(family, [family.staff]);
    await leaveAndRejoin(family.service, family.staff, 'staff');
    const groups = await listGroups(family.staff, family.service, kind);
    expect(groups.filter(({ isMember }) => isMember)).toEqual([]);
  });

  test('a citizen who rejoins is alone in their relatives group', async () => {
    const { service, citizen, groupId } = await addFamily(await server.addService());
    await leaveAndRejoin(service, citizen, 'citizen');
    expect(await listMemberNames(citizen, groupId)).toEqual(['Jonas Lind']);
  });

  test("the group closes at the citizen's end date", async () => {
    const endsAt = new Date(server.clock.now().getTime() + HOUR_MS);
    const { staff, groupId } = await addFamily(await server.addService(), { endsAt });
    server.clock.set(endsAt);
    expect((await staff.attempt(api.groups.listMessages, { groupId })).status).toBe(404);
  });

  test('messages keep the name of a sender who has left', async () => {
    const { service, staff, relative, groupId } = await addFamily(await server.addService());
    await sendMessage(staff, groupId, 'Goodbye');
    await server.system(() => endMembership(service.id, staff.id));
    const { items } = await relative.call(api.groups.listMessages, { groupId });
    expect(items).toMatchObject([{ senderName: 'Mette Holm' }]);
  });
});

// The access suite covers the endpoints and the tables.
describe("another family's message", () => {
  async function addTwoFamilies() {
    const service = await server.addService();
    return [await addFamily(service), await addFamily(service)];
  }

  test('causes no socket event', async () => {
    const [family, otherFamily] = await addTwoFamilies();
    const listener = await listen(server, family.relative);
    const { id } = await sendMessage(otherFamily.citizen, otherFamily.groupId, 'Private');
    await otherFamily.staff.call(api.groups.removeMessage, { id });
    // Events arrive in order, so this one proves that the previous ones were not sent.
    const sentinel = await sendMessage(family.relative, family.groupId, 'Sentinel');
    await expect.poll(() => listener.events).toMatchObject([{ payload: { id: sentinel.id } }]);
  });

  test('does not count as unread', async () => {
    const [family, otherFamily] = await addTwoFamilies();
    await sendMessage(otherFamily.citizen, otherFamily.groupId, 'Private');
    expect(await getUnreadCounts(otherFamily.relative)).toEqual({ relativesGroups: 1 });
    expect(await getUnreadCounts(family.relative)).toEqual({});
  });
});
