import { describe, expect, it } from 'vitest';

import { amplify, mix, peakOf, SAMPLE_RATE } from '../signal/signal.ts';
import { resample } from './resample.ts';

function tone(hz: number, sampleRate: number) {
  return Float32Array.from({ length: sampleRate / 10 }, (_, frame) =>
    Math.sin((2 * Math.PI * hz * frame) / sampleRate),
  );
}

describe('resample', () => {
  it.each([44_100, 96_000])('keeps a 15 kHz tone that was recorded at %i Hz', (sampleRate) => {
    const resampled = resample(tone(15_000, sampleRate), sampleRate);
    const error = mix(resampled, amplify(tone(15_000, SAMPLE_RATE), -1));

    expect(peakOf(error.subarray(100, -100))).toBeLessThan(0.001);
  });

  it('drops a tone that is too high for the new rate, rather than fold it down', () => {
    const resampled = resample(tone(35_000, 96_000), 96_000);

    expect(peakOf(resampled.subarray(100, -100))).toBeLessThan(0.001);
  });
});
