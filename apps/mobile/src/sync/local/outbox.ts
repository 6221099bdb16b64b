import type { Edit, LoggedEdit } from '@stepjam/core/api/sync';
import type { AppliedChange } from '@stepjam/core/song';
import type { Result } from 'neverthrow';

import type { Folder } from '../folder.ts';

export interface PendingEdit extends Edit {
  clientId: string;
  /** What it did to the song that the user saw. */
  predicted: AppliedChange[];
}

/** How far the server has come with one client's edits. */
export interface Handled {
  clientId: string;
  lastSeq: number;
}

/** One song's edits that the server has yet to settle. Each is a stored value of its own. */
export interface Outbox {
  /** By `seq`, oldest first. */
  readonly edits: ReadonlyMap<number, PendingEdit>;
  /** The client whose edits are next to be sent. */
  sendingClientId(): string;
  /** The pending edit that the server has logged as this one. */
  find(logged: LoggedEdit): PendingEdit | undefined;
  /** The `seq` of the last pending edit that is among the handled, or 0. */
  lastSeqAmong(handled: Handled): number;
  add(edit: Omit<PendingEdit, 'clientId' | 'seq'>): Result<PendingEdit, 'storage_full'>;
  /** Removes and returns the edits up to and including `lastSeq`. */
  removeThrough(lastSeq: number): PendingEdit[];
}

export function openOutbox(folder: Folder, createId: () => string): Outbox {
  const stored = folder
    .names()
    .flatMap((name) => folder.read<PendingEdit>(name) ?? [])
    .sort((a, b) => a.seq - b.seq);
  const edits = new Map(stored.map((edit) => [edit.seq, edit]));

  // Each launch is a new client, and stored edits keep theirs. A stored counter could come back
  // from a backup, and the server would then take new edits for repeats.
  const clientId = createId();
  let nextSeq = (stored.at(-1)?.seq ?? 0) + 1;

  function editsThrough(lastSeq: number): PendingEdit[] {
    return [...edits.values()].filter(({ seq }) => seq <= lastSeq);
  }

  return {
    edits,
    sendingClientId: () => edits.values().next().value?.clientId ?? clientId,

    find(logged) {
      const edit = logged.seq === null ? undefined : edits.get(logged.seq);
      return edit?.clientId === logged.clientId ? edit : undefined;
    },

    lastSeqAmong(handled) {
      const among = editsThrough(handled.lastSeq).filter(
        (edit) => edit.clientId === handled.clientId,
      );
      return among.at(-1)?.seq ?? 0;
    },

    add(newEdit) {
      const edit = { ...newEdit, clientId, seq: nextSeq };

      return folder.write(String(edit.seq), edit).map(() => {
        edits.set(edit.seq, edit);
        nextSeq += 1;
        return edit;
      });
    },

    removeThrough(lastSeq) {
      const removed = editsThrough(lastSeq);

      folder.remove(...removed.map(({ seq }) => String(seq)));
      for (const { seq } of removed) edits.delete(seq);
      return removed;
    },
  };
}
