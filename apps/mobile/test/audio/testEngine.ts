import type { AudioEngine } from '../../src/audio/ports.ts';

/** Audio time moves on this far between two ticks of the player: about 27 ms. */
export const TICK_FRAMES = 1280;

export interface Stereo {
  left: Float32Array;
  right: Float32Array;
}

/** An engine whose live context plays only when it is told to, and is recorded as it does. */
export interface Tape {
  engine: AudioEngine;
  /** Plays for `TICK_FRAMES`. */
  advance(): Promise<void>;
  /** Gives all that was played. */
  finish(): Promise<Stereo>;
}

declare global {
  /** The test runner's setup file hands in the engine: node-web-audio-api's, or the phone's. */
  function openTape(maxTicks: number): Promise<Tape>;
}
