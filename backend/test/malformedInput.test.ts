import { api } from '@dagsro/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { assembleCast } from './access/cast';
import { pairDevice } from './support/accounts';
import { useServer } from './support/useServer';

const server = await useServer();

const RUNS_PER_FIELD = 8;

// The access cases provide a valid input and a permitted caller for every endpoint.
const caseModules = Object.values(import.meta.glob('./access/*.cases.ts', { eager: true }));
const accessCases = caseModules.flatMap(({ endpoints = {} }) => Object.entries(endpoints));

const WRONG_TYPES = [null, undefined, true, 0, -1, 1.5, 2 ** 31, 1e300, [], [null], [[]], {}, { $ne: null }];
const BAD_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '%',
  "'; --",
  '$1 $name :name ?',
  '\\',
  'x'.repeat(3000),
  '😀'.repeat(121),
];
const BAD_TIMES = [
  '2027-02-30',
  '0000-00-00',
  '2000-01-01',
  '2999-12-31',
  '24:60',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
];

function createValueArbitrary({ otherService, otherStaff, otherRelative, otherCitizen, department }) {
  const foreignIds = [otherService, otherStaff, otherRelative, otherCitizen, department].map(({ id }) => id);
  const scalar = fc.oneof(
    fc.constantFrom(...WRONG_TYPES),
    fc.constantFrom(...BAD_TEXTS),
    fc.constantFrom(...BAD_TIMES),
    fc.constantFrom(...foreignIds),
  );
  const nested = scalar.chain((value) =>
    fc.constantFrom([value], { freq: 'weekly', until: value }, { freq: 'daily', interval: value }, [
      { id: department.id, title: value },
    ]),
  );
  return fc.oneof({ arbitrary: scalar, weight: 4 }, nested);
}

/** The caller of an endpoint that refuses every password sign-in. */
async function createPairedDevice({ service, admin }) {
  return pairDevice(server, admin, service, await service.add('citizen', { email: null }));
}

describe('a request with one malformed field never gets a 5xx response', () => {
  test.for(accessCases)('%s', async ([name, { input: buildInput = () => ({}), allow }]) => {
    const [subject, endpointName] = name.split('.');
    const endpoint = api[subject][endpointName];
    const fixture = await assembleCast(server);
    const caller = allow.length > 0 ? fixture[allow[0]] : await createPairedDevice(fixture);
    const fieldNames = [...Object.keys(endpoint.input.shape), 'unknownField'];
    let validInput = await buildInput(fixture, caller);

    const property = fc.asyncProperty(
      fc.constantFrom(...fieldNames),
      createValueArbitrary(fixture),
      async (fieldName, value) => {
        const { status } = await caller.attempt(endpoint, { ...validInput, [fieldName]: value });
        expect(status).toBeLessThan(500);
        // A successful write consumes the input's id or version.
        if (status === 200 && endpoint.method !== 'GET') validInput = await buildInput(fixture, caller);
      },
    );
    await fc.assert(property, {
      seed: 20270210,
      numRuns: RUNS_PER_FIELD * fieldNames.length,
      unbiased: true,
      endOnFailure: true,
    });
  });
});

test.for([
  ['invalid JSON', '{"email":', 400],
  ['a JSON array', '[]', 422],
  ['more than 1 MB', JSON.stringify({ email: 'x'.repeat(2 ** 20) }), 413],
])('a body of %s is refused', async ([, body, expectedStatus]) => {
  const response = await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body,
  });
  expect(response.status).toBe(expectedStatus);
});

test('a path with invalid percent-encoding is refused', async () => {
  expect((await fetch(`${server.url}/tasks/%E0%A4%A`)).status).toBe(400);
});
