import * as fc from 'fast-check';

import { addDays, jdnForDate, toIsoDate } from '../../../lib/calendar/date';
import { formatJulianDate, weekdayOf } from '../../../lib/calendar/format';
import { gregorianFromJdn, jdnFromJulian, julianFromJdn } from '../../../lib/calendar/julian-day';
import { readTypedDate } from '../../../lib/calendar/typed-date';
import { anyDate, SEEDED } from '../../support/arbitraries';

const JDN_OF_1970 = 2440588;
const forAnyDate = (check) => fc.assert(fc.property(anyDate, check), { ...SEEDED, numRuns: 5000 });

test('a date survives the round trip through its day number', () => {
  forAnyDate((date) => expect(toIsoDate(gregorianFromJdn(jdnForDate(date)))).toBe(date));
});

test('a day number survives the round trip through the Julian calendar', () => {
  forAnyDate((date) =>
    expect(jdnFromJulian(julianFromJdn(jdnForDate(date)))).toBe(jdnForDate(date)),
  );
});

test('day numbers agree with JavaScript’s own calendar', () => {
  forAnyDate((date) => expect(jdnForDate(date)).toBe(JDN_OF_1970 + Date.parse(date) / 86_400_000));
});

test.each([
  ['0001-01-01', -1],
  ['9999-12-31', 1],
])('there is no date beyond %s', (date, days) => {
  expect(addDays(date, days)).toBeNull();
});

test.each([
  ['1582-10-14', '4 October 1582'],
  ['1582-10-15', null],
  ['1500-03-10', '29 February 1500'],
])('the Julian date shown for %s is %s', (date, julian) => {
  expect(formatJulianDate(date)).toBe(julian);
});

test('1 January 2000 was a Saturday', () => {
  expect(weekdayOf('2000-01-01')).toBe('Saturday');
});

describe('a typed date', () => {
  test.each([
    ['3', '8', '1521'],
    [' 03 ', '08', '1521 '],
    ['3', 'Aug', '1521'],
    ['３', '８', '１５２１'],
  ])('“%s” “%s” “%s” is 3 August 1521', (day, month, year) => {
    expect(readTypedDate({ day, month, year })).toEqual({ status: 'valid', date: '1521-08-03' });
  });

  test.each([
    ['31', '4', '2020', 'day'],
    ['29', '2', '1900', 'day'],
    ['', '1', '2020', 'day'],
    ['1.5', '1', '2020', 'day'],
    ['1', '13', '2020', 'month'],
    ['1', '1', '0', 'year'],
    ['1', '1', '10000', 'year'],
    ['1', '1', '1e3', 'year'],
  ])('“%s” “%s” “%s” has a wrong %s', (day, month, year, field) => {
    expect(readTypedDate({ day, month, year })).toMatchObject({ status: 'invalid', field });
  });
});
