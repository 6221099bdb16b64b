import type { SavedVersion, VersionReply, VersionsReply } from '@stepjam/core/api/history';
import type { Thumbnail } from '@stepjam/core/api/songs';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Tx } from '../db/database.ts';
import type { DB } from '../db/schema.ts';
import { ApiError } from '../http/ApiError.ts';
import { countNotes } from '../songs/countNotes.ts';
import { personWithId } from '../songs/personWithId.ts';
import type { SongState } from '../songs/songCache.ts';
import { thumbnailOf } from '../songs/thumbnail.ts';
import { packContent, unpackContent } from './versionContent.ts';

const PAGE_SIZE = 500;

type VersionRow = Omit<SavedVersion, 'createdAt'> & { createdAt: Date };

interface VersionLabel {
  userId: string;
  reason: SavedVersion['reason'];
  name?: string;
}

/** The transaction must hold the song's lock. Returns the new version's id. */
export async function insertVersion(
  tx: Tx,
  { song, version }: SongState,
  label: VersionLabel,
): Promise<string> {
  const songRow = tx.selectFrom('songs').where('id', '=', song.id);

  const { id } = await tx
    .insertInto('songVersions')
    .values({
      ...label,
      songId: song.id,
      version,
      lastEditorId: songRow.select('lastEditorId'),
      songVisibility: songRow.select('visibility'),
      noteCount: countNotes(song),
      thumbnail: JSON.stringify(thumbnailOf(song)),
      content: await packContent(song),
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  return id;
}

export async function listVersions(
  tx: Tx,
  songId: string,
  before?: string,
): Promise<VersionsReply> {
  const isOlder = sql<boolean>`
    (created_at, id) < (select created_at, id from song_versions where id = ${before})
  `;

  const rows = await selectVersions(tx, songId)
    .$if(before !== undefined, (query) => query.where(isOlder))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();

  const versions = rows.slice(0, PAGE_SIZE).map(toSavedVersion);
  const lastOfFullPage = rows.length > PAGE_SIZE ? versions.at(-1) : undefined;
  return { versions, next: lastOfFullPage?.id ?? null };
}

export async function describeVersion(tx: Tx, songId: string, id: string): Promise<SavedVersion> {
  const row = await selectVersions(tx, songId).where('id', '=', id).executeTakeFirst();
  if (!row) throw noSuchVersion();

  return toSavedVersion(row);
}

export async function readVersion(tx: Tx, songId: string, id: string): Promise<VersionReply> {
  const row = await selectVersions(tx, songId)
    .select('content')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) throw noSuchVersion();

  return { ...toSavedVersion(row), content: await unpackContent(row.content) };
}

function selectVersions(
  tx: Tx,
  songId: string,
): SelectQueryBuilder<DB, 'songVersions', VersionRow> {
  return tx
    .selectFrom('songVersions')
    .select(['id', 'version', 'reason', 'name', 'noteCount', 'thumbnail', 'createdAt'])
    .select((eb) => personWithId(eb.ref('songVersions.userId')).as('user'))
    .where('songId', '=', songId)
    .$narrowType<{ thumbnail: Thumbnail }>();
}

function toSavedVersion(row: VersionRow): SavedVersion {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

function noSuchVersion(): ApiError {
  return new ApiError(404, 'not_found', 'This song has no such version.');
}
