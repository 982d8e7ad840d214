import { addDays, api, mondayOf } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { getSampleId, serviceIds } from './people';
import type { SeedContext } from './seedContext';
import { ONE_OFF_TASKS, ROUTINES, type SampleTask } from './staffRoutines';

/** The routines start at the first of these offsets from today. */
const PAST_DAY_OFFSETS = [-2, -1, 0] as const;
const PLANNING_DAY_OFFSET = -3;
const UNTIMED_CLOSING_TIME = '14:00';
const WORKSHOP_UNITS: SampleTask['unit'][] = ['workshop', 'kitchen', 'garden'];

function buildTaskInput(task: SampleTask, date: string) {
  const { title, picture, dueTime, important, instructions, unit, citizen, assignee, steps = [] } = task;
  return {
    id: randomUUID(),
    serviceId: WORKSHOP_UNITS.includes(unit) ? serviceIds.workshop : serviceIds.home,
    departmentId: unit in serviceIds ? null : getSampleId(unit),
    citizenId: citizen && getSampleId(citizen),
    assigneeUserId: assignee && getSampleId(assignee),
    steps: steps.map((stepTitle) => ({ id: randomUUID(), title: stepTitle })),
    title,
    picture,
    date,
    dueTime,
    important,
    instructions,
  };
}

async function closePastRoutines(
  { people, today, setPastTime }: SeedContext,
  dayOffset: number,
): Promise<void> {
  const date = addDays(today, dayOffset);
  const { tasks } = await people.hanne.call(api.overview.get, { date });
  for (const { title, dueTime = UNTIMED_CLOSING_TIME, closedBy, openOffsets = [], skipReason } of ROUTINES) {
    const task = tasks.find((row) => row.title === title && row.date === date && row.status === 'open');
    if (!task || openOffsets.includes(dayOffset) || !setPastTime(date, dueTime)) continue;
    const outcome =
      skipReason && dayOffset >= -1
        ? ({ status: 'skipped', skipReason } as const)
        : ({ status: 'done' } as const);
    await people[closedBy].call(api.tasks.setStatus, { id: task.id, ...outcome });
  }
}

export async function seedStaffTasks(context: SeedContext): Promise<void> {
  const { people, today, runOnce, setPastTime } = context;
  const setPlanningTime = () => setPastTime(addDays(today, PLANNING_DAY_OFFSET), '10:00');

  await runOnce('staff routines', async () => {
    setPlanningTime();
    for (const routine of ROUTINES) {
      const input = buildTaskInput(routine, addDays(today, PAST_DAY_OFFSETS[0]));
      await people.hanne.call(api.tasks.create, { ...input, repeat: { freq: 'daily' } });
    }
  });

  // Weekly, because open one-off tasks carry over and daily copies would accumulate.
  await runOnce(`staff one-off tasks ${mondayOf(today)}`, async () => {
    setPlanningTime();
    for (const task of ONE_OFF_TASKS)
      await people.hanne.call(api.tasks.create, buildTaskInput(task, addDays(today, task.dayOffset)));
    await people.ali.call(api.away.create, {
      id: randomUUID(),
      serviceId: serviceIds.home,
      citizenId: people.bo.id,
      from: addDays(today, -1),
      to: addDays(today, 2),
    });
  });

  for (const dayOffset of PAST_DAY_OFFSETS) {
    const stepName = `staff outcomes ${addDays(today, dayOffset)} ${dayOffset === 0 ? 'partial' : 'complete'}`;
    await runOnce(stepName, () => closePastRoutines(context, dayOffset));
  }
}
