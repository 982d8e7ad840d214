import { z } from 'zod';
import type { Endpoints } from '../endpoint';
import { byId, clockTime, date, endClockTime, id, instant, nothing, orNull, version } from '../fields';
import { person } from './profiles';
import { weekPageInput, buildWeekPageSchema } from './weekPage';

const shiftFields = {
  staffUserId: id,
  /** Null means the whole service. */
  departmentId: orNull(id),
  date,
  startTime: clockTime,
  endTime: endClockTime,
};
export type ShiftFields = z.infer<z.ZodObject<typeof shiftFields>>;

const shift = z.object({
  id,
  serviceId: id,
  departmentId: id.nullable(),
  staffUserId: id,
  date: z.string(),
  /** The day after `date` for a shift that passes midnight, otherwise `date`. */
  lastDate: z.string(),
  startsAt: instant,
  endsAt: instant,
  version: z.number(),
});
export type Shift = z.infer<typeof shift>;

const rosterShift = shift.extend({ staff: person.extend({ jobTitle: z.string().nullable() }) });
export type RosterShift = z.infer<typeof rosterShift>;

const readAccess = { who: ['citizen', 'staff'], tool: 'roster', topics: ['shifts', 'members'] } as const;
const writeAccess = { who: ['staff'], tool: 'roster', topics: ['shifts'] } as const;

export const shiftsApi = {
  list: {
    ...readAccess,
    method: 'GET',
    path: '/shifts',
    summary: "A service's shifts that overlap the seven days from a date, by start",
    input: weekPageInput,
    reply: buildWeekPageSchema(rosterShift),
  },
  get: {
    ...readAccess,
    method: 'GET',
    path: '/shifts/:id',
    summary: 'One shift',
    input: byId,
    reply: shift,
  },
  create: {
    ...writeAccess,
    method: 'POST',
    path: '/shifts',
    summary: 'Create a shift. An end at or before the start means the next day',
    input: z.object({ id, serviceId: id, ...shiftFields }),
    reply: shift,
    refusals: ['ALREADY_CREATED'],
  },
  update: {
    ...writeAccess,
    method: 'PUT',
    path: '/shifts/:id',
    summary: 'Edit a shift',
    input: z.object({ id, version, ...shiftFields }),
    reply: shift,
    refusals: ['STALE'],
  },
  remove: {
    ...writeAccess,
    method: 'DELETE',
    path: '/shifts/:id',
    summary: 'Delete a shift',
    input: byId,
    reply: nothing,
  },
} as const satisfies Endpoints;
