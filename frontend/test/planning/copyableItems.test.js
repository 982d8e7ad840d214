import { listCopyableItems } from '../../src/screens/planning/copyableItems';

const date = '2027-02-10';
const service = { serviceId: 'home', timeZone: 'Europe/Copenhagen' };
const appointment = {
  type: 'appointment',
  serviceId: 'home',
  cancelled: false,
  startsAt: '2027-02-09T23:30:00Z',
};
const task = { serviceId: 'home', status: 'done', date, dueAt: null };

test("lists appointments and tasks with their times in the service's zone", () => {
  const items = listCopyableItems({ date, timeline: [appointment], tasks: [task] }, service);
  expect(items.map(({ clockTime }) => clockTime)).toEqual(['00:30', null]);
});

test.each([
  { type: 'meal' },
  { serviceId: 'workshop' },
  { cancelled: true },
  { startsAt: '2027-02-09T22:00:00Z' },
])('omits a timeline item with %j', (changes) => {
  expect(listCopyableItems({ date, timeline: [{ ...appointment, ...changes }], tasks: [] }, service)).toEqual(
    [],
  );
});

test.each([{ serviceId: 'workshop' }, { status: 'cancelled' }, { date: '2027-02-09' }])(
  'omits a task with %j',
  (changes) => {
    expect(listCopyableItems({ date, timeline: [], tasks: [{ ...task, ...changes }] }, service)).toEqual([]);
  },
);
