import type { LoggedEdit } from '@stepjam/core/api/sync';
import {
  applyChanges,
  emptySong,
  invert,
  type AppliedChange,
  type Change,
  type Song,
} from '@stepjam/core/song';
import isEqual from 'fast-deep-equal';
import { err, ok, type Result } from 'neverthrow';

import type { Outbox, PendingEdit } from './outbox.ts';

/** The version of a song that is not on this phone yet. */
const NOT_LOADED = -1;

/** The song as the server had it at one version. */
interface Confirmed {
  song: Song;
  version: number;
  /** The outbox's edits up to here are in the song already, or were refused. */
  lastSeq: number;
}

/** What one of my edits did on the server or, until that is known, in the last replay. */
export interface Effect {
  changes: AppliedChange[];
  /** Set once the edit has been seen in the log. */
  version?: number;
}

/** The confirmed song, and the song that is shown: the outbox replayed on top of it. */
export interface Replica {
  confirmed(): Confirmed;
  shown(): Song;
  effectOf(seq: number): Effect;
  /** Shows `song`, which is the shown one with a new edit of the outbox applied. */
  show(edit: PendingEdit, song: Song): void;
  /** Moves on by the log's next edits. Mine up to `lastSeq` that are not among them did nothing. */
  advance(edits: readonly LoggedEdit[], lastSeq: number): Result<void, 'diverged'>;
  reset(confirmed: Confirmed): void;
  /** To be called when edits have left the outbox unconfirmed. It is the whole of rollback. */
  replay(): void;
}

const NO_EFFECT: Effect = { changes: [] };

export function createReplica(songId: string, outbox: Outbox): Replica {
  const effects = new Map<number, Effect>();
  let shown = emptySong(songId, { title: '' });
  let confirmed: Confirmed = { song: shown, version: NOT_LOADED, lastSeq: 0 };

  function unconfirmed(): PendingEdit[] {
    return [...outbox.edits.values()].filter(({ seq }) => seq > confirmed.lastSeq);
  }

  function changesOf({ changes, undoes }: PendingEdit): Change[] {
    const undone = undoes === undefined ? undefined : effects.get(undoes);
    return undone ? invert(undone.changes) : changes;
  }

  function replay(): void {
    shown = confirmed.song;

    for (const edit of unconfirmed()) {
      const result = applyChanges(shown, changesOf(edit));
      effects.set(edit.seq, result.isOk() ? { changes: result.value.applied } : NO_EFFECT);
      if (result.isOk()) shown = result.value.song;
    }
  }

  function advance(edits: readonly LoggedEdit[], handledSeq: number): Result<void, 'diverged'> {
    const changes = edits.flatMap((edit) => edit.changes);
    const result = applyChanges(confirmed.song, changes);
    // The log holds no change that did nothing, so here too each must do something.
    if (result.isErr() || result.value.applied.length !== changes.length) return err('diverged');

    const mine = edits.filter((edit) => outbox.find(edit));
    const lastSeq = Math.max(confirmed.lastSeq, handledSeq, mine.at(-1)?.seq ?? 0);
    const waiting = unconfirmed();
    const handled = waiting.filter(({ seq }) => seq <= lastSeq);
    let isAsShown = mine.length === edits.length;

    for (const { seq } of handled) {
      const effect = mine.find((edit) => edit.seq === seq) ?? NO_EFFECT;
      isAsShown &&= isEqual(effect.changes, effects.get(seq)?.changes);
      effects.set(seq, effect);
    }

    // Confirming my own edits costs no replay and no redraw, however many more are pending.
    const song = isAsShown && handled.length === waiting.length ? shown : result.value.song;
    confirmed = { song, version: confirmed.version + edits.length, lastSeq };
    if (!isAsShown) replay();
    return ok();
  }

  return {
    advance,
    replay,
    confirmed: () => confirmed,
    shown: () => shown,
    effectOf: (seq) => effects.get(seq) ?? NO_EFFECT,

    show(edit, song) {
      effects.set(edit.seq, { changes: edit.predicted });
      shown = song;
    },

    reset(next) {
      confirmed = next;
      replay();
    },
  };
}
