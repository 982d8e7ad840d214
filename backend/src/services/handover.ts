import { isOwnTask, taskState, type TaskEventKind } from '@dagsro/contract';
import { Op } from 'sequelize';
import type { Standing } from '../caller';
import { now } from '../database/work';
import { MemberDepartment, PlanChange, Task, TaskEvent } from '../models';
import { findNotes } from './handoverNotes';
import { todayIn } from './localTime';
import { distinctIds, findPeople } from './people';
import { findChangeover } from './changeover';

const CHANGES: TaskEventKind[] = ['created', 'edited', 'assigned', 'givenBack', 'cancelled', 'deleted'];

/** A department's rows and the whole service's, or with no department all of them. */
function within(serviceId: string, departmentId: string | null) {
  return {
    serviceId,
    ...(departmentId && { departmentId: { [Op.or]: { [Op.is]: null, [Op.eq]: departmentId } } }),
  };
}
type Within = ReturnType<typeof within>;

/** What is left to do today and for the rest of the present shift, and what has been missed since. */
async function findUnfinished(where: Within, today: string, since: Date, until: Date) {
  const due = { [Op.or]: [{ date: { [Op.lte]: today } }, { dueAt: { [Op.lte]: until } }] };
  const tasks = await Task.findAll({
    where: { ...where, ...due, status: 'open', carriedUntil: { [Op.gt]: since } },
    order: ['date', 'dueAt', 'title'],
    raw: true,
  });
  const inState = (state: string) =>
    tasks.filter((task) => taskState(task, now().getTime(), today) === state);
  // A citizen's own task is news for the next shift only once it is late.
  return {
    open: inState('open').filter((task) => !isOwnTask(task)),
    overdue: inState('overdue'),
    missed: inState('missed'),
  };
}

async function findHappenings(where: Within, since: Date) {
  const events = await TaskEvent.findAll({
    where: { serviceId: where.serviceId, createdAt: { [Op.gte]: since }, kind: [...CHANGES, 'skipped'] },
    order: [['sequence', 'DESC']],
  });
  const rows = await Task.findAll({
    where: { ...where, id: distinctIds(events.map(({ taskId }) => taskId)) },
    raw: true,
  });
  const tasks = new Map(rows.map((task) => [task.id as string, task]));
  const happenings = events.flatMap((event) => {
    const task = tasks.get(event.taskId);
    return task ? { task, event } : [];
  });
  const firstOfEach = (list: typeof happenings, keyOf: (task: Task) => string) => {
    const seen = new Set<string>();
    return list.filter(({ task }) => !seen.has(keyOf(task)) && seen.add(keyOf(task)));
  };

  const skips = happenings.filter(({ task, event }) => event.kind === 'skipped' && task.status === 'skipped');
  // An edit of a series touches every occurrence at once, and the earliest speaks for them.
  const changes = happenings
    .filter(({ event }) => event.kind !== 'skipped')
    .sort((a, b) => +b.event.createdAt - +a.event.createdAt || a.task.date.localeCompare(b.task.date));
  return {
    skipped: firstOfEach(skips, (task) => task.id),
    changed: firstOfEach(changes, (task) => task.seriesId ?? task.id),
  };
}

async function findPlanChanges(serviceId: string, departmentId: string | null, since: Date) {
  const changes = await PlanChange.findAll({
    where: { serviceId, createdAt: { [Op.gte]: since }, itemType: { [Op.ne]: 'task' } },
    attributes: { exclude: ['items'] },
    order: [['sequence', 'DESC']],
    raw: true,
  });
  if (!departmentId) return changes;
  const placed = await MemberDepartment.findAll({
    where: { serviceId, userId: changes.map(({ citizenId }) => citizenId) },
  });
  return changes.filter(({ citizenId }) => {
    const theirs = placed.filter(({ userId }) => userId === citizenId);
    return theirs.length === 0 || theirs.some((each) => each.departmentId === departmentId);
  });
}

export async function readHandover(standing: Standing, departmentId: string | null) {
  const where = within(standing.serviceId, departmentId);
  const { since, until } = await findChangeover(standing, where);
  const unfinished = await findUnfinished(where, todayIn(standing.timeZone), since, until);
  const happenings = await findHappenings(where, since);
  const planChanges = await findPlanChanges(standing.serviceId, departmentId, since);
  const tasks = [
    ...Object.values(unfinished).flat(),
    ...Object.values(happenings)
      .flat()
      .map(({ task }) => task),
  ];
  const notes = await findNotes(where, since);
  const people = await findPeople([
    ...notes.map(({ authorId }) => authorId),
    ...tasks.flatMap((task) => [task.assigneeUserId, task.citizenId]),
    ...planChanges.map(({ citizenId }) => citizenId),
  ]);
  return { since, ...unfinished, ...happenings, planChanges, notes, people };
}
