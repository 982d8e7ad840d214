import { z } from 'zod';
import { ROLES } from '../access';
import type { Endpoints } from '../endpoint';
import { byId, email, id, instant, newPassword, nothing, orNull, pageOf, paging, title } from '../fields';
import { oneTimeCode } from '../oneTimeCodes';
import { problem } from '../problems';
import { signInReply } from './auth';

const invitation = z.object({
  id,
  email: z.string(),
  role: z.enum(ROLES),
  /** The name of a relative's citizen. Null for other roles, and after the citizen has left. */
  citizenName: z.string().nullable(),
  status: z.enum(['pending', 'accepted', 'revoked', 'expired']),
  expiresAt: instant,
});
export type Invitation = z.infer<typeof invitation>;

const newInvitation = z
  .object({ id, serviceId: id, email, role: z.enum(ROLES).default('relative'), citizenId: orNull(id) })
  .refine(({ role, citizenId }) => role !== 'relative' || citizenId !== null, {
    path: ['citizenId'],
    error: problem('required'),
  });

const forStaff = { who: ['staff'], topics: ['invitations', 'members'] } as const;

export const invitationsApi = {
  list: {
    ...forStaff,
    method: 'GET',
    path: '/invitations',
    summary: "A service's invitations, newest first. Staff who are not admins get only those that they sent",
    input: z.object({ serviceId: id, ...paging }),
    reply: pageOf(invitation),
  },
  create: {
    ...forStaff,
    method: 'POST',
    path: '/invitations',
    summary: 'Mail an invitation code. Staff invite a relative for one citizen, and admins invite any role',
    input: newInvitation,
    reply: byId,
    refusals: ['ALREADY_CREATED'],
  },
  resend: {
    ...forStaff,
    method: 'POST',
    path: '/invitations/:id/resend',
    summary: 'Replace the code of a pending or expired invitation, and mail the new one',
    input: byId,
    reply: nothing,
    refusals: ['INVITATION_CLOSED'],
  },
  revoke: {
    ...forStaff,
    method: 'DELETE',
    path: '/invitations/:id',
    summary: 'Revoke an invitation that has not been accepted',
    input: byId,
    reply: nothing,
    refusals: ['INVITATION_CLOSED'],
  },
  accept: {
    method: 'POST',
    path: '/invitations/accept',
    summary: 'Accept an invitation and sign in. An existing account needs its password and keeps its name',
    who: 'anyone',
    input: z.object({ code: oneTimeCode, name: title, password: newPassword }),
    reply: signInReply,
    refusals: ['OTHER_ROLE', 'TOO_MANY_ATTEMPTS'],
  },
  sendJoinCode: {
    method: 'POST',
    path: '/join-codes',
    summary: "Mail another service's admin a code that adds a citizen without an account to that service",
    who: ['admin'],
    input: z.object({ serviceId: id, citizenId: id, email }),
    reply: nothing,
    refusals: ['HAS_PASSWORD'],
  },
  acceptJoinCode: {
    method: 'POST',
    path: '/join-codes/accept',
    summary: "Add a citizen to a service with a code that was mailed to the caller's address",
    who: ['admin'],
    topics: ['members'],
    input: z.object({ serviceId: id, code: oneTimeCode }),
    reply: z.object({ citizenName: z.string() }),
    refusals: ['TOO_MANY_ATTEMPTS'],
  },
} as const satisfies Endpoints;
