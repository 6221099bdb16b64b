import type {
  CommunityEntry,
  CommunityPage,
  communityQuerySchema,
  Render,
} from '@stepjam/core/api/community';
import type { Thumbnail } from '@stepjam/core/api/songs';
import { sql, type Kysely } from 'kysely';
import type { z } from 'zod';

import { matchesSearch } from '../db/matchesSearch.ts';
import { paged, toPage } from '../db/paging.ts';
import type { DB } from '../db/schema.ts';
import { listeningUrl, publicAudioUrl } from '../exports/publicUrls.ts';
import { isBlockedBy } from './isBlockedBy.ts';

type StoredRender = Pick<Render, 'id' | 'durationMs' | 'sizeBytes'>;

/** A listed render itself, or the latest one of a listed song. */
const RENDER = sql<StoredRender | null>`(
  select json_build_object('id', publications.id, 'durationMs', duration_ms, 'sizeBytes', size_bytes)
  from publications join exports on exports.id = export_id
  where publications.id = coalesce(page.publication_id, (
    select publication_id from listings
    where song_id = page.song_id and publication_id is not null
    order by listed_at desc limit 1
  ))
)`;

interface Query extends z.output<typeof communityQuerySchema> {
  viewerId: string;
  serverUrl: string;
}

interface Listing {
  id: string;
  songId: string;
  listedAt: Date;
  title: string;
  bpm: number;
  thumbnail: Thumbnail;
  ownerId: string;
  displayName: string;
  mayOpen: boolean;
  render: StoredRender | null;
}

/**
 * One page of public songs and published renders. It acts as the owner, because a private song's
 * render shows a title that the policies would hide.
 */
export async function listCommunity(db: Kysely<DB>, query: Query): Promise<CommunityPage> {
  const listings = await readListings(db, query);
  const entries = listings.map((listing) => toEntry(listing, query.serverUrl));

  const { rows, nextCursor } = toPage(entries, ({ id, listedAt }) => ({ id, time: listedAt }));
  return { entries: rows, nextCursor };
}

/** The page is chosen first, so that only its own rows are joined, however many match. */
function readListings(
  db: Kysely<DB>,
  { viewerId, kind, search, cursor }: Query,
): Promise<Listing[]> {
  const matching = db
    .selectFrom('listings')
    .select(['id', 'songId', 'publicationId', 'listedAt'])
    .where('isShown', '=', true)
    .where(matchesSearch('searchTitle', search))
    .where(({ not }) => not(isBlockedBy(viewerId, 'ownerId')))
    .$if(kind === undefined, (query) => query.where('isNewest', '=', true))
    .$if(kind === 'song', (query) => query.where('publicationId', 'is', null))
    .$if(kind === 'render', (query) => query.where('publicationId', 'is not', null));

  const mayOpen = sql<boolean>`
    visibility = 'public' or song_standing(songs.id, ${viewerId}) <> 'outsider'
  `;

  return db
    .selectFrom(paged(matching, { time: 'listedAt', id: 'id' }, cursor).as('page'))
    .innerJoin('songs', 'songs.id', 'page.songId')
    .innerJoin('users', 'users.id', 'songs.ownerId')
    .select([
      'page.id',
      'songId',
      'listedAt',
      'title',
      'bpm',
      'thumbnail',
      'ownerId',
      'displayName',
    ])
    .select([mayOpen.as('mayOpen'), RENDER.as('render')])
    .orderBy('listedAt', 'desc')
    .orderBy('page.id', 'desc')
    .$narrowType<{ thumbnail: Thumbnail }>()
    .execute();
}

function toEntry(listing: Listing, serverUrl: string): CommunityEntry {
  const entry = {
    id: listing.id,
    title: listing.title,
    creator: { id: listing.ownerId, displayName: listing.displayName },
    listedAt: listing.listedAt.toISOString(),
  };
  const song = { id: listing.songId, bpm: listing.bpm, thumbnail: listing.thumbnail };
  const render = listing.render && toRender(listing.render, serverUrl);

  return render?.id === listing.id
    ? { ...entry, kind: 'render', song: listing.mayOpen ? song : null, render }
    : { ...entry, kind: 'song', song, render };
}

function toRender(render: StoredRender, serverUrl: string): Render {
  return {
    ...render,
    publicUrl: listeningUrl(serverUrl, render.id),
    audioUrl: publicAudioUrl(serverUrl, render.id),
  };
}
