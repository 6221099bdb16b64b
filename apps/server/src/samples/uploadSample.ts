import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import type { NewSampleRequest, Sample } from '@stepjam/core/api/samples';
import {
  checkWavSize,
  decodePcm,
  durationMsOf,
  MAX_SAMPLES_PER_USER,
  peaksOf,
  readWav,
  writeWav,
} from '@stepjam/core/samples';

import type { Tx } from '../db/database.ts';
import { ApiError } from '../http/ApiError.ts';
import type { Destination } from '../uploads/finishUpload.ts';
import { beginUpload } from '../uploads/upload.ts';
import { wavError } from './wavError.ts';

type WavFacts = Pick<Sample, 'sizeBytes' | 'durationMs' | 'peaks' | 'basePitch'>;

/** Made from the caller's own id, so that nobody can write under another's prefix. */
export function samplePath(userId: string, sampleId: string): string {
  return `samples/${userId}/${sampleId}.wav`;
}

/** Returns the id that the sample will have. It takes a slot only once its audio is accepted. */
export async function beginSample(
  tx: Tx,
  userId: string,
  request: NewSampleRequest,
): Promise<string> {
  const { sizeBytes, ...details } = request;
  const size = checkWavSize(sizeBytes);
  if (size.isErr()) throw wavError(size.error);
  await requireFreeSlot(tx, userId);

  const id = randomUUID();
  await beginUpload(tx, { id, userId, sizeBytes, storagePath: samplePath(userId, id) });
  await tx
    .insertInto('sampleDrafts')
    .values({ id, ...details, takesPitchFromFile: details.basePitch === undefined })
    .execute();

  return id;
}

export const SAMPLE_DESTINATION: Destination<WavFacts> = {
  async inspect(read) {
    const wav = readWav(await buffer(read()));
    if (wav.isErr()) throw wavError(wav.error);

    // With a clean header, the phone can decode whatever was accepted, and no private tag travels.
    const { pcm, basePitch } = wav.value;
    const content = writeWav(pcm);
    const peaks = peaksOf(decodePcm(pcm));

    return {
      content,
      facts: { sizeBytes: content.length, durationMs: durationMsOf(pcm), peaks, basePitch },
    };
  },

  async record(tx, { id, userId, storagePath }, facts) {
    await requireFreeSlot(tx, userId);

    const { takesPitchFromFile, ...draft } = await tx
      .selectFrom('sampleDrafts')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const basePitch = takesPitchFromFile ? facts.basePitch : draft.basePitch;

    await tx
      .insertInto('samples')
      .values({ ...draft, ...facts, basePitch, source: 'user', ownerId: userId, storagePath })
      .execute();
  },
};

async function requireFreeSlot(tx: Tx, userId: string): Promise<void> {
  const { length: used } = await tx
    .selectFrom('samples')
    .select('id')
    .where('ownerId', '=', userId)
    .where('deletedAt', 'is', null)
    .execute();

  if (used >= MAX_SAMPLES_PER_USER) {
    const message = `${used} of ${MAX_SAMPLES_PER_USER} used. Delete a sample to free a slot.`;
    throw new ApiError(409, 'sample_limit', message, { used, limit: MAX_SAMPLES_PER_USER });
  }
}
