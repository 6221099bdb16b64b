import { deleteNote, deleteSlot, setPatternLength, setSlotMute } from '@stepjam/core/song';
import { arrange, slotId } from '@stepjam/core/test/arrange';
import { KICK, kickAt } from '@stepjam/core/test/songs';

import { openBooth, record } from '../../../test/audio/booth.ts';
import { clickFrames, frameAt } from '../../../test/audio/measure.ts';
import { CLICK } from '../../../test/audio/samples.ts';
import { hit, hitsOnEveryStep, settings, songOf, STEP_FRAMES } from '../../../test/audio/songs.ts';
import type { Stereo } from '../../../test/audio/testEngine.ts';

function stepsHeard({ left }: Stereo) {
  return clickFrames(left).map((frame) => frame / STEP_FRAMES);
}

describe('a looping pattern', () => {
  test('starts every hit on its exact frame, the first included', async () => {
    const sound = await record(songOf(CLICK, hit(0), hit(1), hit(7), hit(15)), 3);

    expect(stepsHeard(sound)).toEqual([0, 1, 7, 15, 16, 17, 23]);
  });

  test('plays odd steps 31.25 ms late with swing 50 at 120 BPM', async () => {
    const { left } = await record(
      songOf(CLICK, settings({ swing: 50 }), hit(0), hit(1), hit(2)),
      1,
    );

    expect(clickFrames(left)).toEqual([0, STEP_FRAMES + frameAt(0.03125), 2 * STEP_FRAMES]);
  });

  test.each([2, 3, 4])('spreads a roll of %i evenly over its step', async (roll) => {
    const sound = await record(songOf(CLICK, hit(0, { roll })), 0.5);

    expect(stepsHeard(sound)).toEqual(Array.from({ length: roll }, (_, index) => index / roll));
  });

  test('leaves out the notes that shortening has hidden', async () => {
    expect(stepsHeard(await record(songOf(CLICK, hit(1), hit(18)), 3))).toEqual([1, 17]);
  });

  test('fires each step once, in order, while the tempo sweeps from 40 to 240', async () => {
    const risingHits = Array.from({ length: 64 }, (_, step) => hit(step, { velocity: 64 + step }));
    const booth = await openBooth(5);
    await booth.play(
      songOf(CLICK, settings({ bpm: 40, swing: 50 }), setPatternLength(1, 4), risingHits),
    );

    for (let bpm = 40; bpm <= 240; bpm++) {
      booth.edit(settings({ bpm }));
      await booth.runUntil((bpm - 40) / 50);
    }
    const { left } = await booth.finish();

    const levels = [...left.filter((level) => level > 0.01)];
    const velocities = levels.map((level) => Math.round((64 * level) / Math.min(...levels)));
    expect(velocities.length).toBeGreaterThan(45);
    expect(velocities).toEqual(velocities.map((_, step) => 64 + step));
  });

  test('follows edits without restarting', async () => {
    const booth = await openBooth(2.5);
    await booth.play(songOf(CLICK, hit(0), hit(12)));

    await booth.runUntil(0.5);
    booth.edit(hit(8), deleteNote(kickAt(12)));

    expect(stepsHeard(await booth.finish())).toEqual([0, 8, 16]);
  });

  test('keeps the beat when another pattern is chosen', async () => {
    const booth = await openBooth(2.5);
    await booth.play(
      songOf(CLICK, hit(0), hit(12), hit(1, { pattern: 2 }), hit(10, { pattern: 2 })),
    );

    await booth.runUntil(0.5);
    booth.player.moveTo({ pattern: 2 });

    expect(stepsHeard(await booth.finish())).toEqual([0, 10, 17]);
  });

  test('loses nothing to a stall of 120 ms', async () => {
    const booth = await openBooth(1);
    await booth.play(songOf(CLICK, hitsOnEveryStep()));

    await booth.runUntil(0.4);
    await booth.runUntil(0.52, { isStalled: true });

    expect(stepsHeard(await booth.finish())).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
  });

  test('skips what a long stall made late, and stays on the beat', async () => {
    const booth = await openBooth(1.5);
    await booth.play(songOf(CLICK, hitsOnEveryStep()));

    await booth.runUntil(0.1);
    await booth.runUntil(1, { isStalled: true });

    expect(stepsHeard(await booth.finish())).toEqual([0, 1, 2, 9, 10, 11]);
  });
});

describe('the arrangement', () => {
  const twoPatterns = [hit(0), hit(4, { pattern: 2 })];

  test('plays its slots in turn and once, with a measure of silence for an empty one', async () => {
    const sound = await record(songOf(CLICK, twoPatterns, arrange(1, 0, 2)), 7, { fromSlot: 0 });

    expect(stepsHeard(sound)).toEqual([0, 36]);
  });

  test('plays from any slot', async () => {
    const sound = await record(songOf(CLICK, twoPatterns, arrange(1, 2, 1)), 3, { fromSlot: 1 });

    expect(stepsHeard(sound)).toEqual([4, 16]);
  });

  test('leaves a track out of the slot that mutes it, and no other', async () => {
    const song = songOf(CLICK, hit(0), arrange(1, 1, 1), setSlotMute(slotId(1), KICK, true));

    expect(stepsHeard(await record(song, 5, { fromSlot: 0 }))).toEqual([0, 32]);
  });

  test('goes on to the next slot when the playing one is deleted', async () => {
    const booth = await openBooth(3);
    await booth.play(songOf(CLICK, twoPatterns, arrange(1, 2)), { fromSlot: 0 });

    await booth.runUntil(0.5);
    booth.edit(deleteSlot(slotId(0)));

    expect(stepsHeard(await booth.finish())).toEqual([0, 20]);
  });
});
