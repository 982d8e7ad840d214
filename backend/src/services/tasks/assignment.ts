import { isOwnTask, type TaskFields } from '@dagsro/contract';
import { work } from '../../database/work';
import type { Task } from '../../models';
import { invalid } from '../../refusal';
import { notify } from '../notifications';
import { distinctIds, findPeople, isCitizen, requireDepartment, requireMembers } from '../people';
import { announceRows } from '../plans/publish';
import { taskKind } from '../plans/taskKind';
import { recordAssignee } from './history';

/** Checks who and where a task is for. A task that is assigned to a citizen is also about that citizen. */
export async function checkPeople(serviceId: string, fields: TaskFields): Promise<TaskFields> {
  const { assigneeUserId, citizenId, departmentId } = fields;
  await requireMembers(serviceId, ['citizen', 'staff'], { assigneeUserId });
  await requireMembers(serviceId, ['citizen'], { citizenId });
  await requireDepartment(serviceId, departmentId);
  if (!assigneeUserId || !(await isCitizen(serviceId, assigneeUserId))) return fields;
  if (citizenId && citizenId !== assigneeUserId) throw invalid({ assigneeUserId: 'notStaff' });
  return { ...fields, citizenId: assigneeUserId };
}

/** One notification for tasks of one service that a staff member has just been given. */
export async function notifyAssignee([first, ...others]: Pick<
  Task,
  'id' | 'serviceId' | 'title' | 'date' | 'assigneeUserId' | 'citizenId'
>[]): Promise<void> {
  if (!first?.assigneeUserId || isOwnTask(first)) return;
  await notify([first.assigneeUserId], {
    serviceId: first.serviceId,
    kind: 'taskAssigned',
    tool: 'myDay',
    params: {
      title: first.title,
      date: first.date,
      count: others.length + 1,
      byName: work().caller?.displayName ?? '',
    },
    targetId: first.id,
  });
}

/** Gives locked tasks to someone, or back to the pool. Those that are closed, or that `mayMove` keeps, are refused. */
export async function handOver(
  tasks: Task[],
  assigneeUserId: string | null,
  mayMove: (task: Task) => boolean,
) {
  if (tasks.some(isOwnTask)) throw invalid({ ids: 'ownTask' });
  const elsewhere = tasks.filter((task) => task.assigneeUserId !== assigneeUserId);
  const moving = elsewhere.filter((task) => task.status === 'open' && !task.deletedAt && mayMove(task));

  for (const serviceId of distinctIds(moving.map((task) => task.serviceId))) {
    await requireMembers(serviceId, ['staff'], { assigneeUserId });
    const ofService = moving.filter((task) => task.serviceId === serviceId);
    announceRows(taskKind, serviceId, ofService, [assigneeUserId]);
    for (const task of ofService) {
      const ownFields = distinctIds([...task.ownFields, task.seriesId && 'assigneeUserId']);
      await task.update({ assigneeUserId, ownFields, version: task.version + 1 });
      await recordAssignee(task);
    }
    await notifyAssignee(ofService);
  }

  const refused = elsewhere.filter((task) => !moving.includes(task));
  const holders = await findPeople(refused.map((task) => task.assigneeUserId));
  const holderOf = (task: Task) =>
    holders.find(({ id }) => task.status === 'open' && id === task.assigneeUserId);
  return {
    refused: refused.map((task) => ({
      id: task.id,
      title: task.title,
      holderName: holderOf(task)?.displayName ?? null,
    })),
  };
}
