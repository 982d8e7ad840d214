import { api, clockTimeIn, HOUR_MS } from '@dagsro/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildBookingInput, buildResourceInput, createResource, toInstant } from './support/dayTools';
import { addHome } from './support/home';
import { useServer } from './support/useServer';

const server = await useServer();

async function listSlots({ timeZone = 'Europe/Copenhagen', date, ...slotRules }) {
  const home = await addHome(server, { timeZone });
  const { id } = await createResource(home, slotRules);
  const { items } = await home.citizen.call(api.resources.listSlots, { id, date });
  return items;
}

function buildHourlySlots(firstStart, slotCount) {
  const getInstant = (index) => new Date(Date.parse(firstStart) + index * HOUR_MS).toISOString();
  return Array.from({ length: slotCount }, (_, index) => ({
    startsAt: getInstant(index),
    endsAt: getInstant(index + 1),
  }));
}

test.for([
  { date: '2027-03-28', openFrom: '08:00', openTo: '12:00', firstStart: '2027-03-28T06:00Z', slotCount: 4 },
  { date: '2027-03-28', openFrom: '00:00', openTo: '00:00', firstStart: '2027-03-27T23:00Z', slotCount: 23 },
  { date: '2027-10-31', openFrom: '00:00', openTo: '00:00', firstStart: '2027-10-30T22:00Z', slotCount: 25 },
])(
  '$openFrom to $openTo on $date has $slotCount hourly slots',
  async ({ firstStart, slotCount, ...options }) => {
    expect(await listSlots(options)).toMatchObject(buildHourlySlots(firstStart, slotCount));
  },
);

test('two slots start at 02:00 when daylight saving time ends', async () => {
  const slots = await listSlots({ date: '2027-10-31', openFrom: '01:00', openTo: '04:00' });
  const startTimes = slots.map(({ startsAt }) => clockTimeIn(startsAt, 'Europe/Copenhagen'));
  expect(startTimes).toEqual(['01:00', '02:00', '02:00', '03:00']);
});

test('opening hours that pass midnight list each slot on the date it starts', async () => {
  const date = '2027-02-11';
  const slots = await listSlots({ date, openFrom: '22:00', openTo: '02:00' });
  const expectedStarts = ['00:00', '01:00', '22:00', '23:00'].map((time) => toInstant(time, date));
  expect(slots.map(({ startsAt }) => startsAt)).toEqual(expectedStarts);
});

test('a partial slot before closing is dropped', async () => {
  const slots = await listSlots({
    timeZone: 'Atlantic/Faroe',
    date: '2027-06-15',
    openTo: '13:00',
    slotMinutes: 90,
  });
  expect(slots).toMatchObject([
    { startsAt: '2027-06-15T07:00:00.000Z', endsAt: '2027-06-15T08:30:00.000Z' },
    { startsAt: '2027-06-15T08:30:00.000Z', endsAt: '2027-06-15T10:00:00.000Z' },
    { startsAt: '2027-06-15T10:00:00.000Z', endsAt: '2027-06-15T11:30:00.000Z' },
  ]);
});

test('the last listed slot can be booked, for any opening hours around a clock change', async () => {
  const home = await addHome(server);
  const clockTime = fc.integer({ min: 0, max: 23 }).map((hour) => `${hour}:30`);
  const slotRules = fc.record({
    openFrom: clockTime,
    openTo: clockTime,
    slotMinutes: fc.integer({ min: 10, max: 60 }),
  });
  const dates = fc.constantFrom('2027-03-27', '2027-03-28', '2027-10-30', '2027-10-31');
  const property = fc.asyncProperty(slotRules, dates, async (rules, date) => {
    const resource = await createResource(home, rules);
    const { items } = await home.citizen.call(api.resources.listSlots, { id: resource.id, date });
    fc.pre(items.length > 0);
    const { startsAt, endsAt } = items.at(-1);
    const booking = await home.citizen.call(api.bookings.create, buildBookingInput(resource, startsAt));
    expect(booking).toMatchObject({ startsAt, endsAt });
  });
  const openAllDayFromMissingHour = [{ openFrom: '2:30', openTo: '2:30', slotMinutes: 25 }, '2027-03-28'];
  await fc.assert(property, { seed: 1, numRuns: 30, examples: [openAllDayFromMissingHour] });
});

test.for([
  ['06:00', 'slotInPast'],
  ['10:15', 'noSuchSlot'],
  ['20:00', 'outsideOpeningHours'],
])('a booking at %s is refused as %s', async ([time, expectedProblem]) => {
  const home = await addHome(server);
  const resource = await createResource(home, { openFrom: '06:00' });
  const response = await home.citizen.attempt(
    api.bookings.create,
    buildBookingInput(resource, toInstant(time)),
  );
  expect(response).toMatchObject({ status: 422, body: { fields: { startsAt: expectedProblem } } });
});

test.for([
  [{ slotMinutes: 0 }, { slotMinutes: 'tooSmall:10' }],
  [{ slotMinutes: 90, openTo: '09:00' }, { slotMinutes: 'slotTooLong' }],
  [{ maxPerUserPerWeek: 0 }, { maxPerUserPerWeek: 'tooSmall:1' }],
  [{ openFrom: '99:00' }, { openFrom: 'noSuchTime' }],
])('a resource with %j is refused', async ([overrides, expectedFields]) => {
  const home = await addHome(server);
  const { body } = await home.staff.attempt(api.resources.create, buildResourceInput(home, overrides));
  expect(body.fields).toEqual(expectedFields);
});
