import { readWav, writeWav } from '@stepjam/core/samples';
import { ACCEPTED_WAV_LAYOUTS } from '@stepjam/core/test/wavLayouts';
import { createAudioEngine } from '@stepjam/mobile/src/device/audioEngine.ts';
import { centsAboveA440, peakOf } from '@stepjam/mobile/test/audio/measure.ts';

const PEAK_OF_CHANNEL = [0.5, 0.25];

test.each(ACCEPTED_WAV_LAYOUTS)(
  'an upload laid out as $name decodes to the right tone',
  async ({ file }) => {
    const stored = writeWav(readWav(file)._unsafeUnwrap().pcm);
    const buffer = await createAudioEngine().decode(stored.buffer);

    for (const [channel, peak] of PEAK_OF_CHANNEL.slice(0, buffer.numberOfChannels).entries()) {
      const tone = buffer.getChannelData(channel);

      expect(Math.abs(centsAboveA440(tone.subarray(50)))).toBeLessThan(1);
      expect(peakOf(tone)).toBeCloseTo(peak);
    }
  },
);
