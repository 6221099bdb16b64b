import type { Sample } from '@stepjam/core/api/samples';
import { encodePcm, writeWav } from '@stepjam/core/samples';
import { numberedId } from '@stepjam/core/test/songs';

export const SAMPLE_LEVEL = 0.5;
/** The frame of `CLICK` that is not silent. */
export const CLICK_FRAME = 8;

export interface TestSample extends Sample {
  createFile(): ArrayBuffer;
}

interface Recipe extends Partial<Pick<Sample, 'basePitch' | 'loop'>> {
  seconds: number;
  sampleRateHz?: number;
  /** For each channel, the level from -1 to 1 at a time. */
  channels: ((seconds: number, frame: number) => number)[];
}

export function testSample(number: number, name: string, recipe: Recipe): TestSample {
  const { seconds, sampleRateHz = 48_000, channels, basePitch = null, loop = null } = recipe;

  return {
    id: numberedId(number),
    name,
    basePitch,
    loop,
    storagePath: `builtin/${number}.wav`,
    durationMs: seconds * 1000,
    source: 'builtin',
    category: 'effects',
    ownerId: null,
    ownerName: null,
    origin: null,
    sizeBytes: 0,
    shared: true,
    peaks: [],

    createFile() {
      const levels = channels.map((levelAt) =>
        new Float32Array(seconds * sampleRateHz).map(
          (_, frame) => SAMPLE_LEVEL * levelAt(frame / sampleRateHz, frame),
        ),
      );
      return writeWav(encodePcm(levels, { sampleRateHz, bitDepth: 24 })).buffer;
    },
  };
}

function sine(hertz: number) {
  return (seconds: number) => Math.sin(2 * Math.PI * hertz * seconds);
}

/** One level throughout, so that what is heard is the envelope itself. */
export const STEADY = testSample(1, 'Steady', { seconds: 1, channels: [() => 1] });
export const CLICK = testSample(2, 'Click', {
  seconds: 0.06,
  channels: [(_, frame) => (frame === CLICK_FRAME ? 1 : 0)],
});
export const A440 = testSample(3, 'A 440', { seconds: 4, basePitch: 69, channels: [sine(440)] });
export const A440_AT_44100 = testSample(4, 'A 440 at 44.1 kHz', {
  seconds: 4,
  sampleRateHz: 44_100,
  basePitch: 69,
  channels: [sine(440)],
});
export const LOOPED = testSample(5, 'Looped', {
  seconds: 0.25,
  basePitch: 69,
  loop: { startSeconds: 0.1, endSeconds: 0.2 },
  channels: [sine(440)],
});
/** Its level tells how far into the sample playback is. */
export const RISING = testSample(6, 'Rising', { seconds: 1, channels: [(seconds) => seconds] });
export const LEFT_ONLY = testSample(7, 'Left only', { seconds: 1, channels: [() => 1, () => 0] });
export const LONGEST = testSample(8, 'Longest', { seconds: 30, channels: [sine(220), sine(330)] });

export const TEST_SAMPLES = [
  STEADY,
  CLICK,
  A440,
  A440_AT_44100,
  LOOPED,
  RISING,
  LEFT_ONLY,
  LONGEST,
];
