import { createSlot, deleteSlot, orderedSlots, setSlotMute, type Song } from '@stepjam/core/song';
import { edit, KICK, numberedId, songWith } from '@stepjam/core/test/songs';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { appendSlot, duplicateSlot, moveSlot } from './slotChanges.ts';

function songWithSlotsAt(...positions: string[]) {
  return songWith(
    positions.map((position, index) => createSlot(numberedId(index), { pattern: 1, position })),
  );
}

function orderOf(song: Song) {
  return orderedSlots(song).map(({ id }) => id);
}

test('a moved slot lands where it was dropped, whatever positions the others hold', () => {
  const positions = fc.array(fc.stringMatching(/^[01az]{1,3}$/), { minLength: 2, maxLength: 8 });

  fc.assert(
    fc.property(positions, fc.nat(), fc.nat(), (list, moved, dropped) => {
      const song = songWithSlotsAt(...list);
      const slotId = numberedId(moved % list.length);
      const toIndex = dropped % list.length;

      const after = edit(song, moveSlot(orderedSlots(song), slotId, toIndex)).song;

      const others = orderOf(song).filter((id) => id !== slotId);
      expect(orderOf(after)).toEqual(others.toSpliced(toIndex, 0, slotId));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a move changes no slot but the moved one', () => {
  const slots = orderedSlots(songWithSlotsAt('a0', 'a1', 'a2'));

  expect(moveSlot(slots, numberedId(2), 1)).toMatchObject([{ entityId: numberedId(2) }]);
});

test('slots can be added to the end for ever, as earlier ones are removed', () => {
  let song = songWithSlotsAt('a0', 'a1');

  for (let number = 2; number <= 1000; number++) {
    const append = appendSlot(orderedSlots(song), numberedId(number), 1);
    song = edit(song, append, deleteSlot(numberedId(number - 2))).song;
  }

  expect(orderOf(song)).toEqual([999, 1000].map(numberedId));
});

test('a duplicate follows its original and mutes the same tracks', () => {
  const { song } = edit(songWithSlotsAt('a0', 'a1'), setSlotMute(numberedId(0), KICK, true));
  const slots = orderedSlots(song);
  const duplicates = slots.slice(0, 1).flatMap((slot) => duplicateSlot(slots, slot, numberedId(9)));

  const [, second] = orderedSlots(edit(song, duplicates).song);

  expect(second).toMatchObject({ id: numberedId(9), mutedSamplerIds: [KICK] });
});
