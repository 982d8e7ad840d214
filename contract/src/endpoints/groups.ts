import { z } from 'zod';
import { ROLES, type Tool } from '../access';
import type { Endpoints } from '../endpoint';
import {
  byId,
  id,
  ids,
  imagePath,
  instant,
  note,
  nothing,
  orNull,
  pageOf,
  paging,
  sequence,
  title,
  version,
} from '../fields';
import { problem } from '../problems';
import { person } from './profiles';

const groupKind = z.enum(['community', 'relatives']);
export type GroupKind = z.infer<typeof groupKind>;

/** The tool that must be enabled for each kind of group. */
export const GROUP_TOOLS = {
  community: 'groups',
  relatives: 'relativesGroups',
} as const satisfies Record<GroupKind, Tool>;

const message = z.object({
  id,
  /** The message's position in its group. */
  sequence: z.number(),
  /** Equals `sequence` until the message is deleted. A deletion takes the group's next number. */
  changeSequence: z.number(),
  senderId: id,
  senderName: z.string(),
  /** Empty after deletion. */
  body: z.string(),
  mediaPath: z.string().nullable(),
  createdAt: instant,
  deletedAt: instant.nullable(),
});
export type ChatMessage = z.infer<typeof message>;

const messagePage = pageOf(message).extend({
  /** The page includes every change up to this `changeSequence`. */
  syncedThrough: z.number(),
});
export type MessagePage = z.infer<typeof messagePage>;

/** The `name` of a relatives group is its citizen's display name. */
const group = z.object({ id, serviceId: id, kind: groupKind, name: z.string() });

const groupSummary = group.extend({
  /** False for staff who can read a community group only as moderators. They have no unread count. */
  isMember: z.boolean(),
  unreadCount: z.number(),
  lastMessage: message.pick({ senderId: true, senderName: true, body: true, createdAt: true }).nullable(),
});
export type GroupSummary = z.infer<typeof groupSummary>;

const groupDetail = group.extend({
  version: z.number(),
  members: z.array(person.extend({ role: z.enum(ROLES) })),
});
export type GroupDetail = z.infer<typeof groupDetail>;

const groupFields = { name: title, memberIds: ids() };
const staffWrite = { who: ['staff'], tool: 'groups', topics: ['groups'], reply: nothing } as const;

export const groupsApi = {
  list: {
    method: 'GET',
    path: '/groups',
    summary: 'The groups of one kind that the caller can read, most recently active first',
    who: ROLES,
    topics: ['groups', 'messages', 'readMarkers', 'members', 'access'],
    input: z.object({ serviceId: id, kind: groupKind.default('community'), ...paging }),
    reply: pageOf(groupSummary),
    refusals: ['TOOL_OFF'],
  },
  get: {
    method: 'GET',
    path: '/groups/:id',
    summary: 'A group with its members',
    who: ROLES,
    topics: ['groups', 'members', 'access'],
    input: byId,
    reply: groupDetail,
    refusals: ['TOOL_OFF'],
  },
  create: {
    ...staffWrite,
    method: 'POST',
    path: '/groups',
    summary: 'Create a community group of citizens and staff',
    input: z.object({ id, serviceId: id, ...groupFields }),
    refusals: ['ALREADY_CREATED'],
  },
  update: {
    ...staffWrite,
    method: 'PUT',
    path: '/groups/:id',
    summary: "Replace a community group's name and members",
    input: z.object({ id, version, ...groupFields }),
    refusals: ['STALE'],
  },
  remove: {
    ...staffWrite,
    method: 'DELETE',
    path: '/groups/:id',
    summary: 'Delete a community group with its messages and images',
    input: byId,
  },
  listMessages: {
    method: 'GET',
    path: '/groups/:groupId/messages',
    summary: "A group's messages, newest first",
    who: ROLES,
    topics: ['messages', 'groups', 'members', 'access'],
    input: z.object({ groupId: id, ...paging }),
    reply: messagePage,
    refusals: ['TOOL_OFF'],
  },
  listMessageChanges: {
    method: 'GET',
    path: '/groups/:groupId/message-changes',
    summary: 'The messages sent or deleted after the `changeSequence` in `cursor`, oldest change first',
    who: ROLES,
    input: z.object({ groupId: id, ...paging }),
    reply: pageOf(message),
    refusals: ['TOOL_OFF'],
  },
  sendMessage: {
    method: 'POST',
    path: '/groups/:groupId/messages',
    summary: 'Send text, an image or both. Repeating an id returns the stored message',
    who: ROLES,
    topics: ['messages'],
    input: z
      .object({ id, groupId: id, body: note.default(''), mediaPath: orNull(imagePath) })
      .refine(({ body, mediaPath }) => body !== '' || mediaPath !== null, {
        path: ['body'],
        error: problem('required'),
      }),
    reply: message,
    refusals: ['TOOL_OFF'],
  },
  removeMessage: {
    method: 'DELETE',
    path: '/messages/:id',
    summary:
      "Erase a message's text and image. Staff can delete any message that they can read, others their own",
    who: ROLES,
    topics: ['messages'],
    input: byId,
    reply: nothing,
    refusals: ['TOOL_OFF'],
  },
  markRead: {
    method: 'POST',
    path: '/groups/:groupId/read',
    summary: "Mark a group's messages as read up to a sequence number",
    who: ROLES,
    topics: ['readMarkers'],
    input: z.object({ groupId: id, through: sequence }),
    reply: nothing,
    refusals: ['TOOL_OFF'],
  },
} as const satisfies Endpoints;
