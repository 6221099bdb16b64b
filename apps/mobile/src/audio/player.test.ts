import { setTimeout as sleep } from 'node:timers/promises';
import { arrange } from '@stepjam/core/test/arrange';

import { openBooth } from '../../test/audio/booth.ts';
import { beOffline } from '../../test/audio/library.ts';
import {
  between,
  centsAboveA440,
  clickFrames,
  largestJump,
  peakOf,
} from '../../test/audio/measure.ts';
import { A440, CLICK, STEADY } from '../../test/audio/samples.ts';
import {
  drum,
  FULL_LEVEL,
  hit,
  hitsOnEveryStep,
  levelsAt,
  songOf,
  steadySong,
  STEP_FRAMES,
} from '../../test/audio/songs.ts';
import { until } from '../../test/audio/until.ts';

describe('pressing play', () => {
  test('waits visibly for the samples', async () => {
    const booth = await openBooth(0);
    const statuses: string[] = [];
    booth.player.store.subscribe(({ status }) => statuses.push(status));

    await booth.play(steadySong(hit(0)));

    expect(statuses).toEqual(['loading', 'playing']);
  });

  test('and then stop, while they load, plays nothing', async () => {
    const booth = await openBooth(0.3);
    void booth.play(steadySong(hit(0)));

    booth.player.stop();
    await until(() => booth.samples.peek(STEADY.id));

    expect(peakOf((await booth.finish()).left)).toBe(0);
    expect(booth.focus.isHeld()).toBe(false);
  });

  test('and then another pattern, while they load, starts with that one', async () => {
    const booth = await openBooth(0.5);
    const loading = booth.play(songOf(CLICK, hit(0), hit(1, { pattern: 2 })));

    booth.player.moveTo({ pattern: 2 });
    await loading;

    expect(clickFrames((await booth.finish()).left)).toEqual([STEP_FRAMES]);
  });

  test('fails during a phone call, and works after it', async () => {
    const booth = await openBooth(0.2);
    const song = steadySong(hit(0));
    const { acquire } = booth.focus;

    booth.focus.acquire = () => Promise.reject(new Error('A call has the speaker'));
    await booth.play(song);
    expect(booth.player.store.getState()).toMatchObject({ status: 'stopped', failedId: song.id });

    booth.focus.acquire = acquire;
    await booth.play(song);
    expect(levelsAt((await booth.finish()).left, 0.1)).toEqual([1]);
  });
});

describe('a playing song', () => {
  test('publishes each step as it is heard', async () => {
    const booth = await openBooth(2.4);
    await booth.play(songOf(CLICK, arrange(1, 3)), { fromSlot: 0 });

    await booth.runUntil(2.3);

    expect(booth.player.store.getState().heardStep).toMatchObject({
      pattern: 3,
      slotIndex: 1,
      step: 2,
    });
  });

  test('stops at once, echoes and all, without a click', async () => {
    const booth = await openBooth(1.5);
    await booth.play(
      steadySong(drum({ delaySend: 1, attack: 10, volume: 0.2 }), hitsOnEveryStep()),
    );

    await booth.runUntil(0.45);
    booth.player.stop();
    const { left } = await booth.finish();

    expect(levelsAt(left, 0.45)).toEqual([1]);
    expect(peakOf(between(left, 0.49))).toBeLessThan(1e-6);
    expect(largestJump(left)).toBeLessThan(FULL_LEVEL / 100);
  });

  test("is stopped at the arrangement's end, while its last note rings out", async () => {
    const booth = await openBooth(3);
    await booth.play(steadySong(hit(15), arrange(1)), { fromSlot: 0 });

    await booth.runUntil(2.05);

    expect(booth.player.store.getState().status).toBe('stopped');
    expect(levelsAt((await booth.finish()).left, 2.8, 2.9)).toEqual([1, 0]);
  });

  test('plays on under a sample that is sounded over it', async () => {
    const booth = await openBooth(0.8);
    await booth.play(steadySong(drum({ volume: 0.5 }), hit(0)));

    await booth.runUntil(0.2);
    booth.player.soundOver(STEADY);
    await sleep();
    await booth.runUntil(0.5);
    booth.player.soundOver(null);

    expect(levelsAt((await booth.finish()).left, 0.1, 0.4, 0.7)).toEqual([0.5, 1.21, 0.5]);
  });

  test('gives way to a preview, so that only one thing sounds', async () => {
    const booth = await openBooth(0.8);
    await booth.play(steadySong(hit(0)));

    await booth.runUntil(0.2);
    await booth.start({ id: 'preview', kind: 'sample', sample: A440 });
    const preview = between((await booth.finish()).left, 0.3);

    expect(centsAboveA440(preview)).toBeCloseTo(0);
    expect(peakOf(preview)).toBeCloseTo(0.25);
  });
});

describe('a preview', () => {
  test('stops by itself at the end of the sample', async () => {
    const booth = await openBooth(1);
    await booth.start({ id: 'preview', kind: 'sample', sample: STEADY });

    await booth.finish();

    expect(booth.player.store.getState().status).toBe('stopped');
  });

  test('fails if the sample cannot be loaded', async () => {
    const booth = await openBooth(0);
    booth.obstacles.set(A440, beOffline);

    await booth.start({ id: 'preview', kind: 'sample', sample: A440 });

    expect(booth.player.store.getState()).toMatchObject({ status: 'stopped', failedId: 'preview' });
  });
});

describe('the audio focus', () => {
  test('when lost in mid-note, leaves nothing to be heard at the next play', async () => {
    const booth = await openBooth(0.5);
    await booth.play(steadySong(hit(0)));

    await booth.runUntil(0.2);
    booth.player.interrupt();
    await booth.play(steadySong());
    const { left } = await booth.finish();

    expect(left.filter((level) => level > 0.001 && level < 0.99 * FULL_LEVEL)).toHaveLength(0);
    expect(levelsAt(left, 0.2, 0.3)).toEqual([1, 0]);
  });

  test('is held for as long as a song plays', async () => {
    const booth = await openBooth(40);
    await booth.play(songOf(CLICK, hit(0)));

    expect(clickFrames((await booth.finish()).left)).toHaveLength(20);
    expect(booth.focus.isHeld()).toBe(true);
  });

  test.each([
    ['stop', 30_000],
    ['interrupt', 0],
  ] as const)('is given back after %s, within %i ms', async (action, delayMs) => {
    const booth = await openBooth(0);
    await booth.play(steadySong(hit(0)));

    booth.player[action]();
    booth.clock.advance(delayMs);
    await until(() => !booth.focus.isHeld());

    expect(booth.player.store.getState().status).toBe('stopped');
  });
});
