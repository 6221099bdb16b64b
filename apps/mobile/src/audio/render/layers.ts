import { SAMPLE_RATE, voiceEndFrame } from '@stepjam/core/music';
import { LRUCache } from 'lru-cache';

import type { FindClip } from '../graph/clips.ts';
import { createMixer, type Mix } from '../graph/mixer.ts';
import { createVoicePool } from '../graph/voicePool.ts';
import type { AudioBuffer } from '../webAudio.ts';
import { BLOCK_FRAMES } from '../workarounds.ts';
import { PART_GAIN, type RenderOffline } from './offline.ts';
import type { Section } from './sections.ts';

/** Each context renders on a thread of its own. */
const MAX_PARALLEL_RENDERS = 4;
/** Caps what is being rendered or waits its turn, counting the voices' copies of their samples. */
const MAX_FRAMES_AHEAD = 300 * SAMPLE_RATE;
const MAX_SECTIONS_AHEAD = 64;
/** 55 MB. */
const MAX_CACHED_FRAMES = 150 * SAMPLE_RATE;

/** Sound that is ready for the master, and where it belongs in the song. */
export interface Layer {
  startFrame: number;
  buffer: AudioBuffer;
}

/** Gives the next layer, or undefined after the last. */
export type NextLayer = () => Promise<Layer | undefined>;

interface LayerDependencies {
  mix: Mix;
  findClip: FindClip;
  renderOffline: RenderOffline;
}

/** Renders sections side by side and gives them out in order. A repeat is rendered only once. */
export function createLayerQueue(
  sections: Iterator<Section>,
  dependencies: LayerDependencies,
): NextLayer {
  const rendered = new LRUCache<string, Promise<AudioBuffer>>({ maxSize: MAX_CACHED_FRAMES });
  const ahead: { startFrame: number; buffer: Promise<AudioBuffer>; costFrames: number }[] = [];

  function hasRoom(): boolean {
    const renders = ahead.filter(({ costFrames }) => costFrames > 0);
    const costFrames = renders.reduce((sum, render) => sum + render.costFrames, 0);

    return (
      ahead.length < MAX_SECTIONS_AHEAD &&
      renders.length < MAX_PARALLEL_RENDERS &&
      costFrames < MAX_FRAMES_AHEAD
    );
  }

  function enqueue(section: Section): void {
    const { startFrame, frames, voices, sampleFrames } = section;
    const key = JSON.stringify(voices);
    const repeat = rendered.get(key);

    const buffer = repeat ?? renderSection(section, dependencies);
    // A failure is reported when its turn comes, and not at all if the export has ended by then.
    buffer.catch(() => undefined);

    rendered.set(key, buffer, { size: frames + key.length });
    ahead.push({ startFrame, buffer, costFrames: repeat ? 0 : frames + sampleFrames });
  }

  function fill(): void {
    while (hasRoom()) {
      const next = sections.next();
      if (next.done) return;
      enqueue(next.value);
    }
  }

  return async () => {
    fill();
    const first = ahead.shift();
    if (!first) return undefined;

    const buffer = await first.buffer;
    fill();
    return { startFrame: first.startFrame, buffer };
  };
}

function renderSection(
  { frames, voices }: Section,
  { mix, findClip, renderOffline }: LayerDependencies,
): Promise<AudioBuffer> {
  const samplerIds = new Set(voices.map(({ samplerId }) => samplerId));
  const samplers = new Map([...mix.samplers].filter(([id]) => samplerIds.has(id)));
  const settings = { ...mix.settings, masterVolume: mix.settings.masterVolume * PART_GAIN };

  return renderOffline(frames, (context) => {
    const mixer = createMixer(
      context,
      context.destination,
      { settings, samplers },
      { isFixed: true },
    );
    const pool = createVoicePool(context, mixer, findClip);

    for (const voice of voices) pool.start(voice);
    mixer.stopStrips(Math.max(...voices.map(voiceEndFrame)) + BLOCK_FRAMES);
  });
}
