import { sampleListSchema, type Sample } from '@stepjam/core/api/samples';
import { decodePcm, readWav } from '@stepjam/core/samples';
import { beforeAll, describe, expect, it } from 'vitest';

import { useTestServer } from '../../../test/testServer.ts';
import { loudnessOf } from '../mastering/level.ts';
import { toMono } from '../mastering/toMono.ts';
import { filter } from '../signal/filter.ts';
import { fromDecibels, peakOf, toFrames, type Signal } from '../signal/signal.ts';

type Sound = Sample & { audio: Signal };

const server = useTestServer();

describe('the seeded library', () => {
  const sounds: Sound[] = [];

  function namesWhere(isFaulty: (sound: Sound) => boolean) {
    return sounds.filter(isFaulty).map(({ name }) => name);
  }

  beforeAll(async () => {
    const creator = await server.signUp('creator');
    const { samples } = sampleListSchema.parse((await creator.get('/samples')).json());

    for (const sample of samples) {
      const { rawPayload } = await creator.get(`/media/${sample.storagePath}`);
      const { pcm } = readWav(rawPayload)._unsafeUnwrap();
      sounds.push({ ...sample, audio: toMono(decodePcm(pcm)) });
    }
  });

  it('holds at least 250 sounds', () => {
    expect(sounds.length).toBeGreaterThanOrEqual(250);
  });

  it('has no sound near clipping', () => {
    expect(namesWhere(({ audio }) => peakOf(audio) > fromDecibels(-1))).toEqual([]);
  });

  it('has no sound too quiet to use', () => {
    expect(namesWhere(({ audio }) => peakOf(audio) < fromDecibels(-18))).toEqual([]);
  });

  it('starts every sound within 3 ms', () => {
    const isLate = ({ audio }: Sound) =>
      peakOf(audio.subarray(0, toFrames(0.003))) < peakOf(audio) * fromDecibels(-30);

    expect(namesWhere(isLate)).toEqual([]);
  });

  it('begins and ends every sound in silence', () => {
    expect(namesWhere(({ audio }) => audio.at(0) !== 0 || audio.at(-1) !== 0)).toEqual([]);
  });

  it('keeps every sound audible on a speaker that gives nothing below 200 Hz', () => {
    function vanishes({ audio }: Sound) {
      const onSpeaker = filter(filter(audio, 'high', 200), 'high', 200);
      return loudnessOf(onSpeaker) < loudnessOf(audio) * fromDecibels(-20);
    }

    expect(namesWhere(vanishes)).toEqual([]);
  });

  it('ends every loop on the frame that leads into its start', () => {
    function jumps({ audio, loop }: Sound) {
      const valueBefore = (seconds: number) => audio[toFrames(seconds) - 1];
      return loop !== null && valueBefore(loop.endSeconds) !== valueBefore(loop.startSeconds);
    }

    expect(namesWhere(jumps)).toEqual([]);
  });

  it('lets every pad hold a long note', () => {
    expect(namesWhere(({ category, loop }) => category === 'pads' && !loop)).toEqual([]);
  });
});
