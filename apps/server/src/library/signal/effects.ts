import { type Control, decay } from './curves.ts';
import { filter } from './filter.ts';
import { amplify, delay, mix, normalise, SAMPLE_RATE, type Signal, toFrames } from './signal.ts';

export type Effect = (signal: Signal) => Signal;

/** Off-centre clipping adds the even harmonics too. */
const SATURATION_BIAS = 0.25;
const ROOM_DELAYS_SECONDS = [0.41, 0.83, 1.7, 3.1, 6.1, 11.9, 26.3, 53, 103, 199, 379, 701].map(
  (milliseconds) => milliseconds / 1000,
);
const ROOM_DAMPING_HZ = 6500;
const GATE_CLOSING_SECONDS = 0.05;

/** Adds overtones, by which a phone's speaker suggests the low notes that it cannot play. */
export function saturate(drive: number): Effect {
  return (signal) =>
    normalise(signal).map(
      (value) => Math.tanh(drive * value + SATURATION_BIAS) - Math.tanh(SATURATION_BIAS),
    );
}

/** The grit of an early sampler: few bits, at a low rate. */
export function crush(bits: number, rateHz: number): Effect {
  const levels = 2 ** (bits - 1);
  const heldFrames = Math.round(SAMPLE_RATE / rateHz);

  return (signal) =>
    normalise(signal).map(
      (_, frame, all) => Math.round((all[frame - (frame % heldFrames)] ?? 0) * levels) / levels,
    );
}

export function lowPass(cutoffHz: Control, q?: number): Effect {
  return (signal) => filter(signal, 'low', cutoffHz, q);
}

export function highPass(cutoffHz: Control, q?: number): Effect {
  return (signal) => filter(signal, 'high', cutoffHz, q);
}

/** Shortens the ring, as a hand on the drum would. */
export function damp(decaySeconds: number, holdSeconds = 0): Effect {
  return (signal) => amplify(signal, decay(decaySeconds, holdSeconds));
}

export function gate(openSeconds: number): Effect {
  return damp(GATE_CLOSING_SECONDS, openSeconds);
}

/** The first `seconds` of a sound, backwards. */
export function reverse(seconds: number): Effect {
  return (signal) => signal.subarray(0, toFrames(seconds)).toReversed();
}

/** Reverb from a ladder of delays, in which each rung doubles the number of echoes. */
export function room(decaySeconds: number, wetGain: number): Effect {
  const lossOver = decay(decaySeconds);
  const rungs = ROOM_DELAYS_SECONDS.filter((seconds) => seconds < decaySeconds / 2);

  return (signal) => {
    let sum = filter(signal, 'low', ROOM_DAMPING_HZ);
    let difference = sum;
    let energyGain = 1;

    for (const seconds of rungs) {
      const echo = amplify(delay(difference, seconds), lossOver(seconds));
      difference = mix(sum, amplify(echo, -1));
      sum = mix(sum, echo);
      energyGain *= 1 + lossOver(seconds) ** 2;
    }
    return mix(signal, amplify(sum, wetGain / Math.sqrt(energyGain)));
  };
}
