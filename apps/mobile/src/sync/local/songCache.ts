import type { LoggedEdit } from '@stepjam/core/api/sync';
import { fromContent, toContent, type Song, type SongContent } from '@stepjam/core/song';
import type { Result } from 'neverthrow';

import type { Folder } from '../folder.ts';
import type { SongDetails } from '../types.ts';
import type { Handled } from './outbox.ts';

export const MAX_CACHED_SONGS = 100;

export interface Snapshot {
  song: Song;
  version: number;
  details: SongDetails;
  handled: Handled;
}

type StoredSnapshot = Omit<Snapshot, 'song'> & { content: SongContent };

/** The songs last opened, each as a snapshot and the edits since, so that no edit rewrites one. */
export interface SongCache {
  read(songId: string): { snapshot: Snapshot; edits: LoggedEdit[] } | undefined;
  /** Replaces all that is kept of the song. */
  write(snapshot: Snapshot): Result<void, 'storage_full'>;
  /** Makes the song the last to leave when room is needed. */
  markRecent(songId: string): void;
  /** Edits that arrived together are one value, under the version of the first. */
  append(songId: string, edits: readonly LoggedEdit[]): void;
  remove(songId: string): void;
}

/** A write that fails leaves an older song behind, which the next catch-up brings up to date. */
export function createSongCache(folder: Folder): SongCache {
  function remove(songId: string): void {
    folder.folder(songId).clear();
  }

  function markRecent(songId: string): void {
    const recentIds = [...new Set([songId, ...(folder.read<string[]>('recent') ?? [])])];

    recentIds.splice(MAX_CACHED_SONGS).forEach(remove);
    folder.write('recent', recentIds);
  }

  function editsOf(songId: string): Folder {
    return folder.folder(songId).folder('edits');
  }

  function readEditsAfter(songId: string, version: number): LoggedEdit[] {
    const stored = editsOf(songId);
    const edits: LoggedEdit[] = [];

    for (;;) {
      const next = stored.read<LoggedEdit[]>(String(version + edits.length + 1));
      if (!next) return edits;
      edits.push(...next);
    }
  }

  return {
    markRecent,
    remove,

    append(songId, edits) {
      if (edits[0]) editsOf(songId).write(String(edits[0].version), edits);
    },

    read(songId) {
      const stored = folder.folder(songId).read<StoredSnapshot>('snapshot');
      if (!stored) return undefined;

      const { content, ...snapshot } = stored;
      return {
        snapshot: { ...snapshot, song: fromContent(songId, content) },
        edits: readEditsAfter(songId, snapshot.version),
      };
    },

    write({ song, ...snapshot }) {
      const stored: StoredSnapshot = { ...snapshot, content: toContent(song) };

      markRecent(song.id);
      return folder
        .folder(song.id)
        .write('snapshot', stored)
        .map(() => editsOf(song.id).clear());
    },
  };
}
