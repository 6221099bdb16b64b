import fc from 'fast-check';
import { expect, test } from 'vitest';

import { arbitraryChange } from '../../test/arbitraryChanges.ts';
import { KICK, SONG_ID, edit, kickAt, numberedId, songWith } from '../../test/songs.ts';
import type { Change } from './change.ts';
import { invert } from './invert.ts';
import { PATTERN_NUMBERS } from './limits.ts';
import {
  createNote,
  createSampler,
  createSlot,
  setSlotMute,
  updateNote,
  updateSampler,
} from './makeChange.ts';
import { noteAt, patternLength, type Song } from './song.ts';

const NEW_ID = numberedId(1);

function undoAfter(song: Song, mine: Change, theirs: Change) {
  const myEdit = edit(song, mine);
  return edit(edit(myEdit.song, theirs).song, invert(myEdit.applied));
}

/** A pattern is never deleted, so one that an undone edit made is left empty, at its first length. */
function heard(song: Song) {
  return { ...song, patterns: PATTERN_NUMBERS.map((number) => patternLength(song, number)) };
}

test('the inverse of any edit brings back the song as it was', () => {
  const changes = fc.array(arbitraryChange(SONG_ID), { maxLength: 40, size: 'max' });

  fc.assert(
    fc.property(changes, changes, (history, list) => {
      const before = songWith(history);
      const done = edit(before, list);
      const undone = edit(done.song, invert(done.applied));
      expect(heard(undone.song)).toEqual(heard(before));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('undoing my duplicate of a note leaves the note', () => {
  const duplicate = edit(songWith(createNote(kickAt(0))), createNote(kickAt(0)));

  expect(invert(duplicate.applied)).toEqual([]);
});

test('undo restores only the fields that nobody has changed since', () => {
  const mine = updateSampler(KICK, { volume: 0.1, pan: -1 });

  const { song } = undoAfter(songWith(), mine, updateSampler(KICK, { pan: 1 }));

  expect(song.samplers.get(KICK)).toMatchObject({ volume: 0.8, pan: 1 });
});

test('undo reports that it left something out', () => {
  const mine = updateSampler(KICK, { pan: -1 });

  const { skipped } = undoAfter(songWith(), mine, updateSampler(KICK, { pan: 1 }));

  expect(skipped).toEqual(['changed_since']);
});

test('undo keeps my note once someone has given it an override', () => {
  const theirs = updateNote(kickAt(0), { attack: 200 });

  const { song } = undoAfter(songWith(), createNote(kickAt(0)), theirs);

  expect(noteAt(song, kickAt(0))).toMatchObject({ attack: 200 });
});

test('undo keeps my sampler once someone has drawn on it', () => {
  const mine = createSampler(NEW_ID, { kind: 'drum', sampleId: null });

  const { song } = undoAfter(songWith(), mine, createNote({ ...kickAt(0), samplerId: NEW_ID }));

  expect(song.samplers.has(NEW_ID)).toBe(true);
});

test('undo keeps my slot once someone has muted a track in it', () => {
  const mine = createSlot(NEW_ID, { pattern: 1, position: 'a0' });

  const { song } = undoAfter(songWith(), mine, setSlotMute(NEW_ID, KICK, true));

  expect(song.slots.has(NEW_ID)).toBe(true);
});

test('undo removes my sampler even if the server gave it another slot', () => {
  const mine = createSampler(NEW_ID, { kind: 'drum', sampleId: null });
  const onMyPhone = edit(songWith(), mine);
  const onServer = songWith(createSampler(numberedId(2), { kind: 'drum', sampleId: null }), mine);

  const { song } = edit(onServer, invert(onMyPhone.applied));

  expect(song.samplers.has(NEW_ID)).toBe(false);
});
