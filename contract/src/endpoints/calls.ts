import { z } from 'zod';
import type { Endpoints } from '../endpoint';
import { instant, listOf, nothing, pageOf } from '../fields';
import { memberFilter, profileSummary } from './profiles';

export const iceServer = z.object({
  urls: z.union([z.string(), z.array(z.string())]),
  username: z.string().optional(),
  credential: z.string().optional(),
});

const callContact = profileSummary.extend({
  /** Null unless the contact is on shift now and the duty roster is switched on. */
  shiftEndsAt: instant.nullable(),
});
export type CallContact = z.infer<typeof callContact>;

/** Applies to the endpoints below and to the call events. */
export const CALL_ACCESS = { who: ['citizen', 'staff'], tool: 'calls' } as const;

export const callsApi = {
  contacts: {
    ...CALL_ACCESS,
    method: 'GET',
    path: '/calls/contacts',
    summary:
      'The people that the user may call: staff for a citizen, those on shift first, and citizens for staff',
    topics: ['members', 'shifts'],
    input: memberFilter.omit({ role: true }),
    reply: pageOf(callContact),
  },
  iceServers: {
    ...CALL_ACCESS,
    method: 'GET',
    path: '/calls/ice-servers',
    summary: 'The STUN and TURN servers for a call',
    input: nothing,
    reply: listOf(iceServer),
  },
} as const satisfies Endpoints;
