import { addDays, api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addHome, titlesOf } from './support/home';
import { getMyDay, getOverview, TOMORROW } from './support/planQueries';
import { TODAY } from './support/testServer';
import { useServer } from './support/useServer';

const server = await useServer();

const DAILY = { freq: 'daily' };

/** A citizen with a daily appointment, own task and staff task, who is away today and tomorrow. */
async function createAwayCitizen() {
  const home = await addHome(server);
  const citizenId = home.citizen.id;
  await home.planAppointment({ repeat: DAILY });
  await home.planTask({ assigneeUserId: citizenId, repeat: DAILY });
  await home.planTask({ citizenId, repeat: DAILY });
  const period = await home.staff.call(api.away.create, {
    id: randomUUID(),
    serviceId: home.service.id,
    citizenId,
    from: TODAY,
    to: TOMORROW,
  });
  return { ...home, period };
}

test('repeating items for and about an away citizen are paused', async () => {
  const { citizen, staff, service } = await createAwayCitizen();
  expect(await getMyDay(citizen)).toMatchObject({ timeline: [], tasks: [], awayServiceIds: [service.id] });
  expect(await getOverview(staff)).toMatchObject({ tasks: [], appointments: [] });
});

test('paused occurrences are not counted as missed', async () => {
  const { staff } = await createAwayCitizen();
  server.clock.set(`${addDays(TODAY, 2)}T07:00Z`);
  const { tasks, missed } = await getOverview(staff);
  expect([tasks.length, missed]).toEqual([2, []]);
});

test('a one-off item stays, marked as away', async () => {
  const { citizen, planAppointment } = await createAwayCitizen();
  await planAppointment({ title: 'Haircut' });
  expect((await getMyDay(citizen)).timeline).toMatchObject([{ title: 'Haircut', away: true }]);
});

test('shortening the period restores the paused items', async () => {
  const { staff, period } = await createAwayCitizen();
  await staff.call(api.away.update, { ...period, to: TODAY });
  const { tasks, appointments } = await getOverview(staff, { date: TOMORROW });
  expect([tasks.length, appointments.length]).toEqual([2, 1]);
});

test("another service's series continues", async () => {
  const { citizen } = await createAwayCitizen();
  const dayService = await addHome(server);
  await dayService.service.admit(citizen, 'citizen');
  await dayService.planAppointment({ ownerUserId: citizen.id, title: 'Baking', repeat: DAILY });
  expect(titlesOf((await getMyDay(citizen)).timeline)).toEqual(['Baking']);
});
