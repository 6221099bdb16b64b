import {
  DRUM_PITCH,
  MAX_NOTES_PER_TRACK,
  MAX_SAMPLERS_PER_KIND,
  MAX_SLOTS,
  MAX_STEPS,
  PATTERN_NUMBERS,
  SAMPLER_KINDS,
  createNote,
  createSampler,
  createSlot,
  setPatternLength,
} from '../src/song/index.ts';
import { numberedId } from './songs.ts';

const range = (length: number) => Array.from({ length }, (_, index) => index);

export const LARGEST_NOTE_COUNT = 57_344;

export const ALL_SAMPLERS = SAMPLER_KINDS.flatMap((kind, kindIndex) =>
  range(MAX_SAMPLERS_PER_KIND).map((index) => ({ id: numberedId(10 * kindIndex + index), kind })),
);

/** The edits that turn an empty song into the largest legal one. */
export function largestSongEdits() {
  const rows = [
    ...ALL_SAMPLERS.map(({ id, kind }) => createSampler(id, { kind, sampleId: null })),
    ...range(MAX_SLOTS).map((index) =>
      createSlot(numberedId(index), { pattern: 1, position: `a${index}` }),
    ),
  ];

  return [rows, ...PATTERN_NUMBERS.map(fullPattern)];
}

function fullPattern(pattern: number) {
  const notes = ALL_SAMPLERS.flatMap(({ id: samplerId, kind }) => {
    const pitches = kind === 'drum' ? [DRUM_PITCH] : range(MAX_NOTES_PER_TRACK / MAX_STEPS);
    return pitches.flatMap((pitch) =>
      range(MAX_STEPS).map((step) => ({ pattern, samplerId, step, pitch })),
    );
  });

  return [
    setPatternLength(pattern, 8),
    ...notes.map((place) => createNote(place, { attack: place.step })),
  ];
}
