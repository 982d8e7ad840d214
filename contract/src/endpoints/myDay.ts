import { z } from 'zod';
import type { Endpoints } from '../endpoint';
import { date, id, ids, instant } from '../fields';
import { LIMITS } from '../limits';
import { ITEM_TYPES, planChange } from './planChanges';
import { person } from './profiles';
import { task } from './tasks';

export const timelineItem = z.object({
  type: z.enum(ITEM_TYPES).exclude(['task']),
  id,
  serviceId: id,
  /** Someone else where the day's owner is the companion. */
  ownerUserId: id,
  companionUserId: id.nullable(),
  seriesId: id.nullable(),
  title: z.string(),
  picture: z.string(),
  startsAt: instant,
  /** Null for a meal, which has only a serving time. */
  endsAt: instant.nullable(),
  place: z.string().nullable(),
  /** An appointment's note for the citizen, or a meal's or an activity's description. */
  note: z.string().nullable(),
  cancelled: z.boolean(),
  cancelReason: z.string().nullable(),
  /** Its owner is away from the service on that date. */
  away: z.boolean(),
});
export type TimelineItem = z.infer<typeof timelineItem>;

export const dayShift = z.object({
  serviceId: id,
  departmentId: id.nullable(),
  staffUserId: id,
  startsAt: instant,
  endsAt: instant,
});
export type DayShift = z.infer<typeof dayShift>;

const myDay = z.object({
  date: z.string(),
  userId: id,
  /** The services that the day covers: for staff, those that they share with the citizen. */
  serviceIds: z.array(id),
  /** By start. */
  timeline: z.array(timelineItem),
  /** For staff in a citizen's day: the times of appointments made by other services of the municipality. */
  busy: z.array(z.object({ startsAt: instant, endsAt: instant })),
  /** Those assigned to the person for that date and, on today, the overdue ones from before. */
  tasks: z.array(task),
  /** Who is here: the shifts of the person's departments and of the whole service. */
  shifts: z.array(dayShift),
  /** Everything that the person has not seen, whatever its date, oldest first. */
  changes: z.array(planChange),
  awayServiceIds: z.array(id),
  /** The day's owner and everyone that its timeline and shifts name. */
  people: z.array(person),
});
export type MyDay = z.infer<typeof myDay>;

const reading = {
  method: 'GET',
  who: ['citizen', 'staff'],
  tool: 'myDay',
  topics: [
    'appointments',
    'tasks',
    'planChanges',
    'away',
    'meals',
    'activities',
    'bookings',
    'shifts',
    'members',
  ],
} as const;

export const myDayApi = {
  day: {
    ...reading,
    path: '/my-day',
    summary:
      "One's own day across services or, for staff with userId, a citizen's. The date defaults to today",
    input: z.object({ date: date.optional(), userId: id.optional() }),
    reply: myDay,
  },
  week: {
    ...reading,
    path: '/my-week',
    summary: 'Seven days from a date, each as /my-day has it',
    input: z.object({ from: date, userId: id.optional() }),
    reply: z.object({ days: z.array(myDay) }),
  },
  copy: {
    method: 'POST',
    path: '/my-day/copies',
    summary:
      "Copy a citizen's appointments and own tasks of one date to other dates or citizens, as one-offs",
    who: ['staff'],
    tool: 'myDay',
    topics: ['appointments', 'tasks', 'planChanges'],
    input: z.object({
      id,
      serviceId: id,
      fromUserId: id,
      fromDate: date,
      toUserIds: ids(LIMITS.planTargets).min(1),
      toDates: z.array(date).min(1).max(LIMITS.planTargets),
    }),
    /** An item that a day already has, with the same title and time, is not made again. */
    reply: z.object({ created: z.number(), alreadyThere: z.number() }),
  },
} as const satisfies Endpoints;
