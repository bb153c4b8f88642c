/**
 * Julian Day Numbers (JDN) for the Gregorian and the Julian calendar.
 *
 * The formulas count years from March of 4801 BC. A year that starts in March ends on the leap
 * day, and its months follow a pattern of 153 days in every five.
 */

export interface CalendarDate {
  year: number;
  month: number;
  day: number;
}

const JULIAN_EPOCH = 32083;
const GREGORIAN_EPOCH = 32045;
const DAYS_IN_4_YEARS = 1461;
const DAYS_IN_400_YEARS = 146097;

function marchYear({ year, month }: CalendarDate): number {
  return year + 4800 - (month < 3 ? 1 : 0);
}

/** Days since the epoch, if every fourth year is a leap year. */
function daysFromDate(date: CalendarDate): number {
  const monthsSinceMarch = (date.month + 9) % 12;
  const daysBeforeMonth = Math.floor((153 * monthsSinceMarch + 2) / 5);
  return Math.floor((DAYS_IN_4_YEARS * marchYear(date)) / 4) + daysBeforeMonth + date.day;
}

function dateFromDays(days: number): CalendarDate {
  const years = Math.floor((4 * days - 1) / DAYS_IN_4_YEARS);
  const dayOfYear = days - 1 - Math.floor((DAYS_IN_4_YEARS * years) / 4);
  const monthsSinceMarch = Math.floor((5 * dayOfYear + 2) / 153);
  const month = ((monthsSinceMarch + 2) % 12) + 1;
  return {
    year: years - 4800 + (month < 3 ? 1 : 0),
    month,
    day: dayOfYear - Math.floor((153 * monthsSinceMarch + 2) / 5) + 1,
  };
}

export function jdnFromJulian(date: CalendarDate): number {
  return daysFromDate(date) - JULIAN_EPOCH;
}

export function julianFromJdn(jdn: number): CalendarDate {
  return dateFromDays(jdn + JULIAN_EPOCH);
}

export function jdnFromGregorian(date: CalendarDate): number {
  const centuries = Math.floor(marchYear(date) / 100);
  const skippedLeapDays = centuries - Math.floor(centuries / 4);
  return daysFromDate(date) - skippedLeapDays - GREGORIAN_EPOCH;
}

export function gregorianFromJdn(jdn: number): CalendarDate {
  const days = jdn + GREGORIAN_EPOCH;
  const centuries = Math.floor((4 * days - 1) / DAYS_IN_400_YEARS);
  const inCentury = dateFromDays(days - Math.floor((DAYS_IN_400_YEARS * centuries) / 4));
  return { ...inCentury, year: inCentury.year + 100 * centuries };
}
