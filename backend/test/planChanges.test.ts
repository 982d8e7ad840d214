import { addDays, api } from '@dagsro/contract';
import { expect, test } from 'vitest';
import { addHome } from './support/home';
import { createSeenAppointment, listChanges, markAllSeen } from './support/planChanges';
import { getMyDay, getOverview } from './support/planQueries';
import { TODAY } from './support/testServer';
import { useServer } from './support/useServer';

const server = await useServer();

test.for([
  [7, 1],
  [8, 0],
])('an appointment added %i days ahead creates %i plan change', async ([dayCount, expectedCount]) => {
  const home = await addHome(server);
  await home.planAppointment({ date: addDays(TODAY, dayCount) });
  expect(await listChanges(home.citizen)).toHaveLength(expectedCount);
});

test('a new series creates one plan change and one notification', async () => {
  const home = await addHome(server);
  await home.planAppointment({ repeat: { freq: 'daily' } });
  expect(await listChanges(home.citizen)).toMatchObject([{ kind: 'added', reach: 'series', count: 8 }]);
  expect((await home.citizen.call(api.notifications.list)).items).toMatchObject([{ kind: 'planChanged' }]);
});

test('several unseen moves merge into one change from the original time', async () => {
  const { id, citizen, editAppointment } = await createSeenAppointment(server);
  await editAppointment(id, { startTime: '12:00', endTime: '13:00' });
  await editAppointment(id, { startTime: '14:00', endTime: '15:00' });
  expect(await listChanges(citizen)).toMatchObject([
    {
      kind: 'moved',
      before: { startsAt: `${TODAY}T09:00:00.000Z` },
      after: { startsAt: `${TODAY}T13:00:00.000Z` },
    },
  ]);
});

test('a move that is reverted before it is seen leaves no change or unread notification', async () => {
  const { id, citizen, editAppointment } = await createSeenAppointment(server);
  await editAppointment(id, { startTime: '09:00' });
  await editAppointment(id, { startTime: '10:00' });
  expect(await listChanges(citizen)).toEqual([]);
  expect((await citizen.call(api.notifications.list)).unread).toBe(0);
});

test('a move out of the coming week is a change', async () => {
  const { id, citizen, editAppointment } = await createSeenAppointment(server);
  await editAppointment(id, { date: addDays(TODAY, 30) });
  expect(await listChanges(citizen)).toMatchObject([{ kind: 'moved' }]);
});

test('a cancelled appointment stays on the timeline with its reason', async () => {
  const { id, citizen, staff } = await createSeenAppointment(server);
  await staff.call(api.appointments.setCancelled, { id, cancelled: true, reason: 'The dentist is ill' });
  expect(await getMyDay(citizen)).toMatchObject({
    timeline: [{ cancelled: true, cancelReason: 'The dentist is ill' }],
    changes: [{ kind: 'cancelled' }],
  });
});

test('a deletion is a change that names the deleted item', async () => {
  const { id, citizen, staff } = await createSeenAppointment(server);
  await staff.call(api.appointments.remove, { id });
  expect(await getMyDay(citizen)).toMatchObject({
    timeline: [],
    changes: [{ kind: 'removed', before: { title: 'Dentist' } }],
  });
});

test('a new companion is a change', async () => {
  const { id, citizen, staff, editAppointment } = await createSeenAppointment(server);
  await editAppointment(id, { companionUserId: staff.id });
  expect(await listChanges(citizen)).toMatchObject([
    { kind: 'companion', after: { companion: { displayName: staff.name } } },
  ]);
});

test('editing only the staff note is not a change', async () => {
  const { id, citizen, editAppointment } = await createSeenAppointment(server);
  await editAppointment(id, { staffNote: 'Book a taxi' });
  expect(await listChanges(citizen)).toEqual([]);
});

test('acknowledging a superseded change leaves its replacement unseen', async () => {
  const { id, citizen, editAppointment } = await createSeenAppointment(server);
  await editAppointment(id, { startTime: '09:00' });
  const [displayedChange] = await listChanges(citizen);
  await editAppointment(id, { startTime: '09:30' });
  await citizen.call(api.planChanges.markSeen, { ids: [displayedChange.id] });
  expect(await listChanges(citizen)).toHaveLength(1);
});

test('a staff task about a citizen is not a change to their day', async () => {
  const home = await addHome(server);
  await home.planTask({ citizenId: home.citizen.id });
  expect(await getMyDay(home.citizen)).toMatchObject({ tasks: [], changes: [] });
});

test('staff see an unseen change until they mark it as told in person', async () => {
  const { citizen, staff, planAppointment } = await addHome(server);
  await planAppointment();
  expect((await getOverview(staff)).unseen).toEqual([{ citizenId: citizen.id, count: 1 }]);
  await markAllSeen(staff, citizen);
  expect((await getOverview(staff)).unseen).toEqual([]);
});
