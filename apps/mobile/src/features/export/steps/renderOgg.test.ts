import type { Song } from '@stepjam/core/song';
import { arrange } from '@stepjam/core/test/arrange';
import { OggVorbisDecoder } from '@wasm-audio-decoders/ogg-vorbis';
import { expect, test } from 'vitest';

import { createLibrary } from '../../../../test/audio/library.ts';
import { decibels, difference, energyOf, peakOf } from '../../../../test/audio/measure.ts';
import { render } from '../../../../test/audio/render.ts';
import { A440, testSample } from '../../../../test/audio/samples.ts';
import {
  drum,
  hit,
  hitsOnEveryStep,
  instrument,
  note,
  songOf,
} from '../../../../test/audio/songs.ts';
import { decodeOgg } from '../../../../test/ogg.ts';
import { openPage } from '../../../../test/openPage.ts';
import { renderOgg } from './renderOgg.ts';

/** It takes two chunks, its sides differ, and its tail ends at no round number of frames. */
const WIDE_SONG = songOf(
  A440,
  [drum({ pan: -0.8, volume: 0.3, reverbSend: 0.5 }), instrument({ pan: 0.8 })],
  [hit(15), note(3, { pitch: 64, lengthSteps: 4 })],
  arrange(1, 1, 0, 1, 1),
);

/** Vorbis overshoots most on noise that has been squared off. */
const NOISE = testSample(20, 'Noise', {
  seconds: 2,
  channels: [(_, frame) => Math.sin(frame ** 3)],
});
const LOUD_SONG = songOf(
  NOISE,
  hitsOnEveryStep(),
  [24, 36, 48, 55, 60, 64].map((pitch) => note(0, { pitch, lengthSteps: 16 })),
  arrange(1, 1),
);

async function exportAndDecode(song: Song) {
  const { engine } = await openTape(0);
  const parts: Uint8Array[] = [];

  await renderOgg(
    { engine, samples: createLibrary(engine, [A440, NOISE]).samples, openPage },
    {
      song,
      artists: ['Creator'],
      write: (bytes) => parts.push(bytes),
      signal: new AbortController().signal,
      onProgress() {},
    },
  );
  return decodeOgg(OggVorbisDecoder, Buffer.concat(parts));
}

test('an independent decoder returns exactly the frames rendered', async () => {
  const { left, right, sampleRate } = await exportAndDecode(WIDE_SONG);
  const frames = (await render(WIDE_SONG)).left.length;

  expect([left.length, right.length, sampleRate]).toEqual([frames, frames, 48_000]);
});

test.each(['left', 'right'] as const)('the %s side decodes to what was rendered', async (side) => {
  const decoded = (await exportAndDecode(WIDE_SONG))[side];
  const rendered = (await render(WIDE_SONG))[side];

  const errorRatio = Math.sqrt(energyOf(difference(rendered, decoded)) / energyOf(rendered));
  expect(decibels(errorRatio)).toBeLessThan(-30);
});

test("a song driven far into the master's guard decodes without clipping", async () => {
  const peak = peakOf((await exportAndDecode(LOUD_SONG)).left);

  expect(peak).toBeGreaterThan(0.7);
  expect(peak).toBeLessThan(1);
});
