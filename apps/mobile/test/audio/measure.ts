import { SAMPLE_RATE } from '@stepjam/core/music';

import { CLICK_FRAME } from './samples.ts';

export function frameAt(seconds: number) {
  return Math.round(seconds * SAMPLE_RATE);
}

export function between(sound: Float32Array, startSeconds: number, endSeconds = Infinity) {
  return sound.subarray(frameAt(startSeconds), frameAt(endSeconds));
}

export function peakOf(sound: Float32Array) {
  return sound.reduce((peak, level) => Math.max(peak, Math.abs(level)), 0);
}

export function energyOf(sound: Float32Array) {
  return sound.reduce((sum, level) => sum + level * level, 0);
}

export function decibels(ratio: number) {
  return 20 * Math.log10(ratio);
}

export function difference(a: Float32Array, b: Float32Array) {
  return a.map((level, frame) => level - (b[frame] ?? 0));
}

/** A click is a large change from one frame to the next. */
export function largestJump(sound: Float32Array) {
  return peakOf(difference(sound.subarray(1), sound));
}

/** The frames at which each sounding of the `CLICK` sample began. */
export function clickFrames(sound: Float32Array, threshold = 0.01) {
  const frames: number[] = [];
  sound.forEach((level, frame) => {
    if (Math.abs(level) > threshold) frames.push(frame - CLICK_FRAME);
  });
  return frames;
}

/** The frequency of a pure tone, from the time between its first and last rise through zero. */
function hertzOf(sound: Float32Array) {
  const rises: number[] = [];
  sound.forEach((level, frame) => {
    const before = sound[frame - 1] ?? 0;
    if (before < 0 && level >= 0) rises.push(frame - level / (level - before));
  });

  const [first = NaN, last = NaN] = [rises.at(0), rises.at(-1)];
  return ((rises.length - 1) * SAMPLE_RATE) / (last - first);
}

export function centsAboveA440(sound: Float32Array) {
  return 1200 * Math.log2(hertzOf(sound) / 440);
}

export function joined(parts: readonly Float32Array[]) {
  const whole = new Float32Array(parts.reduce((frames, part) => frames + part.length, 0));
  let offset = 0;

  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}
