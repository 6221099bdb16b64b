import { expect, test } from 'vitest';

import { bassAt, edit, kickAt, songWith } from '../../../test/songs.ts';
import { applyEdit } from '../applyEdit.ts';
import { MAX_NOTES_PER_TRACK, MAX_STEPS } from '../limits.ts';
import { createNote, deleteNote, updateNote } from '../makeChange.ts';
import { NO_OVERRIDES } from '../noteFields.ts';
import { noteAt } from '../song.ts';

const KICK_0 = kickAt(0);

test('a new note is recorded with its defaults', () => {
  const [created] = edit(songWith(), createNote(KICK_0)).applied;

  expect(created?.fields).toEqual({ lengthSteps: 1, velocity: 100, pitchOffset: 0, roll: 1 });
});

test('two people adding the same note make one, which stays as the first made it', () => {
  const song = songWith(createNote(KICK_0, { velocity: 50 }));

  expect(edit(song, createNote(KICK_0, { velocity: 127 })).song).toBe(song);
});

test('deleting a note that is gone changes nothing and reports nothing', () => {
  expect(edit(songWith(), deleteNote(KICK_0))).toMatchObject({ applied: [], skipped: [] });
});

test('an update never brings a deleted note back', () => {
  const result = edit(songWith(), updateNote(KICK_0, { velocity: 1 }));

  expect(result).toMatchObject({ applied: [], skipped: ['target_deleted'] });
});

test('an update records only the fields that it changed, with their old values', () => {
  const change = updateNote(KICK_0, { velocity: 100, roll: 2, attack: 200 });

  const [updated] = edit(songWith(createNote(KICK_0)), change).applied;

  expect(updated?.fields).toEqual({ roll: 2, attack: 200 });
  expect(updated?.previous).toEqual({ roll: 1, attack: null });
});

test('two overrides of one note merge', () => {
  const song = songWith(
    createNote(KICK_0),
    updateNote(KICK_0, { attack: 200 }),
    updateNote(KICK_0, { lpCutoff: 800 }),
  );

  expect(noteAt(song, KICK_0)).toMatchObject({ attack: 200, lpCutoff: 800 });
});

test('resetting its overrides leaves a note like one that never had any', () => {
  const reset = songWith(createNote(KICK_0, { attack: 200 }), updateNote(KICK_0, NO_OVERRIDES));

  expect(reset).toStrictEqual(songWith(createNote(KICK_0)));
});

test('the 769th note of a track is refused', () => {
  const notes = Array.from({ length: MAX_NOTES_PER_TRACK }, (_, index) =>
    createNote(bassAt(index % MAX_STEPS, Math.floor(index / MAX_STEPS))),
  );

  expect(applyEdit(songWith(notes), [createNote(bassAt(0, 60))])).toMatchObject({
    error: 'note_limit',
  });
});

test.each([
  ['a note on step 128', createNote(kickAt(128))],
  ['a note in pattern 9', createNote(kickAt(0, 9))],
  ['a pitch above 127', createNote(bassAt(0, 128))],
  ['a pitch below 0', createNote(bassAt(0, -1))],
  ['a drum note whose pitch is not 60', createNote({ ...KICK_0, pitch: 61 })],
  ['a pitch offset of 25', createNote(KICK_0, { pitchOffset: 25 })],
  ['an unknown field', { ...createNote(KICK_0), fields: { colour: 'red' } }],
  ['a velocity of null', { ...createNote(KICK_0), fields: { velocity: null } }],
  ['a malformed key', { ...createNote(KICK_0), entityId: '1:kick:0' }],
])('%s is refused', (_name, change) => {
  expect(applyEdit(songWith(), [change])).toMatchObject({ error: 'invalid_change' });
});
