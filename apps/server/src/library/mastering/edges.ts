import { delay, fromDecibels, peakOf, type Signal, toFrames } from '../signal/signal.ts';

const ONSET_DECIBELS = -26;
const LEAD_IN_SECONDS = 0.0005;
const SILENCE_DECIBELS = -54;
const FADED_SHARE_OF_DECAY = 0.2;
const MIN_FADE_SECONDS = 0.02;

/** Rises smoothly from 0 to 1 as `progress` does. */
function ease(progress: number): number {
  return Math.sin((Math.PI / 2) * progress) ** 2;
}

/** Starts a sound just ahead of its onset, so that it lands on the beat without a click. */
export function trimStart(signal: Signal): Signal {
  const threshold = peakOf(signal) * fromDecibels(ONSET_DECIBELS);
  const onset = signal.findIndex((value) => Math.abs(value) >= threshold);

  const trimmed = delay(signal, LEAD_IN_SECONDS).subarray(onset);
  const leadIn = trimmed.subarray(0, toFrames(LEAD_IN_SECONDS));
  trimmed.set(leadIn.map((value, frame) => value * ease(frame / leadIn.length)));
  return trimmed;
}

/**
 * Ends a sound where it has died away, and at `maxSeconds` if it rings on. Only what follows its
 * peak is faded, so that a riser keeps its climax.
 */
export function trimEnd(signal: Signal, maxSeconds: number): Signal {
  const capped = signal.subarray(0, toFrames(maxSeconds));
  const peak = peakOf(capped);
  const lastFrameAt = (level: number): number =>
    capped.findLastIndex((value) => Math.abs(value) >= level);

  const end = lastFrameAt(peak * fromDecibels(SILENCE_DECIBELS)) + 1;
  const fadeFrames = Math.round((end - lastFrameAt(peak)) * FADED_SHARE_OF_DECAY);
  return fadeOut(capped.subarray(0, end), Math.max(fadeFrames, toFrames(MIN_FADE_SECONDS)));
}

export function fadeOut(signal: Signal, fadeFrames: number): Signal {
  const faded = signal.slice();
  const tail = faded.subarray(-fadeFrames);
  tail.set(tail.map((value, frame) => value * ease(1 - (frame + 1) / tail.length)));
  return faded;
}

/** Removes the offset that trimming leaves in a short, low sound. Both ends stay where they are. */
export function centre(signal: Signal): Signal {
  const offset = signal.reduce((sum, value) => sum + value, 0) / signal.length;

  return signal.map((value, frame) => {
    const progress = frame / (signal.length - 1);
    return value - offset * 6 * progress * (1 - progress);
  });
}
