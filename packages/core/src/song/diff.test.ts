import fc from 'fast-check';
import { expect, test } from 'vitest';

import { arbitraryChange } from '../../test/arbitraryChanges.ts';
import { SONG_ID, edit, kickAt, numberedId, songWith } from '../../test/songs.ts';
import { toContent } from './content.ts';
import { diffSongs } from './diff.ts';
import { createNote, createSampler, setPatternLength } from './makeChange.ts';
import { noteAt, patternLength } from './song.ts';

test('the difference between any two songs turns one into the other', () => {
  const song = fc
    .array(arbitraryChange(SONG_ID), { maxLength: 60, size: 'max' })
    .map((changes) => songWith(setPatternLength(2, 1), changes));

  const property = fc.property(song, song, (from, to) => {
    expect(toContent(edit(from, diffSongs(from, to)).song)).toEqual(toContent(to));
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('the difference between equal songs does nothing', () => {
  const note = createNote(kickAt(0), { attack: 200 });

  const { applied } = edit(songWith(note), diffSongs(songWith(note), songWith(note)));

  expect(applied).toEqual([]);
});

test('eight drums can be replaced by eight others', () => {
  const drumsFrom = (first: number) =>
    [0, 1, 2, 3, 4, 5, 6].map((index) =>
      createSampler(numberedId(first + index), { kind: 'drum', sampleId: null }),
    );
  const [from, to] = [songWith(drumsFrom(10)), songWith(drumsFrom(20))];

  const { song } = edit(from, diffSongs(from, to));

  expect(toContent(song)).toEqual(toContent(to));
});

test('a pattern that the other song never had is left empty and one measure long', () => {
  const from = songWith(setPatternLength(3, 4), createNote(kickAt(0, 3)));

  const { song } = edit(from, diffSongs(from, songWith()));

  expect([patternLength(song, 3), noteAt(song, kickAt(0, 3))]).toEqual([1, undefined]);
});
