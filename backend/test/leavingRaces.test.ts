import { addDays, api, datesFrom } from '@dagsro/contract';
import { describe, expect, test } from 'vitest';
import { addHomeWithAdmin, removeMember } from './support/administration';
import {
  buildBookingInput,
  buildShiftInput,
  createActivity,
  createResource,
  toInstant,
} from './support/dayTools';
import { getOverview, TOMORROW } from './support/planQueries';
import { TODAY } from './support/testServer';
import { useServer } from './support/useServer';

const server = await useServer();

const REQUEST_COUNT = 16;

const createMany = (create) => Promise.all(Array.from({ length: REQUEST_COUNT }, () => create()));

/** Calls `send` for all `inputs` concurrently, with the removal of `member` as the second request. */
async function raceWithRemoval(home, member, [first, ...others], send) {
  const [, removal] = await Promise.all([send(first), removeMember(home, member), ...others.map(send)]);
  expect(removal.status).toBe(200);
}

describe('requests that race with the removal of a staff member', () => {
  async function listAssignedTasks({ admin }) {
    const { tasks } = await getOverview(admin);
    return tasks.filter(({ assigneeUserId }) => assigneeUserId);
  }

  test('create no task for them', async () => {
    const home = await addHomeWithAdmin(server);
    const inputs = await createMany(() => home.taskInput({ assigneeUserId: home.staff.id }));
    await raceWithRemoval(home, home.staff, inputs, (input) => home.admin.attempt(api.tasks.create, input));
    expect(await listAssignedTasks(home)).toEqual([]);
  });

  test('assign no task to them', async () => {
    const home = await addHomeWithAdmin(server);
    await raceWithRemoval(home, home.staff, await createMany(home.planTask), ({ id }) =>
      home.admin.attempt(api.tasks.assign, { ids: [id], assigneeUserId: home.staff.id }),
    );
    expect(await listAssignedTasks(home)).toEqual([]);
  });

  test('create no shift for them', async () => {
    const home = await addHomeWithAdmin(server);
    const inputs = await createMany(() => buildShiftInput(home, { date: TOMORROW }));
    await raceWithRemoval(home, home.staff, inputs, (input) => home.admin.attempt(api.shifts.create, input));
    expect((await getOverview(home.admin, { date: TOMORROW })).shifts).toEqual([]);
  });
});

describe('requests that race with the removal of a citizen', () => {
  test('start no series for them', async () => {
    const home = await addHomeWithAdmin(server);
    const inputs = await createMany(() => home.appointmentInput({ repeat: { freq: 'weekly' } }));
    await raceWithRemoval(home, home.citizen, inputs, (input) =>
      home.staff.attempt(api.appointments.create, input),
    );
    expect((await getOverview(home.staff, { date: addDays(TODAY, 7) })).appointments).toEqual([]);
  });

  test('leave no sign-up of theirs', async () => {
    const home = await addHomeWithAdmin(server);
    await raceWithRemoval(home, home.citizen, await createMany(() => createActivity(home)), ({ id }) =>
      home.citizen.attempt(api.activities.setSignup, { id, signedUp: true }),
    );
    const { items } = await home.staff.call(api.activities.list, { serviceId: home.service.id });
    expect(items.filter(({ signupCount }) => signupCount > 0)).toEqual([]);
  });

  test('leave no booking of theirs', async () => {
    const home = await addHomeWithAdmin(server);
    const resource = await createResource(home, { maxPerUserPerWeek: 7 });
    const dates = datesFrom(TOMORROW, REQUEST_COUNT);
    await raceWithRemoval(home, home.citizen, dates, (date) =>
      home.citizen.attempt(api.bookings.create, buildBookingInput(resource, toInstant('10:00', date))),
    );
    const slotLists = await Promise.all(
      dates.map((date) => home.staff.call(api.resources.listSlots, { id: resource.id, date })),
    );
    expect(slotLists.flatMap(({ items }) => items).filter(({ taken }) => taken)).toEqual([]);
  });
});
