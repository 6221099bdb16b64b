import type { Place, Presence } from '@stepjam/core/api/socket';
import type { LoggedEdit, SongReply } from '@stepjam/core/api/sync';
import type { AppliedChange, Change, RefusalCode, SkipCode, Song } from '@stepjam/core/song';
import type { Result } from 'neverthrow';
import type { StoreApi } from 'zustand/vanilla';

import type { ChangedParts } from './changedParts.ts';
import type { Subscribable } from './emitter.ts';

type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

export type LostAccess = 'denied' | 'deleted';

export type SongDetails = Pick<SongReply, 'ownerId' | 'visibility' | 'role' | 'remixOf'>;

/** What others did to a song between my leaving it and my return. */
export interface Absence {
  before: Song;
  leftVersion: number;
  returnVersion: number;
  changed: ChangedParts;
}

export type DropReason = RefusalCode | SkipCode | LostAccess;

/** An edit of mine that did not land as this phone showed it. */
export type Conflict = { seq: number; changes: AppliedChange[] } & (
  { kind: 'dropped'; reason: DropReason } | { kind: 'overwrote'; version: number }
);

export interface SongState {
  /** What is seen and heard: the confirmed song, then pending edits, then the draft. */
  song: Song;
  /** The same without the draft. */
  savedSong: Song;
  version: number;
  details: SongDetails | null;
  /** `unreachable` means that the song is not on this phone either. */
  status: 'loading' | 'ready' | 'unreachable' | LostAccess;
  isOffline: boolean;
  pendingCount: number;
  canUndo: boolean;
  canRedo: boolean;
  /** Who else has the song open. */
  others: Presence[];
  absence: Absence | null;
  conflicts: Conflict[];
}

export type EditFailure = RefusalCode | 'storage_full' | 'denied';

export interface OpenSong {
  readonly id: string;
  readonly store: ReadonlyStore<SongState>;
  /** Other people's edits, as they arrive live. */
  readonly incomingEdits: Subscribable<LoggedEdit>;
  /** Keeps the song connected until the returned function is called. */
  hold: () => () => void;
  /** Makes one gesture and clears the draft. A failure is also announced as a notice. */
  edit: (changes: readonly Change[]) => Result<void, EditFailure>;
  /** Shows and sounds changes on this phone alone, in place of the last draft. */
  draft: (changes: readonly Change[] | null) => void;
  /** Sounds another state of the song on this phone alone, without a break in playback. */
  hearInstead: (song: Song | null) => void;
  undo: () => void;
  redo: () => void;
  /** Tells the others where I am working. */
  setPlace: (place: Place) => void;
  /** Reconnects, catches up and sends without waiting for the next try. */
  refresh: () => void;
  dismissAbsence: () => void;
  dismissConflicts: (conflicts: readonly Conflict[]) => void;
}

/** Something that the user should be told. */
export type Notice =
  | { kind: 'refused'; reason: EditFailure }
  | { kind: 'conflicts'; songId: string; title: string; conflicts: Conflict[] };

export interface Sync {
  /** Everyone who asks for a song shares one. */
  song: (songId: string) => OpenSong;
  /** How many edits wait to be sent, by song. */
  readonly unsent: ReadonlyStore<Record<string, number>>;
  readonly notices: Subscribable<Notice>;
  /** Fires when the server has heard the last of a closed song, so that lists can be read again. */
  readonly songsClosed: Subscribable<string>;
  /** Drains the outbox of every song, until the returned function is called. */
  start: () => () => void;
  /** Stops, and removes this account's songs and unsent edits from the phone. */
  erase: () => void;
}
