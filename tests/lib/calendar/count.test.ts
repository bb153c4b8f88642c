import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';

import {
  ANCHOR_JDN,
  nextDateOfPair,
  nextDateOfSign,
  pairForDate,
  positionInCount,
} from '../../../lib/calendar/count';
import { addDays } from '../../../lib/calendar/date';
import { nightLordForDate } from '../../../lib/calendar/night-lord';
import { solarDateFor } from '../../../lib/calendar/solar-year';
import { trecenaOf } from '../../../lib/calendar/trecena';
import { nightLord } from '../../../lib/content/night-lords';
import { pairName } from '../../../lib/content/sign-names';
import { range } from '../../../lib/range';
import { anyDate, SEEDED } from '../../support/arbitraries';

const [columns, ...rows] = readFileSync('tests/support/samples/published-dates.csv', 'utf8')
  .trim()
  .split(/\r?\n/)
  .map((line) => line.split(','));
const published = rows.map((row) => Object.fromEntries(columns.map((name, at) => [name, row[at]])));
const giving = (column) => published.filter((row) => row[column] !== '');

describe('published dates', () => {
  test.each(published)('$gregorian has its pair', (row) => {
    expect(pairForDate(row.gregorian)).toMatchObject({
      number: Number(row.number),
      signIndex: Number(row.sign_index),
    });
  });

  test.each(giving('trecena'))('$gregorian is in the trecena of $trecena', (row) => {
    expect(pairName(trecenaOf(pairForDate(row.gregorian)).firstDay)).toBe(row.trecena);
  });

  test.each(giving('night_lord'))('$gregorian has the night lord $night_lord', (row) => {
    expect(nightLord(nightLordForDate(row.gregorian)).name).toBe(row.night_lord);
  });

  test.each(giving('year'))('$gregorian has its place in the year $year', (row) => {
    const { year, veintena, day } = solarDateFor(row.gregorian);
    expect([pairName(year), veintena, day]).toEqual([
      row.year,
      Number(row.veintena),
      Number(row.veintena_day),
    ]);
  });
});

test('the anchor is Julian Day 2276828', () => {
  expect(ANCHOR_JDN).toBe(2276828);
});

test('the anchor is day 0 of the count, 1 Coatl', () => {
  expect(pairForDate('1521-08-23')).toEqual({ number: 1, signIndex: 4, countDay: 0 });
});

test.each(['2023-02-29', '0000-12-31', '10000-01-01', '2024-1-1', '2024-01-01T00:00', ''])(
  '“%s” is refused',
  (text) => expect(() => pairForDate(text)).toThrow(RangeError),
);

test('the five nemontemi are veintena 19 and end the year', () => {
  const lastDays = range(7).map((day) => solarDateFor(addDays('2018-10-19', day)));
  expect(lastDays.map(({ veintena, day }) => `${veintena}.${day}`)).toEqual([
    '18.20',
    '19.1',
    '19.2',
    '19.3',
    '19.4',
    '19.5',
    '1.1',
  ]);
});

describe('from any date', () => {
  const forAnyDate = (check) => fc.assert(fc.property(anyDate, check), SEEDED);

  test('the same pair returns after 260 days', () => {
    forAnyDate((date) => expect(pairForDate(addDays(date, 260))).toEqual(pairForDate(date)));
  });

  test('no pair repeats within 260 days', () => {
    forAnyDate((date) => {
      const names = range(260).map((day) => pairName(pairForDate(addDays(date, day))));
      expect(new Set(names).size).toBe(260);
    });
  });

  test('the trecena is the thirteenth part of the position in the count', () => {
    forAnyDate((date) => {
      const pair = pairForDate(date);
      expect(trecenaOf(pair).ordinal).toBe(Math.floor(positionInCount(pair) / 13) + 1);
    });
  });

  test('from the next day on, its pair is next found 260 days later', () => {
    forAnyDate((date) =>
      expect(nextDateOfPair(pairForDate(date), addDays(date, 1))).toBe(addDays(date, 260)),
    );
  });

  test('its sign is next found 20 days later', () => {
    forAnyDate((date) =>
      expect(nextDateOfSign(pairForDate(date).signIndex, date)).toBe(addDays(date, 20)),
    );
  });
});
