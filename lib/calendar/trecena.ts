import { mod } from './mod';
import { pairAfter, SIGN_COUNT, type Pair } from './pair';

/** A run of thirteen days, named for its first. */
export interface Trecena {
  /** From 1 for the trecena of 1 Cipactli to 20 for that of 1 Tochtli. */
  ordinal: number;
  firstDay: Pair;
}

/** Each trecena opens 13 signs after the last, so 17 of them (221 days) move on by one sign. */
const TRECENAS_PER_SIGN = 17;

export function trecenaOf(pair: Pair): Trecena {
  const firstDay = pairAfter(pair, 1 - pair.number);
  return { ordinal: mod(firstDay.signIndex * TRECENAS_PER_SIGN, SIGN_COUNT) + 1, firstDay };
}
