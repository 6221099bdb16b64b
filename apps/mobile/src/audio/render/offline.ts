import type { AudioEngine } from '../ports.ts';
import type { AudioBuffer, Context } from '../webAudio.ts';
import { collectSpentContexts } from '../workarounds.ts';

/** Rendered parts are this much quieter, since the phone's destination turns down any peak over 1. */
export const PART_GAIN = 1 / 256;
const CONTEXTS_PER_COLLECTION = 4;

/** Renders the graph that `build` makes, in a context of its own. */
export type RenderOffline = (
  frames: number,
  build: (context: Context) => void,
) => Promise<AudioBuffer>;

export function createOfflineRenderer(engine: AudioEngine): RenderOffline {
  // The phone's render thread does not keep its context from being collected, so this does.
  const inProgress = new Set<Context>();
  let spentContexts = 0;

  return async (frames, build) => {
    if (spentContexts >= CONTEXTS_PER_COLLECTION) {
      spentContexts = 0;
      collectSpentContexts();
    }

    const context = engine.createOfflineContext(frames);
    build(context);
    inProgress.add(context);

    try {
      return await context.startRendering();
    } finally {
      inProgress.delete(context);
      spentContexts++;
    }
  };
}
