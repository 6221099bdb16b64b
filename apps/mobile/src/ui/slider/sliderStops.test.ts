import { expect, test } from 'vitest';

import { linearStops, logarithmicStops, nearestStopIndex } from './sliderStops.ts';

test('linear stops are round numbers from one end of the range to the other', () => {
  expect(linearStops({ min: -0.3, max: 0.3 }, 0.1)).toEqual([-0.3, -0.2, -0.1, 0, 0.1, 0.2, 0.3]);
});

test('logarithmic stops give each decade the same room, and can start at zero', () => {
  const stops = logarithmicStops({ min: 0, max: 300 }, [1, 2, 5]);

  expect(stops).toEqual([0, 1, 2, 5, 10, 20, 50, 100, 200, 300]);
});

test('a value between stops is shown at the nearest', () => {
  expect(nearestStopIndex([0, 10, 100], 30)).toBe(1);
});
