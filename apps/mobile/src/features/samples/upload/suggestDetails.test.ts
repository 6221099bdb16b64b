import { expect, test } from 'vitest';

import { suggestDetails } from './suggestDetails.ts';

test('the name is the file’s, without its extension or underscores', () => {
  expect(suggestDetails('Dusty_Kick_v1.2.WAV', null).name).toBe('Dusty Kick v1.2');
});

test.each([
  ['SNARE03.wav', 'snares'],
  ['808-bass C.wav', 'bass'],
  ['Atom that pops.wav', 'percussion'],
])('%s is filed under %s', (fileName, category) => {
  expect(suggestDetails(fileName, null).category).toBe(category);
});

test('a sample is not shared unless its uploader says so', () => {
  expect(suggestDetails('Tone.wav', null).shared).toBe(false);
});
