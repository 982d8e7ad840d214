import fc from 'fast-check';
import {
  addClockMinutes,
  formatClockTime,
  hasTimeSpanEnded,
  measureTimeSpan,
} from '../../src/utils/timeSpan';

test.each([
  ['10:00', '11:30', 90, false],
  ['8.30', '9', 30, false],
  ['23:00', '07:00', 480, true],
  ['20:00', '24:00', 240, true],
  ['10:00', '10:00', 1440, true],
])('%s to %s lasts %i minutes', (startTime, endTime, durationMinutes, endsNextDay) => {
  expect(measureTimeSpan({ startTime, endTime })).toEqual({ durationMinutes, endsNextDay });
});

test.each(['', '13.3', '25:00', 'noon'])('a span that ends at "%s" has no duration', (endTime) => {
  expect(measureTimeSpan({ startTime: '10:00', endTime })).toBeNull();
});

test('measureTimeSpan is the inverse of addClockMinutes', () => {
  const startTimes = fc.nat(1439).map(formatClockTime);
  const durations = fc.integer({ min: 1, max: 1440 });
  fc.assert(
    fc.property(startTimes, durations, (startTime, durationMinutes) => {
      const endTime = addClockMinutes(startTime, durationMinutes);
      expect(measureTimeSpan({ startTime, endTime })).toMatchObject({ durationMinutes });
    }),
    { seed: 1 },
  );
});

test.each([
  ['2027-02-10', '7', '8', true],
  ['2027-02-10', '7', '8.01', false],
  ['2027-02-10', '20', '24', false],
  ['2027-02-09', '20', '24', true],
  ['2027-02-09', '22', '9', false],
  ['2027-02-11', '6', '7', false],
  ['', '6', '7', false],
])(
  'at 08:00 on 2027-02-10, hasTimeSpanEnded for %j from %s to %s is %s',
  (date, startTime, endTime, expected) => {
    const now = Date.parse('2027-02-10T08:00:00+01:00');
    expect(hasTimeSpanEnded({ date, startTime, endTime }, now, 'Europe/Copenhagen')).toBe(expected);
  },
);
