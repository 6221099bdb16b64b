import { cutVoice, voiceEndFrame, type Voice } from '@stepjam/core/music';

import type { AudioBuffer, AudioNode, BufferSource, Context } from '../webAudio.ts';
import { BLOCK_FRAMES, paramSeconds, releaseSource, sourceSeconds } from '../workarounds.ts';
import { createChain, type Chain } from './chain.ts';
import type { FindClip } from './clips.ts';
import { currentFrame } from './frames.ts';
import { bookLane, type Lane } from './lanes.ts';
import type { Mixer } from './mixer.ts';

/** The engine frees only sources that it has seen finish, which takes it up to two blocks. */
const FINISHING_FRAMES = 3 * BLOCK_FRAMES;

export interface VoicePool {
  start(voice: Voice): void;
  /** Fades out a started voice at `frame`, or cancels it if it would not have begun by then. */
  cut(voice: Voice, frame: number): void;
  cutAll(frame: number): void;
  /** Lets go of the voices that have ended by `frame`. */
  reap(frame: number): void;
}

interface Playing {
  source: BufferSource;
  chain: Chain;
  lane: Lane;
  endFrame: number;
}

/** Plays voices into a mixer. Only the source is new for each: chains are used again. */
export function createVoicePool(context: Context, mixer: Mixer, findClip: FindClip): VoicePool {
  const lanesByInput = new WeakMap<AudioNode, Lane[]>();
  const chains = new WeakMap<Lane, Chain>();
  const playing = new Map<Voice, Playing>();

  function start(voice: Voice): void {
    const input = mixer.inputOf(voice.samplerId);
    const clip = findClip(context, voice);
    if (!input || !clip) return;

    const lanes = lanesByInput.get(input) ?? [];
    const { lane, quietFrame } = bookLane(lanes, voice, currentFrame(context));
    lanesByInput.set(input, lanes);

    const chain = chains.get(lane) ?? createChain(context, input, voice);
    chain.shape(voice, quietFrame);
    chains.set(lane, chain);

    const source = startSource(context, voice, clip);
    source.connect(chain.input);
    playing.set(voice, { source, chain, lane, endFrame: voiceEndFrame(voice) });
  }

  function cut(voice: Voice, frame: number): void {
    const entry = playing.get(voice);
    const remainder = cutVoice(voice, frame);
    const endFrame = remainder ? voiceEndFrame(remainder) : voice.startFrame;
    if (!entry || endFrame >= entry.endFrame) return;

    entry.chain.fadeOut(remainder ? frame : endFrame - 1, endFrame);
    entry.source.stop(sourceSeconds(endFrame));
    entry.lane.quietFrame = endFrame;
    entry.endFrame = endFrame;
  }

  return {
    start,
    cut,

    cutAll(frame) {
      for (const voice of playing.keys()) cut(voice, frame);
    },

    reap(frame) {
      for (const [voice, { source, endFrame }] of playing) {
        if (endFrame + FINISHING_FRAMES > frame) continue;

        releaseSource(source);
        playing.delete(voice);
      }
    },
  };
}

function startSource(context: Context, voice: Voice, clip: AudioBuffer): BufferSource {
  const { startFrame, trim, loop, detuneCents, glide } = voice;
  const source = context.createBufferSource();
  source.buffer = clip;

  if (loop && loop.endFrame - trim.startFrame <= clip.length) {
    source.loop = true;
    source.loopStart = sourceSeconds(loop.startFrame - trim.startFrame);
    source.loopEnd = sourceSeconds(loop.endFrame - trim.startFrame);
  }

  source.detune.value = glide?.fromCents ?? detuneCents;
  if (glide) {
    source.detune.setValueAtTime(glide.fromCents, paramSeconds(startFrame));
    source.detune.linearRampToValueAtTime(detuneCents, paramSeconds(startFrame + glide.frames));
  }

  source.start(sourceSeconds(startFrame));
  source.stop(sourceSeconds(voiceEndFrame(voice)));
  return source;
}
