import type { Control } from '../signal/curves.ts';
import { filter } from '../signal/filter.ts';
import { noise, oscillator, type Wave } from '../signal/oscillators.ts';
import { amplify } from '../signal/signal.ts';
import type { Source } from '../sources/source.ts';
import { synthesised } from '../sources/synthesised.ts';

interface Sweep {
  seconds: number;
  hz: Control;
  gain: Control;
}

/** A moving band of noise: risers, falls and shakers. */
export function noiseSweep({ seconds, hz, gain, q }: Sweep & { q: number }): Source {
  return synthesised(() => amplify(filter(noise(seconds), 'band', hz, q), gain));
}

/** A moving tone: sirens, lasers and drops. */
export function toneSweep(wave: Wave, { seconds, hz, gain }: Sweep): Source {
  return synthesised(() => amplify(oscillator(wave, hz, seconds), gain));
}
