import {
  activityReplySchema,
  savedVersionSchema,
  versionReplySchema,
  versionsReplySchema,
  type ActivityEntry,
  type RemixRequest,
  type RestoreRequest,
  type RevertRequest,
  type SavedVersion,
  type VersionReply,
  type VersionsReply,
} from '@stepjam/core/api/history';
import { writeReplySchema, type SongReply, type WriteReply } from '@stepjam/core/api/sync';
import { songContentSchema } from '@stepjam/core/song';
import type { ResultAsync } from 'neverthrow';
import { z } from 'zod';

import type { ApiFailure } from './failure.ts';
import type { Http } from './http.ts';
import { uncheckedNotes, WHOLE_SONG_TIMEOUT_MS as timeoutMs, wholeSongSchema } from './songs.ts';

const wholeVersionSchema = versionReplySchema.extend({
  content: songContentSchema.extend(uncheckedNotes),
});

export function listActivity(http: Http, songId: string): ResultAsync<ActivityEntry[], ApiFailure> {
  const path = `/songs/${songId}/activity`;
  return http.call({ method: 'GET', path }, activityReplySchema).map(({ edits }) => edits);
}

export function listVersions(
  http: Http,
  songId: string,
  before?: string,
): ResultAsync<VersionsReply, ApiFailure> {
  const path = `/songs/${songId}/versions`;
  return http.call({ method: 'GET', path, query: { before } }, versionsReplySchema);
}

export function getVersion(
  http: Http,
  songId: string,
  versionId: string,
): ResultAsync<VersionReply, ApiFailure> {
  const path = `/songs/${songId}/versions/${versionId}`;
  return http.call({ method: 'GET', path, timeoutMs }, wholeVersionSchema);
}

export function saveVersion(
  http: Http,
  songId: string,
  name: string,
): ResultAsync<SavedVersion, ApiFailure> {
  const path = `/songs/${songId}/versions`;
  return http.call({ method: 'POST', path, json: { name }, timeoutMs }, savedVersionSchema);
}

export function deleteVersion(
  http: Http,
  songId: string,
  versionId: string,
): ResultAsync<void, ApiFailure> {
  return http.call({ method: 'DELETE', path: `/songs/${songId}/versions/${versionId}` }, z.void());
}

export function restoreVersion(
  http: Http,
  songId: string,
  json: RestoreRequest,
): ResultAsync<WriteReply, ApiFailure> {
  const path = `/songs/${songId}/restore`;
  return http.call({ method: 'POST', path, json, timeoutMs }, writeReplySchema);
}

export function revertEdits(
  http: Http,
  songId: string,
  json: RevertRequest,
): ResultAsync<WriteReply, ApiFailure> {
  const path = `/songs/${songId}/revert`;
  return http.call({ method: 'POST', path, json, timeoutMs }, writeReplySchema);
}

export function remixSong(
  http: Http,
  songId: string,
  json: RemixRequest = {},
): ResultAsync<SongReply, ApiFailure> {
  const path = `/songs/${songId}/remix`;
  return http.call({ method: 'POST', path, json, timeoutMs }, wholeSongSchema);
}
