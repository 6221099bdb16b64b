import { describe, expect, it } from 'vitest';

import { decay, sweep } from '../signal/curves.ts';
import { oscillator } from '../signal/oscillators.ts';
import { amplify, delay, peakOf, SAMPLE_RATE, toFrames, type Signal } from '../signal/signal.ts';
import { master, type Treatment } from './master.ts';

const TONE = oscillator('sine', 440, 2);

function mastered(channels: Signal[], treatment: Partial<Treatment> = {}) {
  return master({ channels, sampleRate: SAMPLE_RATE }, { category: 'keys', ...treatment });
}

function cyclesInFirstSecond(signal: Signal) {
  return signal
    .subarray(0, SAMPLE_RATE)
    .filter((value, frame) => value > 0 && (signal[frame + 1] ?? 0) <= 0).length;
}

describe('master', () => {
  it('cuts the silence before a sound', () => {
    const sound = mastered([delay(TONE, 0.2)]);

    expect(peakOf(sound.subarray(0, toFrames(0.003)))).toBeGreaterThan(peakOf(sound) / 2);
  });

  it('starts from silence when the recording starts at a crest', () => {
    expect(mastered([oscillator('sine', 440, 1, 0.25)]).at(0)).toBeCloseTo(0, 4);
  });

  it('ends in silence when the recording is cut off', () => {
    expect(peakOf(mastered([TONE]).subarray(-20))).toBeLessThan(0.001);
  });

  it('cuts a long sound at four seconds', () => {
    expect(mastered([oscillator('sine', 440, 6)])).toHaveLength(toFrames(4));
  });

  it('leaves a riser its climax', () => {
    const sound = mastered([amplify(TONE, sweep(0.1, 1, 2))]);

    expect(peakOf(sound.subarray(-toFrames(0.03)))).toBe(peakOf(sound));
  });

  it('removes an offset', () => {
    const sound = mastered([TONE.subarray(0, toFrames(0.05)).map((value) => value + 0.5)]);

    expect(sound.reduce((sum, value) => sum + value) / sound.length).toBeCloseTo(0, 4);
  });

  it('keeps a sound whose two channels cancel', () => {
    expect(mastered([TONE, amplify(TONE, -1)])).toEqual(mastered([TONE]));
  });

  it('retunes by the cents asked for', () => {
    expect(cyclesInFirstSecond(mastered([TONE], { cents: 100 }))).toBeCloseTo(466, -0.5);
  });

  it('brings a quiet and a loud recording to one level', () => {
    expect(peakOf(mastered([amplify(TONE, 0.01)]))).toBeCloseTo(peakOf(mastered([TONE])), 4);
  });

  it('sets hats well below kicks', () => {
    const hat = mastered([TONE], { category: 'hats' });
    const kick = mastered([TONE], { category: 'kicks' });

    expect(peakOf(hat)).toBeLessThan(peakOf(kick) / 3);
  });

  it('leaves a sharp click quieter than its category rather than clip it', () => {
    const click = amplify(TONE, decay(0.005));

    expect(peakOf(mastered([click], { category: 'kicks' }))).toBeLessThan(0.9);
  });
});
