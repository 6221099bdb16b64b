import type { ActivityEntry } from '@stepjam/core/api/history';
import { invert, type Sampler, type Song, withChanges } from '@stepjam/core/song';

import { describeEdit } from './describeEdit.ts';
import type { Description, Wording } from './wording.ts';

export type DescribedEntry = ActivityEntry & Description & { sampler: Sampler | undefined };

/**
 * Describes entries, newest first. It winds the song back as it goes, so that a track is called what
 * it was called at the time, and a pattern is known for a copy even if it has changed since.
 */
export function describeActivity(
  wording: Wording,
  song: Song,
  entries: readonly ActivityEntry[],
): DescribedEntry[] {
  let after = song;
  let knowsAllNotes = true;

  return entries.map((entry) => {
    const before = withChanges(after, invert(entry.changes));
    const samplers = new Map([...before.samplers, ...after.samplers]);
    const songAfter = knowsAllNotes ? after : undefined;
    const description = describeEdit(
      { ...wording, samplers, slots: after.slots, songAfter },
      entry,
    );

    after = before;
    // An edit that was cut short cannot be wound back whole.
    if (entry.changes.length < entry.changeCount) knowsAllNotes = false;

    return { ...entry, ...description, sampler: samplers.get(description.place.samplerId ?? '') };
  });
}
