import type { Export } from '@stepjam/core/api/exports';
import type { Selectable, SelectQueryBuilder } from 'kysely';

import type { Tx } from '../db/database.ts';
import type { DB, Exports } from '../db/schema.ts';
import { ApiError } from '../http/ApiError.ts';
import { requireAccess } from '../songs/access.ts';
import { listeningUrl } from './publicUrls.ts';

export type ExportRow = Selectable<Exports> & { userName: string; publicationId: string | null };

/** An export that the caller may not see gets the same answer as one that does not exist. */
export function readExport(tx: Tx, id: string): Promise<ExportRow> {
  return selectExports(tx)
    .where('exports.id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError(404, 'not_found', 'There is no such export.'));
}

/** For the steps that belong to whoever is rendering it. */
export async function readOwnExport(tx: Tx, userId: string, id: string): Promise<ExportRow> {
  const row = await readExport(tx, id);
  if (row.userId !== userId) throw new ApiError(403, 'forbidden', "This is someone else's export.");

  await requireAccess(tx, row.songId, 'participate');
  return row;
}

export async function listExports(tx: Tx, songId: string): Promise<ExportRow[]> {
  await requireAccess(tx, songId, 'read');
  return selectExports(tx)
    .where('songId', '=', songId)
    .orderBy('exports.createdAt', 'desc')
    .execute();
}

function selectExports(tx: Tx): SelectQueryBuilder<DB, 'exports' | 'users', ExportRow> {
  return tx
    .selectFrom('exports')
    .innerJoin('users', 'users.id', 'exports.userId')
    .selectAll('exports')
    .select(({ selectFrom }) => [
      'users.displayName as userName',
      selectFrom('publications')
        .select('publications.id')
        .whereRef('exportId', '=', 'exports.id')
        .as('publicationId'),
    ]);
}

export function toExport(row: ExportRow, serverUrl: string): Export {
  return {
    id: row.id,
    songId: row.songId,
    userId: row.userId,
    userName: row.userName,
    status: row.status,
    audioPath: row.status === 'done' ? row.storagePath : null,
    sizeBytes: row.sizeBytes,
    durationMs: row.durationMs,
    published: row.publicationId !== null,
    publicUrl: row.publicationId && listeningUrl(serverUrl, row.publicationId),
    createdAt: row.createdAt.toISOString(),
  };
}
