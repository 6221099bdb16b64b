// The tests beside this pin where react-native-audio-api departs from Web Audio, and what to do
// about each. If an upgrade breaks the test of a departure, its remedy may no longer be needed.
import {
  AudioBuffer,
  AudioContext,
  GainNode,
  type AudioBufferSourceNode,
  type AudioNode,
} from 'react-native-audio-api';

import { BLOCK_FRAMES, SAMPLE_RATE, listen } from '../phoneEngine.ts';

export const CLICK_LEVEL = 0.8;
export const TEST_FRAMES = 40 * BLOCK_FRAMES;

/** A new one for each test. */
export let context: AudioContext;

beforeEach(async () => {
  context = new AudioContext();
  await context.resume();
});

afterEach(() => context.close());

export function bufferOf(samples: Float32Array<ArrayBuffer>): AudioBuffer {
  const buffer = new AudioBuffer({ length: samples.length, sampleRate: SAMPLE_RATE });
  buffer.copyToChannel(samples, 0);
  return buffer;
}

export function play(buffer: AudioBuffer): AudioBufferSourceNode {
  const source = context.createBufferSource();
  source.buffer = buffer;
  source.start(context.currentTime);
  return source;
}

export function playLevel(level: number): AudioNode {
  return play(bufferOf(new Float32Array(TEST_FRAMES).fill(level)));
}

export function playClick(): AudioNode {
  return play(bufferOf(Float32Array.of(CLICK_LEVEL, 0)));
}

export function playEndlessSilence(): AudioNode {
  const silence = context.createConstantSource();
  silence.offset.value = 0;
  silence.start();
  return silence;
}

/** The frames, counted from now, at which a click comes out of the speaker. */
export function listenForClicks(): number[] {
  const { left } = listen(TEST_FRAMES);
  return [...left].flatMap((sample, frame) => (Math.abs(sample) > 0.1 ? [frame] : []));
}

export function listenForLevel(): number | undefined {
  return listen(BLOCK_FRAMES).left[0];
}

/** A gain with a buffer of its own. Other nodes overwrite the buffer of their input. */
export function createBus(gain: number): GainNode {
  return new GainNode(context, { gain, channelCount: 2, channelCountMode: 'explicit' });
}

export function createPlainGain(gain: number): GainNode {
  return new GainNode(context, { gain });
}
