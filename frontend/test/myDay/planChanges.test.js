import { isExpired } from '../../src/screens/myDay/model/planChanges';
import { getChangeSpeech } from '../../src/screens/myDay/model/speechText';
import { TIME_ZONE, TODAY, toInstant, TOMORROW } from './dayBuilders';

function buildState(date, startTime, endTime, fields) {
  const times = { startsAt: toInstant(startTime, date), endsAt: toInstant(endTime, date) };
  return { title: 'Dentist', date, ...times, place: null, companion: null, ...fields };
}

const ORIGINAL = buildState(TODAY, '10:00', '11:00');
const buildChange = (kind, after, fields) => ({
  kind,
  before: ORIGINAL,
  after,
  reach: 'item',
  count: 1,
  ...fields,
});

test.each([
  [
    'a move within the day',
    buildChange('moved', buildState(TODAY, '13:30', '14:30')),
    'Dentist has moved. Before: 10:00. Now: 13:30.',
  ],
  [
    'a move to a later day',
    buildChange('moved', buildState('2027-02-12', '10:00', '11:00')),
    'Dentist has moved. Before: Today 10:00. Now: Friday 12 February 10:00.',
  ],
  [
    'a move to tomorrow',
    buildChange('moved', buildState(TOMORROW, '10:00', '11:00')),
    'Dentist has moved. Before: Today 10:00. Now: Tomorrow 10:00.',
  ],
  [
    'a new end time',
    buildChange('moved', buildState(TODAY, '10:00', '12:00')),
    'Dentist has moved. Before: 10:00–11:00. Now: 10:00–12:00.',
  ],
  [
    'a move that also has a new companion',
    buildChange('moved', buildState(TODAY, '13:30', '14:30', { companion: { displayName: 'Ali Karim' } })),
    'Dentist has moved. Before: 10:00. Now: 13:30. Before: No companion. Now: With Ali.',
  ],
  [
    'a cancellation',
    buildChange('cancelled', { ...ORIGINAL, cancelled: true, cancelReason: 'She is ill.' }),
    'Dentist is cancelled. Today 10:00. She is ill.',
  ],
  [
    'a deleted series',
    buildChange('removed', null, { reach: 'series', count: 3 }),
    'Dentist has been removed. Today 10:00. And 2 more times in the coming week.',
  ],
])('describes %s', (_name, change, expected) => {
  expect(getChangeSpeech(change, TODAY, TIME_ZONE)).toBe(expected);
});

test('a change expires after its date', () => {
  expect(isExpired(buildChange('removed', null), TOMORROW)).toBe(true);
});

test('a move does not expire before its new date has passed', () => {
  expect(isExpired(buildChange('moved', buildState(TOMORROW, '10:00', '11:00')), TOMORROW)).toBe(false);
});
