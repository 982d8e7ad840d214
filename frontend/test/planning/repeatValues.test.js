import {
  isSameRepeat,
  NO_REPEAT,
  toRepeatInput,
  toRepeatValues,
} from '../../src/screens/planning/repeatValues';

const WEDNESDAY = '2027-02-10';
const THURSDAY = '2027-02-11';

const loadWeeklyRule = (weekdays) =>
  toRepeatValues({ date: WEDNESDAY, repeat: { freq: 'weekly', interval: 1, weekdays, until: null } });

test('a rule with one weekday follows a move to another date', () => {
  expect(toRepeatInput({ date: THURSDAY, repeat: loadWeeklyRule(['WE']) }).weekdays).toEqual(['TH']);
});

test('a rule with several weekdays keeps them after a move', () => {
  const repeat = loadWeeklyRule(['MO', 'WE']);
  expect(toRepeatInput({ date: THURSDAY, repeat }).weekdays).toEqual(['MO', 'WE']);
});

test("an occurrence that was moved off its rule keeps the rule's weekday", () => {
  expect(toRepeatInput({ date: WEDNESDAY, repeat: loadWeeklyRule(['TU']) }).weekdays).toEqual(['TU']);
});

test('a daily rule sends no weekdays', () => {
  const repeat = { ...NO_REPEAT, freq: 'daily', weekdays: ['MO'] };
  expect(toRepeatInput({ date: WEDNESDAY, repeat }).weekdays).toBeNull();
});

test('without a frequency, the hidden fields are not sent', () => {
  expect(toRepeatInput({ date: WEDNESDAY, repeat: { ...NO_REPEAT, until: '31.2' } })).toBeNull();
});

test('isSameRepeat ignores the order of weekdays', () => {
  expect(isSameRepeat(loadWeeklyRule(['MO', 'WE']), loadWeeklyRule(['WE', 'MO']))).toBe(true);
});

test.each([{ freq: null }, { interval: '2' }, { until: THURSDAY }, { weekdays: ['MO'] }])(
  'isSameRepeat detects %j',
  (changes) => {
    const repeat = loadWeeklyRule(['MO', 'WE']);
    expect(isSameRepeat(repeat, { ...repeat, ...changes })).toBe(false);
  },
);
