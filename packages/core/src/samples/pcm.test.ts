import { expect, it } from 'vitest';

import { tone, toneAt, toneFormat } from '../../test/wavParts.ts';
import { decodePcm, durationMsOf, encodePcm } from './pcm.ts';

it.each([16, 24])('decodes %i-bit stereo to within one step of the tone', (bitDepth) => {
  const format = toneFormat(48_000, bitDepth, 2);

  const errors = decodePcm({ ...format, data: tone(format) }).flatMap((values, channel) =>
    [...values].map((value, frame) => Math.abs(value - toneAt(frame, channel, 48_000))),
  );

  expect(errors).toHaveLength(2 * format.frameCount);
  expect(Math.max(...errors)).toBeLessThan(2 ** (1 - bitDepth));
});

it.each([16, 24])('encodes decoded %i-bit audio back to the same bytes', (bitDepth) => {
  const format = toneFormat(48_000, bitDepth, 2);
  const data = tone(format);

  expect(encodePcm(decodePcm({ ...format, data }), format).data).toEqual(data);
});

it('clips values beyond full scale instead of wrapping them', () => {
  const pcm = encodePcm([Float32Array.of(1.5, -1.5)], { sampleRateHz: 48_000, bitDepth: 16 });

  expect(decodePcm(pcm)).toEqual([Float32Array.of(32_767 / 32_768, -1)]);
});

it('gives a single frame a duration of one millisecond', () => {
  const pcm = encodePcm([Float32Array.of(0.5)], { sampleRateHz: 48_000, bitDepth: 16 });

  expect(durationMsOf(pcm)).toBe(1);
});
