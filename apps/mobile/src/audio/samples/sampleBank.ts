import type { Sample } from '@stepjam/core/api/samples';
import { SAMPLE_RATE, type Recording } from '@stepjam/core/music';
import { LRUCache } from 'lru-cache';
import { okAsync, ResultAsync } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { bytesOf } from '../graph/frames.ts';
import type { AudioEngine } from '../ports.ts';
import type { AudioBuffer } from '../webAudio.ts';
import type { Media } from './media.ts';

/** Whatever is playing holds on to its own sounds, however large they are. */
const MAX_CACHED_BYTES = 64 * 2 ** 20;
const SHORTEST_TIMEOUT_MS = 15_000;
/** A download slower than this is given up. */
const SLOWEST_BYTES_PER_MS = 10;

/** A sample that is ready to play. */
export interface Sound {
  sample: Sample;
  buffer: AudioBuffer;
  recording: Recording;
}

interface LoadFailure {
  /** Null if even the sample's details could not be had. */
  sampleName: string | null;
}

export interface SampleBank {
  /** The samples whose last load failed. */
  failedIds: StoreApi<ReadonlySet<string>>;
  /** The sound, if it is in memory. */
  peek(sampleId: string): Sound | undefined;
  /** From memory, the phone's disk or the server. Pass the details if they are at hand. */
  load(sampleId: string, details?: Sample): ResultAsync<Sound, LoadFailure>;
}

interface SampleBankDependencies {
  engine: AudioEngine;
  media: Media;
  findSample: (sampleId: string) => Promise<Sample>;
}

export function createSampleBank(dependencies: SampleBankDependencies): SampleBank {
  const { engine, media, findSample } = dependencies;
  const failedIds = createStore<ReadonlySet<string>>(() => new Set());
  const loading = new Map<string, ResultAsync<Sound, LoadFailure>>();
  const sounds = new LRUCache<string, Sound>({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: ({ buffer }) => bytesOf(buffer),
  });

  async function loadSound(sample: Sample): Promise<Sound> {
    const timeout = new AbortController();
    const timeoutMs = SHORTEST_TIMEOUT_MS + sample.sizeBytes / SLOWEST_BYTES_PER_MS;
    const timer = setTimeout(() => timeout.abort(), timeoutMs);
    const uri = await media.obtain(sample, timeout.signal).finally(() => clearTimeout(timer));

    try {
      const buffer = await engine.decode(await media.read(uri));
      const sound = { sample, buffer, recording: recordingOf(sample, buffer) };
      sounds.set(sample.id, sound);
      return sound;
    } catch (error) {
      // What was cached is not audio: a hotel's sign-in page, say. The next try downloads again.
      media.remove(uri);
      throw error;
    }
  }

  function settle(sampleId: string, hasFailed: boolean): void {
    loading.delete(sampleId);
    if (failedIds.getState().has(sampleId) === hasFailed) return;

    const others = [...failedIds.getState()].filter((id) => id !== sampleId);
    failedIds.setState(new Set(hasFailed ? [...others, sampleId] : others), true);
  }

  function startLoading(sampleId: string, details?: Sample): ResultAsync<Sound, LoadFailure> {
    const lookUp = details ? Promise.resolve(details) : findSample(sampleId);

    return ResultAsync.fromPromise(lookUp, (): LoadFailure => ({ sampleName: null }))
      .andThen((sample) =>
        ResultAsync.fromPromise(loadSound(sample), () => ({ sampleName: sample.name })),
      )
      .andTee(() => settle(sampleId, false))
      .orTee(() => settle(sampleId, true));
  }

  return {
    failedIds,
    peek: (sampleId) => sounds.get(sampleId),

    load(sampleId, details) {
      const sound = sounds.get(sampleId);
      if (sound) return okAsync(sound);

      const result = loading.get(sampleId) ?? startLoading(sampleId, details);
      loading.set(sampleId, result);
      return result;
    },
  };
}

function recordingOf({ basePitch, loop }: Sample, buffer: AudioBuffer): Recording {
  return {
    frames: buffer.length,
    basePitch,
    loop: loop && {
      startFrame: Math.round(loop.startSeconds * SAMPLE_RATE),
      endFrame: Math.min(Math.round(loop.endSeconds * SAMPLE_RATE), buffer.length),
    },
  };
}
