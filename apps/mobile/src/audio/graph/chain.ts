import type { Envelope, Filter, Voice } from '@stepjam/core/music';

import type { AudioNode, BiquadFilter, Context } from '../webAudio.ts';
import { paramSeconds } from '../workarounds.ts';

/** The boost at the cutoff. The least is a plain roll-off, and more would ring into the next note. */
const RESONANCE_DB = { min: -3, max: 12 };

/** High-pass, low-pass and envelope. Voices take turns on one, since nodes are slow to free. */
export interface Chain {
  input: AudioNode;
  /** `quietFrame` is when the previous voice has ended, so that the filters can move unheard. */
  shape(voice: Voice, quietFrame: number): void;
  /** Replaces what is left of the envelope with a fade. */
  fadeOut(startFrame: number, endFrame: number): void;
}

/** Has only the filters that `voice` uses. */
export function createChain(context: Context, output: AudioNode, voice: Voice): Chain {
  const amplifier = context.createGainWith({ gain: 0 });
  amplifier.connect(output);

  const lowPass = voice.lowPass && createFilter(context, 'lowpass', amplifier);
  const highPass = voice.highPass && createFilter(context, 'highpass', lowPass ?? amplifier);

  function scheduleEnvelope(envelope: Envelope, startFrame: number): void {
    for (const { frame, level } of envelope) {
      const seconds = paramSeconds(startFrame + frame);

      if (frame === 0) amplifier.gain.setValueAtTime(level, seconds);
      else amplifier.gain.linearRampToValueAtTime(level, seconds);
    }
  }

  return {
    input: highPass ?? lowPass ?? amplifier,

    shape(next, quietFrame) {
      if (highPass && next.highPass) tuneFilter(highPass, next.highPass, quietFrame);
      if (lowPass && next.lowPass) tuneFilter(lowPass, next.lowPass, quietFrame);
      scheduleEnvelope(next.envelope, next.startFrame);
    },

    fadeOut(startFrame, endFrame) {
      amplifier.gain.cancelAndHoldAtTime(paramSeconds(startFrame));
      amplifier.gain.linearRampToValueAtTime(0, paramSeconds(endFrame));
    },
  };
}

function createFilter(
  context: Context,
  type: 'highpass' | 'lowpass',
  output: AudioNode,
): BiquadFilter {
  const filter = context.createBiquadFilter();
  filter.type = type;
  filter.connect(output);
  return filter;
}

function tuneFilter(node: BiquadFilter, { cutoffHz, resonance }: Filter, frame: number): void {
  const boostDb = RESONANCE_DB.min + (RESONANCE_DB.max - RESONANCE_DB.min) * resonance;

  node.frequency.setValueAtTime(cutoffHz, paramSeconds(frame));
  node.Q.setValueAtTime(boostDb, paramSeconds(frame));
}
