import { expect, it } from 'vitest';

import { MAX_PEAK, PEAK_COUNT, peaksOf } from './peaks.ts';

it('scales each slice to the loudest moment of either channel', () => {
  const left = new Float32Array(PEAK_COUNT * 10);
  const right = new Float32Array(PEAK_COUNT * 10);
  left[5] = -0.5;
  right[15] = 0.25;

  expect(peaksOf([left, right]).slice(0, 3)).toEqual([MAX_PEAK, MAX_PEAK / 2, 0]);
});

it('draws silence as a flat line', () => {
  expect(peaksOf([new Float32Array(1000)])).toEqual(Array(PEAK_COUNT).fill(0));
});

it('fills every slice of a sound with fewer frames than slices', () => {
  expect(peaksOf([Float32Array.of(0.5, 0.5)])).toEqual(Array(PEAK_COUNT).fill(MAX_PEAK));
});
