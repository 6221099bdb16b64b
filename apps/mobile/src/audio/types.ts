import type { Sample } from '@stepjam/core/api/samples';
import type { PlayRange } from '@stepjam/core/music';
import type { Note, Song } from '@stepjam/core/song';
import type { StoreApi } from 'zustand/vanilla';

import type { RemoteFile } from './samples/media.ts';

interface PlayableSong {
  kind: 'song';
  /** Asked again many times a second, so whatever it returns is heard without a restart. */
  getSong: () => Song;
  range: PlayRange;
}

interface PlayableSample {
  kind: 'sample';
  sample: Sample;
}

/** An exported OGG, on this phone or on the server. */
export interface PlayableRender {
  kind: 'render';
  file: { uri: string } | RemoteFile;
}

/** The caller picks `id`, and tells by it whether the player is playing its thing. */
export type Playable = { id: string } & (PlayableSong | PlayableSample | PlayableRender);

export type PlayStatus = 'stopped' | 'loading' | 'playing';

/** The step that is being heard. */
export interface HeardStep {
  pattern: number;
  /** Null while a pattern loops. */
  slotIndex: number | null;
  step: number;
  /** How much of the step had gone by when this was published, from 0 to 1. */
  progress: number;
  durationMs: number;
}

/** A sample heard in place of a sampler's own, on this phone only. */
interface TriedSound {
  samplerId: string;
  sample: Sample;
}

/** A sampler heard by itself, on this phone only. A version or a remix may have the same ids. */
interface TrackAlone {
  playableId: string;
  samplerId: string;
}

export interface PlayerState {
  status: PlayStatus;
  /** What is loading or playing. */
  playable: Playable | null;
  /** The id of what last failed to start, until the next play. */
  failedId: string | null;
  heardStep: HeardStep | null;
  /** Whole seconds of a render that have played. */
  elapsedSeconds: number;
  trackAlone: TrackAlone | null;
  triedSound: TriedSound | null;
}

/** One serves the whole app, so that only one thing sounds at a time. */
export interface Player {
  store: StoreApi<PlayerState>;
  /** Stops whatever else is playing. */
  play: (playable: Playable) => void;
  /** Takes the playing song to another pattern or slot without a pause. */
  moveTo: (range: PlayRange) => void;
  stop: () => void;
  /** Stops, and gives the speaker back to the phone. Nothing resumes unasked. */
  interrupt: () => void;
  /** Sounds notes now, all together. Does nothing unless the player is stopped. */
  audition: (song: Song, notes: readonly Note[]) => void;
  /** Sounds a sample once over whatever is playing, in place of the last one. Null just stops it. */
  soundOver: (sample: Sample | null) => void;
  listenAlone: (track: TrackAlone | null) => void;
  trySound: (sound: TriedSound | null) => void;
}
