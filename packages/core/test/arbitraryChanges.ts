import fc from 'fast-check';

import {
  DRUM_PITCH,
  PATTERN_LENGTHS,
  SAMPLER_KINDS,
  createNote,
  createSampler,
  createSlot,
  deleteNote,
  deleteSampler,
  deleteSlot,
  setPatternLength,
  setSlotMute,
  updateNote,
  updateSampler,
  updateSlot,
  updateSong,
} from '../src/song/index.ts';
import { numberedId } from './songs.ts';

const some = (...numbers: number[]) => fc.constantFrom(...numbers);

/** Any kind of change, on so few rows and values that changes often meet. */
export function arbitraryChange(songId: string) {
  const samplerId = some(1, 2, 3).map(numberedId);
  const slotId = some(11, 12, 13).map(numberedId);
  const pattern = some(1, 2);
  const place = fc.record({ pattern, samplerId, step: some(0, 1, 20), pitch: some(DRUM_PITCH) });
  const noteFields = fc.record(
    { velocity: some(50, 100), attack: fc.option(some(10, 200)), lpRes: fc.option(some(0.5)) },
    { requiredKeys: [] },
  );
  const slotFields = fc.record({ pattern: some(0, 1, 2), position: fc.constantFrom('a0', 'a1') });
  const newSampler = fc.record({
    kind: fc.constantFrom(...SAMPLER_KINDS),
    sampleId: fc.constant(null),
  });
  const mix = fc.record({ volume: some(0.3, 0.8), muted: fc.boolean() }, { requiredKeys: [] });

  return fc.oneof(
    { weight: 5, arbitrary: fc.tuple(place, noteFields).map((args) => createNote(...args)) },
    { weight: 3, arbitrary: fc.tuple(samplerId, newSampler).map((args) => createSampler(...args)) },
    fc.tuple(place, noteFields).map((args) => updateNote(...args)),
    place.map(deleteNote),
    fc.tuple(samplerId, mix).map((args) => updateSampler(...args)),
    samplerId.map(deleteSampler),
    fc.tuple(slotId, slotFields).map((args) => createSlot(...args)),
    fc.tuple(slotId, slotFields).map((args) => updateSlot(...args)),
    fc.tuple(slotId, samplerId, fc.boolean()).map((args) => setSlotMute(...args)),
    slotId.map(deleteSlot),
    fc.tuple(pattern, fc.constantFrom(...PATTERN_LENGTHS)).map((args) => setPatternLength(...args)),
    some(20, 90, 140).map((bpm) => updateSong(songId, { bpm })),
  );
}
