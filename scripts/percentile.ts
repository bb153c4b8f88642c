import { itemAt } from '../lib/item-at';

/** The least of the values that this share of them do not exceed: 0.5 gives the median. */
export function percentile(values: number[], share: number): number {
  const ascending = [...values].sort((a, b) => a - b);
  return itemAt(ascending, Math.ceil(share * values.length) - 1);
}
