import { addDays, api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addHome, titlesOf } from './support/home';
import { getMyDay, listAppointments, TOMORROW } from './support/planQueries';
import { TODAY } from './support/testServer';
import { useServer } from './support/useServer';

const server = await useServer();

describe('creating and editing', () => {
  test('a repeated create request makes one appointment', async () => {
    const home = await addHome(server);
    const id = randomUUID();
    await Promise.all([home.planAppointment({ id }), home.planAppointment({ id })]);
    expect(await listAppointments(home)).toHaveLength(1);
  });

  test.for(['8.30', ' 8:30 ', '830', 'kl. 8.30', '8:30 AM'])(
    'startTime %j is stored as 08:30',
    async (startTime) => {
      const home = await addHome(server);
      expect((await home.planAppointment({ startTime })).startTime).toBe('08:30');
    },
  );

  test.for([
    ['date', { date: '2027-02-30' }],
    ['date', { date: '2072-02-10' }],
    ['startTime', { startTime: '25:00' }],
    ['title', { title: '   ' }],
    ['title', { title: 'x'.repeat(121) }],
    ['repeat.until', { repeat: { freq: 'daily', until: '2027-02-09' } }],
    ['repeat.weekdays', { repeat: { freq: 'weekly', weekdays: [] } }],
  ])('an invalid %s is refused at that field', async ([fieldName, input]) => {
    const home = await addHome(server);
    const { status, body } = await home.staff.attempt(api.appointments.create, home.appointmentInput(input));
    expect([status, Object.keys(body.fields)]).toEqual([422, [fieldName]]);
    expect(await listAppointments(home)).toEqual([]);
  });

  test("another service's citizen is refused at ownerUserId", async () => {
    const [home, otherHome] = [await addHome(server), await addHome(server)];
    const input = home.appointmentInput({ ownerUserId: otherHome.citizen.id });
    const { body } = await home.staff.attempt(api.appointments.create, input);
    expect(Object.keys(body.fields)).toEqual(['ownerUserId']);
  });

  test('the second of two edits from one version gets 409', async () => {
    const home = await addHome(server);
    const { id, version } = await home.planAppointment();
    await home.editAppointment(id, { version, title: 'First edit' });
    const { status, body } = await home.editAppointment(id, { version, title: 'Second edit' });
    expect([status, body.code]).toEqual([409, 'STALE']);
    expect(titlesOf(await listAppointments(home))).toEqual(['First edit']);
  });

  test('each citizen in alsoFor gets a separate appointment', async () => {
    const home = await addHome(server);
    const otherCitizen = await home.service.add('citizen');
    const { id } = await home.planAppointment({ alsoFor: [otherCitizen.id] });
    await home.staff.call(api.appointments.remove, { id });
    expect(titlesOf((await getMyDay(otherCitizen)).timeline)).toEqual(['Dentist']);
  });
});

describe('clashes', () => {
  async function findClashTitles({ staff, service }, input) {
    const defaults = { serviceId: service.id, date: TODAY, startTime: '10:30', endTime: '12:00' };
    return titlesOf((await staff.call(api.appointments.findClashes, { ...defaults, ...input })).items);
  }

  test("a companion's overlapping appointment is a clash", async () => {
    const home = await addHome(server);
    await home.planAppointment({ companionUserId: home.staff.id });
    expect(await findClashTitles(home, { userIds: [home.staff.id] })).toEqual(['Dentist']);
  });

  test('adjacent appointments do not clash', async () => {
    const home = await addHome(server);
    await home.planAppointment();
    expect(await findClashTitles(home, { userIds: [home.citizen.id], startTime: '11:00' })).toEqual([]);
  });

  test('a later occurrence of a new series can clash', async () => {
    const home = await addHome(server);
    await home.planAppointment({ date: addDays(TODAY, 14) });
    expect(await findClashTitles(home, { userIds: [home.citizen.id], repeat: { freq: 'weekly' } })).toEqual([
      'Dentist',
    ]);
  });
});

describe('copying a day', () => {
  async function createPlannedDay() {
    const home = await addHome(server);
    await home.planAppointment({ note: 'Bring your card' });
    await home.planTask({ title: 'Shower', assigneeUserId: home.citizen.id });
    const defaults = {
      serviceId: home.service.id,
      fromUserId: home.citizen.id,
      fromDate: TODAY,
      toUserIds: [home.citizen.id],
      toDates: [TOMORROW],
    };
    const copyDay = (input) => home.staff.call(api.myDay.copy, { id: randomUUID(), ...defaults, ...input });
    return { ...home, copyDay };
  }

  test('copies appointments and own tasks to the target date', async () => {
    const { citizen, copyDay } = await createPlannedDay();
    await copyDay();
    const { timeline, tasks } = await getMyDay(citizen, { date: TOMORROW });
    expect(titlesOf([...timeline, ...tasks])).toEqual(['Dentist', 'Shower']);
  });

  test('a second copy creates no duplicates', async () => {
    const { copyDay } = await createPlannedDay();
    await copyDay();
    expect(await copyDay()).toEqual({ created: 0, alreadyThere: 2 });
  });

  test('notes are not copied to another citizen', async () => {
    const { service, copyDay } = await createPlannedDay();
    const otherCitizen = await service.add('citizen');
    await copyDay({ toUserIds: [otherCitizen.id] });
    expect((await getMyDay(otherCitizen, { date: TOMORROW })).timeline).toMatchObject([
      { title: 'Dentist', note: null },
    ]);
  });

  test('a copied day creates one plan change', async () => {
    const { service, copyDay } = await createPlannedDay();
    const otherCitizen = await service.add('citizen');
    await copyDay({ toUserIds: [otherCitizen.id] });
    expect((await getMyDay(otherCitizen)).changes).toMatchObject([{ reach: 'copiedDay', count: 2 }]);
  });
});
