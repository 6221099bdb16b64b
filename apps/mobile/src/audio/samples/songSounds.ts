import type { Song } from '@stepjam/core/song';

import type { SampleBank, Sound } from './sampleBank.ts';

/** The sounds of one song, held for as long as it plays. */
export interface SongSounds {
  /** Undefined while the sample loads, and if it failed to. */
  find: (sampleId: string) => Sound | undefined;
  /** Loads what the song newly uses and lets go of the rest. Resolves even if some fail. */
  follow: (song: Pick<Song, 'samplers'>) => Promise<void>;
}

export function sampleIdsOf({ samplers }: Pick<Song, 'samplers'>): string[] {
  return [...new Set([...samplers.values()].flatMap(({ sampleId }) => sampleId ?? []))];
}

export function createSongSounds(bank: SampleBank): SongSounds {
  const held = new Map<string, Sound | undefined>();

  async function hold(sampleId: string): Promise<void> {
    held.set(sampleId, undefined);

    const sound = await bank.load(sampleId);
    if (sound.isOk() && held.has(sampleId)) held.set(sampleId, sound.value);
  }

  return {
    // The bank has it sooner when it was in memory already, or when someone else's retry worked.
    find: (sampleId) => held.get(sampleId) ?? bank.peek(sampleId),

    async follow(song) {
      const sampleIds = sampleIdsOf(song);
      for (const sampleId of held.keys()) {
        if (!sampleIds.includes(sampleId)) held.delete(sampleId);
      }

      await Promise.all(sampleIds.filter((sampleId) => !held.has(sampleId)).map(hold));
    },
  };
}
