import { pairForDate, positionInCount } from './count';
import type { IsoDate } from './date';
import { mod } from './mod';

const NIGHT_LORD_COUNT = 9;

/** From 0 for Xiuhtecuhtli to 8 for Tlaloc. The nine start again on every 1 Cipactli. */
export function nightLordForDate(isoDate: IsoDate): number {
  return mod(positionInCount(pairForDate(isoDate)), NIGHT_LORD_COUNT);
}
