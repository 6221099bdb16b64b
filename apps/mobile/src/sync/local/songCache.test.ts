import type { LoggedEdit } from '@stepjam/core/api/sync';
import { emptySong } from '@stepjam/core/song';
import { expect, it } from 'vitest';

import { createKeyValueStore } from '../../../test/keyValueStore.ts';
import { createFolder } from '../folder.ts';
import { createSongCache, MAX_CACHED_SONGS, type Snapshot } from './songCache.ts';

function createCache() {
  return createSongCache(createFolder(createKeyValueStore(), 'songs'));
}

function snapshotOf(songId: string): Snapshot {
  return {
    song: emptySong(songId, { title: 'Beat' }),
    version: 0,
    details: { ownerId: 'creator', visibility: 'private', role: 'creator', remixOf: null },
    handled: { clientId: 'phone', lastSeq: 0 },
  };
}

function editAt(version: number): LoggedEdit {
  return {
    version,
    userId: 'creator',
    ts: '',
    clientId: null,
    seq: null,
    kind: 'edit',
    changes: [],
  };
}

it('reads the edits after the snapshot only as far as none is missing', () => {
  const cache = createCache();
  cache.write(snapshotOf('song'));

  for (const version of [1, 2, 4]) cache.append('song', [editAt(version)]);

  expect(cache.read('song')).toEqual({
    snapshot: snapshotOf('song'),
    edits: [editAt(1), editAt(2)],
  });
});

it('reads on past edits that arrived together', () => {
  const cache = createCache();
  cache.write(snapshotOf('song'));

  cache.append('song', [1, 2].map(editAt));
  cache.append('song', [editAt(3)]);

  expect(cache.read('song')?.edits).toEqual([1, 2, 3].map(editAt));
});

it('makes room by dropping the song that was opened longest ago', () => {
  const cache = createCache();
  for (let index = 0; index < MAX_CACHED_SONGS; index++) cache.write(snapshotOf(`song ${index}`));
  cache.write(snapshotOf('song 0'));

  cache.write(snapshotOf('one more'));

  expect(cache.read('song 0')).toBeDefined();
  expect(cache.read('song 1')).toBeUndefined();
});
