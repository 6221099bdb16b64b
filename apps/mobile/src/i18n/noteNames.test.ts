import { expect, test } from 'vitest';

import { createI18n } from './createI18n.ts';
import { createNoteNames } from './noteNames.ts';

const english = createNoteNames(createI18n('en').getFixedT(null, 'music'));
const italian = createNoteNames(createI18n('it').getFixedT(null, 'music'));

test('middle C is C4', () => {
  expect(english.pitchName(60)).toBe('C4');
});

test('C minor spells its third as a flat', () => {
  expect(english.noteName(63, { rootNote: 60, mode: 'aeolian' })).toBe('E♭');
});

test('E major spells the same key as a sharp', () => {
  expect(english.noteName(63, { rootNote: 64, mode: 'ionian' })).toBe('D♯');
});

test('Italian names a scale with its own syllables', () => {
  expect(italian.scaleName({ rootNote: 70, mode: 'dorian' })).toBe('Si♭ dorico');
});
