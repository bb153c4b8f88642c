import { mod } from './calendar/mod';

/** The steps that bring a ring of `count` cells from one to another the short way round. */
export function shortestTurn(from: number, to: number, count: number): number {
  const forward = mod(to - from, count);
  return forward > count / 2 ? forward - count : forward;
}

/** A point at a distance from the origin, so many degrees clockwise from straight up. */
export function pointAt(radius: number, degrees: number): { x: number; y: number } {
  const radians = (degrees * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** The same point as it is written in an SVG path. */
export function pathPoint(radius: number, degrees: number): string {
  const { x, y } = pointAt(radius, degrees);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}
