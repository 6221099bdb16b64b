// Where react-native-audio-api 0.13.6 departs from Web Audio, and what the app does about it.
// Each names the group of tests in tools/phone-engine/departures/ that pins it. When an upgrade
// fails one of those, its workaround can go.
import { SAMPLE_RATE } from '@stepjam/core/music';

import type {
  AudioBuffer,
  AudioNode,
  BufferSource,
  Context,
  Delay,
  Gain,
  Source,
} from './webAudio.ts';

/** Engines render this many frames at a time, and read a pitch or a cutoff once for each block. */
export const BLOCK_FRAMES = 128;

/** A parameter silently drops events beyond these. See "a parameter". */
export const MAX_PARAM_EVENTS = 62;

/**
 * Between two blocks the engine takes 1,024 messages and silently drops the rest. A voice that
 * needs a new chain, and cuts another, sends about 40. See "the engine's inbox".
 */
export const MAX_VOICES_PER_TICK = 22;

/**
 * JavaScript hangs for good once 1,024 new nodes and connections wait for a context to render.
 * No test can survive that, but "the densest legal pattern" shows that the app stays under it.
 */
export const MAX_GRAPH_CHANGES = 1000;

/** A source rounds its times down, which can land a frame early. See "times". */
export function sourceSeconds(frame: number): number {
  return (frame * (1 + 1e-12)) / SAMPLE_RATE;
}

/** A parameter's event must be due by its frame, or a hit loses its first sample. See "times". */
export function paramSeconds(frame: number): number {
  return Math.max(frame - 1e-4, 0) / SAMPLE_RATE;
}

/** A delay rounds down in single precision, and so wavers by a frame. See "times". */
export function delaySeconds(frames: number): number {
  return (frames * (1 + 2 ** -24)) / SAMPLE_RATE;
}

/**
 * A gain with a buffer of its own. Other nodes overwrite the buffer of their input, so wherever a
 * signal splits, both ends must be buses. See "fan-out".
 */
export function createBus(context: Context, gain: number, channelCount: 1 | 2 = 2): Gain {
  return context.createGainWith({ gain, channelCount, channelCountMode: 'explicit' });
}

/** A delay with a buffer of its own, for the same reason. */
export function createDelayBus(
  context: Context,
  { frames, maxFrames = frames, channelCount = 2 }: DelayBusOptions,
): Delay {
  return context.createDelayWith({
    delayTime: delaySeconds(frames),
    // It writes a block before it reads one, and so needs that much more room.
    maxDelayTime: delaySeconds(maxFrames + BLOCK_FRAMES),
    channelCount,
    channelCountMode: 'explicit',
  });
}

/** Adds up mono signals. A gain of 1 would too, but it works out its level anew for every frame. */
export function createJunction(context: Context): AudioNode {
  return createDelayBus(context, { frames: 0, channelCount: 1 });
}

interface DelayBusOptions {
  frames: number;
  maxFrames?: number;
  channelCount?: 1 | 2;
}

/**
 * Silence that keeps a node running. One whose input idles loses its echoes and its last block.
 * See "a delay whose input idles" and "the last block of a splitter's input".
 */
export function startKeepAlive(context: Context): Source {
  const silence = context.createConstantSource();
  silence.offset.value = 0;
  silence.start();
  return silence;
}

/**
 * A source copies the whole of its buffer, so it is given only the part that it will play. `slice`
 * is needed because `copyToChannel` ignores a subarray's bounds. See "a source's buffer".
 */
export function copyPart(
  context: Context,
  buffer: AudioBuffer,
  startFrame: number,
  frames: number,
): AudioBuffer {
  const part = context.createBuffer(buffer.numberOfChannels, frames, SAMPLE_RATE);
  for (let channel = 0; channel < buffer.numberOfChannels; channel++) {
    const samples = buffer.getChannelData(channel).slice(startFrame, startFrame + frames);
    part.copyToChannel(samples, channel);
  }
  return part;
}

/** Frees an ended source's copy without waiting for garbage collection. See "a source's buffer". */
export function releaseSource(source: BufferSource): void {
  source.disconnect();
  source.buffer = null;
}

/** An offline context keeps its threads and buffers until it is collected. Hermes offers `gc`. */
export function collectSpentContexts(): void {
  const runtime: object & { gc?: () => void } = globalThis;
  runtime.gc?.();
}
