import { setTimeout as sleep } from 'node:timers/promises';
import type { AudioBufferSourceNode } from 'react-native-audio-api';

import { collectGarbage } from '../collectGarbage.ts';
import { listen, SAMPLE_RATE } from '../phoneEngine.ts';
import { bufferOf, context, listenForLevel, play, TEST_FRAMES } from './liveContext.ts';

const MEGABYTE = 2 ** 20;

/** The engine notices unused memory in its next block, then frees it on another thread. */
async function letEngineTidyUp(): Promise<void> {
  listen(TEST_FRAMES);
  await sleep(300);
}

describe("a source's buffer", () => {
  // So large that the allocator hands it straight back to the system, where a test can see it.
  const COPY_MEGABYTES = 200;

  async function playLargeBufferBriefly(): Promise<AudioBufferSourceNode> {
    const frames = (COPY_MEGABYTES * MEGABYTE) / Float32Array.BYTES_PER_ELEMENT;
    const source = play(context.createBuffer(1, frames, SAMPLE_RATE));
    source.connect(context.destination);
    source.stop(0.01);
    await collectGarbage();
    await letEngineTidyUp();
    return source;
  }

  async function megabytesFreedBy(action: () => unknown): Promise<number> {
    const before = process.memoryUsage.rss();
    await action();
    await letEngineTidyUp();
    return (before - process.memoryUsage.rss()) / MEGABYTE;
  }

  test('is copied when it is assigned', () => {
    const buffer = bufferOf(Float32Array.of(0.25, 0));
    const source = context.createBufferSource();
    source.buffer = buffer;
    buffer.getChannelData(0).fill(0.75);
    source.connect(context.destination);
    source.start();
    expect(listenForLevel()).toBe(0.25);
  });

  test("is filled from the whole of a subarray's array", () => {
    const buffer = context.createBuffer(1, 2, SAMPLE_RATE);
    buffer.copyToChannel(Float32Array.of(0.25, 0.75).subarray(1), 0);
    expect(buffer.getChannelData(0)[0]).toBe(0.25);
  });

  test('stays in memory after the source has ended and been disconnected', async () => {
    const source = await playLargeBufferBriefly();
    const freed = await megabytesFreedBy(() => source.disconnect());
    expect(freed).toBeLessThan(COPY_MEGABYTES / 2);
  });

  test('remedy: set it to null once the source has ended', async () => {
    const source = await playLargeBufferBriefly();
    const freed = await megabytesFreedBy(() => {
      source.buffer = null;
    });
    expect(freed).toBeGreaterThan(COPY_MEGABYTES / 2);
  });
});
