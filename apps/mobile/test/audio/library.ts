import type { AudioEngine } from '../../src/audio/ports.ts';
import { createMedia } from '../../src/audio/samples/media.ts';
import { createSampleBank } from '../../src/audio/samples/sampleBank.ts';
import { TEST_SAMPLES, type TestSample } from './samples.ts';

/** The app's sample bank over test samples. A test can stand in the way of a download. */
export function createLibrary(engine: AudioEngine, known: readonly TestSample[] = TEST_SAMPLES) {
  const obstacles = new Map<TestSample, () => Promise<unknown>>();

  function find(matches: (sample: TestSample) => boolean) {
    const sample = known.find(matches);
    return sample ? Promise.resolve(sample) : Promise.reject(new Error('No such sample'));
  }

  const files = {
    async obtain({ url }: { url: string }) {
      const sample = await find(({ storagePath }) => url.endsWith(storagePath));
      await obstacles.get(sample)?.();
      return sample.id;
    },
    read: async (uri: string) => (await find(({ id }) => id === uri)).createFile(),
    remove: () => undefined,
  };

  const media = createMedia({
    files,
    serverUrl: 'https://example.com',
    token: 'token',
  });
  const findSample = (sampleId: string) => find(({ id }) => id === sampleId);

  return {
    obstacles,
    media,
    samples: createSampleBank({ engine, media, findSample }),
  };
}

export function beOffline() {
  return Promise.reject(new Error('Network request failed'));
}
