import type { AppliedChange, Change, RefusalCode, SkipCode, Song } from '@stepjam/core/song';
import type { Result } from 'neverthrow';
import type { StoreApi } from 'zustand/vanilla';

import type { Subscribable } from './emitter.ts';

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

export type LostAccess = 'denied' | 'deleted';

/** `unreachable` means that the song is not on this phone either. */
export type SongStatus = 'loading' | 'ready' | 'unreachable' | LostAccess;

export interface SongDetails {
  ownerId: string;
  visibility: 'public' | 'private';
}

export interface Place {
  pattern: number | null;
  samplerId: string | null;
}

export interface Person extends Place {
  userId: string;
  displayName: string;
}

export interface SongState {
  /** What is seen and heard: the confirmed song, then pending edits, then the draft. */
  song: Song;
  /** The same without the draft. */
  savedSong: Song;
  version: number;
  details: SongDetails | null;
  status: SongStatus;
  isOffline: boolean;
  pendingCount: number;
  canUndo: boolean;
  canRedo: boolean;
  /** Who else has the song open. */
  others: Person[];
}

export type EditFailure = RefusalCode | 'storage_full' | 'not_ready';

export interface OpenSong {
  readonly id: string;
  readonly store: ReadonlyStore<SongState>;
  /** Other people's edits, as they arrive live. */
  readonly incomingEdits: Subscribable<{ userId: string; changes: AppliedChange[] }>;
  /** Keeps the song connected until the returned function is called. */
  hold: () => () => void;
  /** Makes one gesture and clears the draft. A failure is also announced as a notice. */
  edit: (changes: readonly Change[]) => Result<void, EditFailure>;
  /** Shows and sounds changes on this phone alone, in place of the last draft. */
  draft: (changes: readonly Change[] | null) => void;
  undo: () => void;
  redo: () => void;
  /** Tells the others where I am working. */
  setPlace: (place: Place) => void;
  /** Reconnects, catches up and sends without waiting for the next try. */
  refresh: () => void;
}

/** Something that the user should be told. */
export type Notice = { songId: string; title: string } & (
  | { kind: 'refused'; reason: EditFailure }
  | { kind: 'dropped'; reason: RefusalCode | SkipCode | LostAccess; count: number }
  | { kind: 'overwrote'; count: number }
);

export interface Sync {
  /** Everyone who asks for a song shares one. */
  song: (songId: string) => OpenSong;
  /** How many edits wait to be sent, by song. */
  readonly unsent: ReadonlyStore<Record<string, number>>;
  readonly notices: Subscribable<Notice>;
  /** Drains the outbox of every song, until the returned function is called. */
  start: () => () => void;
  /** Removes this account's songs and unsent edits from the phone. */
  erase: () => void;
}
