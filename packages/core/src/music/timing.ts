import type { SongSettings } from '../song/index.ts';

/** Frames a second, in playback and in exports alike. */
export const SAMPLE_RATE = 48_000;
export const STEPS_PER_BEAT = 4;

export type Groove = Pick<SongSettings, 'bpm' | 'swing'>;

export function stepSeconds(bpm: number): number {
  return 60 / bpm / STEPS_PER_BEAT;
}

/** Not rounded, so that adding steps up never drifts. */
export function stepFrames(bpm: number): number {
  return (60 * SAMPLE_RATE) / bpm / STEPS_PER_BEAT;
}

export function msToFrames(ms: number): number {
  return Math.round((ms * SAMPLE_RATE) / 1000);
}

/**
 * How many frames into a pattern a step is heard. A fraction of a step, such as one hit of a roll,
 * falls in proportion between that step and the next.
 */
export function frameOfStep(step: number, { bpm, swing }: Groove): number {
  const oddStepDelay = (swing / 100) * 0.5;
  const nearnessToOddStep = 1 - Math.abs((step % 2) - 1);

  return Math.round((step + oddStepDelay * nearnessToOddStep) * stepFrames(bpm));
}
