import type { Sample } from '@stepjam/core/api/samples';
import { FADE_FRAMES } from '@stepjam/core/music';

import type { SampleBank } from '../samples/sampleBank.ts';
import type { Playback } from './playback.ts';
import { playSample } from './playSample.ts';
import type { Speaker } from './speaker.ts';

/** Sounds one sample at a time beside the speaker's playback. Null only silences the last one. */
export type SoundOver = (sample: Sample | null) => Promise<void>;

export function createOverlay(speaker: Speaker, bank: SampleBank): SoundOver {
  let playback: Playback | undefined;
  let requestCount = 0;

  return async (sample) => {
    const request = ++requestCount;
    playback?.stop(FADE_FRAMES);
    playback = undefined;
    if (!sample) return;

    const [context, sound] = await Promise.all([speaker.open(), bank.load(sample.id, sample)]);
    if (request === requestCount && sound.isOk())
      playback = playSample(context, sound.value.buffer);
  };
}
