import { addDays, api, datesFrom, weekdayOf } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { instantAt } from '../../backend/src/services/localTime';
import { ACTIVITIES, MENUS, RESOURCES, SHIFTS } from './dayToolsData';
import { getSampleId, SAMPLE_ZONE, serviceIds, type SampleService } from './people';
import type { SeedContext } from './seedContext';

/** From yesterday, whose night shift covers this morning, through the six days after today. */
const SEEDED_DAY_COUNT = 8;

const buildIds = (service: SampleService) => ({ id: randomUUID(), serviceId: serviceIds[service] });
const getResourceId = (name: string) => getSampleId(`resource ${name}`);

async function seedMeals({ people }: SeedContext, date: string): Promise<void> {
  for (const { service, participants, dishes, ...times } of MENUS) {
    const dish = dishes[weekdayOf(date)];
    if (!dish) continue;
    const [name, picture, description, allergens] = dish;
    const input = { ...buildIds(service), ...times, date, name, picture, description, allergens };
    const { id } = await people.hanne.call(api.meals.create, input);
    for (const key of participants) await people[key].call(api.meals.setSignup, { id, signedUp: true });
  }
}

async function seedActivities({ people }: SeedContext, date: string): Promise<void> {
  for (const { service, weekdays, participants, ...fields } of ACTIVITIES) {
    if (!weekdays.includes(weekdayOf(date))) continue;
    const { id } = await people.hanne.call(api.activities.create, { ...buildIds(service), ...fields, date });
    for (const key of participants) await people[key].call(api.activities.setSignup, { id, signedUp: true });
  }
}

async function seedShifts({ people }: SeedContext, date: string): Promise<void> {
  for (const { service, staff, times, department, weekdays } of SHIFTS) {
    if (weekdays && !weekdays.includes(weekdayOf(date))) continue;
    const [startTime, endTime] = times;
    await people.hanne.call(api.shifts.create, {
      ...buildIds(service),
      staffUserId: people[staff].id,
      departmentId: department && getSampleId(department),
      date,
      startTime,
      endTime,
    });
  }
}

async function seedResources({ people }: SeedContext): Promise<void> {
  for (const { service, bookings, ...fields } of RESOURCES) {
    const input = { ...fields, id: getResourceId(fields.name), serviceId: serviceIds[service] };
    await people.hanne.call(api.resources.create, input);
  }
}

async function seedBookings({ people }: SeedContext, date: string): Promise<void> {
  for (const { name, bookings } of RESOURCES) {
    const booking = bookings[weekdayOf(date)];
    if (!booking) continue;
    const [holder, startTime] = booking;
    await people[holder].call(api.bookings.create, {
      id: randomUUID(),
      resourceId: getResourceId(name),
      startsAt: instantAt(date, startTime, SAMPLE_ZONE).toISOString(),
    });
  }
}

const DAILY_SEEDERS = {
  meals: seedMeals,
  activities: seedActivities,
  shifts: seedShifts,
  bookings: seedBookings,
};

export async function seedDayTools(context: SeedContext): Promise<void> {
  const { today, runOnce, setPastTime } = context;
  await runOnce('resources', () => seedResources(context));
  for (const date of datesFrom(addDays(today, -1), SEEDED_DAY_COUNT)) {
    for (const [name, seedDate] of Object.entries(DAILY_SEEDERS)) {
      await runOnce(`${name} ${date}`, () => {
        // Sign-ups and bookings are refused after their deadline or start.
        setPastTime(addDays(today, -2), '10:00');
        return seedDate(context, date);
      });
    }
  }
}
