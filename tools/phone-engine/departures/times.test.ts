import {
  delaySeconds,
  paramSeconds,
  sourceSeconds,
} from '@stepjam/mobile/src/audio/workarounds.ts';

import { SAMPLE_RATE } from '../phoneEngine.ts';
import {
  bufferOf,
  CLICK_LEVEL,
  context,
  createPlainGain,
  listenForClicks,
  playClick,
  playEndlessSilence,
} from './liveContext.ts';

type ToSeconds = (frames: number) => number;

const FRAMES = Array.from({ length: 40 }, (_, index) => 27 + 101 * index);

function plainSeconds(frames: number): number {
  return frames / SAMPLE_RATE;
}

describe('times', () => {
  function startClick(seconds: number) {
    const source = context.createBufferSource();
    source.buffer = bufferOf(Float32Array.of(CLICK_LEVEL, 0));
    source.start(seconds);
    return source;
  }

  function hearSources(toSeconds: ToSeconds): number[] {
    for (const frame of FRAMES) startClick(toSeconds(frame)).connect(context.destination);
    return listenForClicks();
  }

  function hearThroughEnvelopes(toSeconds: ToSeconds): number[] {
    for (const frame of FRAMES) {
      const envelope = createPlainGain(0);
      envelope.gain.setValueAtTime(1, toSeconds(frame));
      startClick(sourceSeconds(frame)).connect(envelope).connect(context.destination);
    }
    return listenForClicks();
  }

  function hearThroughDelays(toSeconds: ToSeconds): number[] {
    for (const frame of FRAMES) {
      const delay = context.createDelay(1);
      delay.delayTime.value = toSeconds(frame);
      playEndlessSilence().connect(delay);
      playClick().connect(delay).connect(context.destination);
    }
    return listenForClicks();
  }

  test('a source can start a frame early', () => {
    expect(hearSources(plainSeconds)).not.toEqual(FRAMES);
  });

  test('remedy: start it a little after its frame', () => {
    expect(hearSources(sourceSeconds)).toEqual(FRAMES);
  });

  test("a parameter's event at that same time can miss the first frame", () => {
    expect(hearThroughEnvelopes(sourceSeconds)).not.toEqual(FRAMES);
  });

  test('remedy: set it a little before its frame', () => {
    expect(hearThroughEnvelopes(paramSeconds)).toEqual(FRAMES);
  });

  test('a delay can be a frame short', () => {
    expect(hearThroughDelays(plainSeconds)).not.toEqual(FRAMES);
  });

  test('remedy: make it a little longer', () => {
    expect(hearThroughDelays(delaySeconds)).toEqual(FRAMES);
  });
});
