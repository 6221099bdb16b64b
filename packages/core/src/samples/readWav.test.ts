import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { REFUSED_WAVS } from '../../test/refusedWavs.ts';
import { ACCEPTED_WAV_LAYOUTS } from '../../test/wavLayouts.ts';
import {
  chunk,
  dataChunk,
  formatChunk,
  join,
  plainWav,
  samplerChunk,
  tone,
  toneFormat,
  wave,
  zeros,
} from '../../test/wavParts.ts';
import { MAX_SAMPLE_BYTES } from './limits.ts';
import { frameCountOf } from './pcm.ts';
import { readWav } from './readWav.ts';
import { wavRefusalSchema } from './wavRefusal.ts';
import { writeWav } from './writeWav.ts';

const MONO = toneFormat(44_100, 16, 1);

describe('files as real tools save them', () => {
  it.each(ACCEPTED_WAV_LAYOUTS)('finds exactly the audio in $name', ({ file, format }) => {
    const { sampleRateHz, bitDepth, channelCount } = format;

    expect(readWav(file)._unsafeUnwrap().pcm).toEqual({
      sampleRateHz,
      bitDepth,
      channelCount,
      data: tone(format),
    });
  });

  it.each(REFUSED_WAVS)('refuses $name and says what it found', ({ file, refusal }) => {
    expect(readWav(file)._unsafeUnwrapErr()).toEqual(refusal);
  });

  it('drops half a frame at the end of a cut copy', () => {
    const file = plainWav(MONO).slice(0, -1);

    expect(frameCountOf(readWav(file)._unsafeUnwrap().pcm)).toBe(MONO.frameCount - 1);
  });

  it('does not take the tags of an empty recording for audio', () => {
    const file = plainWav({ ...MONO, frameCount: 0 }, chunk('LIST', 'INFO'));

    expect(readWav(file)._unsafeUnwrapErr()).toEqual({ reason: 'empty' });
  });

  it('reads a format that comes after the audio', () => {
    const file = wave([dataChunk(MONO), formatChunk(MONO)]);

    expect(readWav(file)._unsafeUnwrap().pcm.data).toEqual(tone(MONO));
  });

  it('refuses 24-bit values padded to 32 rather than playing noise', () => {
    const format = toneFormat(44_100, 24, 1);
    const file = wave([
      formatChunk(format, { frameBytes: 4 }),
      dataChunk({ ...format, bitDepth: 32 }),
    ]);

    expect(readWav(file)._unsafeUnwrapErr()).toEqual({ reason: 'damaged' });
  });

  it('reads a file that is part of a larger buffer', () => {
    const file = join(zeros(3), plainWav(MONO)).subarray(3);

    expect(readWav(file)._unsafeUnwrap().pcm.data).toEqual(tone(MONO));
  });
});

describe('the base pitch', () => {
  it('comes from the sampler chunk', () => {
    expect(readWav(plainWav(MONO, samplerChunk(69)))._unsafeUnwrap().basePitch).toBe(69);
  });

  it('is null without a sampler chunk', () => {
    expect(readWav(plainWav(MONO))._unsafeUnwrap().basePitch).toBeNull();
  });

  it.each([0, 128])('is null when the sampler chunk says %i', (note) => {
    expect(readWav(plainWav(MONO, samplerChunk(note)))._unsafeUnwrap().basePitch).toBeNull();
  });
});

describe('the limits', () => {
  const THIRTY_SECONDS = 30 * MONO.sampleRateHz;

  function paddedTo(sizeBytes) {
    const file = plainWav(MONO);
    return join(file, zeros(sizeBytes - file.length));
  }

  it('accepts exactly 30 seconds', () => {
    expect(readWav(plainWav({ ...MONO, frameCount: THIRTY_SECONDS })).isOk()).toBe(true);
  });

  it('refuses one frame more than 30 seconds', () => {
    const file = plainWav({ ...MONO, frameCount: THIRTY_SECONDS + 1 });

    expect(readWav(file)._unsafeUnwrapErr()).toEqual({ reason: 'too_long', durationMs: 30_001 });
  });

  it('accepts exactly 10 × 1024 × 1024 bytes', () => {
    expect(readWav(paddedTo(10_485_760)).isOk()).toBe(true);
  });

  it('refuses one byte more than 10 × 1024 × 1024', () => {
    expect(readWav(paddedTo(10_485_761))._unsafeUnwrapErr()).toEqual({
      reason: 'too_big',
      sizeBytes: 10_485_761,
    });
  });
});

describe('damaged files', () => {
  const BYTES_NEAR_AN_END = 120;

  // Headers are at the two ends of a file, so that is where damage tells.
  const damagedFile = fc
    .record({
      layout: fc.constantFrom(...ACCEPTED_WAV_LAYOUTS, ...REFUSED_WAVS),
      overwrites: fc.array(
        fc.record({
          index: fc.integer({ min: -BYTES_NEAR_AN_END, max: BYTES_NEAR_AN_END }),
          byte: fc.oneof(fc.constantFrom(0, 255), fc.nat(255)),
        }),
      ),
      cutAt: fc.option(fc.nat(BYTES_NEAR_AN_END), { nil: undefined, freq: 2 }),
    })
    .map(({ layout, overwrites, cutAt }) => {
      const file = layout.file.slice(0, cutAt);
      for (const { index, byte } of overwrites)
        file[index < 0 ? file.length + index : index] = byte;
      return file;
    });

  it('gives a named refusal, or audio that can be stored and read again', () => {
    const property = fc.property(damagedFile, (file) =>
      readWav(file).match(
        ({ pcm }) => readWav(writeWav(pcm))._unsafeUnwrap().pcm.data.length === pcm.data.length,
        (refusal) => wavRefusalSchema.safeParse(refusal).success,
      ),
    );

    fc.assert(property, { seed: 4410, numRuns: 20_000 });
  });

  it('gives up on a million empty chunks instead of walking them all', () => {
    const emptyChunks = zeros(MAX_SAMPLE_BYTES - 8192);
    const file = wave([formatChunk(MONO), emptyChunks, dataChunk(MONO)]);

    expect(readWav(file)._unsafeUnwrapErr()).toEqual({ reason: 'damaged' });
  });
});
