import { z } from 'zod';
import type { Endpoints } from '../endpoint';
import { id, instant, note, version } from '../fields';

/** Until someone writes it, a note is empty and has version 0. */
const supportNote = z.object({
  body: z.string(),
  version: z.number(),
  updatedAt: instant.nullable(),
  updatedByName: z.string().nullable(),
});
export type SupportNote = z.infer<typeof supportNote>;

const forStaff = {
  path: '/services/:serviceId/citizens/:citizenId/support-note',
  who: ['staff'],
  tool: 'myDay',
  topics: ['supportNotes'],
  reply: supportNote,
} as const;

export const supportNotesApi = {
  get: {
    ...forStaff,
    method: 'GET',
    summary: 'The service\'s "how to support me" note for a citizen',
    input: z.object({ serviceId: id, citizenId: id }),
  },
  save: {
    ...forStaff,
    method: 'PUT',
    summary: 'Write the "how to support me" note',
    input: z.object({ serviceId: id, citizenId: id, version, body: note }),
    refusals: ['STALE'],
  },
} as const satisfies Endpoints;
