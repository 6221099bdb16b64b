import { type Control, type Curve, valueAt } from './curves.ts';

/** The rate at which the phone plays, so that it never has to resample a built-in sound. */
export const SAMPLE_RATE = 48_000;
export const MAX_SECONDS = 4;

/** Mono audio at `SAMPLE_RATE`. No function changes a signal that it is given. */
export type Signal = Float32Array;

export function toFrames(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

export function fromDecibels(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function generate(seconds: number, curve: Curve): Signal {
  const signal = new Float32Array(toFrames(seconds));
  for (let frame = 0; frame < signal.length; frame++) signal[frame] = curve(frame / SAMPLE_RATE);
  return signal;
}

export function amplify(signal: Signal, gain: Control): Signal {
  const amplified = new Float32Array(signal.length);
  for (let frame = 0; frame < signal.length; frame++) {
    amplified[frame] = (signal[frame] ?? 0) * valueAt(gain, frame / SAMPLE_RATE);
  }
  return amplified;
}

export function mix(...signals: Signal[]): Signal {
  const sum = new Float32Array(Math.max(...signals.map((signal) => signal.length)));
  for (const signal of signals) {
    for (let frame = 0; frame < signal.length; frame++) {
      sum[frame] = (sum[frame] ?? 0) + (signal[frame] ?? 0);
    }
  }
  return sum;
}

export function delay(signal: Signal, seconds: number): Signal {
  const delayed = new Float32Array(toFrames(seconds) + signal.length);
  delayed.set(signal, toFrames(seconds));
  return delayed;
}

export function peakOf(signal: Signal): number {
  let peak = 0;
  for (let frame = 0; frame < signal.length; frame++) {
    peak = Math.max(peak, Math.abs(signal[frame] ?? 0));
  }
  return peak;
}

/** The sum of products, frame by frame. Of a signal with itself, that is its energy. */
export function dot(left: Signal, right: Signal): number {
  let sum = 0;
  for (let frame = 0; frame < left.length; frame++) {
    sum += (left[frame] ?? 0) * (right[frame] ?? 0);
  }
  return sum;
}

/** 1 for signals of the same shape, 0 for unrelated ones and -1 for opposites. */
export function correlation(left: Signal, right: Signal): number {
  return dot(left, right) / Math.sqrt(dot(left, left) * dot(right, right));
}

export function normalise(signal: Signal): Signal {
  return amplify(signal, 1 / peakOf(signal));
}
