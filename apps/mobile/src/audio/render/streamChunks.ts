import { arrangementSeconds, SAMPLE_RATE } from '@stepjam/core/music';
import type { Song } from '@stepjam/core/song';

import type { NextLayer } from './layers.ts';
import { endFrameOf, type Mixdown } from './mixdown.ts';

const CHUNK_FRAMES = 8 * SAMPLE_RATE;

/** A stretch of the finished song, at `SAMPLE_RATE`. */
export interface PcmChunk {
  left: Float32Array<ArrayBuffer>;
  right: Float32Array<ArrayBuffer>;
}

export interface RenderListener {
  signal: AbortSignal;
  /** The next chunk waits until this one has been dealt with. */
  onChunk: (chunk: PcmChunk) => Promise<void>;
  /** How much of the song has been dealt with, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Hands over the song until its last tail has ended, or it is cancelled. Returns the frames sent. */
export async function streamChunks(
  song: Song,
  nextLayer: NextLayer,
  mixdown: Mixdown,
  { signal, onChunk, onProgress }: RenderListener,
): Promise<number> {
  let endFrame = Math.round(arrangementSeconds(song) * SAMPLE_RATE);
  let sentFrames = 0;
  let progress = 0;

  async function sendChunk(): Promise<void> {
    const buffer = await mixdown.take(Math.min(CHUNK_FRAMES, endFrame - sentFrames));
    await onChunk({ left: buffer.getChannelData(0), right: buffer.getChannelData(1) });
    sentFrames += buffer.length;

    // The end moves on when the last tails become known, but progress never goes back.
    progress = Math.max(progress, sentFrames / endFrame);
    onProgress(progress);
  }

  let layer = await nextLayer();

  while (!signal.aborted && (layer || sentFrames < endFrame)) {
    if (layer && layer.startFrame < sentFrames + CHUNK_FRAMES) {
      endFrame = Math.max(endFrame, endFrameOf(layer));
      await mixdown.add(layer);
      layer = await nextLayer();
    } else {
      await sendChunk();
    }
  }

  return sentFrames;
}
