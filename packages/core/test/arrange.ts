import { createSlot } from '../src/song/index.ts';
import { numberedId } from './songs.ts';

export function slotId(index: number) {
  return numberedId(8000 + index);
}

/** The changes that fill the arranger with these patterns, in order. */
export function arrange(...patterns: number[]) {
  return patterns.map((pattern, index) =>
    createSlot(slotId(index), { pattern, position: `b${String(index).padStart(2, '0')}` }),
  );
}
