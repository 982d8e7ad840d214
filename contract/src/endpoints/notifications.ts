import { z } from 'zod';
import type { Endpoints } from '../endpoint';
import { byId, id, instant, nothing, pageOf, paging, sequence, text } from '../fields';

export const NOTIFICATION_SWITCHES = ['changes', 'tasks', 'messages', 'calls'] as const;
export type NotificationSwitch = (typeof NOTIFICATION_SWITCHES)[number];

/** Each kind with the switch that silences it. Notices about paired devices guard citizens, and have none. */
export const NOTIFICATION_KINDS = {
  /** Params: `title`, `picture`, `change` (a plan change's kind), `itemType`, `date`, `count`. Target: the item. */
  planChanged: 'changes',
  /** Params: `title`, `byName`, `date`, `count`. Target: the first task. */
  taskAssigned: 'tasks',
  /** Params: `title`, `date`. */
  activityDeleted: 'changes',
  /** Params: `title`, `date`. */
  bookingCancelled: 'changes',
  /** Params: `groupName`. Target: the group. */
  message: 'messages',
  /** Params: `byName`. Target: the caller. */
  missedCall: 'calls',
  /** Params: `citizenName`, `byName`. Target: the citizen. */
  devicePaired: null,
  /** Params: `citizenName`, `byName`. Target: the citizen. */
  deviceSignedOut: null,
} as const satisfies Record<string, NotificationSwitch | null>;
export type NotificationKind = keyof typeof NOTIFICATION_KINDS;

const notification = z.object({
  id,
  sequence: z.number(),
  serviceId: id,
  kind: z.enum(Object.keys(NOTIFICATION_KINDS) as NotificationKind[]),
  params: z.record(z.string(), z.union([z.string(), z.number()])),
  targetId: id.nullable(),
  createdAt: instant,
  readAt: instant.nullable(),
});
export type AppNotification = z.infer<typeof notification>;

export const notificationsApi = {
  list: {
    method: 'GET',
    path: '/notifications',
    summary: "One's notifications, newest first",
    who: 'signedIn',
    topics: ['notifications', 'members', 'access'],
    input: z.object(paging),
    reply: pageOf(notification).extend({ unread: z.number() }),
  },
  markRead: {
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark one notification as read',
    who: 'signedIn',
    topics: ['notifications'],
    input: byId,
    reply: nothing,
  },
  markAllRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark every notification up to a sequence number as read',
    who: 'signedIn',
    topics: ['notifications'],
    input: z.object({ through: sequence }),
    reply: nothing,
  },
  registerDevice: {
    method: 'PUT',
    path: '/device-token',
    summary: "Store this device's notification token until it signs out",
    who: 'signedIn',
    input: z.object({ token: text(500).min(1), platform: text(40).min(1) }),
    reply: nothing,
  },
} as const satisfies Endpoints;
