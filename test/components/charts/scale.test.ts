import {ticksUpTo} from '../../../src/components/charts/scale';

test.each([
  [0, [0, 1]],
  [0.4, [0, 1]],
  [3, [0, 1, 2, 3]],
  [8, [0, 2, 4, 6, 8]],
  [11, [0, 5, 10, 15]],
  [38_500, [0, 10_000, 20_000, 30_000, 40_000]],
])('the axis for %d has round whole ticks', (highest, ticks) => {
  expect(ticksUpTo(highest)).toEqual(ticks);
});
