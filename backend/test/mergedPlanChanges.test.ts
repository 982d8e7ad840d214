import { addDays, api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { toInstant } from './support/dayTools';
import { addHome } from './support/home';
import { createSeenAppointment, listChanges } from './support/planChanges';
import { listAppointments, TOMORROW } from './support/planQueries';
import { TODAY } from './support/testServer';
import { useServer } from './support/useServer';

const server = await useServer();

const WEEKLY_FROM_TOMORROW = { date: TOMORROW, repeat: { freq: 'weekly' } };

test.for([
  ['following', 'this'],
  ['this', 'following'],
])('unseen moves with the scopes %s and %s make one change', async ([firstScope, secondScope]) => {
  const home = await createSeenAppointment(server, WEEKLY_FROM_TOMORROW);
  await home.editAppointment(home.id, { scope: firstScope, startTime: '11:00', endTime: '12:00' });
  await home.editAppointment(home.id, { scope: secondScope, startTime: '13:00', endTime: '14:00' });
  expect(await listChanges(home.citizen)).toMatchObject([
    { before: { startsAt: toInstant('10:00', TOMORROW) }, after: { startsAt: toInstant('13:00', TOMORROW) } },
  ]);
});

test('deleting a series replaces the unseen move of one occurrence', async () => {
  const home = await createSeenAppointment(server, { repeat: { freq: 'daily' } });
  const [, second] = await listAppointments(home, TODAY, TOMORROW);
  await home.editAppointment(second.id, { startTime: '10:30' });
  await home.staff.call(api.appointments.remove, { id: home.id, scope: 'following' });
  expect(await listChanges(home.citizen)).toMatchObject([{ kind: 'removed', reach: 'series' }]);
});

test('renaming a series keeps the unseen move of a later occurrence', async () => {
  const home = await createSeenAppointment(server, { repeat: { freq: 'daily' } });
  const [, second] = await listAppointments(home, TODAY, TOMORROW);
  await home.editAppointment(second.id, { startTime: '10:30' });
  await home.editAppointment(home.id, { scope: 'following', title: 'Doctor' });
  expect(await listChanges(home.citizen)).toMatchObject([{ kind: 'moved' }, { kind: 'changed' }]);
});

test('a cancelled occurrence of an unseen series is a separate change', async () => {
  const home = await addHome(server);
  await home.planAppointment({ repeat: { freq: 'daily', until: addDays(TODAY, 2) } });
  const [, second] = await listAppointments(home);
  await home.staff.call(api.appointments.setCancelled, { id: second.id, cancelled: true });
  expect(await listChanges(home.citizen)).toMatchObject([
    { kind: 'added', count: 2 },
    { kind: 'cancelled', itemId: second.id },
  ]);
});

test('a copied item that is deleted before it is seen leaves no change', async () => {
  const home = await createSeenAppointment(server);
  const { service, staff, citizen } = home;
  await staff.call(api.myDay.copy, {
    id: randomUUID(),
    serviceId: service.id,
    fromUserId: citizen.id,
    fromDate: TODAY,
    toUserIds: [citizen.id],
    toDates: [TOMORROW],
  });
  const [copy] = await listAppointments(home, TOMORROW);
  await staff.call(api.appointments.remove, { id: copy.id });
  expect(await listChanges(citizen)).toEqual([]);
});
