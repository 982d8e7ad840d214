import { isOwnTask, taskState, type SkipReason, type TaskStatus } from '@dagsro/contract';
import type { Place } from '../../caller';
import { now, work } from '../../database/work';
import { TaskEvent, type Task } from '../../models';
import { found, Refusal } from '../../refusal';
import { endOfDay, todayIn } from '../localTime';
import { findMembers } from '../people';
import { recordAssignee, recordEvent } from './history';

interface Outcome {
  status: TaskStatus;
  skipReason?: SkipReason | null;
  note?: string | null;
}

// The database counts the steps, so each update reads the row back.
const READ_BACK = { returning: true };

/** Leaving releases only open tasks, so a closed task can still be assigned to a former staff member. */
async function unassignFormerStaff(task: Task): Promise<void> {
  const { serviceId, assigneeUserId } = task;
  if (!assigneeUserId || isOwnTask(task)) return;
  if ((await findMembers({ serviceId, userId: assigneeUserId, role: 'staff' })).length > 0) return;
  await task.update({ assigneeUserId: null, version: task.version + 1 });
  await recordAssignee(task);
}

async function reopen(task: Task): Promise<void> {
  // A routine that its last step completed goes back to that step.
  const last = task.steps.every(({ done }) => done) ? task.steps.at(-1) : undefined;
  const steps = task.steps.map((step) => (step === last ? { ...step, done: false } : step));
  const unclosed = {
    doneAt: null,
    doneBy: null,
    doneByName: null,
    skipReason: null,
    cancelReason: null,
    listedUntil: null,
  };
  await task.update({ status: 'open', steps, ...unclosed }, READ_BACK);
  await recordEvent(task, 'reopened');
  await unassignFormerStaff(task);
}

async function close(
  { timeZone }: Place,
  task: Task,
  { status, skipReason, note }: Outcome & { status: Exclude<TaskStatus, 'open'> },
) {
  const { caller } = work();
  const today = todayIn(timeZone);
  const wasCarriedOver = task.date < today && taskState(task, now().getTime(), today) === 'overdue';
  const reason = status === 'skipped' ? skipReason : null;
  await task.update(
    {
      status,
      doneAt: now(),
      doneBy: caller?.userId,
      doneByName: caller?.displayName,
      skipReason: reason,
      cancelReason: status === 'cancelled' ? note : null,
      listedUntil: wasCarriedOver ? endOfDay(today, timeZone) : null,
    },
    READ_BACK,
  );
  await recordEvent(task, status, { skipReason: reason, note });
}

/** Whether `task`, which already has `status`, also has this `skipReason` and `note`, as after a retry. */
async function isReasonRecorded(
  task: Task,
  status: 'skipped' | 'cancelled',
  { skipReason, note }: Omit<Outcome, 'status'>,
): Promise<boolean> {
  if (status === 'skipped' && skipReason !== task.skipReason) return false;
  if (!note) return true;
  const closingEvent = await TaskEvent.findOne({
    where: { taskId: task.id, kind: status },
    order: [['sequence', 'DESC']],
  });
  return closingEvent?.detail.note === note;
}

/**
 * Sets the status of a locked task. Repeating its current status changes nothing, and is refused if that
 * would discard a different reason or note.
 */
export async function setOutcome(place: Place, task: Task, { status, ...reason }: Outcome): Promise<void> {
  if (status === task.status) {
    if (status === 'open' || status === 'done') return;
    if (await isReasonRecorded(task, status, reason)) return;
  }
  if (status === 'open') return reopen(task);
  if (task.status !== 'open') throw new Refusal('TASK_CLOSED');
  await close(place, task, { status, ...reason });
}

/** The last step completes the task, and undoing any step reopens it. */
export async function setStepDone(place: Place, task: Task, stepId: string, done: boolean): Promise<void> {
  const step = found(task.steps.find(({ id }) => id === stepId));
  if (task.status === 'skipped' || task.status === 'cancelled') throw new Refusal('TASK_CLOSED');
  if (step.done !== done) {
    await task.update(
      { steps: task.steps.map((each) => (each === step ? { ...each, done } : each)) },
      READ_BACK,
    );
    await recordEvent(task, done ? 'stepDone' : 'stepUndone', { stepTitle: step.title });
  }
  if (!done) await setOutcome(place, task, { status: 'open' });
  else if (task.steps.every((each) => each.done)) await setOutcome(place, task, { status: 'done' });
}
