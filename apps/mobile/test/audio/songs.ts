import {
  createNote,
  updateSampler,
  updateSong,
  type Change,
  type NoteFields,
  type SamplerFields,
  type SongSettings,
} from '@stepjam/core/song';
import { BASS, bassAt, KICK, kickAt, SONG_ID, songWith } from '@stepjam/core/test/songs';

import { MAKE_UP_GAIN } from '../../src/audio/graph/mixer.ts';
import { frameAt } from './measure.ts';
import { SAMPLE_LEVEL, STEADY, type TestSample } from './samples.ts';

/** What each side carries of a test sample, at full velocity and volume, in the centre. */
export const FULL_LEVEL = SAMPLE_LEVEL * Math.SQRT1_2;
/** The master volume that leaves the mix as it is. */
export const UNITY_VOLUME = 1 / MAKE_UP_GAIN;
/** At the default 120 BPM. */
export const STEP_FRAMES = 6000;

/** A song whose drum and instrument both play `sample`, with nothing turned down. */
export function songOf(sample: TestSample, ...changes: (Change | Change[])[]) {
  const fields = { sampleId: sample.id, volume: 1 };
  return songWith(
    settings({ masterVolume: UNITY_VOLUME }),
    drum(fields),
    instrument(fields),
    ...changes,
  );
}

export function steadySong(...changes: (Change | Change[])[]) {
  return songOf(STEADY, ...changes);
}

export function settings(fields: Partial<SongSettings>) {
  return updateSong(SONG_ID, fields);
}

export function drum(fields: Partial<SamplerFields>) {
  return updateSampler(KICK, fields);
}

export function instrument(fields: Partial<SamplerFields>) {
  return updateSampler(BASS, fields);
}

export function hit(
  step: number,
  { pattern = 1, ...fields }: NoteFields & { pattern?: number } = {},
) {
  return createNote(kickAt(step, pattern), { velocity: 127, ...fields });
}

export function note(
  step: number,
  { pitch = 60, pattern = 1, ...fields }: NoteFields & { pitch?: number; pattern?: number } = {},
) {
  return createNote(bassAt(step, pitch, pattern), { velocity: 127, ...fields });
}

export function hitsOnEveryStep() {
  return Array.from({ length: 16 }, (_, step) => hit(step));
}

/** The levels at some times, to two decimals, where 1 is `FULL_LEVEL`. */
export function levelsAt(sound: Float32Array, ...seconds: number[]) {
  return seconds.map((time) => {
    const level = Math.abs(sound[frameAt(time)] ?? NaN) / FULL_LEVEL;
    return Math.round(level * 100) / 100;
  });
}
