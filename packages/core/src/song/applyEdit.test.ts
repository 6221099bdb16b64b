import fc from 'fast-check';
import { expect, test } from 'vitest';

import { arbitraryChange } from '../../test/arbitraryChanges.ts';
import { KICK, SONG_ID, bassAt, edit, kickAt, songWith } from '../../test/songs.ts';
import { applyEdit } from './applyEdit.ts';
import { fromContent, toContent } from './content.ts';
import { trackKey } from './keys.ts';
import { MAX_CHANGES_PER_EDIT } from './limits.ts';
import { createNote, deleteSampler } from './makeChange.ts';
import { songContentSchema } from './schemas.ts';
import { noteAt, trackOf } from './song.ts';
import { tracksTouchedBy } from './touchedTracks.ts';

const SEEDED = { seed: 1, numRuns: 300 };
const changes = fc.array(arbitraryChange(SONG_ID), { maxLength: 40, size: 'max' });
const anySong = changes.map((list) => songWith(list));

test('an edit with one bad change is refused whole', () => {
  const tooLoud = createNote(kickAt(1), { velocity: 128 });

  expect(applyEdit(songWith(), [createNote(kickAt(0)), tooLoud])).toMatchObject({
    error: 'invalid_change',
  });
});

test('a change whose target is gone is skipped while the rest of its edit lands', () => {
  const song = songWith(deleteSampler(KICK));

  const result = edit(song, createNote(kickAt(0)), createNote(bassAt(0, 36)));

  expect(result.skipped).toEqual(['target_deleted']);
  expect(noteAt(result.song, bassAt(0, 36))).toBeDefined();
});

test('an edit of more than 25,000 changes is refused', () => {
  const tooMany = Array.from({ length: MAX_CHANGES_PER_EDIT + 1 }, () => createNote(kickAt(0)));

  expect(applyEdit(songWith(), tooMany)).toMatchObject({ error: 'too_many_changes' });
});

test('whatever an edit does not touch keeps its identity', () => {
  const before = songWith(createNote(bassAt(0, 36)));

  const after = edit(before, createNote(kickAt(0))).song;

  expect(trackOf(after, bassAt(0, 36))).toBe(trackOf(before, bassAt(0, 36)));
  expect(after.samplers).toBe(before.samplers);
});

test('an edit never alters the song that it started from', () => {
  fc.assert(
    fc.property(anySong, changes, (song, list) => {
      const before = structuredClone(song);
      edit(song, list);
      expect(song).toEqual(before);
    }),
    SEEDED,
  );
});

test('replaying what really happened gives the same song', () => {
  fc.assert(
    fc.property(anySong, changes, (song, list) => {
      const first = edit(song, list);
      expect(edit(song, first.applied)).toEqual({ ...first, skipped: [] });
    }),
    SEEDED,
  );
});

test('an edit needs only the tracks that it touches', () => {
  fc.assert(
    fc.property(anySong, arbitraryChange(SONG_ID), (song, change) => {
      const touched = tracksTouchedBy([change]).map(trackKey);
      const tracks = new Map([...song.tracks].filter(([key]) => touched.includes(key)));
      expect(edit({ ...song, tracks }, change).applied).toEqual(edit(song, change).applied);
    }),
    SEEDED,
  );
});

test('a song comes back whole from JSON', () => {
  fc.assert(
    fc.property(anySong, (song) => {
      const content = songContentSchema.parse(JSON.parse(JSON.stringify(toContent(song))));
      expect(fromContent(song.id, content)).toEqual(song);
    }),
    SEEDED,
  );
});
