import {
  createNote,
  createSampler,
  setPatternLength,
  setSlotMute,
  type Song,
} from '@stepjam/core/song';
import { arrange, slotId } from '@stepjam/core/test/arrange';
import { BASS, numberedId } from '@stepjam/core/test/songs';

import { record } from '../../../test/audio/booth.ts';
import { decibels, difference, peakOf } from '../../../test/audio/measure.ts';
import { render } from '../../../test/audio/render.ts';
import { A440, A440_AT_44100, LONGEST, LOOPED } from '../../../test/audio/samples.ts';
import { drum, hit, instrument, note, settings, songOf } from '../../../test/audio/songs.ts';

const OPEN_HAT = numberedId(100);

/** Live playback goes on for a second longer, so a tail that the export cut short shows too. */
async function decibelsApart(song: Song) {
  const exported = await render(song);
  const live = await record(song, exported.left.length / 48_000 + 1, { fromSlot: 0 });
  const errors = [difference(live.left, exported.left), difference(live.right, exported.right)];

  expect(peakOf(live.left)).toBeGreaterThan(0.2);
  return decibels(Math.max(...errors.map(peakOf)));
}

describe('an export differs from live playback by less than −60 dBFS', () => {
  test('with swing, overrides, rolls, glide, slot mutes and a choke across two slots', async () => {
    const song = songOf(
      A440,
      // No step of this tempo is a whole number of frames.
      settings({ bpm: 133, swing: 40 }),
      setPatternLength(2, 4),
      drum({ chokeGroup: 1, trimEnd: 0.05, tune: 7, hpCutoff: 300, pan: -0.6, delaySend: 0.5 }),
      instrument({ sampleId: LOOPED.id, mono: true, glide: 120, lpCutoff: 900, reverbSend: 0.4 }),
      createSampler(OPEN_HAT, {
        kind: 'drum',
        sampleId: A440_AT_44100.id,
        chokeGroup: 1,
        pan: 0.4,
      }),
      [hit(1), hit(5, { roll: 3 }), hit(8, { attack: 80, lpCutoff: 700, lpRes: 0.8 })],
      [hit(2, { pattern: 2 }), hit(34, { pattern: 2, roll: 4 }), hit(61, { pattern: 2 })],
      createNote({ pattern: 1, samplerId: OPEN_HAT, step: 14, pitch: 60 }),
      [note(0, { lengthSteps: 6 }), note(5, { pitch: 72, lengthSteps: 11 })],
      note(0, { pattern: 2, pitch: 50, lengthSteps: 50, release: 900 }),
      arrange(1, 1, 2, 0, 1, 1, 1, 2),
      setSlotMute(slotId(4), BASS, true),
      setSlotMute(slotId(5), BASS, true),
    );

    expect(await decibelsApart(song)).toBeLessThan(-60);
  });

  test('when it is loud enough for the guard against clipping', async () => {
    const chord = [57, 60, 64, 69].map((pitch) =>
      note(12, { pitch, lengthSteps: 4, release: 1500 }),
    );
    const song = songOf(A440, chord, hit(0), instrument({ delaySend: 1 }), arrange(1, 1, 1));

    expect(await decibelsApart(song)).toBeLessThan(-60);
  });

  test('when the longest samples pile up over many slots', async () => {
    const hits = [0, 3, 6, 9, 12].map((step) => hit(step));
    const song = songOf(LONGEST, hits, drum({ volume: 0.3, tune: 0.1 }), arrange(1, 1, 1, 1));

    expect(await decibelsApart(song)).toBeLessThan(-60);
  });
});
