import { formatShifts, isAssigneeOffShift } from '../../src/screens/overview/model/shifts';
import { createOwnTask, createTask, TODAY, toInstant, USER_ID } from './fixtures';

const createShift = (startsAt, endsAt) => ({ serviceId: 'home', staffUserId: USER_ID, startsAt, endsAt });
const roster = { date: TODAY, shifts: [createShift(toInstant('07:00'), toInstant('15:00'))] };

test.each([
  ['due during the shift', { dueAt: toInstant('08:00') }, false],
  ['due as the shift ends', { dueAt: toInstant('15:00') }, false],
  ['due after the shift', { dueAt: toInstant('15:01') }, true],
  ['untimed, with a shift that day', {}, false],
  ['untimed, without a shift that day', { assigneeUserId: 'ali' }, true],
  [
    'carried over, with a shift today',
    { date: '2027-02-09', dueAt: toInstant('20:00', '2027-02-09') },
    false,
  ],
  ['in a service without a roster', { serviceId: 'workshop' }, false],
  ['done', { assigneeUserId: 'ali', status: 'done' }, false],
])('isAssigneeOffShift for a task that is %s', (_description, fields, expected) => {
  expect(isAssigneeOffShift(createTask('task', { assigneeUserId: USER_ID, ...fields }), roster)).toBe(
    expected,
  );
});

test("a citizen's own task is never flagged", () => {
  expect(isAssigneeOffShift(createOwnTask('own'), roster)).toBe(false);
});

test('formatShifts lists the times of consecutive night shifts once', () => {
  const shifts = [
    createShift(toInstant('22:00', '2027-02-09'), toInstant('07:00')),
    createShift(toInstant('22:00'), toInstant('07:00', '2027-02-11')),
  ];
  expect(formatShifts(shifts, () => 'Europe/Copenhagen')).toBe('22:00–07:00');
});
