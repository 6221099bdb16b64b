import { applyChanges, type Song } from '@stepjam/core/song';
import { LRUCache } from 'lru-cache';

import type { Tx } from '../db/database.ts';
import { readEditsBetween } from '../sync/editLog.ts';
import { loadSong } from './loadSong.ts';
import { countNotes } from './countNotes.ts';

/** About 100 MB. */
const MAX_CACHED_NOTES = 600_000;
/** What the rest of a song weighs, in notes. */
const SONG_OVERHEAD = 100;

/** A song as it was committed. */
export interface SongState {
  song: Song;
  version: number;
  revision: string;
}

/** The songs that this process has used lately. Nothing relies on one of them being current. */
export interface SongCache {
  /** The song as the transaction sees it, which must hold its lock or read one snapshot. */
  read(tx: Tx, songId: string): Promise<SongState>;
  /** The last state seen here. Another process may have moved on from it. */
  peek(songId: string): SongState | undefined;
  remember(state: SongState): void;
  clear(): void;
}

export function createSongCache(): SongCache {
  const states = new LRUCache<string, SongState>({
    maxSize: MAX_CACHED_NOTES,
    sizeCalculation: ({ song }) => SONG_OVERHEAD + countNotes(song),
  });

  return {
    async read(tx, songId) {
      const { version, revision } = await tx
        .selectFrom('songs')
        .select(['version', 'revision'])
        .where('id', '=', songId)
        .executeTakeFirstOrThrow();

      const cached = states.get(songId);
      const caughtUp = cached && (await catchUp(tx, cached, version));
      const state = { song: caughtUp ?? (await loadSong(tx, songId)), version, revision };

      // A write may have been committed while this snapshot was being read.
      if (version > (states.get(songId)?.version ?? -1)) states.set(songId, state);
      return state;
    },

    peek: (songId) => states.get(songId),

    remember(state) {
      states.set(state.song.id, state);
    },

    clear: () => states.clear(),
  };
}

async function catchUp(tx: Tx, cached: SongState, version: number): Promise<Song | undefined> {
  const edits = await readEditsBetween(tx, cached.song.id, cached.version, version);
  if (!edits) return undefined;

  const changes = edits.flatMap((edit) => edit.changes);
  return applyChanges(cached.song, changes).unwrapOr(undefined)?.song;
}
