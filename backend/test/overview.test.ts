import { addDays, api } from '@dagsro/contract';
import { describe, expect, test } from 'vitest';
import { addHome, titlesOf } from './support/home';
import { getOverview, TOMORROW } from './support/planQueries';
import { TODAY } from './support/testServer';
import { useServer } from './support/useServer';

const server = await useServer();

const DAILY = { freq: 'daily' };
const listTaskDates = async (staff) => (await getOverview(staff)).tasks.map(({ date }) => date).sort();

test('the overview covers every service where the caller is staff, and no other', async () => {
  const homes = [await addHome(server), await addHome(server), await addHome(server)];
  const { staff } = homes[0];
  await homes[1].service.admit(staff, 'staff');
  await homes[2].service.admit(staff, 'relative', { citizens: [homes[2].citizen] });
  for (const [index, home] of homes.entries()) await home.planTask({ title: `Task ${index}` });
  expect(titlesOf((await getOverview(staff)).tasks).sort()).toEqual(['Task 0', 'Task 1']);
});

test('omitted appointments are available from their own endpoint', async () => {
  const { staff, planAppointment } = await addHome(server);
  await planAppointment();
  const { appointments, people } = await getOverview(staff);
  expect(titlesOf(appointments)).toEqual(['Dentist']);
  expect((await getOverview(staff, { omit: 'appointments' })).appointments).toEqual([]);
  expect(await staff.call(api.overview.listAppointments)).toEqual({ items: appointments, people });
});

describe('overdue and missed', () => {
  test('a one-off task stays listed until it is closed', async () => {
    const { staff, planTask } = await addHome(server);
    await planTask();
    server.clock.set(`${addDays(TODAY, 60)}T07:00Z`);
    expect(await listTaskDates(staff)).toEqual([TODAY]);
  });

  test('an overdue task is listed for the rest of the day on which it is closed', async () => {
    const { staff, planTask } = await addHome(server);
    const { id, date } = await planTask({ date: addDays(TODAY, -3) });
    await staff.call(api.tasks.setStatus, { id, status: 'done' });
    expect(await listTaskDates(staff)).toEqual([date]);
    server.clock.set(`${TOMORROW}T07:00Z`);
    expect(await listTaskDates(staff)).toEqual([]);
  });

  test("a daily task left for four days has 4 missed, also after today's is ticked", async () => {
    const { staff, planTask } = await addHome(server);
    await planTask({ repeat: DAILY });
    server.clock.set(`${addDays(TODAY, 4)}T07:00Z`);
    const overview = await getOverview(staff);
    expect(overview).toMatchObject({ tasks: [{ status: 'open' }], missed: [{ count: 4 }] });

    await staff.call(api.tasks.setStatus, { id: overview.tasks[0].id, status: 'done' });
    expect(await getOverview(staff)).toMatchObject({ tasks: [{ status: 'done' }], missed: [{ count: 4 }] });
  });

  test('an evening occurrence stays overdue until 12 hours after its due time', async () => {
    const { staff, planTask } = await addHome(server);
    await planTask({ dueTime: '22:00', repeat: DAILY });
    server.clock.set(`${TOMORROW}T08:59Z`);
    expect(await listTaskDates(staff)).toEqual([TODAY, TOMORROW]);
    server.clock.set(`${TOMORROW}T09:00Z`);
    expect(await listTaskDates(staff)).toEqual([TOMORROW]);
  });

  test('a weekly occurrence stays overdue until the date of the next one', async () => {
    const { staff, planTask } = await addHome(server);
    await planTask({ repeat: { freq: 'weekly' } });
    server.clock.set('2027-02-16T22:59Z');
    expect(await listTaskDates(staff)).toEqual([TODAY]);
    server.clock.set('2027-02-16T23:00Z');
    expect(await listTaskDates(staff)).toEqual(['2027-02-17']);
  });

  test('a missed occurrence can be closed late', async () => {
    const { staff, planTask } = await addHome(server);
    await planTask({ repeat: DAILY });
    server.clock.set(`${TOMORROW}T07:00Z`);
    const { items } = await staff.call(api.tasks.listMissed);
    await staff.call(api.tasks.setStatus, { id: items[0].id, status: 'done' });
    expect((await getOverview(staff)).missed).toEqual([]);
  });
});

describe('a 22:00–07:00 shift over the October clock change', () => {
  async function createNightShift(currentTime) {
    server.clock.set(currentTime);
    const home = await addHome(server);
    await home.addShift(home.staff, '2027-10-30', '22:00', '07:00');
    await home.planTask({ title: 'Night round', date: '2027-10-31', dueTime: '02:30', repeat: DAILY });
    return home;
  }

  test.for(['2027-10-30T20:30Z', '2027-10-31T00:45Z', '2027-10-31T01:45Z'])(
    'lists its 02:30 task once at %s',
    async (currentTime) => {
      const { staff } = await createNightShift(currentTime);
      expect((await getOverview(staff)).tasks).toMatchObject([{ dueAt: '2027-10-31T00:30:00.000Z' }]);
    },
  );

  test("does not add the next date's tasks for a colleague without that shift", async () => {
    const { service } = await createNightShift('2027-10-30T20:30Z');
    expect(await listTaskDates(await service.add('staff'))).toEqual([]);
  });

  test('still lists a task completed before midnight', async () => {
    const { staff, planTask } = await createNightShift('2027-10-30T21:00Z');
    const { id } = await planTask({ date: '2027-10-30', dueTime: '23:00' });
    await staff.call(api.tasks.setStatus, { id, status: 'done' });
    server.clock.set('2027-10-31T03:00Z');
    expect(await listTaskDates(staff)).toEqual(['2027-10-30', '2027-10-31']);
  });
});
