import { formatShifts, isAssigneeOffShift } from '../../src/screens/overview/model/shifts';
import { createOwnTask, createTask, TODAY, toInstant, USER_ID } from './fixtures';

const createShift = (startsAt, endsAt) => ({ serviceId: 'home', staffUserId: USER_ID, startsAt, endsAt });
const roster = { date: TODAY, shifts: [createShift(toInstant('07:00'), toInstant('15:00'))] };

function isFlaggedAt(instant, fields) {
  const task = createTask('task', { assigneeUserId: USER_ID, timeZone: 'Europe/Copenhagen', ...fields });
  return isAssigneeOffShift(task, roster, Date.parse(instant));
}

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
  expect(isFlaggedAt(toInstant('06:00'), fields)).toBe(expected);
});

test('an overdue task is not flagged once its assignee has come on shift', () => {
  expect(isFlaggedAt(toInstant('09:00'), { dueAt: toInstant('06:30') })).toBe(false);
});

test("an overdue task is flagged once its assignee's shift has ended", () => {
  expect(isFlaggedAt(toInstant('16:00'), { dueAt: toInstant('08:00') })).toBe(true);
});

test("a past date's list uses the due time", () => {
  expect(isFlaggedAt(toInstant('16:00', '2027-02-11'), { dueAt: toInstant('08:00') })).toBe(false);
});

test("a citizen's own task is never flagged", () => {
  expect(isAssigneeOffShift(createOwnTask('own'), roster, Date.parse(toInstant('06:00')))).toBe(false);
});

test('formatShifts lists the times of consecutive night shifts once', () => {
  const shifts = [
    createShift(toInstant('22:00', '2027-02-09'), toInstant('07:00')),
    createShift(toInstant('22:00'), toInstant('07:00', '2027-02-11')),
  ];
  expect(formatShifts(shifts, () => 'Europe/Copenhagen')).toBe('22:00–07:00');
});
