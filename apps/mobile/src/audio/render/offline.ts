import type { AudioEngine } from '../ports.ts';
import type { AudioBuffer, Context } from '../webAudio.ts';
import { collectSpentContexts } from '../workarounds.ts';

/** Rendered parts are this much quieter, since the phone's destination turns down any peak over 1. */
export const PART_GAIN = 1 / 256;
const CONTEXTS_PER_COLLECTION = 4;

/** Renders a graph. `build` returns it, which keeps the garbage collector off it until the end. */
export type RenderOffline = (
  frames: number,
  build: (context: Context) => object,
) => Promise<AudioBuffer>;

export function createOfflineRenderer(engine: AudioEngine): RenderOffline {
  // The phone's engine drops nodes that JavaScript has let go of, even in the middle of a render.
  const inProgress = new Set<object>();
  let spentContexts = 0;

  return async (frames, build) => {
    if (spentContexts >= CONTEXTS_PER_COLLECTION) {
      spentContexts = 0;
      collectSpentContexts();
    }

    const context = engine.createOfflineContext(frames);
    const job = { context, graph: build(context) };
    inProgress.add(job);

    try {
      return await context.startRendering();
    } finally {
      inProgress.delete(job);
      spentContexts++;
    }
  };
}
