import { SAMPLE_RATE, type PlayRange } from '@stepjam/core/music';
import type { Change, Song } from '@stepjam/core/song';
import { edit } from '@stepjam/core/test/songs';

import { LEAD_IN_FRAMES } from '../../src/audio/live/scheduler.ts';
import { createSpeaker } from '../../src/audio/live/speaker.ts';
import { createPlayer } from '../../src/audio/player.ts';
import type { Playable } from '../../src/audio/types.ts';
import { createAudioFocus } from '../audioFocus.ts';
import { createClock } from './clock.ts';
import { createLibrary } from './library.ts';
import { TICK_FRAMES, type Stereo } from './testEngine.ts';
import { until } from './until.ts';

const TICK_MS = (TICK_FRAMES / SAMPLE_RATE) * 1000;

/** The app's real player, recorded for `seconds`. Times count from the first step of the song. */
export async function openBooth(seconds: number) {
  const ticksUntil = (time: number) =>
    Math.ceil((LEAD_IN_FRAMES + time * SAMPLE_RATE) / TICK_FRAMES);
  const tape = await openTape(ticksUntil(seconds));
  const { engine } = tape;

  const clock = createClock();
  const focus = createAudioFocus();
  const library = createLibrary(engine);
  const speaker = createSpeaker({ engine, focus, timer: clock.timer, reportError: rethrow });
  const player = createPlayer({ ...library, speaker, reportError: rethrow });

  let song: Song;
  let ticks = 0;

  async function start(playable: Playable) {
    player.play(playable);
    await until(() => player.store.getState().status !== 'loading');
  }

  async function runUntil(time: number, { isStalled = false } = {}) {
    for (; ticks < ticksUntil(time); ticks++) {
      await tape.advance();
      if (!isStalled) clock.advance(TICK_MS);
    }
  }

  return {
    ...library,
    player,
    focus,
    clock,
    speaker,
    start,
    runUntil,

    play(initialSong: Song, range: PlayRange = { pattern: 1 }) {
      song = initialSong;
      return start({ id: song.id, kind: 'song', getSong: () => song, range });
    },

    edit(...changes: (Change | Change[])[]) {
      song = edit(song, ...changes).song;
    },

    async finish(): Promise<Stereo> {
      await runUntil(seconds);
      const { left, right } = await tape.finish();

      const endFrame = LEAD_IN_FRAMES + Math.round(seconds * SAMPLE_RATE);
      return {
        left: left.subarray(LEAD_IN_FRAMES, endFrame),
        right: right.subarray(LEAD_IN_FRAMES, endFrame),
      };
    },
  };
}

/** What a song sounds like from its first step. */
export async function record(song: Song, seconds: number, range?: PlayRange) {
  const booth = await openBooth(seconds);
  await booth.play(song, range);
  return booth.finish();
}

function rethrow(error: unknown): never {
  throw error;
}
