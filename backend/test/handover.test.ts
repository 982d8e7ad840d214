import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addHome, titlesOf } from './support/home';
import { TODAY } from './support/testServer';
import { useServer } from './support/useServer';

const server = await useServer();

const getHandover = ({ staff, service }, input) =>
  staff.call(api.handover.get, { serviceId: service.id, ...input });

async function addNote({ staff, service }) {
  const id = randomUUID();
  await staff.call(api.handover.addNote, { id, serviceId: service.id, body: 'Jonas slept badly' });
  return id;
}

test('without a roster the handover covers 24 hours', async () => {
  expect((await getHandover(await addHome(server))).since).toBe('2027-02-09T07:00:00.000Z');
});

test('with a roster the handover starts when the previous shift began', async () => {
  const home = await addHome(server);
  await home.addShift(await home.service.add('staff'), '2027-02-09', '22:00', '07:15');
  await home.addShift(await home.service.add('staff'), TODAY, '06:30', '14:00');
  await home.addShift(home.staff, TODAY, '07:00', '15:00');
  expect((await getHandover(home)).since).toBe('2027-02-09T21:00:00.000Z');
});

test('tasks are grouped as open, overdue, missed and skipped', async () => {
  const home = await addHome(server);
  await home.planTask({ title: 'Daily', date: '2027-02-09', repeat: { freq: 'daily' } });
  await home.planTask({ title: 'Late', dueTime: '07:00' });
  const { id } = await home.planTask({ title: 'Declined' });
  await home.staff.call(api.tasks.setStatus, { id, status: 'skipped', skipReason: 'declined' });
  expect(await getHandover(home)).toMatchObject({
    open: [{ title: 'Daily', date: TODAY }],
    overdue: [{ title: 'Late' }],
    missed: [{ title: 'Daily', date: '2027-02-09' }],
    skipped: [{ task: { title: 'Declined' }, event: { actorName: home.staff.name } }],
  });
});

test('an edited series is listed as one change', async () => {
  const home = await addHome(server);
  const { id } = await home.planTask({ repeat: { freq: 'daily' } });
  await home.editTask(id, { scope: 'following', title: 'Order milk' });
  expect((await getHandover(home)).changed).toMatchObject([{ task: { id }, event: { kind: 'edited' } }]);
});

test("a department's handover includes service-wide tasks but not another department's", async () => {
  const home = await addHome(server);
  const [east, west] = [await home.service.addDepartment('East'), await home.service.addDepartment('West')];
  await home.planTask({ title: 'East task', departmentId: east.id });
  await home.planTask({ title: 'West task', departmentId: west.id });
  await home.planTask({ title: 'Service task' });
  expect(titlesOf((await getHandover(home, { departmentId: east.id })).open)).toEqual([
    'East task',
    'Service task',
  ]);
});

test('a note lists each reader once', async () => {
  const home = await addHome(server);
  const colleague = await home.service.add('staff', { name: 'Ali Karim' });
  const ids = [await addNote(home)];
  await colleague.call(api.handover.markNotesRead, { ids });
  await colleague.call(api.handover.markNotesRead, { ids });
  expect((await getHandover(home)).notes).toMatchObject([{ readers: [{ name: 'Ali Karim' }] }]);
});

test('a three-day-old note is listed only for staff who have not read it', async () => {
  const home = await addHome(server);
  const colleague = await home.service.add('staff');
  await addNote(home);
  server.clock.set('2027-02-13T07:00Z');
  expect((await getHandover(home)).notes).toHaveLength(0);
  expect((await getHandover({ ...home, staff: colleague })).notes).toHaveLength(1);
});

const getUnreadNoteIds = async (staff) =>
  (await staff.call(api.handover.listUnreadNotes)).items.map(({ id }) => id);

test('the unread notes exclude those that the caller has read', async () => {
  const home = await addHome(server);
  const colleague = await home.service.add('staff');
  const unreadNoteId = await addNote(home);
  await colleague.call(api.handover.markNotesRead, { ids: [await addNote(home)] });
  expect(await getUnreadNoteIds(colleague)).toEqual([unreadNoteId]);
});

test("the unread notes exclude the caller's own", async () => {
  const home = await addHome(server);
  await addNote(home);
  expect(await getUnreadNoteIds(home.staff)).toEqual([]);
});

test("the unread notes exclude another service's", async () => {
  await addNote(await addHome(server));
  expect(await getUnreadNoteIds((await addHome(server)).staff)).toEqual([]);
});
