import { z } from 'zod';
import { LANGUAGES, ROLES, TOOLS } from '../access';
import type { Endpoints } from '../endpoint';
import { email, id, newPassword, nothing, password } from '../fields';
import { preferences } from './preferences';

export const signInReply = z.object({ token: z.string(), mustChangePassword: z.boolean() });

export const department = z.object({ id, name: z.string() });
export type Department = z.infer<typeof department>;

const membership = z.object({
  serviceId: id,
  serviceName: z.string(),
  municipality: z.string(),
  timeZone: z.string(),
  language: z.enum(LANGUAGES),
  enabledTools: z.array(z.enum(TOOLS)),
  role: z.enum(ROLES),
  isAdmin: z.boolean(),
  /** All of the service's departments; `departmentIds` are the member's own. */
  departments: z.array(department),
  departmentIds: z.array(id),
  linkedCitizenIds: z.array(id),
});
export type Membership = z.infer<typeof membership>;

const me = z.object({
  user: z.object({
    id,
    displayName: z.string(),
    photoPath: z.string().nullable(),
    about: z.string().nullable(),
    /** Null for a citizen who signs in on a paired device. */
    email: z.string().nullable(),
  }),
  memberships: z.array(membership),
  preferences,
});
export type Me = z.infer<typeof me>;

export const authApi = {
  signIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with email and password',
    who: 'anyone',
    input: z.object({ email, password }),
    reply: signInReply,
    refusals: ['WRONG_DETAILS', 'TOO_MANY_ATTEMPTS'],
  },
  changePassword: {
    method: 'POST',
    path: '/auth/change-password',
    summary: 'Set a new password and end the other sign-ins. A required change needs no current password',
    who: 'tokenHolder',
    input: z.object({ currentPassword: password.optional(), newPassword }),
    reply: nothing,
    refusals: ['TOO_MANY_ATTEMPTS'],
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this sign-in',
    who: 'tokenHolder',
    input: nothing,
    reply: nothing,
  },
  me: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user, their memberships and their preferences',
    who: 'signedIn',
    topics: ['access', 'members', 'preferences'],
    input: nothing,
    reply: me,
  },
} as const satisfies Endpoints;
