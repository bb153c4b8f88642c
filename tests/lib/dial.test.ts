import { shortestTurn } from '../../lib/dial';

test.each([
  [12, 0, 13, 1],
  [0, 12, 13, -1],
  [19, 0, 20, 1],
  [-1, 18, 20, -1],
  [40, 3, 20, 3],
  [5, 5, 20, 0],
])('from cell %i to cell %i of %i is %i steps', (from, to, count, steps) => {
  expect(shortestTurn(from, to, count)).toBe(steps);
});
