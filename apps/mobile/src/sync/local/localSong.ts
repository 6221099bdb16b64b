import { type Change, type Song, withChanges } from '@stepjam/core/song';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SongState } from '../types.ts';
import type { Outbox } from './outbox.ts';
import { createReplica, type Replica } from './replica.ts';
import { createUndoHistory, type UndoHistory } from './undoHistory.ts';

type DerivedState = Pick<
  SongState,
  'song' | 'savedSong' | 'version' | 'pendingCount' | 'canUndo' | 'canRedo'
>;

/** What is seen and heard on this phone alone. None of it is sent. */
interface Overlay {
  draft: readonly Change[];
  /** Another state of the song, which takes the place of the saved one and its draft. */
  standIn: Song | null;
}

export const NO_OVERLAY: Overlay = { draft: [], standIn: null };

/** All that this phone holds of one song, and the store through which screens see it. */
export interface LocalSong {
  readonly id: string;
  readonly outbox: Outbox;
  readonly replica: Replica;
  readonly history: UndoHistory;
  readonly store: StoreApi<SongState>;
  setOverlay(parts: Partial<Overlay>): void;
  /** Brings the store in line with the parts above, in one update. */
  publish(alongside?: Partial<SongState>): void;
}

export function createLocalSong(id: string, outbox: Outbox): LocalSong {
  const replica = createReplica(id, outbox);
  const history = createUndoHistory();
  let overlay = NO_OVERLAY;

  function derive(): DerivedState {
    const savedSong = replica.shown();

    return {
      song: overlay.standIn ?? withChanges(savedSong, overlay.draft),
      savedSong,
      version: replica.confirmed().version,
      pendingCount: outbox.edits.size,
      canUndo: history.next('undo') !== undefined,
      canRedo: history.next('redo') !== undefined,
    };
  }

  const store = createStore<SongState>(() => ({
    ...derive(),
    details: null,
    status: 'loading',
    isOffline: false,
    others: [],
    absence: null,
    conflicts: [],
  }));

  return {
    id,
    outbox,
    replica,
    history,
    store,
    publish: (alongside) => store.setState({ ...derive(), ...alongside }),
    setOverlay(parts) {
      overlay = { ...overlay, ...parts };
    },
  };
}
