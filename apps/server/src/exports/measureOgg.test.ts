import { Readable } from 'node:stream';

import { MP3_FILE } from '@stepjam/core/test/refusedWavs';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { OGG, WAV } from '../../test/media.ts';
import { encodeOgg } from '../../test/ogg.ts';
import { measureOgg } from './measureOgg.ts';

const SEED = 3533;
const LAST_PAGE_START = OGG.lastIndexOf('OggS');

function measure(...pieces) {
  return measureOgg(Readable.from(pieces.map((piece) => Buffer.from(piece))));
}

it('finds the length wherever the chunks happen to be cut', async () => {
  const property = fc.asyncProperty(fc.nat(OGG.length), async (cut) => {
    expect(await measure(OGG.subarray(0, cut), OGG.subarray(cut))).toEqual({ durationMs: 3000 });
  });

  await fc.assert(property, { seed: SEED, numRuns: 200 });
});

it('refuses a file in which any one byte has changed', async () => {
  const property = fc.asyncProperty(
    fc.nat(OGG.length - 1),
    fc.integer({ min: 1, max: 255 }),
    async (index, flippedBits) => {
      const file = Buffer.from(OGG);
      file[index] ^= flippedBits;

      await expect(measure(file)).rejects.toMatchObject({ code: 'invalid_ogg' });
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 500 });
});

it.each([
  { name: 'a WAV', file: WAV },
  { name: 'an MP3', file: MP3_FILE },
  { name: 'a web page that begins with "OggS"', file: `OggS\0${'<p>Hello</p>'.repeat(9000)}` },
])('refuses $name as "OGG only"', async ({ file }) => {
  await expect(measure(file)).rejects.toThrow('OGG only');
});

it('refuses a file that lacks its last page', async () => {
  await expect(measure(OGG.subarray(0, LAST_PAGE_START))).rejects.toThrow('cut short');
});

it('refuses a file that lacks a page in the middle', async () => {
  const gapStart = OGG.lastIndexOf('OggS', LAST_PAGE_START - 1);

  await expect(measure(OGG.subarray(0, gapStart), OGG.subarray(LAST_PAGE_START))).rejects.toThrow(
    'damaged',
  );
});

it('refuses another file carried after the audio', async () => {
  await expect(measure(OGG, WAV)).rejects.toThrow('damaged');
});

it('refuses a stream without any audio', async () => {
  await expect(measure(await encodeOgg(0))).rejects.toMatchObject({ code: 'invalid_ogg' });
});
