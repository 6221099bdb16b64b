import { createNote, setPatternLength, type Change, type Song } from '@stepjam/core/song';
import { BASS, bassAt, edit, KICK, kickAt, songWith } from '@stepjam/core/test/songs';
import { describe, expect, test } from 'vitest';

import { notesIn, stepsIn, trackIn } from '../../../../../test/strokes.ts';
import type { PatternTrack } from '../patternTrack.ts';
import { clearTrack, fillRow, shiftTrack, transposeTrack } from './trackActions.ts';

function after(song: Song, samplerId: string, action: (track: PatternTrack) => Change[]) {
  return edit(song, action(trackIn(song, samplerId))).song;
}

describe('filling', () => {
  test('reaches through every measure', () => {
    const song = after(songWith(setPatternLength(1, 2)), KICK, (track) => fillRow(track, 60, 4));

    expect(stepsIn(song, KICK)).toEqual([0, 4, 8, 12, 16, 20, 24, 28]);
  });

  test('thins out a denser fill', () => {
    const dense = after(songWith(), KICK, (track) => fillRow(track, 60, 1));
    const song = after(dense, KICK, (track) => fillRow(track, 60, 4));

    expect(stepsIn(song, KICK)).toEqual([0, 4, 8, 12]);
  });

  test('keeps the velocity of a hit that was there', () => {
    const accented = songWith(createNote(kickAt(0), { velocity: 127 }));
    const song = after(accented, KICK, (track) => fillRow(track, 60, 4));

    expect(notesIn(song, KICK)[0]?.velocity).toBe(127);
  });

  test('leaves the other rows of an instrument alone', () => {
    const song = after(songWith(createNote(bassAt(1, 67))), BASS, (track) => fillRow(track, 60, 4));

    expect(stepsIn(song, BASS)).toEqual([0, 1, 4, 8, 12]);
  });
});

describe('transposing', () => {
  const melody = songWith(
    [60, 62, 63].map((pitch) => createNote(bassAt(0, pitch), { attack: 200 })),
  );

  test.each([
    ['scaleStep', 1, [62, 63, 65]],
    ['scaleStep', -1, [58, 60, 62]],
    ['semitone', 1, [61, 63, 64]],
    ['octave', -1, [48, 50, 51]],
  ] as const)('by a %s in direction %i moves every note', (interval, direction, pitches) => {
    const song = after(melody, BASS, (track) => transposeTrack(track, interval, direction));

    expect(notesIn(song, BASS).map(({ pitch }) => pitch)).toEqual(pitches);
  });

  test('keeps overrides', () => {
    const song = after(melody, BASS, (track) => transposeTrack(track, 'octave', 1));

    expect(notesIn(song, BASS).map(({ attack }) => attack)).toEqual([200, 200, 200]);
  });

  test('is not offered if a note would leave the range', () => {
    const song = songWith(createNote(bassAt(0, 60)), createNote(bassAt(1, 120)));

    expect(transposeTrack(trackIn(song, BASS), 'octave', 1)).toEqual([]);
  });

  test('is not offered if two notes would become one', () => {
    const song = songWith(createNote(bassAt(0, 60)), createNote(bassAt(0, 61)));

    expect(transposeTrack(trackIn(song, BASS), 'scaleStep', 1)).toEqual([]);
  });

  test('retunes a drum through its pitch offsets', () => {
    const tuned = songWith(createNote(kickAt(0), { pitchOffset: 3 }));
    const song = after(tuned, KICK, (track) => transposeTrack(track, 'octave', -1));

    expect(notesIn(song, KICK)).toMatchObject([{ pitch: 60, pitchOffset: -9 }]);
  });
});

test('shifting brings the last step round to the first', () => {
  const before = songWith([0, 1, 15].map((step) => createNote(kickAt(step))));

  expect(
    stepsIn(
      after(before, KICK, (track) => shiftTrack(track, 1)),
      KICK,
    ),
  ).toEqual([0, 1, 2]);
});

test('clearing a track spares the same sampler in other patterns', () => {
  const song = after(songWith(createNote(kickAt(0)), createNote(kickAt(4, 2))), KICK, clearTrack);

  expect([stepsIn(song, KICK, 1), stepsIn(song, KICK, 2)]).toEqual([[], [4]]);
});
