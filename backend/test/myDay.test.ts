import { api, datesFrom } from '@dagsro/contract';
import { expect, test } from 'vitest';
import { addHome, stepsCalled, titlesOf } from './support/home';
import { getMyDay, getOverview } from './support/planQueries';
import { TODAY } from './support/testServer';
import { useServer } from './support/useServer';

const server = await useServer();

/** A citizen of both a home and a day service, with an appointment made by the home. */
async function createSharedCitizen(dayServiceOptions) {
  const home = await addHome(server);
  const dayService = await addHome(server, dayServiceOptions);
  await dayService.service.admit(home.citizen, 'citizen');
  const appointment = await home.planAppointment({
    title: 'Psychiatrist',
    place: 'Clinic',
    companionUserId: home.staff.id,
  });
  return { home, dayService, appointment, userId: home.citizen.id };
}

test('the hand-written SQL returns exactly the fields of the reply schemas', async () => {
  const home = await addHome(server);
  await home.service.addDepartment('Ground floor');
  await home.planAppointment({ companionUserId: home.staff.id });
  await home.planTask({
    date: '2027-02-07',
    dueTime: '09:00',
    assigneeUserId: home.citizen.id,
    steps: stepsCalled('Wash'),
    repeat: { freq: 'daily' },
  });
  await home.addShift(home.staff, TODAY, '07:00', '15:00');
  const day = await getMyDay(home.citizen);
  const overview = await getOverview(home.staff);
  expect(api.myDay.day.reply.parse(day)).toEqual(day);
  expect(api.overview.get.reply.parse(overview)).toEqual(overview);
});

test("a citizen's services merge into one timeline in start order", async () => {
  const { home, dayService, userId } = await createSharedCitizen();
  await dayService.planAppointment({ ownerUserId: userId, title: 'Baking', startTime: '09:00' });
  expect(titlesOf((await getMyDay(home.citizen)).timeline)).toEqual(['Baking', 'Psychiatrist']);
});

test("a day service sees the home's appointment as a busy span", async () => {
  const { dayService, appointment, userId } = await createSharedCitizen();
  const { timeline, busy } = await getMyDay(dayService.staff, { userId });
  expect({ timeline, busy }).toEqual({
    timeline: [],
    busy: [{ startsAt: appointment.startsAt, endsAt: appointment.endsAt }],
  });
});

test("no reply to a day service contains details of the home's appointment", async () => {
  const { home, dayService, appointment, userId } = await createSharedCitizen();
  const { staff, service } = dayService;
  const replies = await Promise.all([
    staff.call(api.myDay.week, { from: TODAY, userId }),
    staff.call(api.overview.get),
    staff.call(api.planChanges.listUnseen),
    staff.call(api.handover.get, { serviceId: service.id }),
    staff.call(api.appointments.list, { ownerUserId: userId, from: TODAY, to: TODAY }),
    staff.call(api.appointments.findClashes, { ...dayService.appointmentInput(), userIds: [userId] }),
    staff.attempt(api.appointments.get, { id: appointment.id }),
  ]);
  const secrets = ['Psychiatrist', 'Clinic', appointment.id, home.service.id, home.staff.id];
  expect(JSON.stringify(replies)).not.toMatch(new RegExp(secrets.join('|')));
});

test('a service in another municipality gets no busy spans', async () => {
  const { dayService, userId } = await createSharedCitizen({ municipality: 'Sydby' });
  expect((await getMyDay(dayService.staff, { userId })).busy).toEqual([]);
});

test('no reply to a citizen contains a staff note', async () => {
  const { staff, citizen, planAppointment, planTask } = await addHome(server);
  const appointment = await planAppointment({ staffNote: 'Staff only', repeat: { freq: 'daily' } });
  const task = await planTask({ assigneeUserId: citizen.id });
  await staff.call(api.tasks.setStatus, {
    id: task.id,
    status: 'skipped',
    skipReason: 'other',
    note: 'Staff only',
  });
  const replies = await Promise.all([
    citizen.call(api.myDay.week, { from: TODAY }),
    citizen.call(api.appointments.get, { id: appointment.id }),
    citizen.call(api.appointments.list, { ownerUserId: citizen.id, from: TODAY, to: TODAY }),
    citizen.call(api.tasks.get, { id: task.id }),
    citizen.call(api.notifications.list),
  ]);
  expect(JSON.stringify(replies)).not.toContain('Staff only');
});

test("an appointment is on its companion's timeline", async () => {
  const { staff, citizen, planAppointment } = await addHome(server);
  await planAppointment({ companionUserId: staff.id });
  expect((await getMyDay(staff)).timeline).toMatchObject([{ title: 'Dentist', ownerUserId: citizen.id }]);
});

test("a citizen gets the shifts of their department and the whole service, but not another department's", async () => {
  const { service, staff, addShift } = await addHome(server);
  const [ownDepartment, otherDepartment] = [
    await service.addDepartment('East'),
    await service.addDepartment('West'),
  ];
  const citizen = await service.add('citizen', { departmentIds: [ownDepartment.id] });
  await addShift(staff, TODAY, '06:00', '10:00', ownDepartment.id);
  await addShift(staff, TODAY, '10:00', '14:00', otherDepartment.id);
  await addShift(staff, TODAY, '14:00', '18:00');
  expect((await getMyDay(citizen)).shifts.map(({ departmentId }) => departmentId)).toEqual([
    ownDepartment.id,
    null,
  ]);
});

test('a week holds seven consecutive days', async () => {
  const { citizen } = await addHome(server);
  const { days } = await citizen.call(api.myDay.week, { from: TODAY });
  expect(days.map(({ date }) => date)).toEqual(datesFrom(TODAY, 7));
});
