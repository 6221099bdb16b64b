import { MAX_EDITS_BEHIND, type LoggedEdit } from '@stepjam/core/api/sync';
import { MAX_CHANGES_PER_EDIT } from '@stepjam/core/song';
import { sql, type Kysely, type RawBuilder } from 'kysely';

import type { DB } from '../db/schema.ts';

interface EditQuery {
  songId: string;
  /** A condition on the columns of `edits`. */
  where: RawBuilder<unknown>;
  maxEdits: number;
  /** Reading stops with the edit that passes this many changes. */
  maxChanges: number;
}

/** Newest first. One edit may hold a whole song, so every read is bounded by size too. */
export async function readEdits(db: Kysely<DB>, query: EditQuery): Promise<LoggedEdit[]> {
  const { rows } = await sql<Omit<LoggedEdit, 'ts'> & { ts: Date }>`
    select version, user_id, created_at as ts, client_id, seq, kind, changes
    from (
      select *, sum(change_count) over (order by version desc) - change_count as changes_so_far
      from edits
      where song_id = ${query.songId} and ${query.where}
      order by version desc
      limit ${query.maxEdits}
    ) as newest
    where changes_so_far < ${query.maxChanges}
    order by version desc
  `.execute(db);

  return rows.map((row) => ({ ...row, ts: row.ts.toISOString() }));
}

/**
 * The edits that lead from one version to a later one, oldest first. Null if some are gone or
 * hidden from this reader, or if loading the whole song would be less work.
 */
export async function readEditsBetween(
  db: Kysely<DB>,
  songId: string,
  from: number,
  to: number,
): Promise<LoggedEdit[] | null> {
  const count = to - from;
  if (count === 0) return [];
  if (count < 0 || count > MAX_EDITS_BEHIND) return null;

  const edits = await readEdits(db, {
    songId,
    where: sql`version > ${from} and version <= ${to} and change_count <= ${MAX_CHANGES_PER_EDIT}`,
    maxEdits: count,
    maxChanges: MAX_CHANGES_PER_EDIT,
  });

  return edits.length === count ? edits.reverse() : null;
}
