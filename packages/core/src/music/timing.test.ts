import { expect, test } from 'vitest';

import { frameOfStep, msToFrames, stepSeconds } from './timing.ts';

test('a step is a sixteenth note', () => {
  expect([40, 120, 240].map(stepSeconds)).toEqual([0.375, 0.125, 0.0625]);
});

test('swing 50 at 120 BPM delays odd steps by 31.25 ms, and leaves even ones', () => {
  const delays = [0, 1, 2, 127].map(
    (step) =>
      frameOfStep(step, { bpm: 120, swing: 50 }) - frameOfStep(step, { bpm: 120, swing: 0 }),
  );

  expect(delays).toEqual([0, 31.25, 0, 31.25].map(msToFrames));
});

test('half a step falls halfway between two swung steps', () => {
  const frames = [0, 0.5, 1, 1.5, 2].map((step) => frameOfStep(step, { bpm: 120, swing: 50 }));

  expect(frames).toEqual([0, 3750, 7500, 9750, 12_000]);
});
