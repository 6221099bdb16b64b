import { expect, test } from 'vitest';

import { SONG_ID, numberedId, songWith } from '../../../test/songs.ts';
import { applyEdit } from '../applyEdit.ts';
import { updateSong } from '../makeChange.ts';

test.each([
  [{ bpm: 10 }, { bpm: 40 }],
  [{ bpm: 999 }, { bpm: 240 }],
  [{ bpm: 92.6 }, { bpm: 93 }],
  [{ swing: -5 }, { swing: 0 }],
  [{ swing: 100 }, { swing: 75 }],
  [{ title: '  Night Bus ' }, { title: 'Night Bus' }],
  [{ title: 'Caffè 🥁' }, { title: 'Caffè 🥁' }],
])('%j is stored as %j', (typed, stored) => {
  expect(songWith(updateSong(SONG_ID, typed)).settings).toMatchObject(stored);
});

test.each([
  ['a blank title', updateSong(SONG_ID, { title: '  ' })],
  ['a title of 61 characters', updateSong(SONG_ID, { title: 'a'.repeat(61) })],
  ['a title with a NUL', updateSong(SONG_ID, { title: 'a\0b' })],
  ['a title with half an emoji', updateSong(SONG_ID, { title: '🥁'.slice(0, 1) })],
  ['a change to another song', updateSong(numberedId(1), { bpm: 90 })],
  ['a change of visibility', { ...updateSong(SONG_ID, {}), fields: { visibility: 'public' } }],
])('%s is refused', (_name, change) => {
  expect(applyEdit(songWith(), [change])).toMatchObject({ error: 'invalid_change' });
});
