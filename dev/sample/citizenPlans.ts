import { addDays, api, clockTimeIn, datesFrom, daysBetween, MINUTE_MS, type Task } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { APPOINTMENT_SERIES, TASK_SERIES, type SampleSeries } from './citizenSeries';
import { getSampleId, SAMPLE_ZONE, serviceIds, type PersonKey } from './people';
import type { SeedContext } from './seedContext';

const PAST_DAY_COUNT = 6;
/** Items planned this many days ahead are outside the told week, so creating them adds no notice. */
const PLANNING_LEAD_DAYS = 8;
const PLANNERS = { home: 'mette', workshop: 'karen' } as const;

const MOVED_APPOINTMENTS = [
  { title: 'Dentist', picture: 'dentist', place: 'The clinic' },
  { title: 'Haircut', picture: 'haircut', place: 'The salon' },
  { title: 'Optician', picture: 'glasses', place: 'High Street' },
] as const;
const CANCELLED_APPOINTMENTS = [
  { title: 'Swimming', picture: 'swimming', reason: 'The pool is closed' },
  { title: 'Bowling', picture: 'bowling', reason: 'The bus is being repaired' },
  { title: 'Bike ride', picture: 'cycling', reason: 'It is too windy' },
] as const;

function buildSeriesInput({ service, weekdays, title, picture }: SampleSeries, date: string) {
  const repeat = { freq: 'weekly' as const, weekdays: [...weekdays] };
  return { id: randomUUID(), serviceId: serviceIds[service], title, picture, date, repeat };
}

async function seedSeries({ people, today, setPastTime }: SeedContext): Promise<void> {
  const firstDate = addDays(today, -PAST_DAY_COUNT);
  setPastTime(addDays(firstDate, -PLANNING_LEAD_DAYS), '10:00');
  for (const series of APPOINTMENT_SERIES) {
    const { times, companion, place, note, staffNote } = series;
    const [startTime, endTime] = times;
    const details = {
      startTime,
      endTime,
      place,
      note,
      staffNote,
      companionUserId: companion && getSampleId(companion),
    };
    for (const citizen of series.citizens) {
      await people[PLANNERS[series.service]].call(api.appointments.create, {
        ...buildSeriesInput(series, firstDate),
        ...details,
        ownerUserId: getSampleId(citizen),
      });
    }
  }
  for (const series of TASK_SERIES) {
    for (const citizen of series.citizens) {
      await people[PLANNERS[series.service]].call(api.tasks.create, {
        ...buildSeriesInput(series, firstDate),
        assigneeUserId: getSampleId(citizen),
        dueTime: series.dueTime,
        instructions: series.instructions,
        steps: series.steps?.map(([title, picture]) => ({ id: randomUUID(), title, picture })),
      });
    }
  }
}

async function seedPreferences({ people: { mette, lone, aase } }: SeedContext): Promise<void> {
  await mette.call(api.preferences.update, { userId: lone.id, dayLayout: 'oneAtATime', openOnMyDay: true });
  await mette.call(api.preferences.update, { userId: aase.id, textSize: 'large' });
}

const getTickTime = ({ dueAt }: Task) =>
  dueAt ? clockTimeIn(Date.parse(dueAt) + 25 * MINUTE_MS, SAMPLE_ZONE) : '16:40';

/** Ticks the sample series' tasks on `date` whose time has passed. Today's untimed tasks stay open. */
async function seedTicks({ people, today, setPastTime }: SeedContext, date: string): Promise<void> {
  const sampleTitles = new Set(TASK_SERIES.map(({ title }) => title));
  const citizens = [...new Set<PersonKey>(TASK_SERIES.flatMap((series) => series.citizens))];
  const skippedCitizen = date < today ? pickByDate(citizens, date) : undefined;
  for (const citizen of citizens.filter((key) => key !== skippedCitizen)) {
    const { tasks } = await people[citizen].call(api.myDay.day, { date });
    for (const task of tasks) {
      const isSampleTask = task.date === date && task.status === 'open' && sampleTitles.has(task.title);
      if (isSampleTask && (task.dueAt || date < today) && setPastTime(date, getTickTime(task)))
        await people[citizen].call(api.tasks.setStatus, { id: task.id, status: 'done' });
    }
  }
}

function pickByDate<Item>(items: readonly Item[], date: string): Item {
  return items[daysBetween('1970-01-01', date) % items.length] as Item;
}

/** Gives Jonas a moved and a cancelled appointment today. He has seen them added, but not changed. */
async function seedUnseenChanges({
  people: { mette, jonas },
  today,
  setPastTime,
}: SeedContext): Promise<void> {
  const sharedFields = { serviceId: serviceIds.home, ownerUserId: jonas.id, date: today };
  const { reason, ...cancelledFields } = pickByDate(CANCELLED_APPOINTMENTS, today);
  const movedInput = {
    ...sharedFields,
    ...pickByDate(MOVED_APPOINTMENTS, today),
    id: randomUUID(),
    companionUserId: mette.id,
    staffNote: 'Bring his headphones for the waiting room.',
  };
  const cancelledInput = { ...sharedFields, ...cancelledFields, id: randomUUID() };

  setPastTime(addDays(today, -4), '10:15');
  const { version } = await mette.call(api.appointments.create, {
    ...movedInput,
    startTime: '14:30',
    endTime: '15:15',
  });
  await mette.call(api.appointments.create, { ...cancelledInput, startTime: '15:30', endTime: '16:30' });
  const { changes } = await jonas.call(api.myDay.day, { date: today });
  const additions = changes.filter(({ itemId }) => itemId === movedInput.id || itemId === cancelledInput.id);
  await jonas.call(api.planChanges.markSeen, { ids: additions.map(({ id }) => id) });

  setPastTime(addDays(today, -1), '14:40');
  await mette.call(api.appointments.update, { ...movedInput, version, startTime: '13:30', endTime: '14:15' });
  await mette.call(api.appointments.setCancelled, { id: cancelledInput.id, cancelled: true, reason });
}

export async function seedCitizenPlans(context: SeedContext): Promise<void> {
  const { runOnce, today } = context;
  await runOnce('citizen series', () => seedSeries(context));
  await runOnce('citizen preferences', () => seedPreferences(context));
  for (const date of datesFrom(addDays(today, -PAST_DAY_COUNT), PAST_DAY_COUNT))
    await runOnce(`citizen ticks ${date}`, () => seedTicks(context, date));
  await runOnce(`citizen ticks so far ${today}`, () => seedTicks(context, today));
  await runOnce(`unseen changes ${today}`, () => seedUnseenChanges(context));
}
