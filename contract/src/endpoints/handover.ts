import { z } from 'zod';
import type { Endpoints } from '../endpoint';
import { byId, id, ids, instant, listOf, note, nothing, orNull } from '../fields';
import { planChange } from './planChanges';
import { person } from './profiles';
import { taskEvent, taskRow } from './tasks';

const handoverNote = z.object({
  id,
  departmentId: id.nullable(),
  body: z.string(),
  authorId: id,
  authorName: z.string(),
  createdAt: instant,
  readers: z.array(z.object({ userId: id, name: z.string(), readAt: instant })),
});
export type HandoverNote = z.infer<typeof handoverNote>;

const happening = z.object({ task: taskRow, event: taskEvent });

const handover = z.object({
  /** When the previous shift began, or 24 hours ago where there is no roster. */
  since: instant,
  open: z.array(taskRow),
  overdue: z.array(taskRow),
  missed: z.array(taskRow),
  skipped: z.array(happening),
  /** The latest event of each task or series that was added, edited, reassigned, cancelled or deleted. */
  changed: z.array(happening),
  /** Changes to the appointments, meals, activities and bookings of the department's citizens. */
  planChanges: z.array(planChange),
  /** Those written since, and those of the last week that the caller has not read. Newest first. */
  notes: z.array(handoverNote),
  people: z.array(person),
});
export type Handover = z.infer<typeof handover>;

const forStaff = { who: ['staff'], tool: 'myDay', topics: ['handover'] } as const;

export const handoverApi = {
  get: {
    ...forStaff,
    method: 'GET',
    path: '/handover',
    summary:
      "A department's handover, with what belongs to the whole service. With no department, all of them",
    topics: ['handover', 'tasks', 'planChanges', 'shifts', 'away', 'members'],
    input: z.object({ serviceId: id, departmentId: orNull(id) }),
    reply: handover,
  },
  listUnreadNotes: {
    ...forStaff,
    method: 'GET',
    path: '/handover-notes/unread',
    summary: 'Where colleagues have left notes in the last week that the caller has not read',
    input: nothing,
    reply: listOf(z.object({ id, serviceId: id, departmentId: id.nullable() })),
  },
  addNote: {
    ...forStaff,
    method: 'POST',
    path: '/handover-notes',
    summary: 'Leave a note for the next shift',
    input: z.object({ id, serviceId: id, departmentId: orNull(id), body: note.min(1) }),
    reply: nothing,
    refusals: ['ALREADY_CREATED'],
  },
  markNotesRead: {
    ...forStaff,
    method: 'POST',
    path: '/handover-notes/read',
    summary: 'Say that one has read these notes',
    input: z.object({ ids: ids().min(1) }),
    reply: nothing,
  },
  removeNote: {
    ...forStaff,
    method: 'DELETE',
    path: '/handover-notes/:id',
    summary: "Delete one's own note",
    input: byId,
    reply: nothing,
  },
} as const satisfies Endpoints;
