import type {
  CommunityEntry,
  CommunityPage,
  communityQuerySchema,
  Render,
} from '@stepjam/core/api/community';
import { thumbnailSchema } from '@stepjam/core/api/songs';
import { sql, type Kysely, type RawBuilder } from 'kysely';
import type { z } from 'zod';

import { matchesSearch, paged, toPage } from '../db/paging.ts';
import type { DB } from '../db/schema.ts';
import { listeningUrl, publicAudioUrl } from '../exports/publicUrls.ts';
import { isBlockedBy } from './isBlockedBy.ts';

const SONG_COLUMNS = ['title', 'bpm', 'thumbnail', 'ownerId', 'displayName'] as const;
const RENDER_COLUMNS = ['publications.id', 'songId', 'durationMs', 'sizeBytes'] as const;

interface Listing extends z.output<typeof communityQuerySchema> {
  viewerId: string;
  serverUrl: string;
}

/**
 * One page of public songs and published renders. It acts as the owner, because a private song's
 * render shows a title that the policies would hide.
 */
export async function listCommunity(db: Kysely<DB>, listing: Listing): Promise<CommunityPage> {
  const [songs, renders] = await Promise.all([
    listing.kind === 'render' ? [] : listPublicSongs(db, listing),
    listing.kind === 'song' ? [] : listRenders(db, listing),
  ]);

  const entries = [...songs, ...renders].sort(newestFirst);
  const { rows, nextCursor } = toPage(entries, ({ id, listedAt }) => ({ id, time: listedAt }));
  return { entries: rows, nextCursor };
}

function newestFirst(a: CommunityEntry, b: CommunityEntry): number {
  return a.listedAt + a.id > b.listedAt + b.id ? -1 : 1;
}

function isSongListed({ viewerId, search }: Listing): RawBuilder<boolean> {
  return sql`songs.deleted_at is null
    and not ${isBlockedBy(viewerId, 'songs.ownerId')}
    and ${matchesSearch('songs.searchTitle', search)}`;
}

async function listPublicSongs(db: Kysely<DB>, listing: Listing): Promise<CommunityEntry[]> {
  const publicSongs = db
    .selectFrom('songs')
    .innerJoin('users', 'users.id', 'songs.ownerId')
    .select(({ ref }) => ['songs.id', ...SONG_COLUMNS, ref('listedAt').$notNull().as('listedAt')])
    .where('visibility', '=', 'public')
    .where(isSongListed(listing));

  const rows = await paged(
    publicSongs,
    { time: 'listedAt', id: 'songs.id' },
    listing.cursor,
  ).execute();
  const renders = await latestRenders(
    db,
    rows.map(({ id }) => id),
    listing.serverUrl,
  );

  return rows.map((row) => ({
    kind: 'song',
    id: row.id,
    title: row.title,
    creator: { id: row.ownerId, displayName: row.displayName },
    listedAt: row.listedAt.toISOString(),
    song: { id: row.id, bpm: row.bpm, thumbnail: thumbnailSchema.parse(row.thumbnail) },
    render: renders.get(row.id) ?? null,
  }));
}

async function latestRenders(
  db: Kysely<DB>,
  songIds: string[],
  serverUrl: string,
): Promise<Map<string, Render>> {
  const rows = await db
    .selectFrom('publications')
    .innerJoin('exports', 'exports.id', 'publications.exportId')
    .select(RENDER_COLUMNS)
    .distinctOn('songId')
    .where('songId', '=', sql<string>`any(${songIds})`)
    .orderBy('songId')
    .orderBy('publishedAt', 'desc')
    .execute();

  return new Map(rows.map((row) => [row.songId, toRender(row, serverUrl)]));
}

async function listRenders(db: Kysely<DB>, listing: Listing): Promise<CommunityEntry[]> {
  const mayOpen = sql<boolean>`song_standing(songs.id, ${listing.viewerId}) <> 'outsider'`;
  const published = db
    .selectFrom('publications')
    .innerJoin('exports', 'exports.id', 'publications.exportId')
    .innerJoin('songs', 'songs.id', 'exports.songId')
    .innerJoin('users', 'users.id', 'songs.ownerId')
    .select([...RENDER_COLUMNS, ...SONG_COLUMNS, 'publishedAt', mayOpen.as('mayOpen')])
    .where(isSongListed(listing));

  const rows = await paged(
    published,
    { time: 'publishedAt', id: 'publications.id' },
    listing.cursor,
  ).execute();

  return rows.map((row) => ({
    kind: 'render',
    id: row.id,
    title: row.title,
    creator: { id: row.ownerId, displayName: row.displayName },
    listedAt: row.publishedAt.toISOString(),
    song: row.mayOpen
      ? { id: row.songId, bpm: row.bpm, thumbnail: thumbnailSchema.parse(row.thumbnail) }
      : null,
    render: toRender(row, listing.serverUrl),
  }));
}

function toRender(
  { id, durationMs, sizeBytes }: Pick<Render, 'id' | 'durationMs' | 'sizeBytes'>,
  serverUrl: string,
): Render {
  const urls = { publicUrl: listeningUrl(serverUrl, id), audioUrl: publicAudioUrl(serverUrl, id) };
  return { id, ...urls, durationMs, sizeBytes };
}
