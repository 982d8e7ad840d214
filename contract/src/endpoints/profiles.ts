import { z } from 'zod';
import { ROLES } from '../access';
import type { Endpoints } from '../endpoint';
import { id, pageOf, paging, text } from '../fields';
import { LIMITS } from '../limits';

export const person = z.object({ id, displayName: z.string(), photoPath: z.string().nullable() });
export type Person = z.infer<typeof person>;

const member = person.extend({
  role: z.enum(ROLES),
  jobTitle: z.string().nullable(),
  departmentIds: z.array(id),
});
export type Member = z.infer<typeof member>;

export const profilesApi = {
  people: {
    method: 'GET',
    path: '/people',
    summary: 'The people that staff can choose between in a form, by name',
    who: ['staff'],
    topics: ['members'],
    input: z.object({
      serviceId: id,
      role: z.enum(ROLES).optional(),
      search: text(LIMITS.titleLength).default(''),
      ...paging,
    }),
    reply: pageOf(member),
  },
} as const satisfies Endpoints;
