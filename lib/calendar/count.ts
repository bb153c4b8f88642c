import { addDays, jdnForDate, type IsoDate } from './date';
import { jdnFromJulian } from './julian-day';
import { mod } from './mod';
import { DAYS_IN_COUNT, NUMBER_COUNT, pairAfter, SIGN_COUNT, type Pair } from './pair';

export interface CountedPair extends Pair {
  /** Days since the last 1 Coatl, from 0 to 259. */
  countDay: number;
}

/** The fall of Tenochtitlan, which the Caso–Nicholson correlation takes as 1 Coatl. */
export const ANCHOR_JDN = jdnFromJulian({ year: 1521, month: 8, day: 13 });
const ANCHOR_PAIR = { number: 1, signIndex: 4 };
/** The traditional count opens on 1 Cipactli, eight trecenas before 1 Coatl. */
const ANCHOR_POSITION = 8 * NUMBER_COUNT;

export function daysSinceAnchor(date: IsoDate): number {
  return jdnForDate(date) - ANCHOR_JDN;
}

export function pairAfterAnchor(days: number): CountedPair {
  return { ...pairAfter(ANCHOR_PAIR, days), countDay: mod(days, DAYS_IN_COUNT) };
}

export function pairForDate(isoDate: IsoDate): CountedPair {
  return pairAfterAnchor(daysSinceAnchor(isoDate));
}

/** The pair's place in the traditional order, from 0 for 1 Cipactli to 259 for 13 Xochitl. */
export function positionInCount({ countDay }: CountedPair): number {
  return mod(countDay + ANCHOR_POSITION, DAYS_IN_COUNT);
}

/** The first date from `from` on that has this pair. */
export function nextDateOfPair(pair: CountedPair, from: IsoDate): IsoDate | null {
  return addDays(from, mod(pair.countDay - pairForDate(from).countDay, DAYS_IN_COUNT));
}

/** The first date later than `after` that has this sign. */
export function nextDateOfSign(signIndex: number, after: IsoDate): IsoDate | null {
  return addDays(after, mod(signIndex - pairForDate(after).signIndex - 1, SIGN_COUNT) + 1);
}
