import { SAMPLE_RATE, stepFrames } from '@stepjam/core/music';
import { RANGES, type SongSettings } from '@stepjam/core/song';

import type { AudioNode, Context } from '../webAudio.ts';
import { BLOCK_FRAMES, createBus, createDelayBus, delaySeconds } from '../workarounds.ts';
import type { Effect } from './effect.ts';
import { createKnob } from './knob.ts';

const MAX_ECHOES = 8;
/** Echoes that would be over 40 dB below the first are left out. */
const QUIETEST_ECHO = 0.01;
const LONGEST_GAP_FRAMES = RANGES.delaySteps.max * stepFrames(RANGES.bpm.min);

/** How long the echoes go on after the last sound that was sent. */
export function delayTailFrames(settings: SongSettings): number {
  return gapFrames(settings) * echoCount(settings);
}

/**
 * A tempo-synced echo. The phone cannot feed a delay back into itself, so each echo has its own.
 * One that `isFixed` is never updated, and so needs no room for more echoes or longer ones.
 */
export function createDelay(
  context: Context,
  output: AudioNode,
  settings: SongSettings,
  isFixed: boolean,
): Effect {
  const input = createBus(context, 1);
  const inputLevel = createKnob(context, input.gain, 1);
  let gap = gapFrames(settings);
  let previous = input;

  const lineCount = isFixed ? echoCount(settings) : MAX_ECHOES;
  const maxFrames = isFixed ? gap : LONGEST_GAP_FRAMES;

  const echoes = Array.from({ length: lineCount }, (_, index) => {
    const line = createDelayBus(context, { frames: gap, maxFrames });
    const tap = createBus(context, gainOfEcho(index, settings));

    previous.connect(line);
    line.connect(tap);
    tap.connect(output);
    previous = tap;

    return { line, level: createKnob(context, tap.gain, gainOfEcho(index, settings)) };
  });

  /** A delay jumps to its new length, so all is silenced for that moment. Returns when it ends. */
  function changeGap(frames: number): number {
    const arrivals = [inputLevel.turnTo(0), ...echoes.map(({ level }) => level.turnTo(0))];
    const silentFrame = Math.max(...arrivals);

    gap = frames;
    for (const { line } of echoes) {
      line.delayTime.setValueAtTime(delaySeconds(gap), silentFrame / SAMPLE_RATE);
    }
    return silentFrame + BLOCK_FRAMES;
  }

  return {
    input,
    update(next) {
      const resumeFrame = gapFrames(next) === gap ? 0 : changeGap(gapFrames(next));

      inputLevel.turnTo(1, resumeFrame);
      echoes.forEach(({ level }, index) => level.turnTo(gainOfEcho(index, next), resumeFrame));
    },
  };
}

function gapFrames({ delaySteps, bpm }: SongSettings): number {
  return Math.round(delaySteps * stepFrames(bpm));
}

function echoCount({ delayFeedback }: SongSettings): number {
  const repeats = Math.floor(Math.log(QUIETEST_ECHO) / Math.log(delayFeedback));
  return Math.min(1 + repeats, MAX_ECHOES);
}

/** Relative to the echo before it. */
function gainOfEcho(index: number, settings: SongSettings): number {
  if (index === 0) return 1;
  return index < echoCount(settings) ? settings.delayFeedback : 0;
}
