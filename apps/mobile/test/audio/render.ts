import type { Song } from '@stepjam/core/song';

import { renderSong } from '../../src/audio/render/renderSong.ts';
import type { PcmChunk, RenderListener } from '../../src/audio/render/streamChunks.ts';
import { beOffline, createLibrary } from './library.ts';
import { joined } from './measure.ts';
import type { TestSample } from './samples.ts';

interface Options extends Partial<RenderListener> {
  unreachable?: TestSample;
}

/** Exports a song, and keeps all that the render hands over. */
export async function render(song: Song, { unreachable, ...listener }: Options = {}) {
  const { engine } = await openTape(0);
  const { samples, obstacles } = createLibrary(engine);
  if (unreachable) obstacles.set(unreachable, beOffline);

  const chunks: PcmChunk[] = [];
  const progress: number[] = [];
  const result = await renderSong(
    song,
    { engine, samples },
    {
      signal: new AbortController().signal,
      // Copied, since node-web-audio-api frees a buffer's samples while they are still in use.
      onChunk: ({ left, right }) =>
        Promise.resolve(void chunks.push({ left: left.slice(), right: right.slice() })),
      onProgress: (fraction) => progress.push(fraction),
      ...listener,
    },
  );

  return {
    result,
    progress,
    left: joined(chunks.map(({ left }) => left)),
    right: joined(chunks.map(({ right }) => right)),
  };
}
