import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import {
  listAllowedKinds,
  toTaskInput,
  toTaskValues,
  validateTaskInput,
} from '../../src/screens/planning/taskValues';

const [citizenId, otherCitizenId, staffId] = [randomUUID(), randomUUID(), randomUUID()];
const savedTask = {
  id: randomUUID(),
  serviceId: randomUUID(),
  date: '2027-02-10',
  title: 'Laundry',
  version: 1,
};

test.each([
  ['own', { citizenId, assigneeUserId: citizenId, alsoFor: [otherCitizenId] }],
  ['aboutCitizen', { citizenId, assigneeUserId: staffId, alsoFor: [otherCitizenId] }],
  ['house', { citizenId: null, assigneeUserId: staffId, alsoFor: [] }],
])('kind "%s" sends only the people that its fields show', (kind, expectedPeople) => {
  const people = { citizenId, assigneeUserId: staffId, alsoFor: [otherCitizenId] };
  expect(toTaskInput({ ...toTaskValues(savedTask), ...people, kind })).toMatchObject(expectedPeople);
});

test('a missing citizen is reported together with the schema problems', () => {
  const input = toTaskInput({ ...toTaskValues(savedTask), kind: 'own', title: '' });
  expect(() => validateTaskInput(api.tasks.update, input)).toThrow(
    expect.objectContaining({ fields: { title: 'required', citizenId: 'required' } }),
  );
});

test("a saved staff task cannot become a citizen's own", () => {
  expect(listAllowedKinds({ ...savedTask, citizenId, assigneeUserId: staffId })).not.toContain('own');
});
