import type { LoggedEdit } from '@stepjam/core/api/sync';

import { markSeen } from '../../api/songs.ts';
import { createEmitter } from '../emitter.ts';
import { createEditing } from '../local/editing.ts';
import { type LocalSong, NO_OVERLAY } from '../local/localSong.ts';
import type { SongCache } from '../local/songCache.ts';
import { createAbsenceTracker } from '../receiving/absence.ts';
import { createFollower } from '../receiving/follower.ts';
import { createInbox } from '../receiving/inbox.ts';
import type { OpenSong } from '../types.ts';
import { startLink, type LinkDependencies } from './link.ts';

export type Phase = 'stopped' | 'background' | 'foreground';

/** A song in memory, whether it is open on a screen or only has edits left to send. */
export interface SongSession extends OpenSong {
  isHeld: () => boolean;
  setPhase: (phase: Phase) => void;
}

interface SessionDependencies extends LinkDependencies {
  cache: SongCache;
  userId: string;
  onClosed: (songId: string) => void;
}

export function createSongSession(
  local: LocalSong,
  dependencies: SessionDependencies,
): SongSession {
  const { http, cache, notify, onClosed } = dependencies;
  const { id, store } = local;
  let phase: Phase = 'stopped';
  let holderCount = 0;
  let isWatched = false;

  const incomingEdits = createEmitter<LoggedEdit>();
  const absence = createAbsenceTracker(local);
  const inbox = createInbox(local, { ...dependencies, absence, onOthersEdit: incomingEdits.emit });
  inbox.load();

  const follower = createFollower(local, {
    ...dependencies,
    inbox,
    isRunning: () => phase !== 'stopped',
    onCaughtUp() {
      if (isWatched) absence.arrive();
    },
    onLostAccess(status) {
      cache.remove(id);
      connection.send({ type: 'DISCONNECT' });
      store.setState({ status, isOffline: false, others: [], absence: null });
    },
  });
  const { sending, connection } = startLink(local, follower, dependencies);

  function connect(): void {
    // Access can come back, with an invitation or when the song turns public.
    if (store.getState().status !== 'ready') store.setState({ status: 'loading' });
    connection.send({ type: 'CONNECT' });
  }

  function leave(): void {
    connection.send({ type: 'DISCONNECT' });
    store.setState({ isOffline: false, others: [] });
    absence.leave();
    inbox.save();

    const { status, version } = store.getState();
    if (status === 'ready' && phase !== 'stopped')
      void markSeen(http, id, version).map(() => onClosed(id));
  }

  function updateWatching(): void {
    const wasWatched = isWatched;
    isWatched = phase === 'foreground' && holderCount > 0;

    if (isWatched && !wasWatched) connect();
    if (wasWatched && !isWatched) leave();
  }

  function release(): void {
    holderCount -= 1;
    updateWatching();
    if (holderCount > 0) return;

    const isReady = store.getState().status === 'ready';
    local.setOverlay(NO_OVERLAY);
    local.publish({ absence: null, status: isReady ? 'ready' : 'loading' });
  }

  return {
    ...createEditing(local, (reason) => notify({ kind: 'refused', reason })),
    id,
    store,
    incomingEdits,
    isHeld: () => holderCount > 0,
    setPlace: (place) => connection.send({ type: 'MOVED', place }),
    dismissAbsence: () => store.setState({ absence: null }),

    dismissConflicts(dismissed) {
      const { conflicts } = store.getState();
      store.setState({ conflicts: conflicts.filter((conflict) => !dismissed.includes(conflict)) });
    },

    hold() {
      holderCount += 1;
      updateWatching();
      return release;
    },

    setPhase(next) {
      phase = next;
      sending.send({ type: phase === 'stopped' ? 'STOP' : 'START' });
      updateWatching();
    },

    refresh() {
      if (isWatched) connect();
      sending.send({ type: 'RETRY' });
    },
  };
}
