import {
  admitVoices,
  msToFrames,
  voiceEndFrame,
  type Sounding,
  type Voice,
} from '@stepjam/core/music';

import { createClipCache } from '../graph/clips.ts';
import { currentFrame } from '../graph/frames.ts';
import { createMaster } from '../graph/master.ts';
import { createMixer, tailFrames, type Mix } from '../graph/mixer.ts';
import { createVoicePool } from '../graph/voicePool.ts';
import type { SongSounds } from '../samples/songSounds.ts';
import type { Context } from '../webAudio.ts';
import { MAX_VOICES_PER_TICK } from '../workarounds.ts';
import type { Playback } from './playback.ts';

/** The audio thread may get past a voice that is due sooner than this before it is set up. */
const LEAST_NOTICE_FRAMES = msToFrames(5);

/** A song's samplers, mixer and master on the live context, playing the voices that it is given. */
export interface Ensemble extends Playback {
  setMix(mix: Mix): void;
  /** Voices must come in the order that they start. */
  queue(voices: readonly Voice[]): void;
}

export function createEnsemble(context: Context, sounds: SongSounds, initialMix: Mix): Ensemble {
  const master = createMaster(context);
  const mixer = createMixer(context, master.input, initialMix);
  const findClip = createClipCache((sampleId) => sounds.find(sampleId)?.buffer);
  const pool = createVoicePool(context, mixer, findClip);

  let mix = initialMix;
  let waiting: Voice[] = [];
  let sounding: Sounding = [];
  let silentFrame = 0;

  function startVoices(voices: readonly Voice[]): void {
    const admitted = admitVoices(mix, sounding, voices);
    sounding = admitted.sounding;

    for (const { voice, cuts } of admitted.entrances) {
      for (const earlier of cuts) pool.cut(earlier, voice.startFrame);
      pool.start(voice);
      silentFrame = Math.max(silentFrame, voiceEndFrame(voice) + tailFrames(mix, voice.samplerId));
    }
  }

  return {
    setMix(next) {
      mix = next;
      mixer.update(mix);
    },

    queue(voices) {
      waiting.push(...voices);
    },

    tick() {
      const nowFrame = currentFrame(context);
      pool.reap(nowFrame);

      // After a stall, what is late is skipped rather than fired in a burst.
      waiting = waiting.filter(({ startFrame }) => startFrame >= nowFrame + LEAST_NOTICE_FRAMES);
      startVoices(waiting.splice(0, MAX_VOICES_PER_TICK));
    },

    isOver: () => waiting.length === 0 && currentFrame(context) >= silentFrame,

    stop(fadeFrames) {
      const frame = master.fadeOut(fadeFrames);
      pool.cutAll(frame);
      mixer.stopStrips(frame);
      mixer.stopEffects(frame);
    },
  };
}
