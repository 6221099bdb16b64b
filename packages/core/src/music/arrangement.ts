import {
  orderedSlots,
  patternSteps,
  STEPS_PER_MEASURE,
  type Slot,
  type Song,
} from '../song/index.ts';
import { stepSeconds } from './timing.ts';

/** What a slot holds in place of a pattern's number when it is a measure of silence. */
export const NO_PATTERN = 0;

/** The slots that play: all but the trailing empty ones. None, if the arrangement is empty. */
export function playedSlots(song: Song): Slot[] {
  const slots = orderedSlots(song);
  while (slots.at(-1)?.pattern === NO_PATTERN) slots.pop();
  return slots;
}

export function slotSteps(song: Song, { pattern }: Pick<Slot, 'pattern'>): number {
  return pattern === NO_PATTERN ? STEPS_PER_MEASURE : patternSteps(song, pattern);
}

/** When the slot at this index starts. */
export function slotStartSeconds(song: Song, slotIndex: number): number {
  return secondsOf(song, orderedSlots(song).slice(0, slotIndex));
}

/** From the first step to the end of the last pattern, without what rings on after it. */
export function arrangementSeconds(song: Song): number {
  return secondsOf(song, playedSlots(song));
}

function secondsOf(song: Song, slots: readonly Slot[]): number {
  const steps = slots.reduce((sum, slot) => sum + slotSteps(song, slot), 0);
  return steps * stepSeconds(song.settings.bpm);
}
