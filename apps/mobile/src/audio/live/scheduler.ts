import {
  advanceCursor,
  moveCursor,
  msToFrames,
  startCursor,
  stepFrames,
  stepSeconds,
  voicesOfStep,
  type Cursor,
  type PlayRange,
} from '@stepjam/core/music';
import type { Song } from '@stepjam/core/song';

import { currentFrame } from '../graph/frames.ts';
import type { SongSounds } from '../samples/songSounds.ts';
import type { HeardStep } from '../types.ts';
import type { Context } from '../webAudio.ts';
import { BLOCK_FRAMES } from '../workarounds.ts';
import { createEnsemble } from './ensemble.ts';
import type { Playback } from './playback.ts';

/** JavaScript may be busy for nearly this long, drawing a new screen, without a note being lost. */
const LOOKAHEAD_FRAMES = msToFrames(200);
/** From pressing play to the first step: 96 ms, in which even a full one can be set up. */
export const LEAD_IN_FRAMES = 36 * BLOCK_FRAMES;

export interface Scheduler extends Playback {
  moveTo(range: PlayRange): void;
}

interface SchedulerOptions {
  context: Context;
  sounds: SongSounds;
  getSong: () => Song;
  range: PlayRange;
  onStep: (step: HeardStep) => void;
  /** Called when the arrangement's last step is over. Its tails ring on. */
  onEnd: () => void;
}

/** Plays a song step by step, a little ahead of the audio clock, as it is at each moment. */
export function createScheduler(options: SchedulerOptions): Scheduler {
  const { context, sounds, getSong, range, onStep, onEnd } = options;

  let song = getSong();
  const ensemble = createEnsemble(context, sounds, song);

  /** The steps that have been scheduled and not yet heard. */
  let upcoming: Cursor[] = [];
  let scheduledUntilFrame = currentFrame(context) + LEAD_IN_FRAMES;
  let cursor = startCursor(song, range, scheduledUntilFrame);
  let hasEnded = false;

  function followSong(): void {
    const previous = song;
    song = getSong();

    if (song.samplers !== previous.samplers) void sounds.follow(song);
    ensemble.setMix(song);
  }

  function scheduleSteps(nowFrame: number): void {
    while (cursor && cursor.frame < nowFrame + LOOKAHEAD_FRAMES) {
      scheduledUntilFrame = cursor.frame + stepFrames(song.settings.bpm);

      if (scheduledUntilFrame > nowFrame) {
        ensemble.queue(voicesOfStep(song, cursor, (id) => sounds.find(id)?.recording));
        upcoming.push(cursor);
      }
      cursor = advanceCursor(song, cursor);
    }
  }

  function reportProgress(nowFrame: number): void {
    const heard = upcoming.filter(({ frame }) => frame <= nowFrame).at(-1);
    if (heard) {
      upcoming = upcoming.filter(({ frame }) => frame > nowFrame);
      onStep(toHeardStep(heard, song.settings.bpm, nowFrame));
    }

    if (!cursor && !hasEnded && nowFrame >= scheduledUntilFrame) {
      hasEnded = true;
      onEnd();
    }
  }

  // The song may have gained a sample while the others were loading.
  void sounds.follow(song);

  return {
    tick() {
      const nowFrame = currentFrame(context);

      followSong();
      scheduleSteps(nowFrame);
      ensemble.tick();
      reportProgress(nowFrame);
    },

    moveTo(next) {
      followSong();
      cursor = cursor
        ? moveCursor(song, cursor, next)
        : startCursor(song, next, scheduledUntilFrame);
    },

    isOver: () => hasEnded && ensemble.isOver(),
    stop: ensemble.stop,
  };
}

function toHeardStep(
  { pattern, slot, step, frame }: Cursor,
  bpm: number,
  nowFrame: number,
): HeardStep {
  return {
    pattern,
    slotIndex: slot?.index ?? null,
    step,
    progress: Math.min((nowFrame - frame) / stepFrames(bpm), 1),
    durationMs: stepSeconds(bpm) * 1000,
  };
}
