import type { EditsReply } from '@stepjam/core/api/sync';

import type { ApiFailure } from '../../api/failure.ts';
import type { Http } from '../../api/http.ts';
import { postEdits } from '../../api/songs.ts';
import type { LocalSong } from '../local/localSong.ts';
import { lostAccessOf } from '../lostAccess.ts';
import type { Conflict, DropReason } from '../types.ts';
import { MAX_BATCH_EDITS, nextBatch } from './batch.ts';
import { describeDrop, findOverwrite } from './conflicts.ts';

/** The server's answer to the outbox's edits up to `lastSeq`. */
interface Answer extends EditsReply {
  lastSeq: number;
}

export type SendOutcome =
  | { next: 'confirm'; answer: Answer }
  | { next: 'wait'; atLeastMs: number }
  | { next: 'pause' | 'continue' };

/** The steps that the outbox machine takes. */
export interface Sender {
  hasEdits: () => boolean;
  catchUp: () => Promise<void>;
  sendBatch: () => Promise<SendOutcome>;
  /** Whether the confirmed song holds the answered edits, so that the outbox can let go of them. */
  isConfirmed: (answer: Answer) => boolean;
  settle: (answer: Answer) => void;
}

interface SenderDependencies {
  http: Http;
  catchUp: () => Promise<void>;
  onConflicts: (conflicts: Conflict[]) => void;
  reportError: (error: unknown) => void;
}

export function createSender(local: LocalSong, dependencies: SenderDependencies): Sender {
  const { http, catchUp, onConflicts, reportError } = dependencies;
  const { outbox, replica, history, store } = local;
  /** Edits up to here were in a request that was refused whole, and now go one at a time. */
  let suspectSeq = 0;

  function report(conflicts: Conflict[]): void {
    local.publish();
    if (conflicts.length > 0) onConflicts(conflicts);
  }

  function rollBack(lastSeq: number, reason: DropReason): void {
    const dropped = outbox.removeThrough(lastSeq);

    dropped.forEach(({ seq }) => history.forget(seq));
    replica.replay();
    report(dropped.map((edit) => describeDrop(edit, [], reason)));
  }

  function recover(failure: ApiFailure, seqs: number[]): SendOutcome {
    if (failure.kind === 'no_answer') return { next: 'wait', atLeastMs: 0 };
    if (failure.status === 401) return { next: 'pause' };

    const lostAccess = lostAccessOf(failure);
    if (lostAccess) {
      rollBack(Infinity, lostAccess);
      void catchUp();
      return { next: 'continue' };
    }

    const isBadRequest = failure.status === 400 || failure.status === 413;
    if (!isBadRequest) return { next: 'wait', atLeastMs: failure.retryAfterMs };

    const lastSeq = Math.max(...seqs);
    suspectSeq = Math.max(suspectSeq, lastSeq);
    if (seqs.length === 1) {
      reportError(new Error(`An edit was dropped: ${failure.code}.`));
      rollBack(lastSeq, failure.status === 413 ? 'too_many_changes' : 'invalid_change');
    }
    return { next: 'continue' };
  }

  async function sendBatch(): Promise<SendOutcome> {
    const batch = nextBatch(outbox, outbox.edits.has(suspectSeq) ? 1 : MAX_BATCH_EDITS);
    const seqs = batch.edits.map(({ seq }) => seq);

    const reply = await postEdits(http, local.id, batch);
    if (reply.isErr()) return recover(reply.error, seqs);
    return { next: 'confirm', answer: { ...reply.value, lastSeq: Math.max(...seqs) } };
  }

  function settle({ lastSeq, refused }: Answer): void {
    replica.advance([], lastSeq);
    const conflicts: Conflict[] = [];

    for (const edit of outbox.removeThrough(lastSeq)) {
      const effect = replica.effectOf(edit.seq);
      const refusal = refused.find(({ seq }) => seq === edit.seq);
      const overwrite = findOverwrite(edit, effect, [...store.getState().conflicts, ...conflicts]);

      if (refusal) conflicts.push(describeDrop(edit, effect.changes, refusal.code));
      if (refusal && effect.changes.length === 0) history.forget(edit.seq);
      if (overwrite) conflicts.push(overwrite);
    }

    report(conflicts);

    // A first edit joins a visitor to the song, and no broadcast says so.
    if (store.getState().details?.role === 'visitor') void catchUp();
  }

  return {
    catchUp,
    sendBatch,
    settle,
    hasEdits: () => outbox.edits.size > 0,
    isConfirmed: ({ version }) => replica.confirmed().version >= version,
  };
}
