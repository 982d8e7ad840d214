import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { addHome } from './home';

/** Creates a community group in `service` and returns its id. */
export async function createGroup({ service, staff }, members, name = 'Music club') {
  const id = randomUUID();
  const memberIds = members.map((member) => member.id);
  await staff.call(api.groups.create, { id, serviceId: service.id, name, memberIds });
  return id;
}

/** A service whose staff member and citizen share the community group `groupId`. */
export async function addHomeWithGroup(server) {
  const home = await addHome(server);
  return { ...home, groupId: await createGroup(home, [home.staff, home.citizen]) };
}

export async function setGroupMembers(staff, groupId, members) {
  const group = await staff.call(api.groups.get, { id: groupId });
  await staff.call(api.groups.update, { ...group, memberIds: members.map((member) => member.id) });
}

export async function listGroups(person, service, kind) {
  return (await person.call(api.groups.list, { serviceId: service.id, kind })).items;
}

export async function getRelativesGroupId(citizen, service) {
  const [group] = await listGroups(citizen, service, 'relatives');
  return group.id;
}

export const sendMessage = (sender, groupId, body, fields) =>
  sender.call(api.groups.sendMessage, { id: randomUUID(), groupId, body, ...fields });

/** The bodies of the newest page of messages, oldest first. */
export async function listMessageBodies(reader, groupId) {
  const { items } = await reader.call(api.groups.listMessages, { groupId });
  return items.map(({ body }) => body).reverse();
}

export const buildPostInput = ({ service }, fields) => ({
  id: randomUUID(),
  serviceId: service.id,
  title: 'Summer party',
  bodyHtml: '<p>Everyone is welcome</p>',
  ...fields,
});

export const publishPost = (home, fields) => home.staff.call(api.news.create, buildPostInput(home, fields));

/** The non-zero unread counts of a person with one service, by tool. */
export async function getUnreadCounts(person) {
  const { items } = api.unread.list.reply.parse(await person.call(api.unread.list));
  return Object.fromEntries(items.map(({ tool, count }) => [tool, count]));
}
