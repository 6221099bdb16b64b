import { sampleSchema, type SampleDetails } from '@stepjam/core/api/samples';
import { plainWav, toneFormat } from '@stepjam/core/test/wavParts';

import { orThrow } from '../src/api/orThrow.ts';
import { createSample, listSamples } from '../src/api/samples.ts';
import { fileOfBytes, upload } from '../src/api/upload.ts';
import type { Person } from './person.ts';

export const SHORT_WAV = plainWav(toneFormat(44_100, 16, 1));

/** Uploads a short tone by script, as if from another phone. */
export async function uploadSample({ http }: Person, details: Partial<SampleDetails> = {}) {
  const file = fileOfBytes(SHORT_WAV);
  const id = await orThrow(
    createSample(http, {
      name: 'Tone',
      category: 'percussion',
      shared: false,
      sizeBytes: file.sizeBytes,
      ...details,
    }),
  );

  const path = `/samples/${id}/content`;
  const sent = await upload(http, { path, file, replySchema: sampleSchema, onProgress() {} });
  if (sent.isErr()) throw new Error(`The upload failed: ${sent.error.code}`);

  return sent.value;
}

/** Uploads "Tone 1", "Tone 2" and so on, in that order. */
export async function uploadSamples(
  person: Person,
  count: number,
  details: Partial<SampleDetails> = {},
) {
  for (let number = 1; number <= count; number++) {
    await uploadSample(person, { ...details, name: `${details.name ?? 'Tone'} ${number}` });
  }
}

/** A person's uploads, as the server has them. */
export function uploadsOf({ http }: Person) {
  return orThrow(listSamples(http, { source: 'mine' }).map(({ samples }) => samples));
}
