import { SAMPLE_RATE } from '@stepjam/core/music';
import type * as WebAudio from 'node-web-audio-api';

import { createEngine } from '../src/audio/createEngine.ts';
import type { AudioEngine } from '../src/audio/ports.ts';
import { fillGaps, mendCancelAndHold } from './audio/fillGaps.ts';

/** A running context would keep the test's process alive. */
const openContexts: WebAudio.AudioContext[] = [];
afterAll(() => Promise.all(openContexts.map((context) => context.close())));

/** Plays in real time, to no speaker, unless it is handed another live context. */
export function createAudioEngine(
  webAudio: typeof WebAudio,
  createLiveContext = () => createSilentContext(webAudio),
): AudioEngine {
  const createOfflineContext = (frames: number) =>
    new webAudio.OfflineAudioContext(2, frames, SAMPLE_RATE);
  const decode = (file: ArrayBuffer) => createOfflineContext(1).decodeAudioData(file);

  class GainNode extends webAudio.GainNode {
    constructor(context: BaseAudioContext, options: GainOptions) {
      super(context, options);
      mendCancelAndHold(this.gain);
    }
  }

  return createEngine({
    classes: { GainNode, DelayNode: webAudio.DelayNode },
    createLiveContext: () => fillGaps(createLiveContext()),
    createOfflineContext,
    decode,

    playFile(context, ogg) {
      const source = context.createBufferSource();
      let endSeconds = Infinity;

      void decode(ogg).then((buffer) => {
        source.buffer = buffer;
        source.start();
        endSeconds = context.currentTime + buffer.duration;
      });
      source.connect(context.destination);

      return {
        status: () => (context.currentTime < endSeconds ? 'playing' : 'ended'),
        stop: () => source.disconnect(),
      };
    },
  });
}

function createSilentContext(webAudio: typeof WebAudio) {
  const options = { sampleRate: SAMPLE_RATE, sinkId: { type: 'none' } };
  const context = new webAudio.AudioContext(options);
  openContexts.push(context);
  return context;
}
