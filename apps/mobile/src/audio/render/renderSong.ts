import type { Sample } from '@stepjam/core/api/samples';
import { playedSlots } from '@stepjam/core/music';
import type { Song } from '@stepjam/core/song';
import { err, ok, ResultAsync, type Result } from 'neverthrow';

import { createClipCache } from '../graph/clips.ts';
import type { AudioEngine } from '../ports.ts';
import type { SampleBank } from '../samples/sampleBank.ts';
import { createLayerQueue } from './layers.ts';
import { heardSamplers, loadSounds, type MissingSample } from './loadSounds.ts';
import { createMixdown } from './mixdown.ts';
import { createOfflineRenderer } from './offline.ts';
import { sectionsOf } from './sections.ts';
import { songVoices } from './songVoices.ts';
import { streamChunks, type RenderListener } from './streamChunks.ts';

export interface RenderedSong {
  frames: number;
  /** The samples that are heard in it. */
  samples: Sample[];
}

export type RenderFailure =
  | { code: 'empty_arrangement' | 'cancelled' }
  | MissingSample
  | { code: 'render_failed'; cause: unknown };

interface RenderDependencies {
  engine: AudioEngine;
  samples: SampleBank;
}

/** Renders the arrangement and its tails chunk by chunk, never holding the whole song. */
export function renderSong(
  song: Song,
  { engine, samples }: RenderDependencies,
  listener: RenderListener,
): ResultAsync<RenderedSong, RenderFailure> {
  async function render(): Promise<Result<RenderedSong, RenderFailure>> {
    if (playedSlots(song).length === 0) return err({ code: 'empty_arrangement' });

    const heard = heardSamplers(song);
    const loaded = await loadSounds(song, heard, samples);
    if (loaded.isErr()) return err(loaded.error);

    const sounds = loaded.value;
    const mix = { ...song, samplers: new Map(heard.map((sampler) => [sampler.id, sampler])) };
    const voices = songVoices(song, (sampleId) => sounds.get(sampleId)?.recording);
    const findClip = createClipCache((sampleId) => sounds.get(sampleId)?.buffer);
    const renderOffline = createOfflineRenderer(engine);
    const nextLayer = createLayerQueue(sectionsOf(mix, voices), { mix, findClip, renderOffline });

    const frames = await streamChunks(song, nextLayer, createMixdown(renderOffline), listener);
    if (listener.signal.aborted) return err({ code: 'cancelled' });

    const used = [...sounds.values()].map(({ sample }) => sample);
    return ok({
      frames,
      samples: used.filter(({ id }) => heard.some(({ sampleId }) => sampleId === id)),
    });
  }

  return new ResultAsync(render().catch((cause: unknown) => err({ code: 'render_failed', cause })));
}
