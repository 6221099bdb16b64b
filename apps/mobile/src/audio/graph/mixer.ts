import { isAudible } from '@stepjam/core/music';
import type { Sampler, Song } from '@stepjam/core/song';

import type { AudioNode, Context } from '../webAudio.ts';
import { createBus, sourceSeconds, startKeepAlive } from '../workarounds.ts';
import { createDelay, delayTailFrames } from './delay.ts';
import type { Effect } from './effect.ts';
import { createKnob } from './knob.ts';
import { createReverb, REVERB_TAIL_FRAMES } from './reverb.ts';
import { createStrip, type Strip, type StripLevels } from './strip.ts';

/** Brings a kit's beat to about −16 LUFS, with only the tips of its peaks in the master's guard. */
export const MAKE_UP_GAIN = Math.SQRT2;

/** The part of a song that the mixer follows. */
export type Mix = Pick<Song, 'settings' | 'samplers'>;

export interface Mixer {
  /** Undefined for a sampler that is not in the mix. */
  inputOf(samplerId: string): AudioNode | undefined;
  update(mix: Mix): void;
  /** Lets the strips idle from `frame` on, while the effects ring out. */
  stopStrips(frame: number): void;
  /** Lets the rest idle too, without which the engine could never free it. */
  stopEffects(frame: number): void;
}

/** How long the effects ring on after a track's last sound. */
export function tailFrames({ settings, samplers }: Mix, samplerId: string): number {
  const sampler = samplers.get(samplerId);
  const delayFrames = sampler?.delaySend ? delayTailFrames(settings) : 0;
  const reverbFrames = sampler?.reverbSend ? REVERB_TAIL_FRAMES : 0;

  return Math.max(delayFrames, reverbFrames);
}

/** A strip for each sampler, the song's delay and reverb, and the master volume. */
export function createMixer(
  context: Context,
  output: AudioNode,
  initialMix: Mix,
  { isFixed = false } = {},
): Mixer {
  const stripsKeepAlive = startKeepAlive(context);
  const effectsKeepAlive = startKeepAlive(context);

  const sum = createBus(context, masterGain(initialMix));
  const masterVolume = createKnob(context, sum.gain, masterGain(initialMix));
  effectsKeepAlive.connect(sum);
  sum.connect(output);

  const strips = new Map<string, Strip>();
  let mix = initialMix;
  let delay: Effect | undefined;
  let reverb: Effect | undefined;

  function keptAlive(effect: Effect): Effect {
    effectsKeepAlive.connect(effect.input);
    return effect;
  }

  const outputs = {
    mix: sum,
    delay: () => (delay ??= keptAlive(createDelay(context, sum, mix.settings, isFixed))).input,
    reverb: () => (reverb ??= keptAlive(createReverb(context, sum, mix.settings))).input,
  };

  function addStrip(samplerId: string, levels: StripLevels): void {
    const strip = createStrip(context, outputs, levels);
    stripsKeepAlive.connect(strip.input);
    strips.set(samplerId, strip);
  }

  function updateStrips(): void {
    for (const sampler of mix.samplers.values()) {
      const levels = levelsOf(mix, sampler);
      const strip = strips.get(sampler.id);

      if (strip) strip.update(levels);
      else addStrip(sampler.id, levels);
    }
  }

  /** The strip fades out, idles once its last voice has ended, and is then collected. */
  function retireStrip(sampler: Sampler): void {
    const strip = strips.get(sampler.id);
    if (!strip) return;

    strip.update({ ...sampler, volume: 0 });
    stripsKeepAlive.disconnect(strip.input);
    strips.delete(sampler.id);
  }

  updateStrips();

  return {
    inputOf: (samplerId) => strips.get(samplerId)?.input,
    stopStrips: (frame) => stripsKeepAlive.stop(sourceSeconds(frame)),
    stopEffects: (frame) => effectsKeepAlive.stop(sourceSeconds(frame)),

    update(next) {
      if (next.settings === mix.settings && next.samplers === mix.samplers) return;

      for (const sampler of mix.samplers.values()) {
        if (!next.samplers.has(sampler.id)) retireStrip(sampler);
      }

      mix = next;
      masterVolume.turnTo(masterGain(mix));
      delay?.update(mix.settings);
      reverb?.update(mix.settings);
      updateStrips();
    },
  };
}

function masterGain({ settings }: Mix): number {
  return settings.masterVolume * MAKE_UP_GAIN;
}

function levelsOf(mix: Mix, sampler: Sampler): StripLevels {
  return isAudible(mix, sampler) ? sampler : { ...sampler, volume: 0 };
}
