import { z } from 'zod';
import type { Endpoints } from '../endpoint';
import { id, ids, instant, nothing, pageOf, paging } from '../fields';
import { person } from './profiles';

export const ITEM_TYPES = ['appointment', 'meal', 'activity', 'booking', 'task'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

/** What a citizen needs to know of an item, before or after a change. */
const itemState = z.object({
  title: z.string(),
  picture: z.string(),
  date: z.string(),
  startsAt: z.string().nullable(),
  endsAt: z.string().nullable(),
  place: z.string().nullable(),
  companion: z.object({ id, displayName: z.string() }).nullable(),
  cancelled: z.boolean(),
  cancelReason: z.string().nullable(),
});
export type ItemState = z.infer<typeof itemState>;

/** The weightiest difference. `changed` is another title or place. */
const CHANGE_KINDS = ['added', 'removed', 'cancelled', 'restored', 'moved', 'companion', 'changed'] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

/** A further edit replaces an unseen change with one of a new id, so an OK never covers what was not shown. */
export const planChange = z.object({
  id,
  serviceId: id,
  citizenId: id,
  kind: z.enum(CHANGE_KINDS),
  itemType: z.enum(ITEM_TYPES),
  /** For a series or a copied day, the first of its `count` items in the coming week. */
  itemId: id,
  reach: z.enum(['item', 'series', 'copiedDay']),
  count: z.number(),
  before: itemState.nullable(),
  after: itemState.nullable(),
  createdAt: instant,
});
export type PlanChange = z.infer<typeof planChange>;
export type ChangeReach = PlanChange['reach'];

export const planChangesApi = {
  listUnseen: {
    method: 'GET',
    path: '/plan-changes',
    summary: "The changes that the citizens of one's services have not seen, oldest first",
    who: ['staff'],
    tool: 'myDay',
    topics: ['planChanges', 'members'],
    input: z.object(paging),
    reply: pageOf(planChange).extend({ people: z.array(person) }),
  },
  markSeen: {
    method: 'POST',
    path: '/plan-changes/seen',
    summary: "A citizen's OK or, from staff, told in person",
    who: ['citizen', 'staff'],
    tool: 'myDay',
    topics: ['planChanges', 'notifications'],
    input: z.object({ ids: ids().min(1) }),
    reply: nothing,
  },
} as const satisfies Endpoints;
