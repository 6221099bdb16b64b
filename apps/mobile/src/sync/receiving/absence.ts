import type { Song } from '@stepjam/core/song';

import { changedParts } from '../changedParts.ts';
import type { LocalSong } from '../local/localSong.ts';

/** Notes what others did between my leaving a song and the first catch-up after my return. */
export interface AbsenceTracker {
  isAway(): boolean;
  leave(): void;
  arrive(): void;
  /** To be called when others' edits are in the replica, but not yet published. */
  noteOthersEdits(): void;
}

export function createAbsenceTracker({ replica, store }: LocalSong): AbsenceTracker {
  let isAway = true;
  let left: { before: Song; leftVersion: number } | undefined;

  return {
    isAway: () => isAway,

    leave() {
      isAway = true;
      left = undefined;
    },

    arrive() {
      isAway = false;
    },

    noteOthersEdits() {
      const { status, savedSong, version } = store.getState();
      if (!isAway || status !== 'ready') return;

      left ??= { before: savedSong, leftVersion: version };
      const changed = changedParts(left.before, replica.shown());
      store.setState({ absence: { ...left, returnVersion: replica.confirmed().version, changed } });
    },
  };
}
