import { plural } from '../plural';
import { ASPECT_IDS, type Aspect } from './aspects';

export interface Star {
  daysPractised: number;
  /** From 0.4 to 1, which it reaches after a year of practice. */
  size: number;
  /** From 0.2 for an aspect never chosen to 1 for the one chosen most. */
  arms: Record<Aspect, number>;
}

const DAYS_TO_FULL_SIZE = 365;

export function starFor(entries: readonly { aspect: Aspect }[]): Star {
  const counts = { renewal: 0, reflection: 0, wisdom: 0, resolve: 0 };
  for (const { aspect } of entries) counts[aspect] += 1;

  const highest = Math.max(...Object.values(counts), 1);
  const arm = (aspect: Aspect) => 0.2 + 0.8 * (counts[aspect] / highest);
  return {
    daysPractised: entries.length,
    size: 0.4 + 0.6 * Math.min(entries.length / DAYS_TO_FULL_SIZE, 1),
    arms: {
      renewal: arm('renewal'),
      reflection: arm('reflection'),
      wisdom: arm('wisdom'),
      resolve: arm('resolve'),
    },
  };
}

/** The star's shape in words, for a screen reader. */
export function describeStar({ daysPractised, arms }: Star): string {
  if (daysPractised === 0) return 'An empty star outline';
  const greatest = Math.max(...Object.values(arms));
  const longest = ASPECT_IDS.filter((aspect) => arms[aspect] === greatest);
  const shape =
    longest.length === ASPECT_IDS.length
      ? 'Its four arms are even'
      : `It reaches furthest towards ${longest.join(' and ')}`;
  return `Your star after ${plural(daysPractised, 'day')}. ${shape}.`;
}
