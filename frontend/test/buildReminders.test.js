import { buildReminders } from '../src/screens/notifications/buildReminders';

const APPOINTMENT = {
  id: 'appointment',
  title: 'Dentist',
  startsAt: '2027-02-10T09:00:00.000Z',
  place: 'Clinic',
};
const TASK = { id: 'task', title: 'Shower', status: 'open', dueAt: '2027-02-10T06:30:00.000Z' };

function buildForDays(...days) {
  return buildReminders(
    days.map((day) => ({ timeline: [], tasks: [], ...day })),
    15,
    () => 'Europe/Copenhagen',
  );
}

test("a reminder precedes its item by the lead time and shows the service's local time", () => {
  expect(buildForDays({ timeline: [APPOINTMENT] })).toMatchObject([
    { title: 'Dentist', body: 'At 10:00 · Clinic', at: Date.parse('2027-02-10T08:45Z') },
  ]);
});

test('reminders for tasks and timeline items are sorted by time', () => {
  expect(buildForDays({ timeline: [APPOINTMENT], tasks: [TASK] }).map(({ id }) => id)).toEqual([
    'task',
    'appointment',
  ]);
});

test('an item listed on two days has one reminder', () => {
  expect(buildForDays({ timeline: [APPOINTMENT] }, { timeline: [APPOINTMENT] })).toHaveLength(1);
});

test.each([
  ['a cancelled appointment', { timeline: [{ ...APPOINTMENT, cancelled: true }] }],
  ['an appointment in an away period', { timeline: [{ ...APPOINTMENT, away: true }] }],
  ['a completed task', { tasks: [{ ...TASK, status: 'done' }] }],
  ['a task without a due time', { tasks: [{ ...TASK, dueAt: null }] }],
])('%s has no reminder', (_name, day) => {
  expect(buildForDays(day)).toEqual([]);
});
