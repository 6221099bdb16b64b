import { type Change, createSlot, setSlotMute, type Slot, updateSlot } from '@stepjam/core/song';

import { placeAmong } from './slotPositions.ts';

export function appendSlot(slots: readonly Slot[], newId: string, pattern: number): Change[] {
  const { position, makeRoom } = placeAmong(slots, newId, slots.length);
  return [...makeRoom, createSlot(newId, { pattern, position })];
}

/** The copy comes right after the original, with the same tracks muted. */
export function duplicateSlot(slots: readonly Slot[], original: Slot, newId: string): Change[] {
  const index = slots.findIndex(({ id }) => id === original.id);
  const { position, makeRoom } = placeAmong(slots, newId, index + 1);

  return [
    ...makeRoom,
    createSlot(newId, { pattern: original.pattern, position }),
    ...original.mutedSamplerIds.map((samplerId) => setSlotMute(newId, samplerId, true)),
  ];
}

export function moveSlot(slots: readonly Slot[], slotId: string, toIndex: number): Change[] {
  const displaced = slots[toIndex];
  if (!displaced || displaced.id === slotId) return [];

  const others = slots.filter(({ id }) => id !== slotId);
  const { position, makeRoom } = placeAmong(others, slotId, toIndex);
  return [...makeRoom, updateSlot(slotId, { position })];
}
