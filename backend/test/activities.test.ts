import { addDays, api } from '@dagsro/contract';
import { expect, test } from 'vitest';
import {
  addCitizens,
  buildActivityInput,
  countResultCodes,
  createActivity,
  listNotificationKinds,
  signUp,
  toInstant,
} from './support/dayTools';
import { addHome, titlesOf } from './support/home';
import { TODAY } from './support/testServer';
import { useServer } from './support/useServer';

const server = await useServer();

const attemptSignup = (person, { id }, userId) =>
  person.attempt(api.activities.setSignup, { id, userId, signedUp: true });

test('the list holds running and future activities, by start', async () => {
  const home = await addHome(server);
  await createActivity(home, { title: 'Next month', date: addDays(TODAY, 30) });
  await createActivity(home, { title: 'This afternoon' });
  await createActivity(home, { title: 'Ended', startTime: '07:00', endTime: '08:00' });
  await createActivity(home, {
    title: 'Overnight',
    date: addDays(TODAY, -1),
    startTime: '22:00',
    endTime: '09:00',
  });
  const { items } = await home.citizen.call(api.activities.list, { serviceId: home.service.id });
  expect(titlesOf(items)).toEqual(['Overnight', 'This afternoon', 'Next month']);
});

test('of 20 simultaneous sign-ups for 2 spots, 2 succeed and 18 get FULL', async () => {
  const home = await addHome(server);
  const activity = await createActivity(home, { capacity: 2 });
  const citizens = await addCitizens(home, 20);
  const responses = await Promise.all(citizens.map((citizen) => attemptSignup(citizen, activity)));
  expect(countResultCodes(responses)).toEqual({ OK: 2, FULL: 18 });
  expect((await home.staff.call(api.activities.listSignups, { id: activity.id })).items).toHaveLength(2);
});

test('the capacity also applies when staff sign a citizen up', async () => {
  const home = await addHome(server);
  const activity = await signUp(home.staff, api.activities, await createActivity(home, { capacity: 1 }));
  expect((await attemptSignup(home.staff, activity, home.citizen.id)).body.code).toBe('FULL');
});

test('a retried sign-up for the last spot succeeds', async () => {
  const home = await addHome(server);
  const activity = await signUp(home.citizen, api.activities, await createActivity(home, { capacity: 1 }));
  expect((await attemptSignup(home.citizen, activity)).body).toMatchObject({ signedUp: true, freeSpots: 0 });
});

test('lowering the capacity removes nobody', async () => {
  const home = await addHome(server);
  const { id, version } = await createActivity(home, { capacity: 5 });
  for (const citizen of await addCitizens(home, 3)) await signUp(citizen, api.activities, { id });
  const activity = await home.staff.call(
    api.activities.update,
    buildActivityInput(home, { id, version, capacity: 1 }),
  );
  expect(activity).toMatchObject({ capacity: 1, signupCount: 3, freeSpots: 0 });
});

test('a blank capacity means unlimited', async () => {
  const activity = await createActivity(await addHome(server), { capacity: ' ' });
  expect(activity).toMatchObject({ capacity: null, freeSpots: null });
});

test('a negative capacity is refused', async () => {
  const home = await addHome(server);
  const response = await home.staff.attempt(
    api.activities.create,
    buildActivityInput(home, { capacity: -1 }),
  );
  expect(response).toMatchObject({ status: 422, body: { message: 'capacity: Use 0 or more' } });
});

test.for([0, 30])('deleting an activity %i days ahead notifies each participant once', async (daysAhead) => {
  const home = await addHome(server);
  const participants = [home.citizen, await home.service.add('staff')];
  const { id } = await createActivity(home, { date: addDays(TODAY, daysAhead) });
  for (const participant of participants) await signUp(participant, api.activities, { id });
  await home.staff.call(api.activities.remove, { id });
  for (const participant of participants)
    expect(await listNotificationKinds(participant)).toEqual(['activityDeleted']);
});

test('deleting an activity that has ended notifies nobody', async () => {
  const home = await addHome(server);
  const { id } = await signUp(home.citizen, api.activities, await createActivity(home));
  server.clock.set(toInstant('17:00'));
  await home.staff.call(api.activities.remove, { id });
  expect(await listNotificationKinds(home.citizen)).toEqual([]);
});

test("the SQL count function returns 0 to another service's staff", async () => {
  const home = await addHome(server);
  const { id } = await signUp(home.citizen, api.activities, await createActivity(home));
  const { staff: otherStaff } = await addHome(server);
  const rows = await server.queryAs(otherStaff, 'SELECT app.count_activity_signups($id) AS count', { id });
  expect(rows).toEqual([{ count: 0 }]);
});
