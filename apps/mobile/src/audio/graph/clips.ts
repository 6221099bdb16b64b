import { sampleFramesUsed, type Voice } from '@stepjam/core/music';
import { LRUCache } from 'lru-cache';

import type { AudioBuffer, Context } from '../webAudio.ts';
import { copyPart } from '../workarounds.ts';
import { bytesOf } from './frames.ts';

const MAX_CACHED_BYTES = 32 * 2 ** 20;
/** Reading between two frames needs the one after as well. */
const SPARE_FRAMES = 2;
const LENGTHS_PER_DOUBLING = 4;

/** Gives the part of a sample that a voice will play, from the start of its trim. */
export type FindClip = (context: Context, voice: Voice) => AudioBuffer | undefined;

export function createClipCache(
  findBuffer: (sampleId: string) => AudioBuffer | undefined,
): FindClip {
  const clips = new LRUCache<string, AudioBuffer>({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: bytesOf,
  });

  return (context, voice) => {
    const buffer = findBuffer(voice.sampleId);
    if (!buffer) return undefined;

    // Lengths go up by fixed ratios, so that notes of many lengths and pitches share a few clips.
    const { startFrame, endFrame } = voice.trim;
    const roundedFrames = roundUp(sampleFramesUsed(voice) + SPARE_FRAMES);
    const frames = Math.min(roundedFrames, endFrame - startFrame);
    if (frames === buffer.length) return buffer;

    const key = `${voice.sampleId}:${startFrame}:${frames}`;
    const clip = clips.get(key) ?? copyPart(context, buffer, startFrame, frames);
    clips.set(key, clip);
    return clip;
  };
}

function roundUp(frames: number): number {
  const size = Math.ceil(Math.log2(frames) * LENGTHS_PER_DOUBLING);
  return Math.ceil(2 ** (size / LENGTHS_PER_DOUBLING));
}
