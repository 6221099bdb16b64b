import { SAMPLE_RATE } from '@stepjam/core/music';

import { createMaster } from '../graph/master.ts';
import type { AudioBuffer, AudioNode, Context } from '../webAudio.ts';
import { sourceSeconds } from '../workarounds.ts';
import type { Layer } from './layers.ts';
import { PART_GAIN, type RenderOffline } from './offline.ts';

/** Layers that overlap beyond either of these are added up into one, to bound memory. */
const MAX_LAYERS = 100;
const MAX_LAYER_FRAMES = 100 * SAMPLE_RATE;

/** Adds up layers, and gives out the finished song from its start. */
export interface Mixdown {
  add(layer: Layer): Promise<void>;
  /** The next frames, through the master. No layer that starts within them may be added later. */
  take(frames: number): Promise<AudioBuffer>;
}

export function createMixdown(renderOffline: RenderOffline): Mixdown {
  let layers: Layer[] = [];
  let takenFrames = 0;

  function playLayers(context: Context, output: AudioNode): void {
    for (const { startFrame, buffer } of layers) {
      const source = context.createBufferSource();
      source.buffer = buffer;
      source.connect(output);

      const waitFrames = Math.max(startFrame - takenFrames, 0);
      const skippedFrames = Math.max(takenFrames - startFrame, 0);
      source.start(sourceSeconds(waitFrames), sourceSeconds(skippedFrames));
    }
  }

  return {
    async add(layer) {
      layers.push(layer);

      const heldFrames = layers.reduce((sum, { buffer }) => sum + buffer.length, 0);
      if (layers.length < MAX_LAYERS && heldFrames < MAX_LAYER_FRAMES) return;

      const frames = Math.max(...layers.map(endFrameOf)) - takenFrames;
      const buffer = await renderOffline(frames, (context) =>
        playLayers(context, context.destination),
      );
      layers = [{ startFrame: takenFrames, buffer }];
    },

    async take(frames) {
      const buffer = await renderOffline(frames, (context) =>
        playLayers(context, createMaster(context, 1 / PART_GAIN).input),
      );

      takenFrames += frames;
      layers = layers.filter((layer) => endFrameOf(layer) > takenFrames);
      return buffer;
    },
  };
}

export function endFrameOf({ startFrame, buffer }: Layer): number {
  return startFrame + buffer.length;
}
