import { z } from 'zod';

/** Every way the server can say no. The app shows these messages in English and translates them by code. */
export const REFUSALS = {
  BAD_REQUEST: { status: 400, message: 'The request could not be read' },
  WRONG_DETAILS: { status: 401, message: 'Wrong details. Check your email and password' },
  SIGNED_OUT: { status: 401, message: 'Sign in to continue' },
  PASSWORD_CHANGE_REQUIRED: { status: 403, message: 'password change required' },
  FORBIDDEN: { status: 403, message: 'You do not have access to this' },
  TOOL_OFF: { status: 403, message: 'This tool is switched off' },
  NOT_FOUND: { status: 404, message: 'This is no longer here' },
  STALE: { status: 409, message: 'Someone else changed this while you were editing' },
  ALREADY_CREATED: {
    status: 409,
    message: 'This was already saved, without your latest changes. Go back and change it there',
  },
  CONFLICT: { status: 409, message: 'This clashes with another change. Try again' },
  INVITATION_CLOSED: { status: 409, message: 'The invitation has already been accepted or revoked' },
  HAS_PASSWORD: { status: 409, message: 'This citizen signs in with a password, and cannot get a code' },
  TASK_CLOSED: { status: 409, message: 'The task is already closed. Undo that first' },
  CLOSED: { status: 409, message: 'Sign-up closed' },
  FULL: { status: 409, message: 'Full' },
  TAKEN: { status: 409, message: 'That time is taken' },
  LIMIT: { status: 409, message: 'You have reached the limit of bookings for this week' },
  BUSY: { status: 409, message: 'This person is in another call' },
  ALREADY_IN_CALL: { status: 409, message: 'You are already in a call' },
  LAST_ADMIN: {
    status: 409,
    message: 'The service needs an administrator with no last day. Make someone else one first',
  },
  OTHER_ROLE: { status: 409, message: 'This person already has another role in the service' },
  TOO_LARGE: { status: 413, message: 'This is too large' },
  INVALID: { status: 422, message: 'Check the marked fields' },
  TOO_MANY_ATTEMPTS: { status: 429, message: 'Too many attempts. Try again in 15 minutes' },
  SERVER_ERROR: { status: 500, message: 'Something went wrong. Try again' },
  UNAVAILABLE: { status: 503, message: 'The server is busy. Try again in a moment' },
  STORAGE_FULL: { status: 507, message: 'The server has no room for more files. Tell your administrator' },
} as const;
export type RefusalCode = keyof typeof REFUSALS;

export const refusalReply = z.object({
  code: z.enum(Object.keys(REFUSALS) as RefusalCode[]),
  message: z.string(),
  /** A problem by field path, such as `{ "repeat.until": "beforeStart" }`. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type RefusalReply = z.infer<typeof refusalReply>;
