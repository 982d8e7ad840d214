import { z } from 'zod';
import type { Endpoints } from '../endpoint';
import { date, id, instant, listOf } from '../fields';
import { department } from './auth';
import { dayShift, timelineItem } from './myDay';
import { person } from './profiles';
import { taskRow } from './tasks';

const overviewAppointment = timelineItem
  .omit({ type: true, seriesId: true, note: true, cancelReason: true })
  .extend({ endsAt: instant });
export type OverviewAppointment = z.infer<typeof overviewAppointment>;

const taskOverview = z.object({
  date: z.string(),
  services: z.array(z.object({ id, name: z.string(), departments: z.array(department) })),
  /**
   * Staff's and citizens' tasks of that date, in no order. Today also holds what is overdue from before, and a
   * shift of one's own that passes midnight adds the timed tasks of its other date.
   */
  tasks: z.array(taskRow),
  appointments: z.array(overviewAppointment),
  /** Missed occurrences by series, over the last 30 days. */
  missed: z.array(z.object({ seriesId: id, count: z.number() })),
  /** Of the services that have the roster switched on. */
  shifts: z.array(dayShift),
  unseen: z.array(z.object({ citizenId: id, count: z.number() })),
  away: z.array(z.object({ citizenId: id, serviceId: id, to: z.string() })),
  /** Everyone that the tasks, appointments, unseen changes and away periods name. */
  people: z.array(person),
});
export type TaskOverview = z.infer<typeof taskOverview>;

export const overviewApi = {
  get: {
    method: 'GET',
    path: '/task-overview',
    summary: 'The tasks of every service where one is staff. The date defaults to today',
    who: ['staff'],
    tool: 'myDay',
    topics: ['tasks', 'appointments', 'planChanges', 'away', 'shifts', 'members'],
    input: z.object({ date: date.optional(), omit: z.enum(['appointments']).optional() }),
    reply: taskOverview,
  },
  listAppointments: {
    method: 'GET',
    path: '/task-overview/appointments',
    summary: "The overview's appointments alone, so that a client need not refetch them after each tick",
    who: ['staff'],
    tool: 'myDay',
    topics: ['appointments', 'away', 'shifts', 'members'],
    input: z.object({ date: date.optional() }),
    reply: listOf(overviewAppointment).extend({ people: z.array(person) }),
  },
} as const satisfies Endpoints;
