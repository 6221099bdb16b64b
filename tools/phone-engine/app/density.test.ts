import {
  createNote,
  createSampler,
  emptySong,
  MAX_STEPS,
  setPatternLength,
  type NoteFields,
  type SamplerFields,
} from '@stepjam/core/song';
import { arrange } from '@stepjam/core/test/arrange';
import { edit, numberedId, SONG_ID } from '@stepjam/core/test/songs';
import { openBooth, record } from '@stepjam/mobile/test/audio/booth.ts';
import { between, frameAt, peakOf } from '@stepjam/mobile/test/audio/measure.ts';
import { render } from '@stepjam/mobile/test/audio/render.ts';
import { A440, LONGEST } from '@stepjam/mobile/test/audio/samples.ts';
import { FULL_LEVEL, UNITY_VOLUME } from '@stepjam/mobile/test/audio/songs.ts';

/** Eight drums and eight six-note chords on each step, all at one pitch, with filters and sends. */
function fullSong(steps: number, fields: Partial<SamplerFields>, noteFields: NoteFields) {
  const tracks = Array.from({ length: 16 }, (_, index) => {
    const samplerId = numberedId(100 + index);
    const kind = index < 8 ? 'drum' : 'instrument';
    const pitches = kind === 'drum' ? [60] : [69, 70, 71, 72, 73, 74];
    const effects = { hpCutoff: 30, lpCutoff: 9000, delaySend: 0.001, reverbSend: 0.001 };

    const notes = Array.from({ length: steps }, (_, step) =>
      pitches.map((pitch, depth) =>
        createNote({ pattern: 1, samplerId, step, pitch }, { pitchOffset: -depth, ...noteFields }),
      ),
    );
    return [
      createSampler(samplerId, { kind, sampleId: A440.id, ...effects, ...fields }),
      ...notes.flat(),
    ];
  });

  const song = emptySong(SONG_ID, { title: 'Dense', bpm: 240, masterVolume: UNITY_VOLUME });
  return edit(song, setPatternLength(1, 8), ...tracks, arrange(1)).song;
}

test('no note is lost when all 56 start together, on the first step', async () => {
  const { left } = await record(
    fullSong(1, { volume: 1 / 56 }, { lengthSteps: 8, velocity: 127 }),
    0.4,
  );

  expect((56 * peakOf(between(left, 0.3))) / FULL_LEVEL).toBeCloseTo(56, 0);
});

describe('the densest legal pattern, with rolls at 240 BPM', () => {
  const song = fullSong(MAX_STEPS, { release: 5000 }, { roll: 4, lengthSteps: MAX_STEPS });

  test('plays through, and round again', async () => {
    const { left } = await record(song, 9);
    const peaks = Array.from({ length: 9 }, (_, second) =>
      peakOf(between(left, second, second + 1)),
    );

    expect(Math.min(...peaks)).toBeGreaterThan(0.5);
    expect(Math.max(...peaks)).toBeLessThan(0.72);
  });

  test('plays with the longest sample on every track', async () => {
    const { left } = await record(fullSong(MAX_STEPS, { sampleId: LONGEST.id }, { roll: 4 }), 1);

    expect(peakOf(between(left, 0.9))).toBeGreaterThan(0.5);
  });

  test('can be started and stopped again and again', async () => {
    const booth = await openBooth(3);

    for (let press = 1; press <= 15; press++) {
      await booth.play(song);
      await booth.runUntil(press / 6);
      booth.player.stop();
    }
    const { left } = await booth.finish();

    expect(peakOf(between(left, 2.4, 2.5))).toBeGreaterThan(0.5);
    expect(peakOf(between(left, 2.6))).toBe(0);
  });

  test('exports', async () => {
    const { left } = await render(song);

    expect(left.length).toBeGreaterThan(frameAt(8));
    expect(peakOf(left)).toBeCloseTo(0.71);
  });
});
