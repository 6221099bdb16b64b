import type { AudioNode } from 'react-native-audio-api';

import { BLOCK_FRAMES, listen, SAMPLE_RATE } from '../phoneEngine.ts';
import {
  bufferOf,
  CLICK_LEVEL,
  context,
  createBus,
  createPlainGain,
  listenForClicks,
  listenForLevel,
  play,
  playClick,
  playEndlessSilence,
  playLevel,
} from './liveContext.ts';

const ECHO_FRAMES = 750;

function createDelay(): AudioNode {
  const delay = context.createDelay(1);
  delay.delayTime.value = ECHO_FRAMES / SAMPLE_RATE;
  return delay;
}

describe('fan-out', () => {
  function splitAndMix(createSplitter: typeof createBus, createBranch: typeof createBus): void {
    const splitter = playLevel(0.5).connect(createSplitter(1));
    splitter.connect(createBranch(0.5)).connect(context.destination);
    splitter.connect(createBranch(0.5)).connect(context.destination);
  }

  test('a plain splitter corrupts the mix', () => {
    splitAndMix(createPlainGain, createBus);
    expect(listenForLevel()).toBeCloseTo(0.25);
  });

  test('plain branches corrupt the mix', () => {
    splitAndMix(createBus, createPlainGain);
    expect(listenForLevel()).toBeCloseTo(0.25);
  });

  test('remedy: give the splitter and every branch an explicit channel count', () => {
    splitAndMix(createBus, createBus);
    expect(listenForLevel()).toBeCloseTo(0.5);
  });
});

describe("the last block of a splitter's input", () => {
  function clickThroughTwoBranches(splitter: AudioNode): void {
    playClick().connect(splitter);
    splitter.connect(createBus(0.5)).connect(context.destination);
    splitter.connect(createBus(0.5)).connect(context.destination);
  }

  test('reaches only one branch', () => {
    clickThroughTwoBranches(createBus(1));
    expect(listenForLevel()).toBeCloseTo(CLICK_LEVEL / 2);
  });

  test('remedy: feed the splitter endless silence', () => {
    clickThroughTwoBranches(playEndlessSilence().connect(createBus(1)));
    expect(listenForLevel()).toBeCloseTo(CLICK_LEVEL);
  });
});

describe('feedback', () => {
  let input: AudioNode;

  beforeEach(() => {
    input = playEndlessSilence().connect(createBus(1));
    playClick().connect(input);
  });

  test('a delay fed back into itself echoes only once', () => {
    const output = input.connect(createDelay()).connect(createBus(1));
    output.connect(createBus(0.5)).connect(input);
    output.connect(context.destination);
    expect(listenForClicks()).toEqual([ECHO_FRAMES]);
  });

  test('remedy: chain one delay per echo', () => {
    let tap = input;
    for (const gain of [1, 0.5, 0.5]) {
      tap = tap.connect(createBus(gain)).connect(createDelay()).connect(createBus(1));
      tap.connect(context.destination);
    }
    expect(listenForClicks()).toEqual([ECHO_FRAMES, 2 * ECHO_FRAMES, 3 * ECHO_FRAMES]);
  });
});

describe('a delay whose input idles', () => {
  function clickAfterPause(input: AudioNode): void {
    input.connect(createDelay()).connect(context.destination);
    playClick().connect(input);
    listen(4 * BLOCK_FRAMES);
    playClick().connect(input);
    playLevel(0).connect(input); // The input stays busy from here on; the one pause is enough.
  }

  test('switches off and loses the next echo', () => {
    clickAfterPause(createBus(1));
    expect(listenForClicks()).not.toContain(ECHO_FRAMES);
  });

  test('remedy: feed it endless silence', () => {
    clickAfterPause(playEndlessSilence().connect(createBus(1)));
    expect(listenForClicks()).toContain(ECHO_FRAMES);
  });
});

describe('loud sound', () => {
  test('has no compressor to tame it', () => {
    expect('createDynamicsCompressor' in context).toBe(false);
  });

  test('turns down the whole block it falls in', () => {
    play(bufferOf(Float32Array.of(0.2, 2, 0))).connect(context.destination);
    expect(listenForLevel()).toBeCloseTo(0.1);
  });

  test('remedy: round off the peaks with a wave shaper', () => {
    const headroom = 8; // A curve spans inputs from -1 to 1, so the mix is scaled down to fit.
    const clipper = context.createWaveShaper();
    clipper.curve = Float32Array.from({ length: 2049 }, (_, index) =>
      Math.tanh((index / 1024 - 1) * headroom),
    );
    const loud = play(bufferOf(Float32Array.of(0.2, 2, 0)));
    loud.connect(createBus(1 / headroom)).connect(clipper);
    clipper.connect(context.destination);
    const { left } = listen(BLOCK_FRAMES);
    expect(left[0]).toBeCloseTo(0.2);
    expect(left[1]).toBeCloseTo(Math.tanh(2));
  });
});
