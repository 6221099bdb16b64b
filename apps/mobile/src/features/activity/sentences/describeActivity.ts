import type { ActivityEntry } from '@stepjam/core/api/history';
import { applyChanges, emptySong, invert, type Sampler, type Song } from '@stepjam/core/song';

import { describeEdit } from './describeEdit.ts';
import type { Description, Wording } from './wording.ts';

export type DescribedEntry = ActivityEntry & Description & { sampler: Sampler | undefined };

/**
 * Describes entries, newest first. It winds the samplers and slots back as it goes, so that a track
 * is called what it was called at the time, even if it has since been swapped or deleted.
 */
export function describeActivity(
  wording: Wording,
  entries: readonly ActivityEntry[],
): DescribedEntry[] {
  let after: Song = {
    ...emptySong('', { title: '' }),
    samplers: wording.samplers,
    slots: wording.slots,
  };

  return entries.map((entry) => {
    const before = windBack(after, entry);
    const samplers = new Map([...before.samplers, ...after.samplers]);
    const description = describeEdit({ ...wording, samplers, slots: after.slots }, entry);

    after = before;
    return { ...entry, ...description, sampler: samplers.get(description.place.samplerId ?? '') };
  });
}

function windBack(song: Song, { changes }: ActivityEntry): Song {
  const named = changes.filter(({ entity }) => entity === 'sampler' || entity === 'slot');

  return applyChanges(song, invert(named))
    .map((result) => result.song)
    .unwrapOr(song);
}
