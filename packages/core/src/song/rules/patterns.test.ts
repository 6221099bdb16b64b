import { expect, test } from 'vitest';

import { edit, kickAt, songWith } from '../../../test/songs.ts';
import { applyEdit } from '../applyEdit.ts';
import type { Change } from '../change.ts';
import { createNote, setPatternLength } from '../makeChange.ts';
import { noteAt, patternSteps } from '../song.ts';

test('a pattern comes into being with its first note', () => {
  const song = songWith(createNote(kickAt(0, 2)));

  expect(song.patterns.get(2)).toEqual({ index: 2, lengthMeasures: 1 });
});

test('a pattern of four measures has 64 steps', () => {
  expect(patternSteps(songWith(setPatternLength(3, 4)), 3)).toBe(64);
});

test('creating a pattern that exists changes nothing', () => {
  const song = songWith(setPatternLength(2, 4));

  expect(edit(song, { ...setPatternLength(2, 1), op: 'create' }).applied).toEqual([]);
});

test('shortening a pattern keeps the notes that it hides', () => {
  const song = songWith(setPatternLength(1, 2), createNote(kickAt(20)), setPatternLength(1, 1));

  expect(noteAt(song, kickAt(20))).toBeDefined();
});

test.each<[string, Change]>([
  ['a ninth pattern', setPatternLength(9, 1)],
  ['a length of three measures', { ...setPatternLength(1, 1), fields: { lengthMeasures: 3 } }],
  ['deleting a pattern', { entity: 'pattern', entityId: '1', op: 'delete', fields: {} }],
])('%s is refused', (_name, change) => {
  expect(applyEdit(songWith(), [change])).toMatchObject({ error: 'invalid_change' });
});
