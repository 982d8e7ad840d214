import { z } from 'zod';
import { ROLES } from '../access';
import type { Endpoints } from '../endpoint';
import { id, imagePath, note, nothing, orNull, pageOf, paging, text, title, version } from '../fields';
import { LIMITS } from '../limits';

export const person = z.object({ id, displayName: z.string(), photoPath: z.string().nullable() });
export type Person = z.infer<typeof person>;

export const profileSummary = person.extend({ role: z.enum(ROLES), jobTitle: z.string().nullable() });
export type ProfileSummary = z.infer<typeof profileSummary>;

const member = profileSummary.extend({ departmentIds: z.array(id) });
export type Member = z.infer<typeof member>;

/** `email`, `departmentIds` and the lists of people hold only what the caller may see. */
export const profile = member.extend({
  about: z.string().nullable(),
  email: z.string().nullable(),
  assignedStaff: z.array(profileSummary),
  relatives: z.array(profileSummary),
  /** A relative's linked citizens, or those that a staff member is assigned to. */
  citizens: z.array(profileSummary),
  canEdit: z.boolean(),
  /** True for a citizen without a password when the caller is an admin or their assigned staff. */
  canManageDevices: z.boolean(),
  version: z.number(),
});
export type Profile = z.infer<typeof profile>;

export const memberKey = z.object({ serviceId: id, userId: id });
export type MemberKey = z.infer<typeof memberKey>;

export const memberFilter = z.object({
  serviceId: id,
  role: z.enum(ROLES).optional(),
  search: text(LIMITS.titleLength).default(''),
  ...paging,
});
export type MemberFilter = z.infer<typeof memberFilter>;

export const profilesApi = {
  people: {
    method: 'GET',
    path: '/people',
    summary: 'The people that staff can choose between in a form, by name',
    who: ['staff'],
    topics: ['members'],
    input: memberFilter,
    reply: pageOf(member),
  },
  list: {
    method: 'GET',
    path: '/profiles',
    summary: 'The profiles that the caller may see in a service, by name',
    who: ROLES,
    tool: 'profiles',
    topics: ['members'],
    input: memberFilter,
    reply: pageOf(profileSummary),
  },
  get: {
    method: 'GET',
    path: '/profiles/:userId',
    summary: "A member's profile",
    who: ROLES,
    tool: 'profiles',
    topics: ['members'],
    input: memberKey,
    reply: profile,
  },
  update: {
    method: 'PUT',
    path: '/profiles/:userId',
    summary: "Edit one's own profile or, for staff, a citizen's. A citizen cannot change their own name",
    who: ROLES,
    tool: 'profiles',
    topics: ['members'],
    input: memberKey.extend({
      version,
      displayName: title,
      photoPath: orNull(imagePath),
      about: orNull(note),
    }),
    reply: nothing,
    refusals: ['STALE'],
  },
} as const satisfies Endpoints;
