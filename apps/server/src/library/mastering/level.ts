import type { SampleCategory } from '@stepjam/core/api/samples';

import { amplify, dot, fromDecibels, peakOf, type Signal, toFrames } from '../signal/signal.ts';

/** Leaves room for the peaks that appear between frames when a sound is repitched. */
const PEAK_CEILING_DECIBELS = -1.5;
const WINDOW_FRAMES = toFrames(0.05);
const HOP_FRAMES = toFrames(0.01);

/** The level of a sound's loudest moment, set so that untouched faders already make a mix. */
const LEVEL_DECIBELS: Record<SampleCategory, number> = {
  kicks: -8,
  snares: -13,
  claps: -15,
  hats: -21,
  cymbals: -20,
  toms: -12,
  percussion: -17,
  bass: -10,
  keys: -16,
  guitar: -16,
  mallets: -16,
  strings: -17,
  winds: -16,
  leads: -16,
  pads: -18,
  vocals: -16,
  effects: -16,
};

/** The RMS level of the loudest 50 ms, which follows what the ear hears better than the peak. */
export function loudnessOf(signal: Signal): number {
  let greatestEnergy = 0;
  for (let start = 0; start < signal.length; start += HOP_FRAMES) {
    const moment = signal.subarray(start, start + WINDOW_FRAMES);
    greatestEnergy = Math.max(greatestEnergy, dot(moment, moment));
  }
  return Math.sqrt(greatestEnergy / WINDOW_FRAMES);
}

/** Makes a sound as loud as the others of its category, as far as its peak allows. */
export function level(signal: Signal, category: SampleCategory): Signal {
  const wantedGain = fromDecibels(LEVEL_DECIBELS[category]) / loudnessOf(signal);
  const allowedGain = fromDecibels(PEAK_CEILING_DECIBELS) / peakOf(signal);

  return amplify(signal, Math.min(wantedGain, allowedGain));
}
