import { msToFrames } from '@stepjam/core/music';

import type { Context, Param } from '../webAudio.ts';
import { paramSeconds } from '../workarounds.ts';
import { currentFrame } from './frames.ts';

const TURN_FRAMES = msToFrames(8);

/** A parameter that moves without a click. */
export interface Knob {
  /** Starts now, or once the previous turn is over. Returns the frame at which it arrives. */
  turnTo(value: number, notBeforeFrame?: number): number;
}

export function createKnob(context: Context, param: Param, initialValue: number): Knob {
  let target = initialValue;
  let arrivalFrame = 0;

  return {
    turnTo(value, notBeforeFrame = 0) {
      if (value === target) return arrivalFrame;

      const startFrame = Math.max(currentFrame(context), arrivalFrame, notBeforeFrame);
      arrivalFrame = startFrame + TURN_FRAMES;
      param.setValueAtTime(target, paramSeconds(startFrame));
      param.linearRampToValueAtTime(value, paramSeconds(arrivalFrame));

      target = value;
      return arrivalFrame;
    },
  };
}
