import { msToFrames } from '@stepjam/core/music';

import type { AudioEngine, AudioFocus, LiveContext } from '../ports.ts';
import type { Playback } from './playback.ts';

const TICK_MS = 25;
const STOP_FADE_FRAMES = msToFrames(8);
/** Waking takes a moment, so the speaker stays on between one tap and the next. */
const SLEEP_AFTER_MS = 30_000;

/** Runs `task` later, unless the returned function is called first. */
export type Timer = (task: () => void, delayMs: number) => () => void;

/** The live context, awake only while it is needed. */
export interface Speaker {
  /** Takes the audio focus and starts the context. Nodes may be made only after this. */
  open(): Promise<LiveContext>;
  /** Stops what is playing, and drives this in its place. */
  play(playback: Playback): void;
  isPlaying(playback: Playback): boolean;
  stop(): void;
  /** Stops, and gives up the audio focus at once: Android fires no timer in the background. */
  close(): void;
}

interface SpeakerDependencies {
  engine: AudioEngine;
  focus: AudioFocus;
  timer: Timer;
  reportError: (error: unknown) => void;
}

export function realTimer(task: () => void, delayMs: number): () => void {
  const id = setTimeout(task, delayMs);
  return () => clearTimeout(id);
}

export function createSpeaker({ engine, focus, timer, reportError }: SpeakerDependencies): Speaker {
  let current: Playback | undefined;
  let cancelTick: (() => void) | undefined;
  let cancelSleep: (() => void) | undefined;

  let awake: Promise<LiveContext> | undefined;
  /** Waking and sleeping take turns, so that a late suspension cannot silence a new playback. */
  let lastTurn: Promise<unknown> = Promise.resolve();

  async function wake(): Promise<LiveContext> {
    await focus.acquire();
    const context = engine.liveContext();
    await context.resume();
    return context;
  }

  async function sleep(): Promise<void> {
    await engine.liveContext().suspend();
    await focus.release();
  }

  function sleepNow(): void {
    cancelSleep?.();
    awake = undefined;
    lastTurn = lastTurn.then(sleep).catch(reportError);
  }

  function sleepLater(): void {
    cancelSleep?.();
    cancelSleep = timer(sleepNow, SLEEP_AFTER_MS);
  }

  function tick(): void {
    cancelTick = timer(tick, TICK_MS);
    current?.tick();
    if (current?.isOver()) stop();
  }

  function stop(fadeFrames = STOP_FADE_FRAMES): void {
    current?.stop(fadeFrames);
    current = undefined;
    cancelTick?.();

    if (awake) sleepLater();
  }

  return {
    stop: () => stop(),
    isPlaying: (playback) => playback === current,

    open() {
      // If nothing comes to be played after all, the speaker still goes back to sleep.
      if (!current) sleepLater();
      if (awake) return awake;

      const waking = lastTurn.then(wake);
      awake = waking;
      lastTurn = waking.catch(() => {
        if (awake === waking) sleepNow();
      });
      return waking;
    },

    play(playback) {
      stop();
      cancelSleep?.();
      current = playback;
      cancelTick = timer(tick, TICK_MS);
    },

    close() {
      // A fade would be suspended half done, and heard at the next waking.
      stop(0);
      if (awake) sleepNow();
    },
  };
}
