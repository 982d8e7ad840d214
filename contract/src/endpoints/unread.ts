import { z } from 'zod';
import { ROLES, TOOLS, type Tool } from '../access';
import type { Endpoints } from '../endpoint';
import { id, listOf, nothing, sequence } from '../fields';

/** Counting stops here for each group and feed, which bounds its cost. */
export const MAX_UNREAD_COUNT = 100;

/** The tools with one read marker per service. Groups have one per group. */
const FEED_TOOLS = ['news', 'gallery', 'archive'] as const satisfies Tool[];
export type FeedTool = (typeof FEED_TOOLS)[number];

const unreadCount = z.object({
  serviceId: id,
  tool: z.enum(TOOLS),
  count: z.number(),
  /** The sequence of a feed's newest unread item. Null for the group tools. */
  latestSequence: z.number().nullable(),
});

export const unreadApi = {
  list: {
    method: 'GET',
    path: '/unread',
    summary: "The caller's non-zero unread counts by service and tool",
    who: 'signedIn',
    topics: ['readMarkers', 'messages', 'groups', 'news', 'gallery', 'archive', 'members', 'access'],
    input: nothing,
    reply: listOf(unreadCount),
  },
  markRead: {
    method: 'POST',
    path: '/read-markers',
    summary: "Mark a service's news, gallery or archive as read up to a sequence number",
    who: ROLES,
    topics: ['readMarkers'],
    input: z.object({ serviceId: id, tool: z.enum(FEED_TOOLS), through: sequence }),
    reply: nothing,
    refusals: ['TOOL_OFF'],
  },
} as const satisfies Endpoints;
