import { expect, test } from 'vitest';

import { BASS, KICK, edit, kickAt, numberedId, songWith } from '../../../test/songs.ts';
import { applyEdit } from '../applyEdit.ts';
import { invert } from '../invert.ts';
import {
  createNote,
  createSampler,
  createSlot,
  deleteSampler,
  setSlotMute,
  updateSampler,
} from '../makeChange.ts';
import { SAMPLER_KINDS, type SamplerKind } from '../schemas.ts';

function add(kind: SamplerKind, number: number) {
  return createSampler(numberedId(number), { kind, sampleId: null });
}

test.each(SAMPLER_KINDS)('a ninth %s is refused', (kind) => {
  const full = songWith([2, 3, 4, 5, 6, 7, 8].map((number) => add(kind, number)));

  expect(applyEdit(full, [add(kind, 9)])).toMatchObject({ error: 'sampler_limit' });
});

test('a new sampler takes the lowest free slot of its kind', () => {
  const song = songWith(add('drum', 2), deleteSampler(KICK), add('drum', 3));

  expect(song.samplers.get(numberedId(3))?.slot).toBe(1);
});

test('a sampler that is brought back takes another slot if its own is taken', () => {
  const deleted = edit(songWith(), deleteSampler(KICK));

  const { song } = edit(deleted.song, add('drum', 2), invert(deleted.applied));

  expect(song.samplers.get(KICK)?.slot).toBe(2);
});

test("a new instrument takes the root and mode of the song's last one", () => {
  const key = { rootNote: 57, mode: 'dorian' } as const;

  const song = songWith(updateSampler(BASS, key), add('instrument', 2));

  expect(song.samplers.get(numberedId(2))).toMatchObject(key);
});

test('deleting a sampler records the notes and slot mutes that go with it', () => {
  const slotId = numberedId(1);
  const song = songWith(
    createNote(kickAt(0, 5)),
    createSlot(slotId, { pattern: 5, position: 'a0' }),
    setSlotMute(slotId, KICK, true),
  );

  expect(edit(song, deleteSampler(KICK)).applied).toMatchObject([
    { entity: 'note', op: 'delete' },
    { entity: 'slot', op: 'update' },
    { entity: 'sampler', op: 'delete' },
  ]);
});

test('an id in capitals names the same sampler', () => {
  const id = 'abcdefab-0000-4000-8000-000000000000';
  const created = createSampler(id.toUpperCase(), { kind: 'drum', sampleId: null });

  const song = songWith(created, updateSampler(id, { pan: 1 }));

  expect(song.samplers.get(id)?.pan).toBe(1);
});

test.each([
  ['a sampler with no kind', { ...add('drum', 2), fields: { sampleId: null } }],
  ['a change of kind', { ...updateSampler(KICK, {}), fields: { kind: 'instrument' } }],
  ['a volume above 1', updateSampler(KICK, { volume: 1.1 })],
  ['a cutoff that is not a number', updateSampler(KICK, { lpCutoff: NaN })],
  ['a malformed id', updateSampler('kick', { volume: 1 })],
])('%s is refused', (_name, change) => {
  expect(applyEdit(songWith(), [change])).toMatchObject({ error: 'invalid_change' });
});
