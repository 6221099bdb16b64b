import { RANGES } from './limits.ts';
import type { NoteBasics, PatternLength, SamplerFields, SongSettings } from './schemas.ts';

export const DEFAULT_SETTINGS: Omit<SongSettings, 'title'> = {
  bpm: 120,
  swing: 0,
  masterVolume: 0.8,
  delaySteps: 3,
  delayFeedback: 0.4,
  reverbSize: 0.5,
};

export const DEFAULT_PATTERN_LENGTH: PatternLength = 1;

/** Plays the sample as it was recorded. */
export const DEFAULT_SAMPLER: Omit<SamplerFields, 'sampleId'> = {
  attack: 0,
  decay: 200,
  sustain: 1,
  release: 50,
  lpCutoff: RANGES.cutoff.max,
  lpRes: 0,
  hpCutoff: RANGES.cutoff.min,
  hpRes: 0,
  rootNote: 60,
  mode: 'aeolian',
  trimStart: 0,
  trimEnd: 1,
  tune: 0,
  chokeGroup: 0,
  mono: false,
  glide: 0,
  volume: 0.8,
  pan: 0,
  delaySend: 0,
  reverbSend: 0,
  muted: false,
  solo: false,
};

export const DEFAULT_NOTE: NoteBasics = { lengthSteps: 1, velocity: 100, pitchOffset: 0, roll: 1 };
