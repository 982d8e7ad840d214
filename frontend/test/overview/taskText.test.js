import { summarizeTask } from '../../src/screens/overview/model/taskText';
import { CLOCK, createOverview, createTask, TODAY, toInstant } from './fixtures';

function getSummary(fields) {
  const [task] = createOverview({ tasks: [createTask('task', fields)] }).entries;
  return summarizeTask(task, { now: CLOCK.now, listDate: TODAY });
}

const getDueFields = (date, time) => ({ date, dueAt: toInstant(time, date) });

test.each([
  ['09:34 · 26 min late', getDueFields(TODAY, '09:34')],
  ['07:45 · 2 h late', getDueFields(TODAY, '07:45')],
  ['23:30 · 10 h late', getDueFields('2027-02-09', '23:30')],
  ['Since yesterday', getDueFields('2027-02-09', '12:00')],
  ['Since Sun 7 Feb', { date: '2027-02-07' }],
])('an overdue task reads "%s"', (expected, fields) => {
  expect(getSummary(fields).status.label).toBe(expected);
});

test("a night shift's task on the next date shows that date", () => {
  expect(getSummary(getDueFields('2027-02-11', '02:30')).text).toBe('Thu 11 Feb · 02:30');
});

test('a skipped task shows the reason, the actor and the time', () => {
  const outcome = {
    status: 'skipped',
    skipReason: 'declined',
    doneByName: 'Ali Karim',
    doneAt: toInstant('07:32'),
  };
  expect(getSummary(outcome).text).toBe('Declined · Ali at 07:32');
});
