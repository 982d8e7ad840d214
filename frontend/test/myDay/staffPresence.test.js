import { listStaffPresence } from '../../src/screens/myDay/model/staffPresence';
import { buildDay, TIME_ZONE, toEpoch, toInstant, TOMORROW, YESTERDAY } from './dayBuilders';

const DAY_SHIFT = [toInstant('07:00'), toInstant('15:00')];
const EVENING_SHIFT = [toInstant('15:00'), toInstant('00:30', TOMORROW)];
const NIGHT_SHIFT = [toInstant('23:00'), toInstant('07:00', TOMORROW)];
const PREVIOUS_NIGHT_SHIFT = [toInstant('23:00', YESTERDAY), toInstant('07:00')];

function getPeriods(intervals, now) {
  const shifts = intervals.map(([startsAt, endsAt]) => ({ staffUserId: 'mette', startsAt, endsAt }));
  const day = buildDay({ shifts, people: [{ id: 'mette' }] });
  return listStaffPresence(day, now, () => TIME_ZONE).map(({ period }) => period);
}

test.each([
  ['a running shift', DAY_SHIFT, ['now']],
  ['an evening shift that ends just after midnight', EVENING_SHIFT, ['later']],
  ['a night shift', NIGHT_SHIFT, ['night']],
  ['a shift that has ended', PREVIOUS_NIGHT_SHIFT, []],
])('classifies %s', (_name, shift, expected) => {
  expect(getPeriods([shift], toEpoch('08:00'))).toEqual(expected);
});

test('lists a person with two shifts once', () => {
  expect(getPeriods([PREVIOUS_NIGHT_SHIFT, NIGHT_SHIFT], toEpoch('06:00'))).toEqual(['now']);
});

test('a future day omits the night shift that ends on its morning', () => {
  expect(getPeriods([PREVIOUS_NIGHT_SHIFT], toEpoch('23:30', YESTERDAY))).toEqual([]);
});

test('omits the staff of a service that the citizen is away from', () => {
  const [startsAt, endsAt] = DAY_SHIFT;
  const shifts = [
    { serviceId: 'home', staffUserId: 'mette', startsAt, endsAt },
    { serviceId: 'workshop', staffUserId: 'ali', startsAt, endsAt },
  ];
  const day = buildDay({ shifts, people: [{ id: 'mette' }, { id: 'ali' }], awayServiceIds: ['home'] });
  expect(listStaffPresence(day, toEpoch('08:00'), () => TIME_ZONE)).toMatchObject([
    { person: { id: 'ali' } },
  ]);
});
