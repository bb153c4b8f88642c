import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';

import { gregorianFromJdn, jdnFromGregorian, type CalendarDate } from './julian-day';

/**
 * A proleptic Gregorian date as YYYY-MM-DD: a square on a calendar, never an instant.
 * Such strings sort and compare in date order.
 */
export type IsoDate = string;

export const FIRST_DATE = '0001-01-01';
export const LAST_DATE = '9999-12-31';

export const isoDateSchema = z.iso.date().refine((date) => date >= FIRST_DATE);

export function toIsoDate({ year, month, day }: CalendarDate): IsoDate {
  const pad = (value: number, digits: number) => String(value).padStart(digits, '0');
  return `${pad(year, 4)}-${pad(month, 2)}-${pad(day, 2)}`;
}

export function parseIsoDate(date: IsoDate): CalendarDate {
  if (!isoDateSchema.safeParse(date).success) {
    throw new RangeError(`"${date}" is not a date from ${FIRST_DATE} to ${LAST_DATE}`);
  }
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

export function jdnForDate(date: IsoDate): number {
  return jdnFromGregorian(parseIsoDate(date));
}

/** The date so many days on, or null if that is outside the years 1 to 9999. */
export function addDays(date: IsoDate, days: number): IsoDate | null {
  const moved = gregorianFromJdn(jdnForDate(date) + days);
  return moved.year >= 1 && moved.year <= 9999 ? toIsoDate(moved) : null;
}

/** The date that the phone's own calendar shows at this instant. */
export function localDateAt(instant: Date): IsoDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}
