import { DEFAULT_SAMPLER, RANGES, type Range } from '@stepjam/core/song';
import fc from 'fast-check';

import { openBooth, record } from '../../../test/audio/booth.ts';
import { between, peakOf } from '../../../test/audio/measure.ts';
import { A440 } from '../../../test/audio/samples.ts';
import {
  drum,
  hit,
  hitsOnEveryStep,
  instrument,
  note,
  settings,
  songOf,
} from '../../../test/audio/songs.ts';

const CEILING = 0.7101;

function extremes({ min, max }: Range) {
  return fc.constantFrom(min, max);
}

const fraction = extremes(RANGES.fraction);
const cutoff = fc.constantFrom(20, 21, 19_999, 20_000);

const extremeSampler = fc.record({
  attack: extremes(RANGES.attack),
  decay: extremes(RANGES.decay),
  sustain: fraction,
  release: extremes(RANGES.release),
  lpCutoff: cutoff,
  lpRes: fraction,
  hpCutoff: cutoff,
  hpRes: fraction,
  trimStart: fc.constantFrom(0, 0.9999, 1),
  trimEnd: fc.constantFrom(0, 0.0001, 1),
  tune: extremes(RANGES.tune),
  chokeGroup: extremes(RANGES.chokeGroup),
  mono: fc.boolean(),
  glide: extremes(RANGES.glide),
  volume: fraction,
  pan: extremes(RANGES.pan),
  delaySend: fraction,
  reverbSend: fraction,
  muted: fc.boolean(),
  solo: fc.boolean(),
});

const extremeSettings = fc.record({
  bpm: extremes(RANGES.bpm),
  swing: extremes(RANGES.swing),
  masterVolume: fraction,
  delaySteps: extremes(RANGES.delaySteps),
  delayFeedback: extremes(RANGES.delayFeedback),
  reverbSize: fraction,
});

describe('the master', () => {
  test('keeps a mix that is far too loud 3 dB under full scale', async () => {
    const resonant = drum({ lpCutoff: 440, lpRes: 1, hpCutoff: 440, hpRes: 1 });
    const { left } = await record(songOf(A440, resonant, hitsOnEveryStep()), 1);

    expect(peakOf(left)).toBeCloseTo(CEILING, 3);
  });

  test('gives no NaN, runaway or clipping while every setting is thrown between its extremes', async () => {
    const edits = fc.tuple(
      extremeSampler.map(drum),
      extremeSampler.map(instrument),
      extremeSettings.map(settings),
    );
    const notes = [0, 127, 69].map((pitch, step) => note(step, { pitch, lengthSteps: 8, roll: 4 }));
    const booth = await openBooth(12);
    await booth.play(songOf(A440, hit(0, { roll: 4 }), hitsOnEveryStep(), notes));

    for (const [index, changes] of fc.sample(edits, { seed: 1, numRuns: 200 }).entries()) {
      booth.edit(changes);
      await booth.runUntil(index * 0.04);
    }
    const dryAndMuted = { ...DEFAULT_SAMPLER, muted: true };
    booth.edit(
      drum(dryAndMuted),
      instrument(dryAndMuted),
      settings({ masterVolume: 1, delayFeedback: 0 }),
    );
    const { left, right } = await booth.finish();

    // A NaN would make the peak NaN, which is neither more nor less than anything.
    expect(Math.min(peakOf(left), peakOf(right))).toBeGreaterThan(0.1);
    expect(Math.max(peakOf(left), peakOf(right))).toBeLessThan(CEILING);
    expect(peakOf(between(left, 11.5))).toBeLessThan(1e-6);
  });
});
