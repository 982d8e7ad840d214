import { addDays, api } from '@dagsro/contract';
import { describe, expect, test } from 'vitest';
import { Membership } from '../src/models';
import { addMembership } from '../src/services/memberships/addMembership';
import {
  addHomeWithAdmin,
  enqueueExpiredMemberships,
  getMember,
  listServiceIds,
  removeMember,
  updateMember,
} from './support/administration';
import { createGroup } from './support/community';
import {
  bookSlot,
  createActivity,
  createMeal,
  createResource,
  createShift,
  signUp,
  toInstant,
} from './support/dayTools';
import { titlesOf } from './support/home';
import { listen } from './support/listen';
import { getMyDay, getOverview, TOMORROW } from './support/planQueries';
import { NOW, TODAY } from './support/testServer';
import { useServer } from './support/useServer';

const server = await useServer();

const MIDNIGHT = toInstant('00:00', TOMORROW);
/** Occurrences this far ahead are generated on demand, from the template of their series. */
const DISTANT_DATE = addDays(TODAY, 100);
const DAILY = { freq: 'daily' };

async function expireMembership(home, member) {
  await updateMember(home, member, { endDate: TODAY });
  server.clock.set(MIDNIGHT);
}

async function leaveByEndDate(home, member) {
  await expireMembership(home, member);
  await enqueueExpiredMemberships(server);
  const where = { serviceId: home.service.id, userId: member.id, isOffboarded: true };
  await expect.poll(() => server.system(() => Membership.count({ where })), { timeout: 15_000 }).toBe(1);
}

describe.for([
  ['by hand', removeMember],
  ['by end date', leaveByEndDate],
])('leaving %s', ([, leaveService]) => {
  test('ends access for an existing token', async () => {
    const home = await addHomeWithAdmin(server);
    await leaveService(home, home.staff);
    expect((await home.staff.attempt(api.overview.get)).status).toBe(403);
  });

  test('tells an open socket that access has changed', async () => {
    const home = await addHomeWithAdmin(server);
    const relative = await home.service.add('relative', { citizens: [home.citizen] });
    const socket = await listen(server, relative);
    await leaveService(home, home.citizen);
    await expect.poll(socket.topics).toContain('access');
  });

  test.for([TOMORROW, DISTANT_DATE])("returns a staff member's task on %s to the pool", async (date) => {
    const home = await addHomeWithAdmin(server);
    await home.planTask({ date: TOMORROW, assigneeUserId: home.staff.id, repeat: DAILY });
    await leaveService(home, home.staff);
    expect((await getOverview(home.admin, { date })).tasks).toMatchObject([{ date, assigneeUserId: null }]);
  });

  test('tells a citizen once that their companion no longer goes along', async () => {
    const home = await addHomeWithAdmin(server);
    await home.planAppointment({ date: TOMORROW, companionUserId: home.staff.id, repeat: DAILY });
    const ids = (await getMyDay(home.citizen)).changes.map(({ id }) => id);
    await home.citizen.call(api.planChanges.markSeen, { ids });
    await leaveService(home, home.staff);
    expect(await getMyDay(home.citizen, { date: TOMORROW })).toMatchObject({
      timeline: [{ companionUserId: null }],
      changes: [{ kind: 'companion', before: { companion: { displayName: 'Mette Holm' } } }],
    });
  });

  test.for([TOMORROW, DISTANT_DATE])("stops a citizen's series before %s", async (date) => {
    const home = await addHomeWithAdmin(server);
    await home.planAppointment({ repeat: DAILY });
    await home.planTask({ citizenId: home.citizen.id, repeat: DAILY });
    await leaveService(home, home.citizen);
    expect(await getOverview(home.admin, { date })).toMatchObject({ tasks: [], appointments: [] });
  });
});

describe('a staff member who has left', () => {
  test("gets none of the service's events on an open socket", async () => {
    const home = await addHomeWithAdmin(server);
    const otherHome = await addHomeWithAdmin(server);
    await otherHome.service.admit(home.staff, 'staff');
    const socket = await listen(server, home.staff);
    await removeMember(home, home.staff);
    await home.admin.call(api.tasks.create, home.taskInput());
    // Events arrive in order, so this one proves that the first service's event was not sent.
    await otherHome.planTask();
    const listEventServiceIds = () => socket.heard('changed').map(({ serviceId }) => serviceId);
    await expect.poll(listEventServiceIds).toContain(otherHome.service.id);
    expect(listEventServiceIds()).not.toContain(home.service.id);
  });

  test('loses future shifts, and the running one ends now', async () => {
    const home = await addHomeWithAdmin(server);
    await createShift(home, { startTime: '07:00', endTime: '12:00' });
    await createShift(home, { startTime: '18:00', endTime: '22:00' });
    await removeMember(home, home.staff);
    expect((await getOverview(home.admin)).shifts).toMatchObject([{ endsAt: NOW }]);
  });

  test("is still named in a task's history", async () => {
    const home = await addHomeWithAdmin(server);
    const { id } = await home.planTask({ assigneeUserId: home.staff.id });
    await home.staff.call(api.tasks.setStatus, { id, status: 'done' });
    await removeMember(home, home.staff);
    const { doneByName, history } = await home.admin.call(api.tasks.get, { id });
    expect(doneByName).toBe('Mette Holm');
    expect(history).toContainEqual(expect.objectContaining({ kind: 'done', actorName: 'Mette Holm' }));
  });

  test('loses a closed task to the pool when it is reopened', async () => {
    const home = await addHomeWithAdmin(server);
    const { id } = await home.planTask({ assigneeUserId: home.staff.id });
    await home.staff.call(api.tasks.setStatus, { id, status: 'done' });
    await removeMember(home, home.staff);
    expect((await home.admin.call(api.tasks.setStatus, { id, status: 'open' })).assigneeUserId).toBeNull();
  });

  test('is in no community group', async () => {
    const home = await addHomeWithAdmin(server);
    const id = await createGroup(home, [home.staff, home.citizen]);
    await removeMember(home, home.staff);
    const { rows } = await server.runtime.libraryPool.query(
      'SELECT user_id FROM group_members WHERE group_id = $1',
      [id],
    );
    expect(rows).toEqual([{ user_id: home.citizen.id }]);
  });

  test('keeps tasks and shifts in another service', async () => {
    const home = await addHomeWithAdmin(server);
    const otherHome = await addHomeWithAdmin(server);
    await otherHome.service.admit(home.staff, 'staff');
    await otherHome.planTask({ assigneeUserId: home.staff.id });
    await createShift(otherHome, { staffUserId: home.staff.id, endTime: '15:00' });
    await removeMember(home, home.staff);
    expect(await getOverview(home.staff)).toMatchObject({
      tasks: [{ assigneeUserId: home.staff.id }],
      shifts: [{ staffUserId: home.staff.id, endsAt: toInstant('15:00') }],
    });
  });
});

describe('a citizen who has left', () => {
  test('frees their booked slot', async () => {
    const home = await addHomeWithAdmin(server);
    const resource = await createResource(home);
    await bookSlot(home.citizen, resource, '10:00');
    await removeMember(home, home.citizen);
    await bookSlot(home.staff, resource, '10:00');
    expect(titlesOf((await getMyDay(home.staff)).timeline)).toEqual(['Laundry']);
  });

  test.for([
    ['a meal', api.meals, createMeal],
    ['an activity', api.activities, createActivity],
  ])('is no longer signed up for %s', async ([, subjectApi, createItem]) => {
    const home = await addHomeWithAdmin(server);
    const { id } = await createItem(home);
    await signUp(home.citizen, subjectApi, { id });
    await removeMember(home, home.citizen);
    expect((await home.staff.call(subjectApi.get, { id })).signupCount).toBe(0);
  });

  test('ends the membership of a relative with no other citizen', async () => {
    const home = await addHomeWithAdmin(server);
    await home.service.add('relative', { citizens: [home.citizen] });
    await removeMember(home, home.citizen);
    const { items } = await home.admin.call(api.members.list, {
      serviceId: home.service.id,
      role: 'relative',
    });
    expect(items).toEqual([]);
  });

  test("keeps a relative's link to another citizen", async () => {
    const home = await addHomeWithAdmin(server);
    const sibling = await home.service.add('citizen');
    const relative = await home.service.add('relative', { citizens: [home.citizen, sibling] });
    await removeMember(home, home.citizen);
    expect((await relative.call(api.auth.me)).memberships).toMatchObject([
      { linkedCitizenIds: [sibling.id] },
    ]);
  });

  test('cannot have a series restarted from a past occurrence', async () => {
    const home = await addHomeWithAdmin(server);
    const { id } = await home.planAppointment({ date: addDays(TODAY, -1), repeat: DAILY });
    await removeMember(home, home.citizen);
    const { body } = await home.editAppointment(id, { scope: 'following', repeat: DAILY });
    expect(body.fields).toEqual({ ownerUserId: 'notInService' });
  });

  test('keeps their day in another service', async () => {
    const home = await addHomeWithAdmin(server);
    const otherHome = await addHomeWithAdmin(server);
    await otherHome.service.admit(home.citizen, 'citizen');
    await home.planAppointment({ title: 'Dentist' });
    await otherHome.planAppointment({ ownerUserId: home.citizen.id, title: 'Workshop', repeat: DAILY });
    await signUp(home.citizen, api.meals, await createMeal(otherHome));
    await removeMember(home, home.citizen);
    expect(titlesOf((await getMyDay(home.citizen)).timeline)).toEqual(['Workshop', 'Lasagne']);
  });
});

describe('an end date', () => {
  test("gives access until midnight in the service's time zone", async () => {
    const home = await addHomeWithAdmin(server);
    await updateMember(home, home.staff, { endDate: TODAY });
    server.clock.set(Date.parse(MIDNIGHT) - 1);
    expect(await listServiceIds(home.staff)).toEqual([home.service.id]);
    server.clock.set(MIDNIGHT);
    expect(await listServiceIds(home.staff)).toEqual([]);
  });

  test('that is cleared has no effect', async () => {
    const home = await addHomeWithAdmin(server);
    await updateMember(home, home.staff, { endDate: TODAY });
    await updateMember(home, home.staff, { endDate: '' });
    server.clock.set(MIDNIGHT);
    expect(await listServiceIds(home.staff)).toEqual([home.service.id]);
  });

  test('has its consequences even if the member rejoins before the job runs', async () => {
    const home = await addHomeWithAdmin(server);
    const substitute = await home.service.add('staff', { isAdmin: true, citizens: [home.citizen] });
    await expireMembership(home, substitute);
    await server.system(() =>
      addMembership({ serviceId: home.service.id, userId: substitute.id, role: 'staff' }),
    );
    expect(await getMember(home, substitute)).toMatchObject({ isAdmin: false, endDate: null, citizens: [] });
  });
});
