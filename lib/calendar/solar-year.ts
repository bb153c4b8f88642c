import { daysSinceAnchor, pairAfterAnchor } from './count';
import type { IsoDate } from './date';
import { mod } from './mod';
import type { Pair } from './pair';

export interface SolarDate {
  year: Pair;
  /** From 1 for Atlcahualo to 18 for Izcalli. The five nemontemi are 19. */
  veintena: number;
  day: number;
}

const DAYS_IN_YEAR = 365;
const DAYS_IN_VEINTENA = 20;
/** Counted from 0, the anchor is the second day of the tenth veintena. */
const ANCHOR_DAY_OF_YEAR = 181;
/** Counted from 0: a year is named for the pair on its 340th day. */
const NAMING_DAY = 339;

export function solarDateFor(isoDate: IsoDate): SolarDate {
  const days = daysSinceAnchor(isoDate);
  const dayOfYear = mod(days + ANCHOR_DAY_OF_YEAR, DAYS_IN_YEAR);
  const { number, signIndex } = pairAfterAnchor(days - dayOfYear + NAMING_DAY);
  return {
    year: { number, signIndex },
    veintena: Math.floor(dayOfYear / DAYS_IN_VEINTENA) + 1,
    day: mod(dayOfYear, DAYS_IN_VEINTENA) + 1,
  };
}
