import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { FLACDecoder } from '@wasm-audio-decoders/flac';

import type { Recording, Source } from './source.ts';

const require = createRequire(import.meta.url);

async function decodeFlac(path: string): Promise<Recording> {
  const decoder = new FLACDecoder();
  await decoder.ready;

  try {
    const { channelData, sampleRate } = await decoder.decodeFile(await readFile(path));
    return { channels: channelData, sampleRate };
  } finally {
    decoder.free();
  }
}

/** One of Sonic Pi's recordings, by the name that it has there. */
export function sonicPi(name: string, pitch: number | null = null): Source {
  return {
    origin: 'sonic-pi',
    pitch,
    record: () => decodeFlac(require.resolve(`supersonic-scsynth-samples/samples/${name}.flac`)),
  };
}
