// Factories for meals, activities, shifts and bookings. `home` is the result of `addHome`.
import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { instantAt } from '../../src/services/localTime';
import { TODAY } from './testServer';

const buildIds = ({ service }) => ({ id: randomUUID(), serviceId: service.id });

export const buildMealInput = (home, overrides) => ({
  ...buildIds(home),
  name: 'Lasagne',
  date: TODAY,
  servingTime: '18:00',
  ...overrides,
});

export const buildActivityInput = (home, overrides) => ({
  ...buildIds(home),
  title: 'Swimming',
  date: TODAY,
  startTime: '15:00',
  endTime: '16:00',
  ...overrides,
});

export const buildShiftInput = (home, overrides) => ({
  ...buildIds(home),
  staffUserId: home.staff.id,
  date: TODAY,
  startTime: '07:00',
  endTime: '15:00',
  ...overrides,
});

export const buildResourceInput = (home, overrides) => ({
  ...buildIds(home),
  name: 'Laundry',
  slotMinutes: 60,
  openFrom: '08:00',
  openTo: '20:00',
  maxPerUserPerWeek: 2,
  ...overrides,
});

export const createMeal = (home, overrides) =>
  home.staff.call(api.meals.create, buildMealInput(home, overrides));
export const createActivity = (home, overrides) =>
  home.staff.call(api.activities.create, buildActivityInput(home, overrides));
export const createShift = (home, overrides) =>
  home.staff.call(api.shifts.create, buildShiftInput(home, overrides));
export const createResource = (home, overrides) =>
  home.staff.call(api.resources.create, buildResourceInput(home, overrides));

/** The UTC ISO text of a clock time in Copenhagen. */
export const toInstant = (time, date = TODAY) => instantAt(date, time, 'Europe/Copenhagen').toISOString();

export const buildBookingInput = (resource, startsAt) => ({
  id: randomUUID(),
  resourceId: resource.id,
  startsAt,
});

export const bookSlot = (person, resource, time, date = TODAY) =>
  person.call(api.bookings.create, buildBookingInput(resource, toInstant(time, date)));

/** `subjectApi` is `api.meals` or `api.activities`. */
export const signUp = (person, subjectApi, { id }) =>
  person.call(subjectApi.setSignup, { id, signedUp: true });

export async function listNotificationKinds(person) {
  const { items } = await person.call(api.notifications.list);
  return items.map(({ kind }) => kind);
}

/** Counts responses by refusal code. A success counts as `OK`. */
export function countResultCodes(responses) {
  const counts = {};
  for (const { body } of responses) {
    const code = body.code ?? 'OK';
    counts[code] = (counts[code] ?? 0) + 1;
  }
  return counts;
}

export const addCitizens = ({ service }, count) =>
  Promise.all(Array.from({ length: count }, () => service.add('citizen')));
