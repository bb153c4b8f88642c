// Not through Intl: Hermes is reported to shift dates before 1582 there.
import { itemAt } from '../item-at';
import { jdnForDate, parseIsoDate, type IsoDate } from './date';
import { julianFromJdn, type CalendarDate } from './julian-day';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
/** Julian Day 0 was a Monday. */
const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const FIRST_GREGORIAN_DATE = '1582-10-15';

export function formatCalendarDate({ year, month, day }: CalendarDate): string {
  return `${day} ${itemAt(MONTH_NAMES, month - 1)} ${year}`;
}

/** "23 August 1521" */
export function formatDate(date: IsoDate): string {
  return formatCalendarDate(parseIsoDate(date));
}

export function weekdayOf(date: IsoDate): string {
  return itemAt(WEEKDAYS, jdnForDate(date) % WEEKDAYS.length);
}

/** The same day in the Julian calendar, or null once the Gregorian had replaced it. */
export function formatJulianDate(date: IsoDate): string | null {
  return date < FIRST_GREGORIAN_DATE ? formatCalendarDate(julianFromJdn(jdnForDate(date))) : null;
}
