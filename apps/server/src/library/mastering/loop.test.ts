import { describe, expect, it } from 'vitest';

import { sweep } from '../signal/curves.ts';
import { noise, oscillator } from '../signal/oscillators.ts';
import { dot, peakOf, toFrames, type Signal } from '../signal/signal.ts';
import { loopOf, makeLoop } from './loop.ts';

/** What a held note plays in the 300 ms either side of its jump back. */
function aroundSeam(looped: Signal) {
  const { startSeconds, endSeconds } = loopOf(looped.length);
  return {
    before: looped.subarray(toFrames(endSeconds - 0.3), toFrames(endSeconds)),
    after: looped.subarray(toFrames(startSeconds), toFrames(startSeconds + 0.3)),
  };
}

function steepestStep(signal: Signal) {
  return peakOf(signal.subarray(1).map((value, frame) => value - (signal[frame] ?? 0)));
}

describe('makeLoop', () => {
  it('joins a tone that never repeats itself without a click', () => {
    const drifting = oscillator('sine', sweep(100, 107, 4), 4);

    const { before, after } = aroundSeam(makeLoop(drifting));

    const heard = Float32Array.from([...before, ...after]);
    expect(steepestStep(heard)).toBeLessThan(1.5 * steepestStep(drifting));
  });

  it.each([
    ['a tone', oscillator('sine', 261.63, 4)],
    ['noise', noise(4)],
  ])('holds the level of %s through the seam', (_, signal) => {
    const { before, after } = aroundSeam(makeLoop(signal));

    expect(dot(before, before) / dot(after, after)).toBeCloseTo(1, 1);
  });

  it('ends in silence when it plays straight through', () => {
    expect(peakOf(makeLoop(noise(4)).subarray(-20))).toBeLessThan(0.001);
  });

  it('refuses a sound that is too short to loop', () => {
    expect(() => makeLoop(noise(2))).toThrow('too short');
  });
});
