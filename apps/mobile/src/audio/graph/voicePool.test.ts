import { MAX_VOICES } from '@stepjam/core/music';
import { setPatternLength } from '@stepjam/core/song';

import { record } from '../../../test/audio/booth.ts';
import { between, centsAboveA440, largestJump, peakOf } from '../../../test/audio/measure.ts';
import { A440, A440_AT_44100, LOOPED, RISING } from '../../../test/audio/samples.ts';
import {
  drum,
  FULL_LEVEL,
  hit,
  instrument,
  levelsAt,
  note,
  settings,
  songOf,
  steadySong,
} from '../../../test/audio/songs.ts';

describe('pitch', () => {
  test.each([A440, A440_AT_44100])(
    'is within a cent over ±3 octaves, from $name',
    async (sample) => {
      const intervals = [-36, -25, -12, -1, 0, 7, 23, 36];
      const notes = intervals.map((interval, index) =>
        note(4 * index, { pitch: 69 + interval, lengthSteps: 3 }),
      );
      const { left } = await record(songOf(sample, setPatternLength(1, 2), notes), 4);

      const errors = intervals.map((interval, index) => {
        const cents = centsAboveA440(between(left, index / 2 + 0.02, index / 2 + 0.35));
        return Math.abs(cents - 100 * interval);
      });
      expect(Math.max(...errors)).toBeLessThan(1);
    },
  );

  test.each([
    ["a sampler's tune", [instrument({ tune: -3.5 }), note(0, { pitch: 69 })], -350],
    ["a note's offset", [note(0, { pitch: 69, pitchOffset: 5 })], 500],
    ['tune and offset on a drum', [drum({ tune: 2 }), hit(0, { pitchOffset: 10 })], 1200],
    [
      'neither root nor mode',
      [instrument({ rootNote: 50, mode: 'lydian' }), note(0, { pitch: 69 })],
      0,
    ],
  ])('follows %s', async (_, changes, cents) => {
    const { left } = await record(songOf(A440, changes), 0.12);

    expect(centsAboveA440(left)).toBeCloseTo(cents, 0);
  });
});

describe('a sample', () => {
  test('plays only between its trim points', async () => {
    const trimmed = drum({ trimStart: 0.25, trimEnd: 0.75, release: 0 });
    const { left } = await record(songOf(RISING, trimmed, hit(0)), 0.7);

    expect(levelsAt(left, 0.01, 0.49, 0.51)).toEqual([0.26, 0.74, 0]);
  });

  test('with loop points holds a long note, without a seam', async () => {
    const { left } = await record(songOf(LOOPED, note(0, { pitch: 57, lengthSteps: 16 })), 1.9);
    const steepestSlope = (FULL_LEVEL * 2 * Math.PI * 220) / 48_000;

    expect(peakOf(between(left, 1.8))).toBeCloseTo(FULL_LEVEL);
    expect(largestJump(left)).toBeLessThan(1.01 * steepestSlope);
  });

  test('with loop points plays once on a drum', async () => {
    const { left } = await record(songOf(LOOPED, hit(0)), 0.5);

    expect(peakOf(between(left, 0.26))).toBeCloseTo(0, 5);
  });
});

describe('a choke group', () => {
  const ringingThenQuiet = [hit(0), note(2, { velocity: 13 })];

  test('lets one track cut another off, without a click', async () => {
    const grouped = [drum({ chokeGroup: 1 }), instrument({ chokeGroup: 1, attack: 5 })];
    const { left } = await record(steadySong(grouped, ringingThenQuiet), 0.7);

    expect(levelsAt(left, 0.25, 0.26, 0.6)).toEqual([1, 0.1, 0]);
    expect(largestJump(between(left, 0.001))).toBeLessThan(FULL_LEVEL / 100);
  });

  test('leaves other groups alone', async () => {
    const apart = [drum({ chokeGroup: 1 }), instrument({ chokeGroup: 2 })];
    const { left } = await record(steadySong(apart, ringingThenQuiet), 0.7);

    expect(levelsAt(left, 0.6)).toEqual([1]);
  });
});

describe('a mono sampler', () => {
  const overlapping = [
    note(0, { pitch: 69, lengthSteps: 8 }),
    note(2, { pitch: 81, lengthSteps: 6 }),
  ];

  test('plays one note at a time', async () => {
    const { left } = await record(songOf(A440, instrument({ mono: true }), overlapping), 0.5);
    const second = between(left, 0.26);

    expect(peakOf(second)).toBeCloseTo(FULL_LEVEL);
    expect(centsAboveA440(second)).toBeCloseTo(1200, 0);
  });

  test('glides from the note before, in the time that is set', async () => {
    const { left } = await record(
      songOf(A440, instrument({ mono: true, glide: 400 }), overlapping),
      0.9,
    );
    const semitonesAt = (time: number) =>
      Math.round(centsAboveA440(between(left, time - 0.01, time + 0.01)) / 100);

    expect([0.35, 0.45, 0.55, 0.66, 0.85].map(semitonesAt)).toEqual([3, 6, 9, 12, 12]);
  });

  test('does not glide after a rest', async () => {
    const apart = [note(0, { pitch: 69 }), note(4, { pitch: 81 })];
    const { left } = await record(songOf(A440, instrument({ mono: true, glide: 400 }), apart), 0.6);

    expect(centsAboveA440(between(left, 0.51))).toBeCloseTo(1200, 0);
  });
});

describe('past the voice limit', () => {
  test('old voices give way, without a click', async () => {
    const chords = Array.from({ length: 96 }, (_, index) =>
      note(Math.floor(index / 6), { pitch: 36 + (index % 6), lengthSteps: 32 }),
    );
    const volume = 1 / MAX_VOICES;
    const song = steadySong(
      settings({ bpm: 240 }),
      setPatternLength(1, 2),
      instrument({ attack: 20, volume }),
      chords,
    );
    const { left } = await record(song, 1.2);

    expect(levelsAt(left, 1.1)).toEqual([1]);
    expect(largestJump(left)).toBeLessThan((FULL_LEVEL * volume) / 10);
  });
});
