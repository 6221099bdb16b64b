import type { LoggedEdit } from '@stepjam/core/api/sync';
import isEqual from 'fast-deep-equal';
import type { Result } from 'neverthrow';

import type { LocalSong } from '../local/localSong.ts';
import type { Snapshot, SongCache } from '../local/songCache.ts';
import type { AbsenceTracker } from './absence.ts';

/** Takes what the server says of a song into the replica and the cache, in order of version. */
export interface Inbox {
  /** Starts from the song as it was cached, if it was. */
  load(): void;
  /** Folds the cached edits into a new snapshot. */
  save(): void;
  receiveSong(snapshot: Snapshot): void;
  /** Edits that arrive before their turn wait for it, and repeats are ignored. */
  receiveEdits(edits: readonly LoggedEdit[], lastSeq?: number): Result<void, 'diverged'>;
}

interface InboxDependencies {
  cache: SongCache;
  absence: AbsenceTracker;
  userId: string;
  onOthersEdit: (edit: LoggedEdit) => void;
}

export function createInbox(local: LocalSong, dependencies: InboxDependencies): Inbox {
  const { cache, absence, userId, onOthersEdit } = dependencies;
  const { outbox, replica } = local;
  const early = new Map<number, LoggedEdit>();
  let stored: Pick<Snapshot, 'version' | 'details'> | undefined;

  function takeEditsInTurn(): LoggedEdit[] {
    const edits: LoggedEdit[] = [];
    let { version } = replica.confirmed();

    for (let next = early.get(version + 1); next; next = early.get(version + 1)) {
      edits.push(next);
      version += 1;
    }
    for (const waiting of early.keys()) if (waiting <= version) early.delete(waiting);

    return edits;
  }

  function noteStored({ version, details }: Snapshot): void {
    stored = { version, details };
  }

  function write(snapshot: Snapshot): void {
    if (cache.write(snapshot).isOk()) noteStored(snapshot);
  }

  function reset({ song, version, details, handled }: Snapshot): void {
    replica.reset({ song, version, lastSeq: outbox.lastSeqAmong(handled) });
    absence.noteOthersEdits();
    local.publish({ status: 'ready', details });
  }

  function advance(edits: readonly LoggedEdit[], lastSeq: number): Result<void, 'diverged'> {
    const theirs = edits.filter((edit) => edit.userId !== userId);

    return replica.advance(edits, lastSeq).map(() => {
      if (theirs.length > 0) absence.noteOthersEdits();
      local.publish();
      if (!absence.isAway()) theirs.forEach(onOthersEdit);
    });
  }

  return {
    load() {
      const cached = cache.read(local.id);
      if (!cached) return;

      noteStored(cached.snapshot);
      reset(cached.snapshot);
      advance(cached.edits, 0);
    },

    save() {
      const { status, details } = local.store.getState();
      if (status !== 'ready' || !details) return;

      const { song, version, lastSeq } = replica.confirmed();
      const handled = { clientId: outbox.sendingClientId(), lastSeq };

      // Writing a snapshot goes through every note.
      if (isEqual(stored, { version, details })) cache.markRecent(local.id);
      else write({ song, version, details, handled });
    },

    receiveSong(snapshot) {
      write(snapshot);
      reset(snapshot);
    },

    receiveEdits(received, lastSeq = 0) {
      for (const edit of received) early.set(edit.version, edit);

      const edits = takeEditsInTurn();
      return advance(edits, lastSeq).map(() => cache.append(local.id, edits));
    },
  };
}
