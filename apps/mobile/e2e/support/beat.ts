import { randomUUID } from 'node:crypto';

import { createSampler, DRUM_PITCH } from '@stepjam/core/song';

import { listKits } from '../../src/api/library.ts';
import { orThrow } from '../../src/api/orThrow.ts';
import { createPerson } from '../../test/person.ts';

/** A public song whose one track is Dusty Kick. */
export async function createBeat(title = 'Test') {
  const creator = await createPerson('Creator');
  const { id: songId } = await creator.createSong({ title, visibility: 'public' });

  const kits = await orThrow(listKits(creator.http));
  const sampleId = kits.find(({ id }) => id === 'boom-bap')?.samplers[0]?.sampleId ?? null;
  const kickId = randomUUID();
  await creator.edit(songId, [createSampler(kickId, { kind: 'drum', sampleId })]);

  return {
    creator,
    songId,
    kickId,
    kickAt: (step: number) => ({ pattern: 1, samplerId: kickId, step, pitch: DRUM_PITCH }),
    savedNotes: async () => (await creator.readSong(songId)).notes,
  };
}
