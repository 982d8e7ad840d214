import { datesFrom, LANGUAGES } from '@dagsro/contract';
import { readTypedDate } from '../../src/components/inputs/typedDate';
import { dateText } from '../../src/utils/dateText';

const TODAY = '2027-01-08';

test.each(['7/1/2027', '7.1.27', '07-01-2027', '2027-01-07', '2027/1/7', '7/1-27', ' 7. 1. 2027 ', '070127'])(
  '%j is 7 January 2027',
  (typed) => expect(readTypedDate(typed, TODAY)).toBe('2027-01-07'),
);

test.each(['', '7', '30.2', '7.1.202', '29.2.2027', '1/13/2027', '7127', 'tomorrow'])(
  '%j is no date',
  (typed) => expect(readTypedDate(typed, TODAY)).toBeNull(),
);

test.each([
  ['9/1', '2027-01-09'],
  ['7.1.', '2027-01-07'],
  ['9/12', '2026-12-09'],
  ['8/12', '2027-12-08'],
])('%j, without a year, is its first occurrence from 30 days ago: %s', (typed, expected) =>
  expect(readTypedDate(typed, TODAY)).toBe(expected),
);

test.each(LANGUAGES)('every date of a leap year is read back as it is shown in %s', (language) => {
  const dates = datesFrom('2028-01-01', 366);
  expect(dates.map((date) => readTypedDate(dateText(date, 'numeric', language), TODAY))).toEqual(dates);
});
