import { NUMBER_COUNT, SIGN_COUNT } from '../../lib/calendar/pair';
import { pathPoint } from '../../lib/dial';

/** The dial is drawn on a square of this side, round its centre, and scaled to the screen. */
export const DIAL_GRID = 360;
export const DIAL_VIEW_BOX = `${-DIAL_GRID / 2} ${-DIAL_GRID / 2} ${DIAL_GRID} ${DIAL_GRID}`;

export interface RingShape {
  count: number;
  inner: number;
  outer: number;
}

export const RIM_RADIUS = 178;
export const SIGN_RING: RingShape = { count: SIGN_COUNT, inner: 121, outer: 171 };
export const NUMBER_RING: RingShape = { count: NUMBER_COUNT, inner: 91, outer: 121 };

/** The outline of the cell at the top of a ring. */
export function topCellPath({ count, inner, outer }: RingShape): string {
  const half = 180 / count;
  return [
    `M${pathPoint(outer, -half)}`,
    `A${outer} ${outer} 0 0 1 ${pathPoint(outer, half)}`,
    `L${pathPoint(inner, half)}`,
    `A${inner} ${inner} 0 0 0 ${pathPoint(inner, -half)}Z`,
  ].join('');
}
