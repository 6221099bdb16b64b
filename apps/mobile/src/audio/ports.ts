import type { AudioBuffer, Context } from './webAudio.ts';

export interface FilePlayback {
  /** A file that is not audio comes to have `failed`. */
  status(): 'playing' | 'ended' | 'failed';
  stop(): void;
}

export interface LiveContext extends Context {
  /** Rejects while another app holds the speaker, as in a phone call. */
  resume(): Promise<void>;
  suspend(): Promise<void>;
  /** Plays an OGG, decoding it as it goes. */
  playFile(ogg: ArrayBuffer): FilePlayback;
}

export interface OfflineContext extends Context {
  startRendering(): Promise<AudioBuffer>;
}

/** Contexts are stereo, and everything is at `SAMPLE_RATE`. */
export interface AudioEngine {
  /** The same one for the app's whole life, since closing a context can crash the phone's engine. */
  liveContext(): LiveContext;
  createOfflineContext(frames: number): OfflineContext;
  decode(file: ArrayBuffer): Promise<AudioBuffer>;
}

/** The right to make sound, which the phone gives to one app at a time. */
export interface AudioFocus {
  acquire(): Promise<void>;
  release(): Promise<void>;
  /** For a call, another app's sound, or unplugged headphones. Returns the way to unsubscribe. */
  onLost(listener: () => void): () => void;
}

export interface Download {
  /** The file's name in the cache. */
  name: string;
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

/** The phone's cache of downloaded audio. */
export interface AudioFiles {
  /** Gives the cached file's URI, after downloading it if need be. Never keeps half a file. */
  obtain(download: Download): Promise<string>;
  read(uri: string): Promise<ArrayBuffer>;
  remove(uri: string): void;
  clear(): void;
}

/** What sound needs from the phone. */
export interface AudioPorts {
  audioEngine: AudioEngine;
  audioFocus: AudioFocus;
  audioFiles: AudioFiles;
}
