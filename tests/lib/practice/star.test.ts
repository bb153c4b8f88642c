import { describeStar, starFor } from '../../../lib/practice/star';

const times = (count, aspect) => Array(count).fill({ aspect });

test('each arm is measured against the aspect chosen most', () => {
  const { arms } = starFor([...times(4, 'wisdom'), ...times(2, 'renewal'), ...times(1, 'resolve')]);
  expect(arms).toEqual({ wisdom: 1, renewal: expect.closeTo(0.6), resolve: 0.4, reflection: 0.2 });
});

test.each([
  [0, 0.4],
  [73, 0.52],
  [365, 1],
  [5000, 1],
])('after %i days the size is %d', (days, size) => {
  expect(starFor(times(days, 'wisdom')).size).toBeCloseTo(size);
});

test('a screen reader hears the longest arms', () => {
  const star = starFor([...times(2, 'wisdom'), ...times(2, 'renewal'), ...times(1, 'resolve')]);
  expect(describeStar(star)).toBe(
    'Your star after 5 days. It reaches furthest towards renewal and wisdom.',
  );
});
