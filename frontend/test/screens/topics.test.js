import { api } from '@dagsro/contract';
import { z } from 'zod';

const QUERIES = Object.entries(api)
  .flatMap(([subject, endpoints]) =>
    Object.entries(endpoints).map(([name, endpoint]) => ({ ...endpoint, name: `${subject}.${name}` })),
  )
  .filter(({ method, topics }) => method === 'GET' && topics);

/** The names of the queries that return `fieldName` at any depth and do not refetch on `topic`. */
function listQueriesMissingTopic(fieldName, topic) {
  return QUERIES.filter(({ reply }) => JSON.stringify(z.toJSONSchema(reply)).includes(`"${fieldName}":`))
    .filter(({ topics }) => !topics.includes(topic))
    .map(({ name }) => name);
}

test('every query that says who is away refetches when an away period changes', () => {
  expect(listQueriesMissingTopic('away', 'away')).toEqual([]);
});

test("every query that returns a member's current name refetches when a member changes", () => {
  expect(listQueriesMissingTopic('displayName', 'members')).toEqual([]);
});

test('the clash warning refetches for each kind of item that can clash', () => {
  expect(api.appointments.findClashes.topics).toEqual(['appointments', 'activities', 'bookings']);
});
