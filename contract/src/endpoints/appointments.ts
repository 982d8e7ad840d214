import { z } from 'zod';
import type { Endpoints } from '../endpoint';
import {
  byId,
  clockTime,
  date,
  endClockTime,
  id,
  ids,
  instant,
  listOf,
  note,
  nothing,
  orNull,
  pageOf,
  paging,
  title,
  validRange,
  version,
} from '../fields';
import { LIMITS } from '../limits';
import { picture } from '../pictures';
import { endsAfterStart, repeat, scope } from './series';

/** An end at or before the start means the next day. */
const when = { date, startTime: clockTime, endTime: endClockTime };

const details = {
  title,
  ...when,
  picture: picture.default('appointment'),
  place: orNull(title),
  /** For the citizen. */
  note: orNull(note),
  /** Never sent to a citizen. */
  staffNote: orNull(note),
  companionUserId: orNull(id),
};
export type AppointmentFields = z.infer<z.ZodObject<typeof details>>;

const appointment = z.object({
  id,
  serviceId: id,
  ownerUserId: id,
  title: z.string(),
  picture: z.string(),
  date: z.string(),
  startTime: z.string(),
  endTime: z.string(),
  startsAt: instant,
  endsAt: instant,
  place: z.string().nullable(),
  note: z.string().nullable(),
  companionUserId: id.nullable(),
  cancelled: z.boolean(),
  cancelReason: z.string().nullable(),
  /** The citizen is away from the service on that date. */
  away: z.boolean(),
  seriesId: id.nullable(),
  /** The date by which its series knows it, also after a move. */
  plannedDate: z.string().nullable(),
  version: z.number(),
});
export type Appointment = z.infer<typeof appointment>;

/** `staffNote` and `repeat` are there for staff only. */
const appointmentDetail = appointment.extend({ staffNote: z.string().nullish(), repeat: repeat.nullish() });
export type AppointmentDetail = z.infer<typeof appointmentDetail>;

const clash = z.object({
  userId: id,
  /** Null for another service's appointment, which shows as "Busy". */
  title: z.string().nullable(),
  startsAt: instant,
  endsAt: instant,
});
export type Clash = z.infer<typeof clash>;

const planning = { who: ['staff'], tool: 'myDay', topics: ['appointments', 'planChanges'] } as const;
const reading = { who: ['citizen', 'staff'], tool: 'myDay', topics: ['appointments', 'away'] } as const;

export const appointmentsApi = {
  list: {
    ...reading,
    method: 'GET',
    path: '/appointments',
    summary: "A person's appointments on the dates from and to, both included",
    input: z
      .object({
        ownerUserId: id,
        from: date,
        to: date,
        ...paging,
        limit: paging.limit.default(LIMITS.pageSize),
      })
      .check(validRange),
    reply: pageOf(appointment),
  },
  get: {
    ...reading,
    method: 'GET',
    path: '/appointments/:id',
    summary: 'One appointment',
    input: byId,
    reply: appointmentDetail,
  },
  create: {
    ...planning,
    method: 'POST',
    path: '/appointments',
    summary: 'Plan an appointment or a series. Each citizen in alsoFor gets one of their own',
    input: z
      .object({
        id,
        serviceId: id,
        ownerUserId: id,
        alsoFor: ids(LIMITS.planTargets).default([]),
        ...details,
        repeat: repeat.nullish(),
      })
      .check(endsAfterStart),
    reply: appointment,
    refusals: ['ALREADY_CREATED'],
  },
  update: {
    ...planning,
    method: 'PUT',
    path: '/appointments/:id',
    summary:
      'Edit an appointment. For a series, repeat counts with scope "following", where null ends it here',
    input: z.object({ id, version, scope, ...details, repeat: repeat.nullish() }),
    reply: nothing,
    refusals: ['STALE'],
  },
  setCancelled: {
    ...planning,
    method: 'PUT',
    path: '/appointments/:id/cancellation',
    summary: 'Cancel one appointment, which stays on the day with its reason, or take that back',
    input: z.object({ id, cancelled: z.boolean(), reason: orNull(title) }),
    reply: appointment,
  },
  remove: {
    ...planning,
    method: 'DELETE',
    path: '/appointments/:id',
    summary: 'Delete an appointment, or it and the rest of its series',
    input: z.object({ id, scope }),
    reply: nothing,
  },
  findClashes: {
    ...planning,
    method: 'POST',
    path: '/appointments/clashes',
    summary:
      'What these people already have at that time, over the first four weeks of a series. Stores nothing',
    topics: ['appointments', 'activities', 'bookings'],
    input: z.object({
      serviceId: id,
      userIds: ids(),
      ...when,
      repeat: repeat.nullish(),
      /** The appointment being edited, which does not clash with itself or its series. */
      exceptId: id.optional(),
    }),
    reply: listOf(clash),
  },
} as const satisfies Endpoints;
