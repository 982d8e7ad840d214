import type { TaskEventDetail, TaskEventKind } from '@dagsro/contract';
import { work } from '../../database/work';
import { TaskEvent, type Task } from '../../models';
import { findPeople } from '../people';

export async function recordEvent(
  tasks: Task | Task[],
  kind: TaskEventKind,
  detail: TaskEventDetail = {},
): Promise<void> {
  const { caller } = work();
  const actor = { actorId: caller?.userId, actorName: caller?.displayName };
  const events = [tasks]
    .flat()
    .map(({ id, serviceId }) => ({ taskId: id, serviceId, kind, detail, ...actor }));
  // A citizen adds to the history but cannot read it back.
  await TaskEvent.bulkCreate(events, { returning: false });
}

/** Records who holds the task now. */
export async function recordAssignee(task: Task): Promise<void> {
  if (!task.assigneeUserId) return recordEvent(task, 'givenBack');
  if (task.assigneeUserId === work().caller?.userId) return recordEvent(task, 'taken');
  const [assignee] = await findPeople([task.assigneeUserId]);
  return recordEvent(task, 'assigned', { assigneeName: assignee?.displayName });
}
