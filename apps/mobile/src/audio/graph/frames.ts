import { SAMPLE_RATE } from '@stepjam/core/music';

import type { AudioBuffer, Context } from '../webAudio.ts';

/** The next frame that the context will render. */
export function currentFrame(context: Context): number {
  return Math.round(context.currentTime * SAMPLE_RATE);
}

export function bytesOf(buffer: AudioBuffer): number {
  return buffer.length * buffer.numberOfChannels * Float32Array.BYTES_PER_ELEMENT;
}
