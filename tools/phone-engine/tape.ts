// Hands the phone's engine to the audio tests, through the app's own device code.
import { createAudioEngine } from '@stepjam/mobile/src/device/audioEngine.ts';
import { joined } from '@stepjam/mobile/test/audio/measure.ts';
import { TICK_FRAMES, type Stereo } from '@stepjam/mobile/test/audio/testEngine.ts';

import { listen } from './phoneEngine.ts';

/** Collecting a live context closes it, which can crash the engine. So each test's is kept. */
const engines = new Set<unknown>();

globalThis.openTape = () => {
  const engine = createAudioEngine();
  const ticks: Stereo[] = [];
  engines.add(engine);

  return Promise.resolve({
    engine,

    advance() {
      ticks.push(listen(TICK_FRAMES));
      return Promise.resolve();
    },

    async finish() {
      await engine.liveContext().suspend();
      return {
        left: joined(ticks.map(({ left }) => left)),
        right: joined(ticks.map(({ right }) => right)),
      };
    },
  });
};
