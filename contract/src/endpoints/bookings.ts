import { z } from 'zod';
import type { Endpoints } from '../endpoint';
import { byId, id, instant, nothing, pageOf, paging } from '../fields';

const booking = z.object({
  id,
  serviceId: id,
  resourceId: id,
  userId: id,
  date: z.string(),
  startsAt: instant,
  endsAt: instant,
  status: z.enum(['active', 'cancelled']),
});

const ownBooking = booking.extend({ resource: z.object({ name: z.string(), picture: z.string() }) });
export type OwnBooking = z.infer<typeof ownBooking>;

const memberAccess = { who: ['citizen', 'staff'], tool: 'booking', topics: ['bookings'] } as const;

export const bookingsApi = {
  listOwn: {
    ...memberAccess,
    method: 'GET',
    path: '/bookings',
    summary: "The caller's active bookings in a service that have not ended, by start",
    input: z.object({ serviceId: id, ...paging }),
    reply: pageOf(ownBooking),
  },
  create: {
    ...memberAccess,
    method: 'POST',
    path: '/bookings',
    summary: 'Book the slot with this startsAt, as listed by /resources/{id}/slots',
    // A clock time cannot identify a slot, since 02:00 occurs twice when daylight saving time ends.
    input: z.object({ id, resourceId: id, startsAt: z.iso.datetime({ offset: true }) }),
    reply: booking,
    refusals: ['TAKEN', 'LIMIT'],
  },
  cancel: {
    ...memberAccess,
    method: 'DELETE',
    path: '/bookings/:id',
    summary: "Cancel a booking before it starts. Staff can cancel anyone's, which notifies its holder",
    input: byId,
    reply: nothing,
    refusals: ['CLOSED'],
  },
} as const satisfies Endpoints;
