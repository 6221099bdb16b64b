import type { AudioNode, Context } from '../webAudio.ts';
import { createBus, paramSeconds } from '../workarounds.ts';
import { currentFrame } from './frames.ts';

/** Sound up to this level passes untouched. */
const KNEE = 0.56;
/** 3 dB under full scale, since Vorbis overshoots a saturated mix by up to 2.7 dB. */
const CEILING = 0.71;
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
  fadeOut(frames: number): number;
}

/** The way to the speaker, through the guard against clipping. */
export function createMaster(context: Context, gain = 1): Master {
  const input = createBus(context, gain / HEADROOM);
  const guard = context.createWaveShaper();
  guard.curve = CURVE;

  input.connect(guard);
  guard.connect(context.destination);

  return {
    input,
    fadeOut(frames) {
      const startFrame = currentFrame(context);
      input.gain.setValueAtTime(gain / HEADROOM, paramSeconds(startFrame));
      input.gain.linearRampToValueAtTime(0, paramSeconds(startFrame + frames));
      return startFrame + frames;
    },
  };
}

function roundOff(level: number): number {
  const excess = Math.abs(level) - KNEE;
  if (excess <= 0) return level;

  const room = CEILING - KNEE;
  return Math.sign(level) * (KNEE + room * Math.tanh(excess / room));
}
