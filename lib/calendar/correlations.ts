import { plural } from '../plural';
import { daysSinceAnchor, pairAfterAnchor } from './count';
import type { IsoDate } from './date';
import type { Pair } from './pair';

export interface FixedCorrelation {
  name: string;
  /** This count gives a date the pair that ours gives so many days later. */
  offset: number;
  basis: string;
}

export const FIXED_CORRELATIONS: readonly FixedCorrelation[] = [
  {
    name: 'Caso–Nicholson',
    offset: 0,
    basis: 'Citlali’s count. Caso’s own and the Maya correlation 584283 give the same day signs.',
  },
  {
    name: 'From Cortés’s entry',
    offset: 1,
    basis:
      'Caso’s second anchor. 8 November 1519 (Julian) is recorded as 8 Ehecatl, where ours gives 7 Cipactli.',
  },
  { name: 'Maya 584285', offset: -2, basis: 'Worked out from that Maya correlation.' },
  { name: 'Maya 584286', offset: -3, basis: 'Worked out from Martin and Skidmore (2012).' },
  { name: 'Rodríguez Cortés', offset: 3, basis: 'Known to us at second hand.' },
];

/** These keep no fixed distance from ours, and we know them only at second hand. */
export const DRIFTING_CORRELATIONS = [
  { name: 'Ochoa', reason: 'Adds leap days.' },
  { name: 'Tena', reason: 'Adds leap days.' },
  { name: 'Meza', reason: 'Skips the days at the end of each year.' },
];

export function pairUnder({ offset }: FixedCorrelation, date: IsoDate): Pair {
  return pairAfterAnchor(daysSinceAnchor(date) + offset);
}

export function describeOffset({ offset }: FixedCorrelation): string {
  if (offset === 0) return 'Same day';
  return `${plural(Math.abs(offset), 'day')} ${offset > 0 ? 'ahead' : 'behind'}`;
}
