import { DAY_MS, isOwnTask, MISSED_DAYS, type api, type TaskFields } from '@dagsro/contract';
import { pageByOffset } from '../database/rows';
import { now } from '../database/work';
import { Series, Task, TaskEvent } from '../models';
import { invalid, Refusal } from '../refusal';
import type { Access, Controller } from '../routes/controller';
import { createFromInput } from '../services/createFromInput';
import { idsOf } from '../services/days/scope';
import { departmentOf, findPeople, requireMembers } from '../services/people';
import { createPlan } from '../services/plans/create';
import { editPlan, lockPlanned, removePlan } from '../services/plans/edit';
import { openPlans } from '../services/plans/fill';
import { announceRows, publishing } from '../services/plans/publish';
import { taskKind } from '../services/plans/taskKind';
import { checkPeople, handOver, notifyAssignee } from '../services/tasks/assignment';
import { recordEvent } from '../services/tasks/history';
import { missedSince } from '../services/tasks/missed';
import { setOutcome, setStepDone } from '../services/tasks/outcomes';

async function lockTask(access: Access, id: string) {
  const [task, standing] = await access.lock(Task, id);
  if (task.deletedAt) throw new Refusal('NOT_FOUND');
  return [task, standing] as const;
}

async function lockTasks(access: Access, ids: string[]): Promise<Task[]> {
  const tasks = await Task.findAll({ where: { id: ids }, order: ['id'], lock: true });
  if (tasks.length < ids.length) throw new Refusal('NOT_FOUND');
  for (const { serviceId } of tasks) access.to(serviceId);
  return tasks;
}

/** The same task for or about another citizen, under that citizen's department. */
async function likewiseFor(serviceId: string, citizenId: string, fields: TaskFields): Promise<TaskFields> {
  const departmentId = fields.departmentId && (await departmentOf(serviceId, citizenId, fields.departmentId));
  return {
    ...fields,
    citizenId,
    departmentId,
    assigneeUserId: isOwnTask(fields) ? citizenId : fields.assigneeUserId,
  };
}

export const tasks: Controller<typeof api.tasks> = {
  async listMissed({ serviceId, seriesId, ...paging }, access) {
    const where = {
      serviceId: serviceId ?? idsOf(access.standings),
      ...(seriesId && { seriesId }),
      ...missedSince(new Date(now().getTime() - MISSED_DAYS * DAY_MS)),
    };
    const page = await pageByOffset(paging, (range) =>
      Task.findAll({ where, order: [['date', 'DESC'], 'dueAt', 'id'], raw: true, ...range }),
    );
    return {
      ...page,
      people: await findPeople(page.items.flatMap((task) => [task.assigneeUserId, task.citizenId])),
    };
  },

  async get({ id }, access) {
    const [task, { role }] = await access.load(Task, id);
    const detail = { ...task.get(), people: await findPeople([task.assigneeUserId, task.citizenId]) };
    if (role !== 'staff') return detail;
    return {
      ...detail,
      repeat: task.seriesId ? await Series.findByPk(task.seriesId) : null,
      history: await TaskEvent.findAll({ where: { taskId: id }, order: ['sequence'] }),
    };
  },

  create(input, access) {
    const { id, serviceId, alsoFor, repeat, ...given } = input;
    const place = access.to(serviceId);
    return createFromInput(Task, input, async () => {
      // Locked before the checks, so that nobody leaves between a check and the insert.
      await openPlans(serviceId);
      const fields = await checkPeople(serviceId, given);
      await requireMembers(serviceId, ['citizen'], { alsoFor });
      const first = await createPlan(taskKind, place, { id, fields, repeat });
      const created = [first];
      for (const citizenId of alsoFor.filter((userId) => userId !== fields.citizenId)) {
        created.push(
          await createPlan(taskKind, place, {
            fields: await likewiseFor(serviceId, citizenId, fields),
            repeat,
          }),
        );
      }
      await recordEvent(created, 'created');
      await notifyAssignee(created);
      return first;
    });
  },

  async update({ id, version, scope, repeat, ...given }, access) {
    const [, place] = await access.load(Task, id);
    const task = await lockPlanned(taskKind, place, id);
    if (task.status !== 'open' && !(task.seriesId && scope === 'following')) throw new Refusal('TASK_CLOSED');
    const fields = await checkPeople(place.serviceId, given);
    const changesHands = fields.assigneeUserId !== task.assigneeUserId;
    // What staff wrote for each other must not become a citizen's to read, nor one citizen's ticks another's.
    if (changesHands && isOwnTask(task)) throw invalid({ assigneeUserId: 'ownTask' });
    if (changesHands && isOwnTask(fields)) throw invalid({ assigneeUserId: 'notStaff' });
    await editPlan(taskKind, place, task, { version, scope, repeat, fields });
    if (changesHands) await notifyAssignee([{ id, serviceId: place.serviceId, ...fields }]);
  },

  async remove({ id, scope }, access) {
    const [, place] = await access.load(Task, id);
    await removePlan(taskKind, place, await lockPlanned(taskKind, place, id), scope);
  },

  async setStatus({ id, ...outcome }, access) {
    const [task, standing] = await lockTask(access, id);
    const statuses = [task.status, outcome.status];
    const onlyTicks = statuses.every((status) => status === 'open' || status === 'done');
    if (!onlyTicks && standing.role !== 'staff')
      throw new Refusal(outcome.status === 'done' ? 'TASK_CLOSED' : 'FORBIDDEN');

    if (statuses.includes('cancelled')) {
      await publishing(taskKind, standing, { id }, () => setOutcome(standing, task, outcome));
    } else {
      await setOutcome(standing, task, outcome);
      announceRows(taskKind, task.serviceId, [task]);
    }
    return task;
  },

  async setStep({ id, stepId, done }, access) {
    const [task, standing] = await lockTask(access, id);
    await setStepDone(standing, task, stepId, done);
    announceRows(taskKind, task.serviceId, [task]);
    return task;
  },

  async take({ ids }, access) {
    return handOver(
      await lockTasks(access, ids),
      access.caller.userId,
      (task) => task.assigneeUserId === null,
    );
  },

  async assign({ ids, assigneeUserId }, access) {
    return handOver(await lockTasks(access, ids), assigneeUserId, () => true);
  },
};
