import { itemAt } from '../item-at';
import { toIsoDate, type IsoDate } from './date';
import { MONTH_NAMES } from './format';
import { jdnFromGregorian } from './julian-day';

export interface TypedDate {
  day: string;
  month: string;
  year: string;
}

export interface TypedDateProblem {
  field: keyof TypedDate;
  message: string;
}

type Reading = { status: 'valid'; date: IsoDate } | ({ status: 'invalid' } & TypedDateProblem);

function numberUpTo(highest: number, typed: string): number | null {
  // NFKC turns the full-width digits of East Asian keyboards into plain ones.
  const digits = typed.normalize('NFKC').trim();
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= 1 && value <= highest ? value : null;
}

function monthFromName(typed: string): number | null {
  const start = typed.trim().toLowerCase();
  const index = MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(start));
  return start.length >= 3 && index >= 0 ? index + 1 : null;
}

function daysInMonth(year: number, month: number): number {
  const next = month === 12 ? { year: year + 1, month: 1 } : { year, month: month + 1 };
  return jdnFromGregorian({ ...next, day: 1 }) - jdnFromGregorian({ year, month, day: 1 });
}

/** Reads the three fields of "Go to date" as a Gregorian date, or names what is wrong. */
export function readTypedDate(typed: TypedDate): Reading {
  const month = numberUpTo(12, typed.month) ?? monthFromName(typed.month);
  if (month === null) {
    return { status: 'invalid', field: 'month', message: 'Enter a month from 1 to 12.' };
  }
  const year = numberUpTo(9999, typed.year);
  if (year === null) {
    return { status: 'invalid', field: 'year', message: 'Enter a year from 1 to 9999.' };
  }
  const days = daysInMonth(year, month);
  const day = numberUpTo(days, typed.day);
  if (day === null) {
    const monthName = itemAt(MONTH_NAMES, month - 1);
    const message = `${monthName} ${year} has ${days} days. Enter a day from 1 to ${days}.`;
    return { status: 'invalid', field: 'day', message };
  }
  return { status: 'valid', date: toIsoDate({ year, month, day }) };
}
