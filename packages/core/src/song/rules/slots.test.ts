import { expect, test } from 'vitest';

import { BASS, KICK, edit, numberedId, songWith } from '../../../test/songs.ts';
import { applyEdit } from '../applyEdit.ts';
import { MAX_SLOTS } from '../limits.ts';
import { createSlot, deleteSampler, setSlotMute, updateSlot } from '../makeChange.ts';
import { orderedSlots } from '../song.ts';

const SLOT = numberedId(1);

function add(number: number, position = 'a0') {
  return createSlot(numberedId(number), { pattern: 1, position });
}

test('slots play in the order of their positions, with ties broken by id', () => {
  const song = songWith(add(4, 'a0'), add(1, 'a1'), add(2, 'a0'), add(3, 'Zz'));

  expect(orderedSlots(song).map(({ id }) => id)).toEqual([3, 2, 4, 1].map(numberedId));
});

test('a 65th slot is refused', () => {
  const full = songWith(Array.from({ length: MAX_SLOTS }, (_, index) => add(index)));

  expect(applyEdit(full, [add(MAX_SLOTS)])).toMatchObject({ error: 'slot_limit' });
});

test('mutes of different tracks in one slot merge', () => {
  const song = songWith(add(1), setSlotMute(SLOT, BASS, true), setSlotMute(SLOT, KICK, true));

  expect(song.slots.get(SLOT)?.mutedSamplerIds).toEqual([KICK, BASS]);
});

test('moving a slot keeps its mutes', () => {
  const song = songWith(add(1), setSlotMute(SLOT, KICK, true), updateSlot(SLOT, { position: 'b' }));

  expect(song.slots.get(SLOT)).toMatchObject({ position: 'b', mutedSamplerIds: [KICK] });
});

test('a track that is gone cannot be muted', () => {
  const song = songWith(add(1), deleteSampler(KICK));

  expect(edit(song, setSlotMute(SLOT, KICK, true)).applied).toEqual([]);
});

test.each([
  ['a slot with no position', { ...add(2), fields: { pattern: 1 } }],
  ['a position with other signs than letters and digits', add(2, 'a 0')],
  ['a slot that holds pattern 9', updateSlot(SLOT, { pattern: 9 })],
])('%s is refused', (_name, change) => {
  expect(applyEdit(songWith(add(1)), [change])).toMatchObject({ error: 'invalid_change' });
});
