import { isAudible, playedSlots } from '@stepjam/core/music';
import { orderedSamplers, trackOf, type Sampler, type Song } from '@stepjam/core/song';
import { err, ok, type Result } from 'neverthrow';

import type { SampleBank, Sound } from '../samples/sampleBank.ts';

export interface MissingSample {
  code: 'sample_unavailable';
  /** Null if the sample is gone, and its name with it. */
  sampleName: string | null;
  samplerId: string;
}

/** The samplers that have notes in the arrangement and are not silenced. */
export function heardSamplers(song: Song): Sampler[] {
  const slots = playedSlots(song);

  function playsInSomeSlot({ id: samplerId }: Sampler): boolean {
    return slots.some(
      ({ pattern, mutedSamplerIds }) =>
        !mutedSamplerIds.includes(samplerId) && trackOf(song, { pattern, samplerId }).size > 0,
    );
  }

  return orderedSamplers(song).filter(
    (sampler) => isAudible(song, sampler) && playsInSomeSlot(sampler),
  );
}

/** A muted track's sound is loaded too, since it still chokes others, but it cannot fail the export. */
export async function loadSounds(
  song: Song,
  heard: readonly Sampler[],
  bank: SampleBank,
): Promise<Result<Map<string, Sound>, MissingSample>> {
  const sounds = new Map<string, Sound>();
  const loads = orderedSamplers(song).flatMap((sampler) =>
    sampler.sampleId ? [{ sampler, loading: bank.load(sampler.sampleId) }] : [],
  );

  for (const { sampler, loading } of loads) {
    const sound = await loading;

    if (sound.isOk()) {
      sounds.set(sound.value.sample.id, sound.value);
    } else if (heard.includes(sampler)) {
      return err({ code: 'sample_unavailable', ...sound.error, samplerId: sampler.id });
    }
  }
  return ok(sounds);
}
