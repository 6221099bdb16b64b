import { applyEdit, invert, type AppliedEdit, type Change } from '@stepjam/core/song';
import { err, ok, type Result } from 'neverthrow';

import type { EditFailure, OpenSong } from '../types.ts';
import { type LocalSong, NO_OVERLAY } from './localSong.ts';
import type { Direction } from './undoHistory.ts';

type Editing = Pick<OpenSong, 'edit' | 'draft' | 'hearInstead' | 'undo' | 'redo'>;

/** Turns gestures into edits of the outbox. Each is on the phone's disk before it is shown. */
export function createEditing(local: LocalSong, onRefused: (reason: EditFailure) => void): Editing {
  const { outbox, replica, history } = local;

  function predict(changes: readonly Change[]): Result<AppliedEdit, EditFailure> {
    const { status, details } = local.store.getState();
    if (status !== 'ready' || details?.role === 'removed') return err('denied');

    return applyEdit(replica.shown(), changes);
  }

  function queue(
    changes: readonly Change[],
    { song, applied }: AppliedEdit,
    undoes?: number,
  ): Result<number, EditFailure> {
    return outbox
      .add({ changes: [...changes], predicted: applied, undoes })
      .andTee((pending) => replica.show(pending, song))
      .map(({ seq }) => seq);
  }

  function edit(changes: readonly Change[]): Result<void, EditFailure> {
    return predict(changes).andThen((prediction) => {
      if (prediction.applied.length === 0) return ok();
      return queue(changes, prediction).map((seq) => history.recordEdit(seq));
    });
  }

  function step(direction: Direction): Result<void, EditFailure> {
    const undoes = history.next(direction);
    if (undoes === undefined) return ok();

    const changes = invert(replica.effectOf(undoes).changes);
    // A step that a limit now forbids must not block the steps behind it.
    return predict(changes)
      .orTee(() => history.forget(undoes))
      .andThen((prediction) => queue(changes, prediction, undoes))
      .map((seq) => history.recordStep(direction, seq));
  }

  function finish(result: Result<void, EditFailure>): Result<void, EditFailure> {
    local.setOverlay(NO_OVERLAY);
    local.publish();
    return result.orTee(onRefused);
  }

  return {
    edit: (changes) => finish(edit(changes)),
    undo: () => void finish(step('undo')),
    redo: () => void finish(step('redo')),

    draft(changes) {
      local.setOverlay({ draft: changes ?? [] });
      local.publish();
    },

    hearInstead(song) {
      local.setOverlay({ standIn: song });
      local.publish();
    },
  };
}
