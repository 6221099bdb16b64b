import { packedSongSchema, unpackSong, type PackedTrack } from '@stepjam/core/api/packedSong';
import {
  songListReplySchema,
  type CreateSongRequest,
  type SongSummary,
} from '@stepjam/core/api/songs';
import {
  editsReplySchema,
  editsSinceReplySchema,
  songReplySchema,
  type EditsReply,
  type EditsRequest,
  type EditsSinceReply,
  type SongReply,
} from '@stepjam/core/api/sync';
import type { Note } from '@stepjam/core/song';
import type { ResultAsync } from 'neverthrow';
import { z } from 'zod';

import type { ApiFailure } from './failure.ts';
import { TIMEOUT_MS, type Http } from './http.ts';

/** The largest song is megabytes long. */
export const WHOLE_SONG_TIMEOUT_MS = 60_000;
const SLOW_UPLOAD_BYTES_PER_SECOND = 16_000;

/** The server has checked every note, and checking them again would freeze a phone for seconds. */
export const uncheckedNotes = { notes: z.custom<Note[]>(Array.isArray) };
export const wholeSongSchema = songReplySchema.extend(uncheckedNotes);
const uncheckedPackedSongSchema = packedSongSchema.extend({
  tracks: z.custom<PackedTrack[]>(Array.isArray),
});

export function listSongs(http: Http): ResultAsync<SongSummary[], ApiFailure> {
  return http
    .call({ method: 'GET', path: '/songs' }, songListReplySchema)
    .map(({ songs }) => songs);
}

export function createSong(
  http: Http,
  song: CreateSongRequest,
): ResultAsync<SongReply, ApiFailure> {
  return http.call({ method: 'POST', path: '/songs', json: song }, wholeSongSchema);
}

export function getSong(
  http: Http,
  songId: string,
  clientId?: string,
): ResultAsync<SongReply, ApiFailure> {
  return http
    .call(
      {
        method: 'GET',
        path: `/songs/${songId}`,
        query: { clientId, notes: 'packed' },
        timeoutMs: WHOLE_SONG_TIMEOUT_MS,
      },
      uncheckedPackedSongSchema,
    )
    .map(unpackSong);
}

export function getEditsSince(
  http: Http,
  songId: string,
  query: { since: number; clientId: string },
  timeoutMs = TIMEOUT_MS,
): ResultAsync<EditsSinceReply, ApiFailure> {
  return http.call(
    { method: 'GET', path: `/songs/${songId}/edits`, query, timeoutMs },
    editsSinceReplySchema,
  );
}

export function postEdits(
  http: Http,
  songId: string,
  request: EditsRequest,
): ResultAsync<EditsReply, ApiFailure> {
  // Without time for its upload, a huge edit on a slow link would be tried for ever.
  const uploadSeconds = Math.floor(JSON.stringify(request).length / SLOW_UPLOAD_BYTES_PER_SECOND);
  const timeoutMs = TIMEOUT_MS + uploadSeconds * 1000;

  return http.call(
    { method: 'POST', path: `/songs/${songId}/edits`, json: request, timeoutMs },
    editsReplySchema,
  );
}

export function markSeen(
  http: Http,
  songId: string,
  version: number,
): ResultAsync<void, ApiFailure> {
  return http.call({ method: 'PUT', path: `/songs/${songId}/seen`, json: { version } }, z.void());
}
