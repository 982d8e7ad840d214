import { z } from 'zod';
import type { Endpoints } from '../endpoint';
import * as field from '../fields';
import { picture } from '../pictures';
import { problem } from '../problems';

const { id, instant } = field;

const MINUTES_PER_DAY = 24 * 60;
/** Keeps the slots of one day within the row limit of a page. */
const MIN_SLOT_MINUTES = 10;
const MAX_WEEKLY_LIMIT = 1_000;

const resourceFields = {
  name: field.title,
  picture: picture.default('booking'),
  slotMinutes: field.wholeNumber(MIN_SLOT_MINUTES, MINUTES_PER_DAY),
  openFrom: field.clockTime,
  /** A value at or before `openFrom` means the next day. */
  openTo: field.endClockTime,
  maxPerUserPerWeek: field.wholeNumber(1, MAX_WEEKLY_LIMIT),
};

const getMinuteOfDay = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const slotFitsOpeningHours = z.superRefine<{ slotMinutes: number; openFrom: string; openTo: string }>(
  ({ slotMinutes, openFrom, openTo }, context) => {
    if (context.issues.length > 0) return;
    const closingMinute = getMinuteOfDay(openTo) + (openTo <= openFrom ? MINUTES_PER_DAY : 0);
    if (getMinuteOfDay(openFrom) + slotMinutes > closingMinute)
      context.addIssue({ code: 'custom', path: ['slotMinutes'], message: problem('slotTooLong') });
  },
);

const resource = z.object({
  id,
  serviceId: id,
  name: z.string(),
  picture: z.string(),
  slotMinutes: z.number(),
  openFrom: z.string(),
  openTo: z.string(),
  maxPerUserPerWeek: z.number(),
  version: z.number(),
});
export type Resource = z.infer<typeof resource>;

/** Its times differ from the slot's when the slot length or the opening hours changed after it was made. */
const slotBooking = z.object({
  id,
  userId: id,
  /** Null when the holder's membership has ended. */
  displayName: z.string().nullable(),
  startsAt: instant,
  endsAt: instant,
});

const slot = z.object({
  startsAt: instant,
  endsAt: instant,
  taken: z.boolean(),
  /** Null when the slot is free, and for a citizen when another user holds it. */
  booking: slotBooking.nullable(),
});
export type Slot = z.infer<typeof slot>;

const readAccess = { who: ['citizen', 'staff'], tool: 'booking', topics: ['bookings'] } as const;
const writeAccess = { who: ['staff'], tool: 'booking', topics: ['bookings', 'planChanges'] } as const;

export const resourcesApi = {
  list: {
    ...readAccess,
    method: 'GET',
    path: '/resources',
    summary: "A service's bookable resources, by name",
    input: z.object({ serviceId: id, ...field.paging }),
    reply: field.pageOf(resource),
  },
  get: {
    ...readAccess,
    method: 'GET',
    path: '/resources/:id',
    summary: 'One resource',
    input: field.byId,
    reply: resource,
  },
  listSlots: {
    ...readAccess,
    method: 'GET',
    path: '/resources/:id/slots',
    summary: 'The slots that start on a date',
    topics: ['bookings', 'members'],
    input: z.object({ id, date: field.date }),
    reply: field.listOf(slot),
  },
  create: {
    ...writeAccess,
    method: 'POST',
    path: '/resources',
    summary: 'Create a resource',
    input: z.object({ id, serviceId: id, ...resourceFields }).check(slotFitsOpeningHours),
    reply: resource,
    refusals: ['ALREADY_CREATED'],
  },
  update: {
    ...writeAccess,
    method: 'PUT',
    path: '/resources/:id',
    summary: 'Edit a resource. Existing bookings keep their times',
    input: z.object({ id, version: field.version, ...resourceFields }).check(slotFitsOpeningHours),
    reply: resource,
    refusals: ['STALE'],
  },
  remove: {
    ...writeAccess,
    method: 'DELETE',
    path: '/resources/:id',
    summary: 'Delete a resource, cancel its future bookings and notify their holders',
    input: field.byId,
    reply: field.nothing,
  },
} as const satisfies Endpoints;
