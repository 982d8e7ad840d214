import { getShortNames } from '../../src/screens/overview/model/entries';
import { countTasks, filterEntries } from '../../src/screens/overview/model/filters';
import {
  createAppointment,
  createOverview,
  createOwnTask,
  createTask,
  getIds,
  toInstant,
  USER_ID,
} from './fixtures';

const getCounts = (...tasks) => countTasks(createOverview({ tasks }).entries, USER_ID);
const getMatchingIds = (fields, filter) =>
  getIds(filterEntries(createOverview(fields).entries, { departmentIds: [], ...filter }));

describe('countTasks', () => {
  const ZERO_COUNTS = { overdue: 0, mine: 0, notTaken: 0, done: 0 };

  test.each([
    ['in the pool', {}, { notTaken: 1 }],
    ['assigned to the user', { assigneeUserId: USER_ID }, { mine: 1 }],
    ['assigned to a colleague', { assigneeUserId: 'ali' }, {}],
    ['past its due time', { dueAt: toInstant('09:59') }, { overdue: 1, notTaken: 1 }],
    ['untimed and from yesterday', { date: '2027-02-09' }, { overdue: 1, notTaken: 1 }],
    ['done', { status: 'done', assigneeUserId: USER_ID }, { done: 1 }],
    ['skipped', { status: 'skipped' }, {}],
  ])('counts a task that is %s', (_description, fields, expected) => {
    expect(getCounts(createTask('task', fields))).toEqual({ ...ZERO_COUNTS, ...expected });
  });

  test("ignores a citizen's own task", () => {
    expect(getCounts(createOwnTask('own', { dueAt: toInstant('08:00') }))).toEqual(ZERO_COUNTS);
  });
});

describe('filterEntries', () => {
  test('a department filter keeps whole-service tasks', () => {
    const tasks = [
      createTask('ground'),
      createTask('first', { departmentId: 'first' }),
      createTask('whole', { departmentId: null }),
    ];
    expect(getMatchingIds({ tasks }, { departmentIds: ['first'] })).toEqual(['first', 'whole']);
  });

  test("an appointment belongs to its citizen's departments", () => {
    const appointments = [createAppointment('dentist'), createAppointment('physio', { ownerUserId: 'aase' })];
    const findMember = (_serviceId, id) => ({
      role: 'citizen',
      departmentIds: [id === 'aase' ? 'first' : 'ground'],
    });
    expect(getMatchingIds({ appointments }, { departmentIds: ['first'], findMember })).toEqual(['physio']);
  });

  test("a staff member's personal appointment is dropped", () => {
    const appointments = [createAppointment('meeting', { ownerUserId: USER_ID })];
    const findMember = () => ({ role: 'staff', departmentIds: [] });
    expect(getMatchingIds({ appointments }, { findMember })).toEqual([]);
  });

  test.each(['SHOWER', 'soren', 'vang shower', 'mette'])(
    'the search "%s" matches by title and names',
    (search) => {
      const tasks = [
        createTask('shower', { citizenId: 'soren', assigneeUserId: USER_ID }),
        createTask('groceries'),
      ];
      expect(getMatchingIds({ tasks }, { search })).toEqual(['shower']);
    },
  );
});

test('getShortNames uses the full name only where first names are equal', () => {
  const people = ['Jonas Lind', 'Jonas Bech', 'Lone Madsen'].map((displayName, id) => ({ id, displayName }));
  expect([...getShortNames(people).values()]).toEqual(['Jonas Lind', 'Jonas Bech', 'Lone']);
});
