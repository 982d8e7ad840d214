import { addDays, api, daysBetween, mondayOf, datesFrom, weekdayOf, WEEKDAYS } from '@dagsro/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { datesOf, ruleFrom } from '../src/services/plans/recurrence';
import { addHome, titlesOf } from './support/home';
import { getMyDay, getOverview, listAppointments, TOMORROW } from './support/planQueries';
import { TODAY } from './support/testServer';
import { useServer } from './support/useServer';

const server = await useServer();

const THREE_DAYS = { freq: 'daily', until: addDays(TODAY, 2) };
const THREE_WEEKS = { freq: 'weekly', until: '2027-02-28' };

const listDates = async (home) => (await listAppointments(home)).map(({ date }) => date);

test('weekly rules expand to exactly the selected weekdays of every nth week', () => {
  const ruleArbitrary = fc.record({
    startDate: fc.nat(800).map((dayCount) => addDays(TODAY, dayCount)),
    interval: fc.integer({ min: 1, max: 5 }),
    weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
  });
  const property = fc.property(ruleArbitrary, ({ startDate, interval, weekdays }) => {
    const candidates = datesFrom(startDate, 90);
    const expected = candidates.filter((date) => {
      const weekIndex = daysBetween(mondayOf(startDate), mondayOf(date)) / 7;
      return weekIndex % interval === 0 && weekdays.includes(weekdayOf(date));
    });
    const rule = ruleFrom({ freq: 'weekly', interval, weekdays, until: null }, startDate);
    expect(datesOf(rule, startDate, candidates.at(-1))).toEqual(expected);
  });
  fc.assert(property, { seed: 20270210, numRuns: 60 });
});

test('concurrent reads of a distant date return one occurrence with one id', async () => {
  const home = await addHome(server);
  await home.planAppointment({ repeat: { freq: 'daily' } });
  const days = await Promise.all([1, 2, 3].map(() => getMyDay(home.citizen, { date: '2029-05-01' })));
  const ids = days.flatMap(({ timeline }) => timeline.map(({ id }) => id));
  expect(ids).toEqual([ids[0], ids[0], ids[0]]);
});

test('editing one occurrence leaves the others unchanged', async () => {
  const home = await addHome(server);
  const first = await home.planAppointment({ repeat: THREE_DAYS });
  await home.editAppointment(first.id, { title: 'Doctor' });
  expect(titlesOf(await listAppointments(home))).toEqual(['Doctor', 'Dentist', 'Dentist']);
});

test('a deleted occurrence is not recreated by an edit of its series', async () => {
  const home = await addHome(server);
  await home.planAppointment({ repeat: THREE_DAYS });
  const [first, second, third] = await listAppointments(home);
  await home.staff.call(api.appointments.remove, { id: second.id });
  await home.editAppointment(first.id, { scope: 'following', startTime: '09:00' });
  expect(await listDates(home)).toEqual([first.date, third.date]);
});

test('editing a series does not rewrite past occurrences', async () => {
  const home = await addHome(server);
  const first = await home.planAppointment({ repeat: THREE_DAYS });
  server.clock.set(`${TOMORROW}T07:00Z`);
  await home.editAppointment(first.id, { scope: 'following', title: 'Doctor' });
  expect(titlesOf(await listAppointments(home))).toEqual(['Dentist', 'Doctor', 'Doctor']);
});

test('editing a series does not rewrite a closed task', async () => {
  const home = await addHome(server);
  const first = await home.planTask({ repeat: THREE_DAYS });
  await home.staff.call(api.tasks.setStatus, { id: first.id, status: 'done' });
  await home.editTask(first.id, { scope: 'following', title: 'Order milk' });
  expect(titlesOf((await getOverview(home.staff)).tasks)).toEqual(['Order groceries']);
  expect(titlesOf((await getOverview(home.staff, { date: TOMORROW })).tasks)).toEqual(['Order milk']);
});

test('new weekdays replace the following occurrences', async () => {
  const home = await addHome(server);
  await home.planAppointment({ repeat: THREE_WEEKS });
  const [, second] = await listAppointments(home);
  await home.editAppointment(second.id, { scope: 'following', repeat: { ...THREE_WEEKS, weekdays: ['FR'] } });
  expect(await listDates(home)).toEqual([TODAY, '2027-02-19', '2027-02-26']);
});

test('moving this and following to another date moves a weekly series to that weekday', async () => {
  const home = await addHome(server);
  const first = await home.planAppointment({ repeat: THREE_WEEKS });
  await home.editAppointment(first.id, { scope: 'following', date: TOMORROW, repeat: undefined });
  expect(await listDates(home)).toEqual([TOMORROW, '2027-02-18', '2027-02-25']);
});

test('a later end date extends a series', async () => {
  const home = await addHome(server);
  const first = await home.planAppointment({ repeat: THREE_DAYS });
  await home.editAppointment(first.id, {
    scope: 'following',
    repeat: { freq: 'daily', until: addDays(TODAY, 4) },
  });
  expect(await listDates(home)).toEqual(datesFrom(TODAY, 5));
});

test('removing the rule ends a series at the edited occurrence', async () => {
  const home = await addHome(server);
  await home.planAppointment({ repeat: THREE_DAYS });
  const [, second] = await listAppointments(home);
  await home.editAppointment(second.id, { scope: 'following', repeat: null });
  expect(await listDates(home)).toEqual([TODAY, TOMORROW]);
});

test('adding a rule turns a one-off appointment into a series', async () => {
  const home = await addHome(server);
  const { id } = await home.planAppointment();
  await home.editAppointment(id, { repeat: THREE_DAYS });
  expect(await listDates(home)).toEqual(datesFrom(TODAY, 3));
});

test('editing a distant occurrence and following keeps the occurrences before it', async () => {
  const home = await addHome(server);
  await home.planAppointment({ repeat: { freq: 'monthly', until: '2027-07-10' } });
  const { timeline } = await getMyDay(home.citizen, { date: '2027-06-10' });
  await home.editAppointment(timeline[0].id, { scope: 'following', title: 'Doctor' });
  expect(titlesOf(await listAppointments(home))).toEqual([...Array(4).fill('Dentist'), 'Doctor', 'Doctor']);
});
