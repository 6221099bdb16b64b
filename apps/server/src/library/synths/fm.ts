import type { Control } from '../signal/curves.ts';
import { oscillator, pitchToHz } from '../signal/oscillators.ts';
import { amplify, MAX_SECONDS, SAMPLE_RATE } from '../signal/signal.ts';
import type { Source } from '../sources/source.ts';
import { synthesised } from '../sources/synthesised.ts';

interface Modulator {
  /** A whole number gives a pitched tone; anything else, a bell. */
  ratio: number;
  /** How far it bends the carrier's phase, in radians. More is brighter. */
  depth: Control;
}

/** A held note of one sine modulating another. */
export function fm(pitch: number, { ratio, depth }: Modulator): Source {
  return synthesised(() => {
    const hz = pitchToHz(pitch);
    const bends = amplify(oscillator('sine', ratio * hz, MAX_SECONDS), depth);
    return bends.map((bend, frame) => Math.sin((2 * Math.PI * hz * frame) / SAMPLE_RATE + bend));
  }, pitch);
}
