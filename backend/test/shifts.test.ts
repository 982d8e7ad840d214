import { addDays, api } from '@dagsro/contract';
import { expect, test } from 'vitest';
import { buildShiftInput, createShift, toInstant } from './support/dayTools';
import { addHome } from './support/home';
import { getMyDay } from './support/planQueries';
import { TODAY } from './support/testServer';
import { useServer } from './support/useServer';

const server = await useServer();

async function listShifts({ service, citizen }) {
  const { items } = await citizen.call(api.shifts.list, { serviceId: service.id });
  return items;
}

test("a citizen sees a shift's times and the staff member's name and job title", async () => {
  const home = await addHome(server);
  const nurse = await home.service.add('staff', { name: 'Sofie Berg', jobTitle: 'Nurse' });
  await createShift(home, { staffUserId: nurse.id });
  expect(await listShifts(home)).toMatchObject([
    {
      startsAt: toInstant('07:00'),
      endsAt: toInstant('15:00'),
      staff: { displayName: 'Sofie Berg', jobTitle: 'Nurse', photoPath: null },
    },
  ]);
});

test.for([
  { startTime: '23:00', endTime: '07:00', expectedCount: 1 },
  { startTime: '20:00', endTime: '00:00', expectedCount: 0 },
])(
  "yesterday's shift from $startTime to $endTime is listed $expectedCount times today",
  async ({ expectedCount, ...times }) => {
    const home = await addHome(server);
    await createShift(home, { date: addDays(TODAY, -1), ...times });
    expect(await listShifts(home)).toHaveLength(expectedCount);
  },
);

test('a night shift lasts nine hours when daylight saving time ends', async () => {
  const shift = await createShift(await addHome(server), {
    date: '2027-10-30',
    startTime: '23:00',
    endTime: '07:00',
  });
  expect(shift).toMatchObject({ startsAt: '2027-10-30T21:00:00.000Z', endsAt: '2027-10-31T06:00:00.000Z' });
});

test('an edited shift appears on My day', async () => {
  const home = await addHome(server);
  const { id, version } = await createShift(home);
  await home.staff.call(api.shifts.update, buildShiftInput(home, { id, version, endTime: '12:00' }));
  expect((await getMyDay(home.citizen)).shifts).toMatchObject([
    { staffUserId: home.staff.id, endsAt: toInstant('12:00') },
  ]);
});

test('an edit from an outdated version is refused', async () => {
  const home = await addHome(server);
  const { id, version } = await createShift(home);
  const input = buildShiftInput(home, { id, version });
  await home.staff.call(api.shifts.update, input);
  expect((await home.staff.attempt(api.shifts.update, input)).body.code).toBe('STALE');
});

test('a deleted shift is not listed', async () => {
  const home = await addHome(server);
  const { id } = await createShift(home);
  await home.staff.call(api.shifts.remove, { id });
  expect(await listShifts(home)).toEqual([]);
});

test('a shift for a citizen is refused', async () => {
  const home = await addHome(server);
  const { body } = await home.staff.attempt(
    api.shifts.create,
    buildShiftInput(home, { staffUserId: home.citizen.id }),
  );
  expect(body.fields).toEqual({ staffUserId: 'notStaff' });
});

test("a shift in another service's department is refused", async () => {
  const home = await addHome(server);
  const department = await (await server.addService()).addDepartment('Garden team');
  const { body } = await home.staff.attempt(
    api.shifts.create,
    buildShiftInput(home, { departmentId: department.id }),
  );
  expect(body.fields).toEqual({ departmentId: 'noSuchDepartment' });
});
