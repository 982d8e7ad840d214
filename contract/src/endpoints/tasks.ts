import { z } from 'zod';
import type { Endpoints } from '../endpoint';
import {
  byId,
  clockTime,
  date,
  id,
  ids,
  instant,
  note,
  nothing,
  orNull,
  pageOf,
  paging,
  title,
  version,
} from '../fields';
import { LIMITS } from '../limits';
import { picture } from '../pictures';
import { problem } from '../problems';
import { person } from './profiles';
import { endsAfterStart, repeat, scope } from './series';

const TASK_STATUSES = ['open', 'done', 'skipped', 'cancelled'] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const SKIP_REASONS = ['declined', 'notNeeded', 'other'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** How far back missed tasks are counted and listed. Older ones are found on their own dates. */
export const MISSED_DAYS = 30;

const step = z.object({ id, title, picture: picture.default('task') });

const details = {
  title,
  date,
  /** Null means any time that day. */
  dueTime: orNull(clockTime),
  picture: picture.default('task'),
  departmentId: orNull(id),
  /** A citizen makes it that citizen's own task, and null leaves it in the pool. */
  assigneeUserId: orNull(id),
  /** Who a staff task is about. */
  citizenId: orNull(id),
  /** For whoever does the task, so a citizen reads those of their own tasks. */
  instructions: orNull(note),
  important: z.boolean().default(false),
  steps: z
    .array(step)
    .max(LIMITS.steps)
    .refine((steps) => new Set(steps.map((each) => each.id)).size === steps.length)
    .default([]),
};
export type TaskFields = z.infer<z.ZodObject<typeof details>>;

/** A task as lists show it. On a citizen's own task, `assigneeUserId` equals `citizenId`. */
export const taskRow = z.object({
  id,
  serviceId: id,
  departmentId: id.nullable(),
  assigneeUserId: id.nullable(),
  citizenId: id.nullable(),
  seriesId: id.nullable(),
  title: z.string(),
  picture: z.string(),
  date: z.string(),
  dueAt: instant.nullable(),
  /** When an open occurrence stops being overdue and counts as missed. */
  missedAt: instant.nullable(),
  status: z.enum(TASK_STATUSES),
  skipReason: z.enum(SKIP_REASONS).nullable(),
  /** When and by whom it was closed, whatever the outcome. */
  doneAt: instant.nullable(),
  doneByName: z.string().nullable(),
  important: z.boolean(),
  /** Its citizen is away from the service on that date. */
  away: z.boolean(),
  stepCount: z.number(),
  stepsDone: z.number(),
});
export type TaskRow = z.infer<typeof taskRow>;

export const task = taskRow.extend({
  instructions: z.string().nullable(),
  cancelReason: z.string().nullable(),
  steps: z.array(z.object({ id, title: z.string(), picture: z.string(), done: z.boolean() })),
});
export type Task = z.infer<typeof task>;
export type TaskStep = Task['steps'][number];

const TASK_EVENT_KINDS = [
  'created',
  'edited',
  'deleted',
  'done',
  'skipped',
  'cancelled',
  'reopened',
  'stepDone',
  'stepUndone',
  'taken',
  'assigned',
  'givenBack',
] as const;
export type TaskEventKind = (typeof TASK_EVENT_KINDS)[number];

export const taskEvent = z.object({
  sequence: z.number(),
  kind: z.enum(TASK_EVENT_KINDS),
  /** Null where the system did it, as when a membership reaches its end date. */
  actorName: z.string().nullable(),
  createdAt: instant,
  detail: z.object({
    skipReason: z.enum(SKIP_REASONS).nullish(),
    note: z.string().nullish(),
    stepTitle: z.string().optional(),
    assigneeName: z.string().optional(),
    /** The input fields that an edit changed. */
    fields: z.array(z.string()).optional(),
  }),
});
export type TaskEvent = z.infer<typeof taskEvent>;
export type TaskEventDetail = TaskEvent['detail'];

/** `history` and `repeat` are there for staff only, who can also open a deleted task for its history. */
const taskDetail = task.extend({
  dueTime: z.string().nullable(),
  version: z.number(),
  deletedAt: instant.nullable(),
  people: z.array(person),
  repeat: repeat.nullish(),
  history: z.array(taskEvent).optional(),
});
export type TaskDetail = z.infer<typeof taskDetail>;

/** Tasks that were left as they were: closed meanwhile, or held by `holderName`. */
const handOverReply = z.object({
  refused: z.array(z.object({ id, title: z.string(), holderName: z.string().nullable() })),
});

const planning = { who: ['staff'], tool: 'myDay', topics: ['tasks', 'planChanges'] } as const;
const doing = { who: ['citizen', 'staff'], tool: 'myDay', topics: ['tasks'] } as const;

export const tasksApi = {
  listMissed: {
    method: 'GET',
    path: '/missed-tasks',
    summary: 'Repeating tasks missed in the last 30 days, newest first',
    who: ['staff'],
    tool: 'myDay',
    topics: ['tasks', 'away', 'members'],
    input: z.object({ serviceId: id.optional(), seriesId: id.optional(), ...paging }),
    reply: pageOf(taskRow).extend({ people: z.array(person) }),
  },
  get: {
    ...doing,
    method: 'GET',
    path: '/tasks/:id',
    summary: 'One task, for staff with its history',
    topics: ['tasks', 'away', 'members'],
    input: byId,
    reply: taskDetail,
  },
  create: {
    ...planning,
    method: 'POST',
    path: '/tasks',
    summary: 'Plan a task or a series. Each citizen in alsoFor gets one like it, for or about them',
    input: z
      .object({
        id,
        serviceId: id,
        alsoFor: ids(LIMITS.planTargets).default([]),
        ...details,
        repeat: repeat.nullish(),
      })
      .check(endsAfterStart),
    reply: task,
    refusals: ['ALREADY_CREATED'],
  },
  update: {
    ...planning,
    method: 'PUT',
    path: '/tasks/:id',
    summary: 'Edit an open task. For a series, repeat counts with scope "following", where null ends it here',
    input: z.object({ id, version, scope, ...details, repeat: repeat.nullish() }),
    reply: nothing,
    refusals: ['STALE', 'TASK_CLOSED'],
  },
  remove: {
    ...planning,
    method: 'DELETE',
    path: '/tasks/:id',
    summary: 'Delete a task, or it and the rest of its series. Its history stays',
    input: z.object({ id, scope }),
    reply: nothing,
  },
  setStatus: {
    ...doing,
    method: 'PUT',
    path: '/tasks/:id/status',
    summary: 'Tick, skip, cancel or reopen. Sending a status twice changes nothing. Citizens tick and untick',
    input: z
      .object({
        id,
        status: z.enum(TASK_STATUSES),
        skipReason: z.enum(SKIP_REASONS).nullable().default(null),
        /** For a skip it goes in the history, for staff. For a cancellation it is the reason that the citizen sees. */
        note: orNull(note),
      })
      .refine((input) => input.status !== 'skipped' || input.skipReason, {
        path: ['skipReason'],
        error: problem('required'),
      })
      .refine((input) => input.skipReason !== 'other' || input.note, {
        path: ['note'],
        error: problem('required'),
      }),
    reply: task,
    refusals: ['TASK_CLOSED'],
  },
  setStep: {
    ...doing,
    method: 'PUT',
    path: '/tasks/:id/steps/:stepId',
    summary: 'Tick or untick a step. The last one completes the task, and unticking reopens it',
    input: z.object({ id, stepId: id, done: z.boolean() }),
    reply: task,
    refusals: ['TASK_CLOSED'],
  },
  take: {
    ...planning,
    method: 'POST',
    path: '/tasks/take',
    summary: 'Take tasks from the pool. Those that a colleague got first are listed with who has them',
    topics: ['tasks'],
    input: z.object({ ids: ids().min(1) }),
    reply: handOverReply,
  },
  assign: {
    ...planning,
    method: 'POST',
    path: '/tasks/assign',
    summary: 'Hand staff tasks to a colleague, or with null back to the pool',
    topics: ['tasks'],
    input: z.object({ ids: ids().min(1), assigneeUserId: id.nullable() }),
    reply: handOverReply,
  },
} as const satisfies Endpoints;
