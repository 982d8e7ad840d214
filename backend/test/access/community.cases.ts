import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import {
  buildPostInput,
  createGroup,
  getRelativesGroupId,
  publishPost,
  sendMessage,
} from '../support/community';
import { FAMILY, MEMBERS, STAFF, WHOLE_SERVICE } from './cast';

// The chat cases use the citizen's relatives group, which has the stricter rules.
const RELATIVES_GROUP = ['citizen', 'staff', ...FAMILY];

const getGroupId = ({ citizen, service }) => getRelativesGroupId(citizen, service);
const buildChatInput = async (cast) => ({ groupId: await getGroupId(cast) });
const buildGroupInput = ({ service, citizen }) => ({
  id: randomUUID(),
  serviceId: service.id,
  name: 'Music club',
  memberIds: [citizen.id],
});

async function addCommunityGroup(cast) {
  return { ...buildGroupInput(cast), id: await createGroup(cast, [cast.citizen]), version: 1 };
}

async function addCitizenMessage(cast) {
  const { id } = await sendMessage(cast.citizen, await getGroupId(cast), 'Hello');
  return { id };
}

export const tables = {
  groups: { row: async (cast) => ({ id: await getGroupId(cast) }), read: RELATIVES_GROUP, write: [] },
  group_members: {
    row: async (cast) => ({ group_id: await getGroupId(cast), user_id: cast.relative.id }),
    read: RELATIVES_GROUP,
    write: [],
  },
  messages: { row: addCitizenMessage, read: RELATIVES_GROUP, write: ['citizen', 'staff'] },
  news_posts: { row: async (cast) => ({ id: (await publishPost(cast)).id }), read: MEMBERS, write: STAFF },
  read_markers: {
    async row({ citizen, service }) {
      await citizen.call(api.unread.markRead, { serviceId: service.id, tool: 'news', through: 1 });
      return { user_id: citizen.id };
    },
    read: ['citizen'],
    write: ['citizen'],
  },
};

export const endpoints = {
  'groups.list': {
    input: async (cast) => ({
      serviceId: cast.service.id,
      kind: 'relatives',
      ...(await buildChatInput(cast)),
    }),
    allow: RELATIVES_GROUP,
    hides: (_cast, { groupId }) => [groupId],
  },
  'groups.get': { input: async (cast) => ({ id: await getGroupId(cast) }), allow: RELATIVES_GROUP },
  'groups.create': { input: buildGroupInput, allow: STAFF },
  'groups.update': { input: addCommunityGroup, allow: STAFF },
  'groups.remove': { input: addCommunityGroup, allow: STAFF },
  'groups.listMessages': { input: buildChatInput, allow: RELATIVES_GROUP },
  'groups.listMessageChanges': { input: buildChatInput, allow: RELATIVES_GROUP },
  'groups.sendMessage': {
    input: async (cast) => ({ ...(await buildChatInput(cast)), id: randomUUID(), body: 'Hello' }),
    allow: RELATIVES_GROUP,
  },
  'groups.removeMessage': { input: addCitizenMessage, allow: ['citizen', 'staff'] },
  'groups.markRead': {
    input: async (cast) => ({ ...(await buildChatInput(cast)), through: 1 }),
    allow: RELATIVES_GROUP,
  },
  'news.list': { input: (cast) => publishPost(cast), allow: MEMBERS, hides: (_cast, { id }) => [id] },
  'news.get': { input: (cast) => publishPost(cast), allow: MEMBERS },
  'news.create': { input: (cast) => buildPostInput(cast), allow: STAFF },
  'news.update': { input: (cast) => publishPost(cast, { visibility: 'relatives' }), allow: STAFF },
  'news.remove': { input: (cast) => publishPost(cast, { visibility: 'relatives' }), allow: STAFF },
  'unread.list': { input: addCitizenMessage, allow: ['staff', ...FAMILY], hides: () => ['relativesGroups'] },
  'unread.markRead': {
    input: ({ service }) => ({ serviceId: service.id, tool: 'news', through: 1 }),
    allow: WHOLE_SERVICE,
  },
};
