import { randomUUID } from 'node:crypto';

import type { RemixRequest } from '@stepjam/core/api/history';
import { emptySong, fromContent, toContent, type SongContent } from '@stepjam/core/song';

import type { Tx } from '../db/database.ts';
import { attachSamples, findUsableSamples } from '../samples/attachSamples.ts';
import { lockSong } from '../songs/access.ts';
import { fillSong, insertSong } from '../songs/insertSong.ts';
import type { SongCache } from '../songs/songCache.ts';
import { readVersion } from './versions.ts';

interface Remix extends RemixRequest {
  songId: string;
  userId: string;
}

/** Copies a song, or one of its versions, into a new private song. Returns the copy's id. */
export async function remixSong(tx: Tx, songCache: SongCache, remix: Remix): Promise<string> {
  const { songId, userId, versionId } = remix;
  await lockSong(tx, songId, 'read');

  const original = await tx
    .selectFrom('songs')
    .select(['id as remixOfId', 'ownerId as remixOfOwnerId', 'title as remixOfTitle'])
    .where('id', '=', songId)
    .executeTakeFirstOrThrow();
  const content = versionId
    ? (await readVersion(tx, songId, versionId)).content
    : toContent((await songCache.read(tx, songId)).song);

  const title = remix.title ?? content.title;
  const blank = emptySong(randomUUID(), { title });
  await insertSong(tx, blank, { ...original, ownerId: userId, visibility: 'private' });

  const sampleIds = content.samplers.flatMap(({ sampleId }) => sampleId ?? []);
  const usable = await findUsableSamples(tx, blank.id, sampleIds);
  await attachSamples(tx, blank.id, [...usable]);
  await fillSong(tx, blank, fromContent(blank.id, { ...copyOf(content, usable), title }));

  return blank.id;
}

/** Samplers get ids of their own, and lose the sounds that the copy may not use. */
function copyOf(content: SongContent, usableSampleIds: Set<string>): SongContent {
  const newIds = new Map(content.samplers.map(({ id }) => [id, randomUUID()]));
  const newIdOf = (samplerId: string): string => newIds.get(samplerId) ?? samplerId;

  return {
    ...content,
    samplers: content.samplers.map(({ id, sampleId, ...sampler }) => ({
      ...sampler,
      id: newIdOf(id),
      sampleId: sampleId !== null && usableSampleIds.has(sampleId) ? sampleId : null,
    })),
    notes: content.notes.map((note) => ({ ...note, samplerId: newIdOf(note.samplerId) })),
    arrangement: content.arrangement.map((slot) => ({
      ...slot,
      mutedSamplerIds: slot.mutedSamplerIds.map(newIdOf).sort(),
    })),
  };
}
