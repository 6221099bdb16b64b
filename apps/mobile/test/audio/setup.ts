// Hands node-web-audio-api to the audio tests. An offline context that pauses after every tick
// stands in for the live one.
import { setTimeout as sleep } from 'node:timers/promises';
import { SAMPLE_RATE } from '@stepjam/core/music';

import { createAudioEngine } from '../audioEngine.ts';
import { TICK_FRAMES, type Tape } from './testEngine.ts';

globalThis.openTape = async (maxTicks): Promise<Tape> => {
  const webAudio = await import('node-web-audio-api');
  const context = new webAudio.OfflineAudioContext(2, (maxTicks + 1) * TICK_FRAMES, SAMPLE_RATE);

  // The time of a pause is rounded up to a block, so each is asked for a frame early.
  const pauses = Array.from({ length: maxTicks }, (_, tick) =>
    context.suspend(((tick + 1) * TICK_FRAMES - 1) / SAMPLE_RATE),
  );
  await letPausesRegister(webAudio);

  const resume = context.resume.bind(context);
  const live = Object.assign(context, {
    resume: () => Promise.resolve(),
    suspend: () => Promise.resolve(),
  });
  let rendering: Promise<AudioBuffer> | undefined;

  async function advance() {
    if (rendering) await resume();
    else rendering = context.startRendering();
    await pauses.shift();
  }

  return {
    engine: createAudioEngine(webAudio, () => live),
    advance,

    async finish() {
      while (pauses.length > 0) await advance();
      await advance();

      const buffer = await (rendering ?? context.startRendering());
      return { left: buffer.getChannelData(0).slice(), right: buffer.getChannelData(1).slice() };
    },
  };
};

/** Pauses are registered on a pool of threads, in order, and rendering must not overtake them. */
async function letPausesRegister(webAudio: typeof import('node-web-audio-api')) {
  await new webAudio.OfflineAudioContext(1, 1, SAMPLE_RATE).startRendering();
  await sleep(50);
}
