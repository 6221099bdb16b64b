import type { Sampler, Song } from '@stepjam/core/song';

import type { PlayerState } from '../types.ts';

/** The choices that change what this phone hears, and nothing in the song. */
export interface Listening extends Pick<PlayerState, 'triedSound'> {
  aloneSamplerId: string | null;
}

/**
 * Gives the song as this phone should hear it. Its samplers keep their identity until something
 * changes, which is how the mixer knows that it has nothing to do.
 */
export function createHeardSong(getSong: () => Song, getListening: () => Listening): () => Song {
  let last: (Listening & { samplers: Song['samplers']; heard: Song['samplers'] }) | undefined;

  return () => {
    const song = getSong();
    const { aloneSamplerId, triedSound } = getListening();
    const { samplers } = song;

    if (
      last?.samplers !== samplers ||
      last.aloneSamplerId !== aloneSamplerId ||
      last.triedSound !== triedSound
    ) {
      const heard = heardSamplers(song, { aloneSamplerId, triedSound });
      last = { aloneSamplerId, triedSound, samplers, heard };
    }
    return { ...song, samplers: last.heard };
  };
}

function heardSamplers(
  { samplers }: Song,
  { aloneSamplerId, triedSound }: Listening,
): Song['samplers'] {
  const isOneAlone = aloneSamplerId !== null && samplers.has(aloneSamplerId);
  const heard = new Map<string, Sampler>();

  for (const [id, sampler] of samplers) {
    const sampleId = triedSound?.samplerId === id ? triedSound.sample.id : sampler.sampleId;
    const audibility = isOneAlone ? { muted: id !== aloneSamplerId, solo: false } : {};
    heard.set(id, { ...sampler, ...audibility, sampleId });
  }
  return heard;
}
