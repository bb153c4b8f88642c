import * as fc from 'fast-check';

export const SEEDED = { seed: 1521, numRuns: 200 };

/** Stops a year short of the calendar's end, so that a test can count on from it. */
export const anyDate = fc
  .date({ min: new Date('0001-01-01'), max: new Date('9998-12-31'), noInvalidDate: true })
  .map((instant) => instant.toISOString().slice(0, 10));

/** A copy of `json` in which one value, at any depth, is replaced by another. */
export function withOneValueReplaced(json) {
  const paths = (value, path) =>
    value !== null && typeof value === 'object'
      ? Object.keys(value).flatMap((key) => [[...path, key], ...paths(value[key], [...path, key])])
      : [];

  return fc.tuple(fc.constantFrom(...paths(json, [])), fc.jsonValue()).map(([path, value]) => {
    const copy = structuredClone(json);
    const parent = path.slice(0, -1).reduce((outer, key) => outer[key], copy);
    parent[path.at(-1)] = value;
    return copy;
  });
}
