import { setPatternLength } from '@stepjam/core/song';

import { openBooth, record } from '../../../test/audio/booth.ts';
import { between, clickFrames, largestJump } from '../../../test/audio/measure.ts';
import { CLICK } from '../../../test/audio/samples.ts';
import {
  drum,
  FULL_LEVEL,
  hit,
  levelsAt,
  settings,
  songOf,
  steadySong,
  STEP_FRAMES,
} from '../../../test/audio/songs.ts';

/** The steps of the clicks that are over a fifth of the first. */
function stepsHeard(sound: Float32Array) {
  return clickFrames(sound, FULL_LEVEL / 5).map((frame) => frame / STEP_FRAMES);
}

describe('the delay', () => {
  const halvingEchoes = [drum({ delaySend: 1 }), settings({ delaySteps: 2, delayFeedback: 0.5 })];

  test('repeats in time', async () => {
    const { left } = await record(songOf(CLICK, halvingEchoes, hit(0)), 1.5);

    expect(stepsHeard(left)).toEqual([0, 2, 4, 6]);
  });

  test('still repeats after a silent measure', async () => {
    const { left } = await record(songOf(CLICK, halvingEchoes, setPatternLength(1, 2), hit(0)), 5);

    expect(stepsHeard(left)).toEqual([0, 2, 4, 6, 32, 34, 36, 38]);
  });

  test('starts at the level of the send, and falls by the feedback', async () => {
    const echoes = [
      drum({ delaySend: 0.5, trimEnd: 0.1 }),
      settings({ delaySteps: 2, delayFeedback: 0.8 }),
    ];
    const { left } = await record(steadySong(echoes, hit(0)), 1);

    expect(levelsAt(left, 0.02, 0.27, 0.52, 0.77)).toEqual([1, 0.5, 0.4, 0.32]);
  });

  test('repeats once with no feedback', async () => {
    const { left } = await record(
      songOf(CLICK, halvingEchoes, settings({ delayFeedback: 0 }), hit(0)),
      1,
    );

    expect(clickFrames(left)).toEqual([0, 2 * STEP_FRAMES]);
  });

  test('follows the tempo', async () => {
    const { left } = await record(
      songOf(CLICK, halvingEchoes, settings({ bpm: 240 }), hit(0)),
      0.9,
    );

    expect(stepsHeard(left)).toEqual([0, 1, 2, 3]);
  });

  test('can be turned on, and its time changed, during play', async () => {
    const booth = await openBooth(1.9);
    await booth.play(songOf(CLICK, hit(8)));

    booth.edit(halvingEchoes);
    await booth.runUntil(0.3);
    booth.edit(settings({ delaySteps: 1 }));
    const { left } = await booth.finish();

    expect(stepsHeard(left)).toEqual([8, 9, 10, 11]);
  });

  test('gains echoes when its feedback is raised during play', async () => {
    const booth = await openBooth(1.9);
    await booth.play(songOf(CLICK, halvingEchoes, settings({ delayFeedback: 0 }), hit(8)));

    await booth.runUntil(0.3);
    booth.edit(settings({ delayFeedback: 0.5 }));
    const { left } = await booth.finish();

    expect(stepsHeard(left)).toEqual([8, 10, 12, 14]);
  });

  test('does not click when its feedback is raised under an echo', async () => {
    const booth = await openBooth(1.9);
    const oneEcho = [drum({ attack: 10, volume: 0.5 }), settings({ delayFeedback: 0 })];
    await booth.play(steadySong(halvingEchoes, oneEcho, hit(0)));

    await booth.runUntil(0.6);
    booth.edit(settings({ delayFeedback: 0.5 }));
    const { left } = await booth.finish();

    expect(largestJump(between(left, 0.5))).toBeLessThan(FULL_LEVEL / 100);
  });

  test('does not click when its time changes under an echo', async () => {
    const booth = await openBooth(1.9);
    await booth.play(steadySong(halvingEchoes, drum({ attack: 10, volume: 0.5 }), hit(0)));

    await booth.runUntil(0.6);
    booth.edit(settings({ delaySteps: 3 }));
    const { left } = await booth.finish();

    expect(largestJump(between(left, 0.5))).toBeLessThan(FULL_LEVEL / 100);
  });
});
