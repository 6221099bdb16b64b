import { playedSlots, slotSteps } from '@stepjam/core/music';
import { type Sampler, type Slot, type Song, trackOf } from '@stepjam/core/song';

import { heardSamplers } from '../../audio/render/loadSounds.ts';

export const MAX_COLUMNS = 32;

interface Lane {
  sampler: Sampler;
  /** Whether the track plays in each equal stretch of the song. */
  cells: boolean[];
}

/** The arrangement as a lane for each track that is heard. In a short song, a cell is one step. */
export function songGrid(song: Song): Lane[] {
  const slots = playedSlots(song);

  return heardSamplers(song).map((sampler) => {
    const steps = slots.flatMap((slot) => playedSteps(song, slot, sampler));
    return { sampler, cells: squeeze(steps) };
  });
}

function playedSteps(song: Song, slot: Slot, sampler: Sampler): boolean[] {
  const steps = new Array<boolean>(slotSteps(song, slot)).fill(false);
  if (slot.mutedSamplerIds.includes(sampler.id)) return steps;

  for (const note of trackOf(song, { pattern: slot.pattern, samplerId: sampler.id }).values()) {
    const lengthSteps = sampler.kind === 'drum' ? 1 : note.lengthSteps;
    steps.fill(true, note.step, note.step + lengthSteps);
  }

  return steps;
}

function squeeze(steps: readonly boolean[]): boolean[] {
  const columnCount = Math.min(steps.length, MAX_COLUMNS);
  const startOf = (column: number): number => Math.round((column * steps.length) / columnCount);

  return Array.from({ length: columnCount }, (_, column) =>
    steps.slice(startOf(column), startOf(column + 1)).includes(true),
  );
}
