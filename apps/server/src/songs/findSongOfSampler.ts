import { sql } from 'kysely';

import type { Database } from '../db/database.ts';
import { ApiError } from '../http/ApiError.ts';
import { allows, type Standing } from './access.ts';

/**
 * Looks as the owner, because the policies show the samplers of one known song only. Anyone can
 * give a sampler an id that another song uses, so the caller's own songs come first.
 */
export async function findSongOfSampler(
  { asOwner }: Database,
  samplerId: string,
  userId: string,
): Promise<string> {
  const [nearest, next] = await asOwner
    .selectFrom('samplers')
    .select(['songId', sql<Standing | null>`song_standing(song_id, ${userId})`.as('standing')])
    .where('id', '=', samplerId)
    .orderBy('standing')
    .limit(2)
    .execute();
  if (!nearest) throw new ApiError(404, 'not_found', 'There is no such sampler.');

  if (allows(nearest.standing, 'edit') && next?.standing === nearest.standing) {
    const message = 'Several songs have a sampler with this id. Name one with ?songId=.';
    throw new ApiError(400, 'invalid_request', message);
  }
  return nearest.songId;
}
