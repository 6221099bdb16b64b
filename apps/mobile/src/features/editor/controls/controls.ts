import { RANGES, STEPS_PER_MEASURE } from '@stepjam/core/song';

import type { SliderProps } from '../../../ui/slider/Slider.tsx';
import { linearStops, logarithmicStops } from '../../../ui/slider/sliderStops.ts';

type Control = Pick<SliderProps, 'stops' | 'stopsPerNudge' | 'centred'>;

const TIME_MANTISSAS = [1, 1.2, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
const FREQUENCY_MANTISSAS = [
  1, 1.1, 1.2, 1.4, 1.6, 1.8, 2, 2.2, 2.5, 2.8, 3.2, 3.6, 4, 4.5, 5, 5.6, 6.3, 7, 8, 9,
];

const PERCENT: Control = { stops: linearStops(RANGES.fraction, 0.01), stopsPerNudge: 5 };
const CUTOFF: Control = {
  stops: logarithmicStops(RANGES.cutoff, FREQUENCY_MANTISSAS),
  stopsPerNudge: 2,
};

/** Every step up to a measure, then half measures. */
const NOTE_LENGTHS = linearStops(RANGES.lengthSteps).filter(
  (steps) => steps <= STEPS_PER_MEASURE || steps % (STEPS_PER_MEASURE / 2) === 0,
);

/** How each field of the song slides. */
export const CONTROLS = {
  attack: { stops: logarithmicStops(RANGES.attack, TIME_MANTISSAS) },
  decay: { stops: logarithmicStops(RANGES.decay, TIME_MANTISSAS) },
  sustain: PERCENT,
  release: { stops: logarithmicStops(RANGES.release, TIME_MANTISSAS) },
  lpCutoff: CUTOFF,
  lpRes: PERCENT,
  hpCutoff: CUTOFF,
  hpRes: PERCENT,

  trimStart: PERCENT,
  trimEnd: PERCENT,
  tune: { stops: linearStops(RANGES.tune), centred: true },
  fineTune: { stops: linearStops({ min: -0.49, max: 0.49 }, 0.01), centred: true },
  glide: { stops: logarithmicStops(RANGES.glide, TIME_MANTISSAS) },

  velocity: { stops: linearStops(RANGES.velocity), stopsPerNudge: 10 },
  pitchOffset: { stops: linearStops(RANGES.pitchOffset), centred: true },
  lengthSteps: { stops: NOTE_LENGTHS },
  roll: { stops: linearStops(RANGES.roll) },

  volume: PERCENT,
  pan: { stops: linearStops(RANGES.pan, 0.04), stopsPerNudge: 5, centred: true },
  delaySend: PERCENT,
  reverbSend: PERCENT,

  masterVolume: PERCENT,
  delaySteps: { stops: linearStops(RANGES.delaySteps) },
  delayFeedback: { ...PERCENT, stops: linearStops(RANGES.delayFeedback, 0.01) },
  reverbSize: PERCENT,
} satisfies Record<string, Control>;

export type ControlName = keyof typeof CONTROLS;
