export const STEPS_PER_MEASURE = 16;
export const PATTERN_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8] as const;
export const PATTERN_LENGTHS = [1, 2, 4, 8] as const;
/** Shortening a pattern only hides notes, so a note may sit on any step of the longest one. */
export const MAX_STEPS = 8 * STEPS_PER_MEASURE;

export const MAX_TITLE_LENGTH = 60;
export const MAX_SAMPLERS_PER_KIND = 8;
export const MAX_SLOTS = 64;
export const MAX_POSITION_LENGTH = 64;
/** Six notes on every step of the longest pattern. */
export const MAX_NOTES_PER_TRACK = 6 * MAX_STEPS;
/** Room for the largest gesture: replacing one full pattern with another. */
export const MAX_CHANGES_PER_EDIT = 25_000;

export const DRUM_PITCH = 60;

export interface Range {
  min: number;
  max: number;
}

/** What each numeric field may hold. Schemas and sliders both read their bounds here. */
export const RANGES = {
  bpm: { min: 40, max: 240 },
  swing: { min: 0, max: 75 },
  delaySteps: { min: 1, max: 8 },
  delayFeedback: { min: 0, max: 0.9 },

  // Milliseconds
  attack: { min: 0, max: 5000 },
  decay: { min: 0, max: 5000 },
  release: { min: 0, max: 5000 },
  glide: { min: 0, max: 1000 },

  // Hertz
  cutoff: { min: 20, max: 20_000 },

  // Semitones
  pitch: { min: 0, max: 127 },
  pitchOffset: { min: -24, max: 24 },
  tune: { min: -24, max: 24 },

  fraction: { min: 0, max: 1 },
  pan: { min: -1, max: 1 },
  chokeGroup: { min: 0, max: 4 },
  step: { min: 0, max: MAX_STEPS - 1 },
  lengthSteps: { min: 1, max: MAX_STEPS },
  velocity: { min: 0, max: 127 },
  roll: { min: 1, max: 4 },
} satisfies Record<string, Range>;

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(Math.max(value, min), max);
}
