// The schemas that meals and activities share.
import { z } from 'zod';
import { clockTime, date, id, orNull, pageOf, paging } from '../fields';
import { person } from './profiles';

/** Without `deadlineTime`, sign-up closes when the item starts. `deadlineDate` defaults to the item's date. */
export const deadlineFields = { deadlineDate: orNull(date), deadlineTime: orNull(clockTime) };
export type DeadlineFields = z.infer<z.ZodObject<typeof deadlineFields>>;

export const signupStatus = z.object({
  signupCount: z.number(),
  /** Whether the caller is signed up. */
  signedUp: z.boolean(),
});
export type SignupStatus = z.infer<typeof signupStatus>;

/** `away` is true for a citizen with an away period on the item's date. */
const participant = person.extend({ role: z.enum(['citizen', 'staff']), away: z.boolean() });
export type Participant = z.infer<typeof participant>;

export const setSignupEndpoint = {
  method: 'PUT',
  who: ['citizen', 'staff'],
  /** `userId` defaults to the caller. Only staff may pass another id, which must be a citizen's. */
  input: z.object({ id, signedUp: z.boolean(), userId: id.optional() }),
} as const;

export const listSignupsEndpoint = {
  method: 'GET',
  who: ['staff'],
  input: z.object({ id, ...paging }),
  reply: pageOf(participant),
} as const;
