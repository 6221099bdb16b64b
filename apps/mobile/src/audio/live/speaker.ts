import type { AudioEngine, AudioFocus, LiveContext } from '../ports.ts';
import type { Playback } from './playback.ts';

const TICK_MS = 25;
/** By then a stopped playback has faded, and the notes that it had scheduled have gone by. */
const DISPOSE_AFTER_MS = 750;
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
  /** Fades a playback out, and disposes of it once it is silent. */
  retire(playback: Playback): void;
  /** Stops, and gives up the audio focus without the usual wait. */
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

  function sleepAfter(delayMs: number): void {
    cancelSleep?.();
    cancelSleep = timer(() => {
      awake = undefined;
      lastTurn = lastTurn.then(sleep).catch(reportError);
    }, delayMs);
  }

  function tick(): void {
    cancelTick = timer(tick, TICK_MS);
    current?.tick();
    if (current?.isOver()) stop();
  }

  function stop(): void {
    if (current) retire(current);
    current = undefined;
    cancelTick?.();

    if (awake) sleepAfter(SLEEP_AFTER_MS);
  }

  function retire(playback: Playback): void {
    playback.stop();
    timer(() => playback.dispose(), DISPOSE_AFTER_MS);
  }

  return {
    stop,
    retire,
    isPlaying: (playback) => playback === current,

    open() {
      // If nothing comes to be played after all, the speaker still goes back to sleep.
      if (!current) sleepAfter(SLEEP_AFTER_MS);
      if (awake) return awake;

      awake = lastTurn.then(wake);
      lastTurn = awake.catch(() => (awake = undefined));
      return awake;
    },

    play(playback) {
      stop();
      cancelSleep?.();
      current = playback;
      cancelTick = timer(tick, TICK_MS);
    },

    close() {
      stop();
      if (awake) sleepAfter(DISPOSE_AFTER_MS);
      awake = undefined;
    },
  };
}
