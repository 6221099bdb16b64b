import { SAMPLE_RATE } from '@stepjam/core/music';
import type * as WebAudio from 'node-web-audio-api';

import { createEngine } from '../src/audio/createEngine.ts';
import type { AudioEngine } from '../src/audio/ports.ts';
import { readLocalFile } from './audioFiles.ts';

/** Plays in real time, to no speaker, unless it is handed another live context. */
export function createAudioEngine(
  webAudio: typeof WebAudio,
  createLiveContext = () => {
    const options = { sampleRate: SAMPLE_RATE, sinkId: { type: 'none' } };
    return new webAudio.AudioContext(options);
  },
): AudioEngine {
  const createOfflineContext = (frames: number) =>
    new webAudio.OfflineAudioContext(2, frames, SAMPLE_RATE);
  const decode = (file: ArrayBuffer) => createOfflineContext(1).decodeAudioData(file);

  return createEngine({
    classes: webAudio,
    createLiveContext,
    createOfflineContext,
    decode,

    playFile(context, uri) {
      const source = context.createBufferSource();
      let endSeconds = Infinity;

      void readLocalFile(uri)
        .then(decode)
        .then((buffer) => {
          source.buffer = buffer;
          source.start();
          endSeconds = context.currentTime + buffer.duration;
        });
      source.connect(context.destination);

      return {
        hasEnded: () => context.currentTime >= endSeconds,
        stop: () => source.disconnect(),
        close: () => undefined,
      };
    },
  });
}
