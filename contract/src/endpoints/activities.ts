import { z } from 'zod';
import type { Endpoints } from '../endpoint';
import * as field from '../fields';
import { picture } from '../pictures';
import { deadlineFields, listSignupsEndpoint, setSignupEndpoint, signupStatus } from './signups';

const { id, instant, orNull } = field;

const MAX_CAPACITY = 10_000;

const activityFields = {
  title: field.title,
  picture: picture.default('activity'),
  description: orNull(field.note),
  place: orNull(field.title),
  date: field.date,
  startTime: field.clockTime,
  endTime: field.endClockTime,
  /** Null means unlimited. */
  capacity: orNull(field.wholeNumber(0, MAX_CAPACITY)),
  ...deadlineFields,
};
export type ActivityFields = z.infer<z.ZodObject<typeof activityFields>>;

const activity = signupStatus.extend({
  id,
  serviceId: id,
  title: z.string(),
  picture: z.string(),
  description: z.string().nullable(),
  place: z.string().nullable(),
  date: z.string(),
  startsAt: instant,
  endsAt: instant,
  capacity: z.number().nullable(),
  /** Null without a `capacity`, and 0 when `signupCount` exceeds a lowered one. */
  freeSpots: z.number().nullable(),
  /** Null means that sign-up closes at `startsAt`. */
  signupDeadline: instant.nullable(),
  version: z.number(),
});
export type Activity = z.infer<typeof activity>;

const readAccess = { who: ['citizen', 'staff'], tool: 'activities', topics: ['activities'] } as const;
const writeAccess = { who: ['staff'], tool: 'activities', topics: ['activities', 'planChanges'] } as const;

export const activitiesApi = {
  list: {
    ...readAccess,
    method: 'GET',
    path: '/activities',
    summary: "A service's activities that have not ended, by start",
    input: z.object({ serviceId: id, ...field.paging }),
    reply: field.pageOf(activity),
  },
  get: {
    ...readAccess,
    method: 'GET',
    path: '/activities/:id',
    summary: 'One activity',
    input: field.byId,
    reply: activity,
  },
  create: {
    ...writeAccess,
    method: 'POST',
    path: '/activities',
    summary: 'Create an activity',
    input: z.object({ id, serviceId: id, ...activityFields }),
    reply: activity,
    refusals: ['ALREADY_CREATED'],
  },
  update: {
    ...writeAccess,
    method: 'PUT',
    path: '/activities/:id',
    summary: 'Edit an activity. Signed-up citizens get a told change, and a lower capacity removes nobody',
    input: z.object({ id, version: field.version, ...activityFields }),
    reply: activity,
    refusals: ['STALE'],
  },
  remove: {
    ...writeAccess,
    method: 'DELETE',
    path: '/activities/:id',
    summary: 'Delete an activity and notify everyone who is signed up',
    input: field.byId,
    reply: field.nothing,
  },
  setSignup: {
    ...writeAccess,
    ...setSignupEndpoint,
    path: '/activities/:id/signup',
    summary: 'Sign up for an activity or withdraw, before its deadline',
    reply: activity,
    refusals: ['CLOSED', 'FULL'],
  },
  listSignups: {
    ...readAccess,
    ...listSignupsEndpoint,
    path: '/activities/:id/signups',
    summary: 'The people signed up for an activity, by name',
    topics: ['activities', 'away', 'members'],
  },
} as const satisfies Endpoints;
