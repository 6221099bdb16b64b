import { orderedSlots, type Song } from '../song/index.ts';
import { playedSlots, slotSteps } from './arrangement.ts';
import { stepFrames } from './timing.ts';

/** Loop one pattern, or play the arrangement once from the slot at an index. */
export type PlayRange = { pattern: number } | { fromSlot: number };

/** One step of a song, and when it is due. */
export interface Cursor {
  pattern: number;
  /** Null while a pattern loops. */
  slot: { id: string; index: number } | null;
  step: number;
  /** Before swing, and not rounded. */
  frame: number;
}

/** Null if the range holds nothing to play. */
export function startCursor(song: Song, range: PlayRange, frame: number): Cursor | null {
  if ('pattern' in range) return { pattern: range.pattern, slot: null, step: 0, frame };

  const index = range.fromSlot;
  const slot = playedSlots(song)[index];
  return slot ? { pattern: slot.pattern, slot: { id: slot.id, index }, step: 0, frame } : null;
}

/** The next step of the song as it is now, edits included. Null past the arrangement's end. */
export function advanceCursor(song: Song, cursor: Cursor): Cursor | null {
  const step = cursor.step + 1;
  const frame = cursor.frame + stepFrames(song.settings.bpm);

  // The remainder keeps the beat when the pattern has just been shortened.
  if (!cursor.slot) return { ...cursor, step: step % slotSteps(song, cursor), frame };

  const pattern = song.slots.get(cursor.slot.id)?.pattern ?? cursor.pattern;
  const stepInSlot = step % slotSteps(song, { pattern });
  if (stepInSlot > 0) return { ...cursor, pattern, step: stepInSlot, frame };

  return startCursor(song, { fromSlot: indexAfter(song, cursor.slot) }, frame);
}

/** Goes to another range. Another pattern takes over in mid-measure, so the beat is kept. */
export function moveCursor(song: Song, cursor: Cursor, range: PlayRange): Cursor | null {
  if ('fromSlot' in range) return startCursor(song, range, cursor.frame);

  const step = cursor.step % slotSteps(song, range);
  return { pattern: range.pattern, slot: null, step, frame: cursor.frame };
}

/** The slot may have been moved or deleted while it played. */
function indexAfter(song: Song, slot: { id: string; index: number }): number {
  const index = orderedSlots(song).findIndex(({ id }) => id === slot.id);
  return index === -1 ? slot.index : index + 1;
}
