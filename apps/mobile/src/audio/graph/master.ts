import type { AudioNode, Context } from '../webAudio.ts';
import { createBus } from '../workarounds.ts';
import { createKnob } from './knob.ts';

/** Sound up to this level passes untouched. */
const KNEE = 0.7;
/** 1 dB under full scale, which leaves room for an encoder's overshoot. */
export const CEILING = 0.89;
/** A curve spans inputs from -1 to 1, so the mix is scaled down by this much to fit. */
const HEADROOM = 8;
const CURVE_POINTS = 4097;

const CURVE = Float32Array.from({ length: CURVE_POINTS }, (_, index) => {
  const position = (2 * index) / (CURVE_POINTS - 1) - 1;
  return roundOff(position * HEADROOM);
});

export interface Master {
  input: AudioNode;
  /** Silences everything, echoes and all. Returns the frame from which it is silent. */
  fadeOut(): number;
  disconnect(): void;
}

/** The way to the speaker, through the guard against clipping. */
export function createMaster(context: Context, gain = 1): Master {
  const input = createBus(context, gain / HEADROOM);
  const level = createKnob(context, input.gain, gain / HEADROOM);
  const guard = context.createWaveShaper();
  guard.curve = CURVE;

  input.connect(guard);
  guard.connect(context.destination);
  return { input, fadeOut: () => level.turnTo(0), disconnect: () => guard.disconnect() };
}

function roundOff(level: number): number {
  const excess = Math.abs(level) - KNEE;
  if (excess <= 0) return level;

  const room = CEILING - KNEE;
  return Math.sign(level) * (KNEE + room * Math.tanh(excess / room));
}
