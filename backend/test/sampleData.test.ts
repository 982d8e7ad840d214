import { api, DAY_MS } from '@dagsro/contract';
import { beforeAll, expect, test } from 'vitest';
import { seedSampleData } from '../../dev/sample';
import { getSampleId } from '../../dev/sample/people';
import { getMyDay, getOverview } from './support/planQueries';
import { useServer } from './support/useServer';

const server = await useServer();

const signInAs = (personKey) => server.signIn(getSampleId(personKey));
const listTaskIds = async (staff) => (await getOverview(staff)).tasks.map(({ id }) => id).sort();

beforeAll(() => seedSampleData(server.parts));

test('seeding again neither restores nor duplicates tasks', async () => {
  const staff = await signInAs('mette');
  const [deletedId, ...remainingIds] = await listTaskIds(staff);
  await staff.call(api.tasks.remove, { id: deletedId });
  await seedSampleData(server.parts);
  expect(await listTaskIds(staff)).toEqual(remainingIds);
});

test('seeding weeks later fills that day without errors', async () => {
  server.clock.advance(25 * DAY_MS);
  await seedSampleData(server.parts);
  const { timeline } = await getMyDay(await signInAs('jonas'));
  expect(timeline.map(({ type }) => type)).toEqual(expect.arrayContaining(['appointment', 'meal']));
  expect(server.errors).toEqual([]);
});
