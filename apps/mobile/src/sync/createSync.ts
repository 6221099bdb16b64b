import { createStore } from 'zustand/vanilla';

import type { Http } from '../api/http.ts';
import { createEmitter } from './emitter.ts';
import { createFolder } from './folder.ts';
import { createLocalSong } from './local/localSong.ts';
import { openOutbox } from './local/outbox.ts';
import { createSongCache } from './local/songCache.ts';
import type { SyncPorts } from './ports.ts';
import { createSongSession, type Phase, type SongSession } from './session/songSession.ts';
import type { Notice, Sync } from './types.ts';

/** So many of the songs last asked for stay in memory, each with its undo history. */
const RECENT_SONG_COUNT = 4;

interface SyncDependencies extends SyncPorts {
  http: Http;
  serverUrl: string;
  token: string;
  userId: string;
  reportError: (error: unknown) => void;
}

/** One account's songs on this phone. */
export function createSync(dependencies: SyncDependencies): Sync {
  const { keyValueStore, appSignals, createId, userId } = dependencies;

  // A new format takes a new path. Outboxes must then be moved over; songs can be fetched again.
  const account = createFolder(keyValueStore, `sync/${userId}`);
  const outboxes = account.folder('outbox-v1');
  const cache = createSongCache(account.folder('songs-v1'));

  const unsent = createStore<Record<string, number>>(() => ({}));
  const notices = createEmitter<Notice>();
  const songsClosed = createEmitter<string>();
  /** The song last asked for comes last. */
  const sessions = new Map<string, SongSession>();
  let phase: Phase = 'stopped';

  function createSession(songId: string): SongSession {
    const local = createLocalSong(songId, openOutbox(outboxes.folder(songId), createId));
    const session = createSongSession(local, {
      ...dependencies,
      cache,
      notify: notices.emit,
      onClosed: songsClosed.emit,
    });

    session.store.subscribe(({ pendingCount }, previous) => {
      if (pendingCount === previous.pendingCount) return;
      unsent.setState({ [songId]: pendingCount });
      if (pendingCount === 0 && !session.isHeld()) songsClosed.emit(songId);
    });
    session.setPhase(phase);
    return session;
  }

  function song(songId: string): SongSession {
    const session = sessions.get(songId) ?? createSession(songId);
    sessions.delete(songId);
    sessions.set(songId, session);

    dropOlderSessions();
    return session;
  }

  function dropOlderSessions(): void {
    const older = [...sessions.values()].slice(0, -RECENT_SONG_COUNT);

    for (const unused of older.filter((session) => !isInUse(session))) {
      unused.setPhase('stopped');
      sessions.delete(unused.id);
    }
  }

  function setPhase(next: Phase): void {
    phase = next;
    for (const session of [...sessions.values()]) session.setPhase(phase);
  }

  function start(): () => void {
    for (const songId of outboxes.names()) {
      unsent.setState({ [songId]: song(songId).store.getState().pendingCount });
    }
    setPhase('foreground');

    const unsubscribe = appSignals.subscribe((signal) => {
      if (signal === 'network') [...sessions.values()].forEach((session) => session.refresh());
      else if (phase !== 'stopped') setPhase(signal);
    });

    return () => {
      unsubscribe();
      setPhase('stopped');
    };
  }

  function erase(): void {
    setPhase('stopped');
    account.clear();
  }

  return {
    // The server's ids are lower case, whatever a link says.
    song: (songId) => song(songId.toLowerCase()),
    unsent,
    notices,
    songsClosed,
    start,
    erase,
  };
}

function isInUse(session: SongSession): boolean {
  const { pendingCount, conflicts } = session.store.getState();
  return session.isHeld() || pendingCount > 0 || conflicts.length > 0;
}
