import {
  DRUM_PITCH,
  applyChanges,
  createSampler,
  emptySong,
  type Change,
  type Song,
} from '../src/song/index.ts';

/** A valid id that is the same on every run. */
export function numberedId(number: number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

export const SONG_ID = numberedId(9001);
export const SAMPLE_ID = numberedId(9002);
export const KICK = numberedId(9003);
export const BASS = numberedId(9004);

/** Applies one edit that must not be refused. */
export function edit(song: Song, ...changes: (Change | Change[])[]) {
  return applyChanges(song, changes.flat()).match(
    (result) => result,
    (code) => {
      throw new Error(`The edit was refused: ${code}`);
    },
  );
}

/** A song with a kick drum and a bass, after these changes. */
export function songWith(...changes: (Change | Change[])[]) {
  return edit(
    emptySong(SONG_ID, { title: 'Test' }),
    createSampler(KICK, { kind: 'drum', sampleId: SAMPLE_ID }),
    createSampler(BASS, { kind: 'instrument', sampleId: SAMPLE_ID }),
    ...changes,
  ).song;
}

export function kickAt(step: number, pattern = 1) {
  return { pattern, samplerId: KICK, step, pitch: DRUM_PITCH };
}

export function bassAt(step: number, pitch: number, pattern = 1) {
  return { pattern, samplerId: BASS, step, pitch };
}
