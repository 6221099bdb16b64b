import { NO_OVERRIDES, updateNote, type NoteFields, type SamplerFields } from '@stepjam/core/song';
import { kickAt } from '@stepjam/core/test/songs';

import { openBooth, record } from '../../../test/audio/booth.ts';
import { between, decibels, largestJump, peakOf } from '../../../test/audio/measure.ts';
import { A440 } from '../../../test/audio/samples.ts';
import {
  drum,
  FULL_LEVEL,
  hit,
  instrument,
  levelsAt,
  note,
  songOf,
  steadySong,
} from '../../../test/audio/songs.ts';

describe('a note whose attack is overridden', () => {
  const song = steadySong(
    drum({ attack: 10, trimEnd: 0.4 }),
    hit(0),
    hit(4, { attack: 200 }),
    hit(8),
  );

  test('is the only one with the slow attack', async () => {
    const { left } = await record(song, 1.5);

    expect(levelsAt(left, 0.005, 0.01)).toEqual([0.5, 1]);
    expect(levelsAt(left, 0.51, 0.6, 0.7)).toEqual([0.05, 0.5, 1]);
    expect(levelsAt(left, 1.005, 1.01)).toEqual([0.5, 1]);
  });

  test("has the sampler's 10 ms again after Reset", async () => {
    const booth = await openBooth(3);
    await booth.play(song);

    await booth.runUntil(1);
    booth.edit(updateNote(kickAt(4), NO_OVERRIDES));
    const { left } = await booth.finish();

    expect(levelsAt(left, 0.51, 2.505, 2.51)).toEqual([0.05, 0.5, 1]);
  });
});

describe('the envelope', () => {
  test('of an instrument rises, decays, holds for the note and is released', async () => {
    const shape = instrument({ attack: 100, decay: 200, sustain: 0.5, release: 100 });
    const { left } = await record(steadySong(shape, note(0, { lengthSteps: 4 })), 1);

    expect(levelsAt(left, 0.05, 0.1, 0.2, 0.3, 0.5, 0.55, 0.6)).toEqual([
      0.5, 1, 0.75, 0.5, 0.5, 0.25, 0,
    ]);
  });

  test('is released from the level that it had reached', async () => {
    const { left } = await record(
      steadySong(instrument({ attack: 250, release: 100 }), note(0)),
      0.5,
    );

    expect(levelsAt(left, 0.125, 0.175, 0.225)).toEqual([0.5, 0.25, 0]);
  });

  test("is released at the pattern's end, and rings on into the next", async () => {
    const song = steadySong(instrument({ release: 200 }), note(14, { lengthSteps: 6 }));
    const { left } = await record(song, 2.5);

    expect(levelsAt(left, 2, 2.1, 2.2)).toEqual([1, 0.5, 0]);
  });

  test("of a drum outlasts its step, and fades the sample's end", async () => {
    const { left } = await record(steadySong(drum({ release: 200 }), hit(0)), 1.1);

    expect(levelsAt(left, 0.5, 0.8, 0.9, 1)).toEqual([1, 1, 0.5, 0]);
  });

  test('follows velocity', async () => {
    const { left } = await record(steadySong(hit(0, { velocity: 32 })), 0.2);

    expect(levelsAt(left, 0.1)).toEqual([0.25]);
  });

  test("takes a note's own decay, sustain and release", async () => {
    const overrides = { decay: 100, sustain: 0.2, release: 200, lengthSteps: 2 };
    const { left } = await record(steadySong(note(0, overrides)), 0.5);

    expect(levelsAt(left, 0.05, 0.2, 0.35)).toEqual([0.6, 0.2, 0.1]);
  });

  test.each([
    ["an instrument's release of zero", [instrument({ release: 0 }), note(0)]],
    ["a drum's release of zero", [drum({ release: 0 }), hit(0)]],
    ['a decay of zero', [drum({ attack: 20, decay: 0, sustain: 0 }), hit(0)]],
    ['a sample that ends under a held note', [note(0, { lengthSteps: 16 })]],
    ['a trim at both ends', [drum({ trimStart: 0.2, trimEnd: 0.4, release: 0 }), hit(1)]],
  ])('does not click at %s', async (_, changes) => {
    const { left } = await record(steadySong(changes), 1.2);

    expect(peakOf(left)).toBeCloseTo(FULL_LEVEL);
    expect(largestJump(between(left, 0.001))).toBeLessThan(FULL_LEVEL / 100);
  });
});

describe('the filters, on a tone of 440 Hz', () => {
  function decibelsAt(sound: Float32Array, seconds: number) {
    return decibels(peakOf(between(sound, seconds, seconds + 0.05)) / FULL_LEVEL);
  }

  const cases: [Partial<SamplerFields> & NoteFields, number][] = [
    [{ lpCutoff: 110 }, -24],
    [{ lpCutoff: 440 }, -3],
    [{ lpCutoff: 440, lpRes: 1 }, 12],
    [{ hpCutoff: 1760 }, -24],
    [{ hpCutoff: 440 }, -3],
    [{ hpCutoff: 440, hpRes: 1 }, 12],
    [{ hpCutoff: 40, lpCutoff: 8000 }, 0],
  ];

  test.each(cases)("change it, with the sampler's %j, by %i dB", async (fields, change) => {
    const { left } = await record(songOf(A440, drum({ ...fields, volume: 0.1 }), hit(0)), 0.3);

    expect(decibelsAt(left, 0.2)).toBeCloseTo(change - 20, 0);
  });

  test.each(cases)('change only the note that has %j', async (fields, change) => {
    const hits = [hit(0), hit(4, fields), hit(8)];
    const gentle = drum({ hpCutoff: 30, lpCutoff: 15_000, trimEnd: 0.08, volume: 0.1 });
    const { left } = await record(songOf(A440, gentle, hits), 1.3);

    const levels = [0.2, 0.7, 1.2].map((seconds) => Math.round(decibelsAt(left, seconds)));
    expect(levels).toEqual([-20, change - 20, -20]);
  });
});
