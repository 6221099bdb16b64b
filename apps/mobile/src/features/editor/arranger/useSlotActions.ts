import { deleteSlot, orderedSlots, type Slot } from '@stepjam/core/song';

import { useServices } from '../../../services/useServices.ts';
import { useEditor } from '../useEditor.ts';
import { duplicateSlot, moveSlot } from './slotChanges.ts';

export const SLOT_ACTIONS = ['moveEarlier', 'moveLater', 'duplicate', 'remove'] as const;

export type SlotAction = (typeof SLOT_ACTIONS)[number];

/** What a slot's sheet offers as buttons, and its tile as a screen reader's actions. */
export function useSlotActions(slot: Slot, index: number): Record<SlotAction, () => void> {
  const { openSong } = useEditor();
  const { createId } = useServices();

  function slots(): Slot[] {
    return orderedSlots(openSong.store.getState().song);
  }

  return {
    moveEarlier: () => openSong.edit(moveSlot(slots(), slot.id, index - 1)),
    moveLater: () => openSong.edit(moveSlot(slots(), slot.id, index + 1)),
    duplicate: () => openSong.edit(duplicateSlot(slots(), slot, createId())),
    remove: () => openSong.edit([deleteSlot(slot.id)]),
  };
}
