import { setTimeout as sleep } from 'node:timers/promises';

import { BLOCK_FRAMES, listen, SAMPLE_RATE } from '../phoneEngine.ts';
import { bufferOf, context, play, playLevel } from './liveContext.ts';

describe('the harness', () => {
  test('plays left and right apart', () => {
    const panner = context.createStereoPanner();
    panner.pan.value = 1;
    playLevel(0.5).connect(panner).connect(context.destination);
    const { left, right } = listen(BLOCK_FRAMES);
    expect(left[0]).toBeCloseTo(0);
    expect(right[0]).toBeCloseTo(0.5);
  });

  test('advances time only by listening', async () => {
    await sleep(20);
    listen(SAMPLE_RATE);
    expect(context.currentTime).toBe(1);
  });

  test("delivers events from the engine's threads", async () => {
    const source = play(bufferOf(Float32Array.of(0, 0)));
    source.connect(context.destination);
    const ended = new Promise((resolve) => {
      source.onEnded = resolve;
    });
    listen(BLOCK_FRAMES);
    await expect(ended).resolves.toBeDefined();
  });

  test("returns samples in the test file's own classes", () => {
    const samples = bufferOf(Float32Array.of(0.5)).getChannelData(0);
    expect(samples).toBeInstanceOf(Float32Array);
    expect(samples.buffer).toBeInstanceOf(ArrayBuffer);
  });

  test("throws native errors as the test file's own Error", () => {
    expect(() => listen(BLOCK_FRAMES + 1)).toThrow(Error);
  });
});
