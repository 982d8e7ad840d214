import { addDays, api } from '@dagsro/contract';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { endOfDay, startOfDay } from '../src/services/localTime';
import { addHome } from './support/home';
import { getMyDay, listAppointments } from './support/planQueries';
import { useServer } from './support/useServer';

const server = await useServer();

const toUtcMinute = (instant) => new Date(instant).toISOString().slice(0, 16);

const SERIES_CASES = [
  {
    name: '08:00 stays 08:00 over the spring clock change',
    input: { date: '2027-03-27', startTime: '08:00', repeat: { freq: 'daily', until: '2027-03-29' } },
    expected: ['2027-03-27T07:00', '2027-03-28T06:00', '2027-03-29T06:00'],
  },
  {
    name: 'Monday 00:30 is Sunday in UTC on both sides of the autumn clock change',
    timeZone: 'Europe/Oslo',
    input: {
      date: '2027-10-25',
      startTime: '00:30',
      repeat: { freq: 'weekly', weekdays: ['MO'], until: '2027-11-08' },
    },
    expected: ['2027-10-24T22:30', '2027-10-31T23:30', '2027-11-07T23:30'],
  },
  {
    name: 'a nonexistent 02:30 becomes 03:30',
    input: { date: '2027-03-27', startTime: '02:30', repeat: { freq: 'daily', until: '2027-03-29' } },
    expected: ['2027-03-27T01:30', '2027-03-28T01:30', '2027-03-29T00:30'],
  },
  {
    name: 'an ambiguous 02:30 occurs once, at the earlier instant',
    input: { date: '2027-10-30', startTime: '02:30', repeat: { freq: 'daily', until: '2027-11-01' } },
    expected: ['2027-10-30T00:30', '2027-10-31T00:30', '2027-11-01T01:30'],
  },
  {
    name: 'monthly on the 31st uses the last day of a shorter month',
    input: { date: '2027-01-31', startTime: '09:00', repeat: { freq: 'monthly', until: '2027-04-30' } },
    expected: ['2027-01-31T08:00', '2027-02-28T08:00', '2027-03-31T07:00', '2027-04-30T07:00'],
  },
  {
    name: 'every second week keeps its interval across week 53',
    input: {
      date: '2026-12-11',
      startTime: '15:00',
      repeat: { freq: 'weekly', interval: 2, until: '2027-01-22' },
    },
    expected: ['2026-12-11T14:00', '2026-12-25T14:00', '2027-01-08T14:00', '2027-01-22T14:00'],
  },
];

async function listStartTimes(home, from) {
  const appointments = await listAppointments(home, from);
  return appointments.filter(({ cancelled }) => !cancelled).map(({ startsAt }) => toUtcMinute(startsAt));
}

/** Six Tuesdays at 10:00 from 9 March. The fourth is cancelled and the fifth is moved to Wednesday 14:00. */
async function createSeriesWithExceptions() {
  const home = await addHome(server);
  await home.planAppointment({ date: '2027-03-09', repeat: { freq: 'weekly', until: '2027-04-13' } });
  const ids = (await listAppointments(home)).map(({ id }) => id);
  await home.staff.call(api.appointments.setCancelled, { id: ids[3], cancelled: true });
  await home.editAppointment(ids[4], { date: '2027-04-07', startTime: '14:00', endTime: '15:00' });
  return { home, ids };
}

describe.for([
  ['UTC', 0],
  ['Europe/Copenhagen', -60],
  ['America/Nuuk', 120],
])('with the server process in %s', ([processTimeZone, winterOffsetMinutes]) => {
  beforeAll(() => {
    vi.stubEnv('TZ', processTimeZone);
    expect(new Date('2027-02-10').getTimezoneOffset()).toBe(winterOffsetMinutes);
  });
  afterAll(() => void vi.unstubAllEnvs());

  test.for(SERIES_CASES)('$name', async ({ timeZone = 'Europe/Copenhagen', input, expected }) => {
    const home = await addHome(server, { timeZone });
    await home.planAppointment({ ...input, endTime: '16:00' });
    expect(await listStartTimes(home, input.date)).toEqual(expected);
  });

  test('a new time for the whole series keeps its exceptions', async () => {
    const { home, ids } = await createSeriesWithExceptions();
    await home.editAppointment(ids[0], { scope: 'following', startTime: '10:30' });
    expect(await listStartTimes(home)).toEqual([
      '2027-03-09T09:30',
      '2027-03-16T09:30',
      '2027-03-23T09:30',
      '2027-04-07T12:00',
      '2027-04-13T08:30',
    ]);
  });

  test('editing this and following keeps earlier occurrences, exceptions and the end date', async () => {
    const { home, ids } = await createSeriesWithExceptions();
    await home.editAppointment(ids[2], { scope: 'following', startTime: '11:00', endTime: '12:00' });
    expect(await listStartTimes(home)).toEqual([
      '2027-03-09T09:00',
      '2027-03-16T09:00',
      '2027-03-23T10:00',
      '2027-04-07T12:00',
      '2027-04-13T09:00',
    ]);
  });

  test('deleting this and following also deletes a moved occurrence', async () => {
    const { home, ids } = await createSeriesWithExceptions();
    await home.staff.call(api.appointments.remove, { id: ids[2], scope: 'following' });
    expect((await listAppointments(home)).map(({ id }) => id)).toEqual(ids.slice(0, 2));
  });

  test.for([
    ['Europe/Copenhagen', '2027-03-28', '2027-03-27T23:00', '2027-03-28T22:00'],
    ['Europe/Copenhagen', '2027-10-31', '2027-10-30T22:00', '2027-10-31T23:00'],
    ['America/Nuuk', '2027-03-27', '2027-03-27T02:00', '2027-03-28T01:00'],
  ])('in %s, %s lasts from %s to %s UTC', ([timeZone, date, start, end]) => {
    expect([startOfDay(date, timeZone), endOfDay(date, timeZone)].map(toUtcMinute)).toEqual([start, end]);
  });

  test.for([
    ['Europe/Copenhagen', '2027-06-14T22:30Z', '2027-06-15'],
    ['Europe/Copenhagen', '2027-06-15T21:59Z', '2027-06-15'],
    ['Europe/Copenhagen', '2027-06-15T22:00Z', '2027-06-16'],
    ['America/Nuuk', '2028-01-01T01:30Z', '2027-12-31'],
    ['America/Nuuk', '2028-01-01T02:00Z', '2028-01-01'],
  ])('in %s at %s, My day defaults to %s', async ([timeZone, currentTime, expectedDate]) => {
    server.clock.set(currentTime);
    const { citizen } = await addHome(server, { timeZone });
    expect((await getMyDay(citizen)).date).toBe(expectedDate);
  });

  test.for([
    ['2027-10-30', '23:00', '07:00', ['2027-10-30T21:00', '2027-10-31T06:00']],
    ['2027-02-05', '20:00', '00:00', ['2027-02-05T19:00', '2027-02-05T23:00']],
    ['2027-03-28', '02:30', '03:15', ['2027-03-28T01:30', '2027-03-28T02:15']],
  ])('%s %s–%s spans %s UTC', async ([date, startTime, endTime, expected]) => {
    const home = await addHome(server);
    const { startsAt, endsAt } = await home.planAppointment({ date, startTime, endTime });
    expect([startsAt, endsAt].map(toUtcMinute)).toEqual(expected);
  });

  test.for([
    ['2027-10-30', '23:00', '07:00', 1],
    ['2027-02-05', '20:00', '00:00', 0],
  ])('%s %s–%s adds %i item to the next day', async ([date, startTime, endTime, nextDayCount]) => {
    const home = await addHome(server);
    await home.planAppointment({ date, startTime, endTime });
    expect((await getMyDay(home.citizen, { date })).timeline).toHaveLength(1);
    expect((await getMyDay(home.citizen, { date: addDays(date, 1) })).timeline).toHaveLength(nextDayCount);
  });
});
