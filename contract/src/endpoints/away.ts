import { z } from 'zod';
import type { Endpoints } from '../endpoint';
import { byId, date, id, listOf, nothing, validRange, version } from '../fields';

const awayPeriod = z.object({
  id,
  serviceId: id,
  citizenId: id,
  from: z.string(),
  to: z.string(),
  version: z.number(),
});
export type AwayPeriod = z.infer<typeof awayPeriod>;

const forStaff = { who: ['staff'], tool: 'myDay', topics: ['away'] } as const;

export const awayApi = {
  list: {
    ...forStaff,
    method: 'GET',
    path: '/away-periods',
    summary: "A citizen's coming and present periods away from a service, and those of the last 30 days",
    input: z.object({ serviceId: id, citizenId: id }),
    reply: listOf(awayPeriod),
  },
  create: {
    ...forStaff,
    method: 'POST',
    path: '/away-periods',
    summary: "Pause the service's repeating items for and about a citizen, both dates included",
    input: z.object({ id, serviceId: id, citizenId: id, from: date, to: date }).check(validRange),
    reply: awayPeriod,
    refusals: ['ALREADY_CREATED'],
  },
  update: {
    ...forStaff,
    method: 'PUT',
    path: '/away-periods/:id',
    summary: 'Change the dates of a period. Items outside it come back',
    input: z.object({ id, version, from: date, to: date }).check(validRange),
    reply: awayPeriod,
    refusals: ['STALE'],
  },
  remove: {
    ...forStaff,
    method: 'DELETE',
    path: '/away-periods/:id',
    summary: 'Delete a period. Its items come back',
    input: byId,
    reply: nothing,
  },
} as const satisfies Endpoints;
