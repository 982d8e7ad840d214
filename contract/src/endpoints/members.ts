import { z } from 'zod';
import type { Endpoints } from '../endpoint';
import { byId, date, id, ids, nothing, orNull, pageOf, title, version } from '../fields';
import { memberFilter, memberKey, profile, profileSummary } from './profiles';

const membershipFields = {
  isAdmin: z.boolean(),
  /** The last date with access, in the service's time zone. */
  endDate: z.string().nullable(),
};

const memberSummary = profileSummary.extend(membershipFields);
export type MemberSummary = z.infer<typeof memberSummary>;

/** Here `version` is the membership's, not the profile's. */
const memberDetails = profile.extend(membershipFields);
export type MemberDetails = z.infer<typeof memberDetails>;

const adminOnly = { who: ['admin'], topics: ['members'] } as const;

export const membersApi = {
  list: {
    ...adminOnly,
    method: 'GET',
    path: '/members',
    summary: "A service's members, by name",
    input: memberFilter,
    reply: pageOf(memberSummary),
  },
  get: {
    ...adminOnly,
    method: 'GET',
    path: '/members/:userId',
    summary: 'A member, with their email address and related people',
    input: memberKey,
    reply: memberDetails,
  },
  createCitizen: {
    ...adminOnly,
    method: 'POST',
    path: '/members',
    summary: 'Create a citizen who has no email address. `id` becomes their user id',
    input: z.object({
      id,
      serviceId: id,
      displayName: title,
      departmentIds: ids().default([]),
      assignedStaffIds: ids().default([]),
    }),
    reply: byId,
    refusals: ['ALREADY_CREATED'],
  },
  update: {
    ...adminOnly,
    method: 'PUT',
    path: '/members/:userId',
    summary: 'Edit a membership. Its role is fixed',
    input: memberKey.extend({
      version,
      jobTitle: orNull(title),
      isAdmin: z.boolean(),
      endDate: orNull(date),
      departmentIds: ids(),
      /** For a citizen. Unchanged when omitted. */
      assignedStaffIds: ids().optional(),
      /** For a relative. Unchanged when omitted. */
      linkedCitizenIds: ids().min(1).optional(),
    }),
    reply: nothing,
    refusals: ['STALE', 'LAST_ADMIN'],
  },
  remove: {
    ...adminOnly,
    method: 'DELETE',
    path: '/members/:userId',
    summary: 'End a membership now, releasing its tasks, shifts, sign-ups, bookings and links',
    input: memberKey,
    reply: nothing,
    refusals: ['LAST_ADMIN'],
  },
} as const satisfies Endpoints;
