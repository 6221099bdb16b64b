import { deleteSampler } from '@stepjam/core/song';
import { BASS, KICK, SONG_ID } from '@stepjam/core/test/songs';

import { openBooth, record } from '../../../test/audio/booth.ts';
import { between, difference, largestJump, peakOf } from '../../../test/audio/measure.ts';
import { A440, LEFT_ONLY } from '../../../test/audio/samples.ts';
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
  UNITY_VOLUME,
} from '../../../test/audio/songs.ts';

/** The drum is heard at 0.5 and the instrument at 0.2. */
const bothTracks = [
  drum({ volume: 0.5 }),
  instrument({ volume: 0.2 }),
  hit(0),
  note(0, { lengthSteps: 8 }),
];

describe('the mixer', () => {
  test.each([
    ['adds tracks up at their volumes', [], 0.7],
    ['follows the master volume', [settings({ masterVolume: UNITY_VOLUME / 2 })], 0.35],
    ['leaves out a muted track', [drum({ muted: true })], 0.2],
    ['plays only a soloed track', [drum({ solo: true })], 0.5],
    ['plays every soloed track', [drum({ solo: true }), instrument({ solo: true })], 0.7],
    ['lets mute win over solo', [drum({ solo: true, muted: true })], 0],
  ])('%s', async (_, changes, level) => {
    const { left } = await record(steadySong(bothTracks, changes), 0.2);

    expect(levelsAt(left, 0.1)).toEqual([level]);
  });

  test.each([
    [-1, 1.41, 0],
    [0, 1, 1],
    [0.5, 0.54, 1.31],
    [1, 0, 1.41],
  ])('pans to %d with equal power', async (pan, ...sides) => {
    const { left, right } = await record(steadySong(drum({ pan }), hit(0)), 0.2);

    expect([...levelsAt(left, 0.1), ...levelsAt(right, 0.1)]).toEqual(sides);
  });

  test('keeps the sides of a stereo sample apart', async () => {
    const { left, right } = await record(songOf(LEFT_ONLY, drum({ lpCutoff: 5000 }), hit(0)), 0.2);

    expect([...levelsAt(left, 0.1), ...levelsAt(right, 0.1)]).toEqual([1, 0]);
  });

  test.each([
    ['mute', drum({ muted: true }), 0.2],
    ['solo', instrument({ solo: true }), 0.2],
    ['a fader', drum({ volume: 1 }), 1.2],
    ['pan', drum({ pan: 1 }), 0.2],
    ['the master volume', settings({ masterVolume: 0 }), 0],
    ['deleting a sampler', deleteSampler(KICK), 0.2],
  ])('follows %s in mid-note, without a click', async (_, change, level) => {
    const booth = await openBooth(0.5);
    await booth.play(steadySong(bothTracks));

    await booth.runUntil(0.2);
    booth.edit(change);
    const { left } = await booth.finish();

    expect(levelsAt(left, 0.2, 0.3)).toEqual([0.7, level]);
    expect(largestJump(between(left, 0.001))).toBeLessThan(FULL_LEVEL / 100);
  });

  test('plays a track alone on this phone, even a muted one, until told otherwise', async () => {
    const booth = await openBooth(0.7);
    await booth.play(steadySong(bothTracks, instrument({ muted: true })));

    await booth.runUntil(0.2);
    booth.player.listenAlone({ playableId: SONG_ID, samplerId: BASS });
    await booth.runUntil(0.4);
    booth.player.listenAlone(null);
    const { left } = await booth.finish();

    expect(levelsAt(left, 0.1, 0.3, 0.6)).toEqual([0.5, 0.2, 0.5]);
  });

  test('plays all of a saved version while the editor has a track alone', async () => {
    const booth = await openBooth(0.2);
    const song = steadySong(bothTracks);

    booth.player.listenAlone({ playableId: SONG_ID, samplerId: BASS });
    await booth.start({ id: 'version', kind: 'song', getSong: () => song, range: { pattern: 1 } });

    expect(levelsAt((await booth.finish()).left, 0.1)).toEqual([0.7]);
  });
});

describe('a send', () => {
  test('turned down to 0 leaves the dry sound untouched', async () => {
    const dry = await record(songOf(A440, hit(4)), 1.5);
    const booth = await openBooth(1.5);
    await booth.play(songOf(A440, hit(4), drum({ delaySend: 1, reverbSend: 1 })));

    booth.edit(drum({ delaySend: 0, reverbSend: 0 }));
    const { left } = await booth.finish();

    expect(peakOf(left)).toBeCloseTo(FULL_LEVEL);
    expect(peakOf(difference(left, dry.left))).toBeLessThan(1e-6);
  });

  test('comes after the fader', async () => {
    const { left } = await record(
      songOf(A440, hit(0), drum({ delaySend: 1, reverbSend: 1, volume: 0 })),
      1,
    );

    expect(peakOf(left)).toBeLessThan(1e-6);
  });
});
