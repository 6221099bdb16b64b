import type { Sample, SampleList, sampleListQuerySchema } from '@stepjam/core/api/samples';
import type { Kysely, Selectable, SelectQueryBuilder } from 'kysely';
import type { z } from 'zod';

import { isBlockedBy } from '../community/isBlockedBy.ts';
import type { Database, Tx } from '../db/database.ts';
import { matchesSearch } from '../db/matchesSearch.ts';
import { paged, toPage } from '../db/paging.ts';
import type { DB, Samples } from '../db/schema.ts';
import { ApiError } from '../http/ApiError.ts';

type SampleRow = Selectable<Samples> & { ownerName: string | null };
type SampleQuery = SelectQueryBuilder<DB, 'samples', SampleRow>;
type ListQuery = z.output<typeof sampleListQuerySchema>;

/** A sample that the caller may not hear gets the same answer as one that does not exist. */
export function sampleNotFound(): ApiError {
  return new ApiError(404, 'not_found', 'There is no such sample.');
}

export async function readSample(tx: Tx, id: string): Promise<Sample> {
  const row = await selectSamples(tx).where('id', '=', id).executeTakeFirst();
  if (!row) throw sampleNotFound();
  return toSample(row);
}

export async function listSamples(
  database: Database,
  userId: string,
  query: ListQuery,
): Promise<SampleList> {
  if (query.source === 'community') return listCommunitySamples(database.asOwner, userId, query);

  const rows = await database.asUser(userId, (tx) => {
    const listed = selectListed(tx, query);
    return query.source === 'builtin'
      ? listed.where('source', '=', 'builtin').orderBy('category').orderBy('name').execute()
      : listed.where('ownerId', '=', userId).orderBy('createdAt', 'desc').execute();
  });

  return { samples: rows.map(toSample), nextCursor: null };
}

async function listCommunitySamples(
  db: Kysely<DB>,
  viewerId: string,
  query: ListQuery,
): Promise<SampleList> {
  const shared = selectListed(db, query)
    .where('source', '=', 'user')
    .where('shared', '=', true)
    .where(({ not }) => not(isBlockedBy(viewerId, 'ownerId')));

  const found = await paged(shared, { time: 'createdAt', id: 'id' }, query.cursor).execute();
  const { rows, nextCursor } = toPage(found, ({ id, createdAt }) => ({
    id,
    time: createdAt.toISOString(),
  }));
  return { samples: rows.map(toSample), nextCursor };
}

function selectListed(db: Kysely<DB>, { search, category }: ListQuery): SampleQuery {
  const listed = selectSamples(db)
    .where('deletedAt', 'is', null)
    .where(matchesSearch('searchName', search));
  return category ? listed.where('category', '=', category) : listed;
}

function selectSamples(db: Kysely<DB>): SampleQuery {
  return db
    .selectFrom('samples')
    .selectAll()
    .select(({ selectFrom }) =>
      selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'ownerId')
        .as('ownerName'),
    );
}

function toSample(row: SampleRow): Sample {
  const { loopStartSeconds: startSeconds, loopEndSeconds: endSeconds } = row;

  return {
    id: row.id,
    source: row.source,
    ownerId: row.ownerId,
    ownerName: row.ownerName,
    origin: row.origin,
    name: row.name,
    category: row.category,
    storagePath: row.storagePath,
    durationMs: row.durationMs,
    sizeBytes: row.sizeBytes,
    shared: row.shared,
    basePitch: row.basePitch,
    loop: startSeconds === null || endSeconds === null ? null : { startSeconds, endSeconds },
    peaks: row.peaks,
  };
}
