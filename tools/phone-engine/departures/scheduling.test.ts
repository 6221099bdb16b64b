import { setTimeout as sleep } from 'node:timers/promises';
import { OfflineAudioContext, type GainNode } from 'react-native-audio-api';

import { BLOCK_FRAMES, listen, SAMPLE_RATE } from '../phoneEngine.ts';
import { bufferOf, context, createPlainGain, listenForLevel, playLevel } from './liveContext.ts';

describe('a parameter', () => {
  const FRAMES_PER_EVENT = 16;
  let gain: GainNode;

  beforeEach(() => {
    gain = createPlainGain(0);
    playLevel(1).connect(gain).connect(context.destination);
  });

  /** Event number n sets the gain to n percent. */
  function scheduleEvents(first: number, last: number): void {
    for (let event = first; event <= last; event++) {
      gain.gain.setValueAtTime(event / 100, (event * FRAMES_PER_EVENT) / SAMPLE_RATE);
    }
  }

  test('silently drops events once its 64-slot queue is full', () => {
    scheduleEvents(1, 96);
    listen(104 * FRAMES_PER_EVENT);
    expect(listenForLevel()).toBeCloseTo(0.63);
  });

  test('remedy: schedule only a little ahead', () => {
    scheduleEvents(1, 48);
    listen(48 * FRAMES_PER_EVENT);
    scheduleEvents(49, 96);
    listen(56 * FRAMES_PER_EVENT);
    expect(listenForLevel()).toBeCloseTo(0.96);
  });
});

describe("the engine's inbox", () => {
  function sendMessages(count: number): void {
    const { gain } = createPlainGain(0);
    for (let message = 0; message < count; message++) gain.setValueAtTime(0, 0);
  }

  test('silently drops what comes after 1,024 messages', () => {
    sendMessages(1024);
    playLevel(0.5).connect(context.destination);
    expect(listenForLevel()).toBe(0);
  });

  test('remedy: let a block be rendered in between', () => {
    sendMessages(1024);
    listen(BLOCK_FRAMES);
    playLevel(0.5).connect(context.destination);
    expect(listenForLevel()).toBe(0.5);
  });
});

describe('an offline context', () => {
  test('cannot resume from the second of two scheduled suspensions', async () => {
    const offline = new OfflineAudioContext(1, SAMPLE_RATE, SAMPLE_RATE);
    const first = offline.suspend(0.25);
    const second = offline.suspend(0.5);
    await sleep(300); // Another thread registers suspensions, and rendering can overtake it.
    void offline.startRendering();
    await first;
    await offline.resume();
    await second;
    await expect(offline.resume()).rejects.toThrow('not suspended');
  });

  test('remedy: render each stretch in a context of its own', async () => {
    const stretchFrames = 750;
    const ramp = Float32Array.from({ length: 2 * stretchFrames }, (_, frame) => frame / 2000);
    const joined: number[] = [];
    for (const firstFrame of [0, stretchFrames]) {
      const offline = new OfflineAudioContext(1, stretchFrames, SAMPLE_RATE);
      const source = offline.createBufferSource();
      source.buffer = bufferOf(ramp);
      source.connect(offline.destination);
      source.start(0, firstFrame / SAMPLE_RATE);
      const stretch = await offline.startRendering();
      joined.push(...stretch.getChannelData(0));
    }
    expect(joined).toEqual([...ramp]);
  });
});
