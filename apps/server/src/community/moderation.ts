import type { ReportRequest } from '@stepjam/core/api/community';
import { songLinkPath } from '@stepjam/core/api/links';
import { sql, type Kysely, type RawBuilder } from 'kysely';

import { deleteAccount, type DeletionDependencies } from '../account/deleteAccount.ts';
import type { DB } from '../db/schema.ts';
import { listeningUrl } from '../exports/publicUrls.ts';

/** Anything that can be reported. Ids are unique across the four kinds. */
export interface Target {
  kind: ReportRequest['kind'];
  id: string;
  name: string;
  ownerId: string | null;
  /** Where an operator can see or hear it: a link, a storage path or a person's address. */
  place: string;
}

export interface Case extends Target {
  /** Each report's date, reason and comment. */
  reports: string[];
}

function targets(serverUrl: string): RawBuilder<Target> {
  return sql`(
    select 'song' as kind, id, title as name, owner_id, ${serverUrl + songLinkPath('')} || id as place
    from songs where deleted_at is null
    union all
    select 'render', publications.id, title, owner_id, ${listeningUrl(serverUrl, '')} || publications.id
    from publications join exports on exports.id = export_id join songs on songs.id = song_id
    where deleted_at is null
    union all
    select 'sample', id, name, owner_id, storage_path from samples where source = 'user'
    union all
    select 'person', id, display_name, null, email from users
  )`;
}

/** Everything reported that is still there, the most reported first. */
export async function listCases(db: Kysely<DB>, serverUrl: string): Promise<Case[]> {
  const { rows } = await sql<Case>`
    select * from ${targets(serverUrl)} targets
    join (
      select target_id as id,
        array_agg(concat_ws(' · ', created_at::date, reason, comment) order by created_at) as reports
      from reports group by target_id
    ) reported using (id)
    order by cardinality(reports) desc, reports
  `.execute(db);

  return rows;
}

export async function findTarget(
  db: Kysely<DB>,
  serverUrl: string,
  id: string,
): Promise<Target | undefined> {
  const { rows } =
    await sql<Target>`select * from ${targets(serverUrl)} targets where id = ${id}`.execute(db);
  return rows[0];
}

export async function dismissReports(db: Kysely<DB>, id: string): Promise<void> {
  await db.deleteFrom('reports').where('targetId', '=', id).execute();
}

/** Deletes a thing for everyone, or a person's account. A sample goes even if songs use it. */
export async function takeDown(
  dependencies: DeletionDependencies,
  { kind, id }: Target,
): Promise<void> {
  const db = dependencies.database.asOwner;

  switch (kind) {
    case 'song':
      await db
        .updateTable('songs')
        .set({ deletedAt: sql`now()` })
        .where('id', '=', id)
        .execute();
      await dependencies.accessChanges.announce({ songId: id });
      break;
    case 'render':
      await db
        .deleteFrom('exports')
        .where('id', 'in', db.selectFrom('publications').select('exportId').where('id', '=', id))
        .execute();
      break;
    case 'sample':
      await db.deleteFrom('samples').where('id', '=', id).execute();
      break;
    case 'person':
      await deleteAccount(dependencies, id);
  }

  await dismissReports(db, id);
}
