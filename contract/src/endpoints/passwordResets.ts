import { z } from 'zod';
import type { Endpoints } from '../endpoint';
import { email, newPassword, nothing } from '../fields';
import { oneTimeCode } from '../oneTimeCodes';
import { signInReply } from './auth';

export const passwordResetsApi = {
  request: {
    method: 'POST',
    path: '/password-resets',
    summary: 'Mail a password reset code. An unknown address gets the same reply',
    who: 'anyone',
    input: z.object({ email }),
    reply: nothing,
    refusals: ['TOO_MANY_ATTEMPTS'],
  },
  complete: {
    method: 'POST',
    path: '/password-resets/complete',
    summary: 'Set a new password with a mailed code, end every other sign-in and sign in',
    who: 'anyone',
    input: z.object({ email, code: oneTimeCode, newPassword }),
    reply: signInReply,
    refusals: ['TOO_MANY_ATTEMPTS'],
  },
} as const satisfies Endpoints;
