import { correlation, SAMPLE_RATE, type Signal, toFrames } from '../signal/signal.ts';
import { fadeOut } from './edges.ts';

// A sustained sound is laid out as attack, loop and tail. The attack and the tail have fixed
// lengths, so the length of a stored file gives its loop points. Neither may ever change.
const LOOP_START = toFrames(1);
const TAIL_FRAMES = toFrames(0.3);

const EARLIEST_END = toFrames(2);
const LATEST_END = toFrames(2.8);
const CROSSFADE_FRAMES = toFrames(0.3);
/** Comparing every 29th frame finds the same seam as comparing them all, much sooner. */
const PROBE_STRIDE = 29;

interface Loop {
  startSeconds: number;
  endSeconds: number;
}

/** The loop points of audio that `makeLoop` laid out. */
export function loopOf(frameCount: number): Loop {
  return {
    startSeconds: LOOP_START / SAMPLE_RATE,
    endSeconds: (frameCount - TAIL_FRAMES) / SAMPLE_RATE,
  };
}

/** The frame whose run-up is most like the run-up to the loop's start. */
function findLoopEnd(signal: Signal): number {
  let best = { end: LATEST_END, mismatch: Infinity };

  for (let end = EARLIEST_END; end <= LATEST_END; end++) {
    let mismatch = 0;
    for (let back = 1; back <= CROSSFADE_FRAMES && mismatch < best.mismatch; back += PROBE_STRIDE) {
      const difference = (signal[end - back] ?? 0) - (signal[LOOP_START - back] ?? 0);
      mismatch += difference * difference;
    }
    if (mismatch < best.mismatch) best = { end, mismatch };
  }
  return best.end;
}

/** Fades from one signal to the other at a steady power, however alike the two are. */
function crossfade(from: Signal, to: Signal): Signal {
  const likeness = correlation(from, to);

  return from.map((value, frame) => {
    const rising = (frame + 1) / from.length;
    const falling = 1 - rising;
    const power = rising ** 2 + falling ** 2 + 2 * rising * falling * likeness;
    return (value * falling + (to[frame] ?? 0) * rising) / Math.sqrt(power);
  });
}

/** Makes a held note repeat without a seam, and gives it a tail for when it plays straight through. */
export function makeLoop(signal: Signal): Signal {
  if (signal.length < LATEST_END) throw new Error('The sound is too short to loop');

  const end = findLoopEnd(signal);
  const runUpTo = (frame: number): Signal => signal.subarray(frame - CROSSFADE_FRAMES, frame);
  const tail = fadeOut(signal.subarray(LOOP_START, LOOP_START + TAIL_FRAMES), TAIL_FRAMES);

  const looped = new Float32Array(end + TAIL_FRAMES);
  looped.set(signal.subarray(0, end));
  looped.set(crossfade(runUpTo(end), runUpTo(LOOP_START)), end - CROSSFADE_FRAMES);
  looped.set(tail, end);
  return looped;
}
