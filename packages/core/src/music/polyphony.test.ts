import { expect, test } from 'vitest';

import { BASS, KICK, SAMPLE_ID, songWith } from '../../test/songs.ts';
import { updateSampler, type Song } from '../song/index.ts';
import { admitVoices, MAX_VOICES } from './polyphony.ts';
import { voiceEndFrame, type Voice } from './voice.ts';

function voiceOn(
  samplerId: string,
  startFrame: number,
  { frames = 48_000, detuneCents = 0 } = {},
): Voice {
  return {
    samplerId,
    sampleId: SAMPLE_ID,
    startFrame,
    envelope: [
      { frame: 0, level: 1 },
      { frame: frames, level: 0 },
    ],
    trim: { startFrame: 0, endFrame: frames },
    detuneCents,
    loop: null,
    glide: null,
    highPass: null,
    lowPass: null,
  };
}

function lastEntrance(song: Song, voices: Voice[]) {
  return admitVoices(song, [], voices).entrances.at(-1);
}

const gliding = songWith(updateSampler(BASS, { mono: true, glide: 100 }));

test('voices of one choke group that start together all sound', () => {
  const song = songWith(updateSampler(BASS, { chokeGroup: 1 }));

  expect(lastEntrance(song, [voiceOn(BASS, 0), voiceOn(BASS, 0)])?.cuts).toEqual([]);
});

test('past the limit, the busiest track gives up its oldest voice', () => {
  const pad = voiceOn(BASS, 0);
  const cymbals = Array.from({ length: MAX_VOICES }, (_, index) => voiceOn(KICK, 1 + index));

  expect(lastEntrance(songWith(), [pad, ...cymbals])?.cuts).toEqual([cymbals[0]]);
});

test('no more than ten 30-second samples sound at once', () => {
  const voices = Array.from({ length: 20 }, (_, index) =>
    voiceOn(KICK, index, { frames: 30 * 48_000 }),
  );

  expect(admitVoices(songWith(), [], voices).sounding).toHaveLength(10);
});

test('a glide that interrupts another starts from the pitch that was reached', () => {
  const voices = [
    voiceOn(BASS, 0),
    voiceOn(BASS, 100, { detuneCents: 1200 }),
    voiceOn(BASS, 100 + 2400),
  ];

  expect(lastEntrance(gliding, voices)?.voice.glide).toEqual({ fromCents: 600, frames: 4800 });
});

test('a glide from above ends the voice before its sample runs out', () => {
  const { entrances } = admitVoices(
    gliding,
    [],
    [voiceOn(BASS, -1, { detuneCents: 1200 }), voiceOn(BASS, 0)],
  );

  expect(entrances.map(({ voice }) => voiceEndFrame(voice))).toEqual([47_999, 48_000 - 2400]);
});
