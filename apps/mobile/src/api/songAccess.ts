import {
  type Participant,
  participantsReplySchema,
  type Visibility,
} from '@stepjam/core/api/songs';
import type { ResultAsync } from 'neverthrow';
import { z } from 'zod';

import type { ApiFailure } from './failure.ts';
import type { Http } from './http.ts';

export function listParticipants(
  http: Http,
  songId: string,
): ResultAsync<Participant[], ApiFailure> {
  return http
    .call({ method: 'GET', path: `/songs/${songId}/participants` }, participantsReplySchema)
    .map(({ participants }) => participants);
}

/** With one's own id, leaves the song. */
export function removeParticipant(
  http: Http,
  songId: string,
  userId: string,
): ResultAsync<void, ApiFailure> {
  return http.call({ method: 'DELETE', path: `/songs/${songId}/participants/${userId}` }, z.void());
}

export function setVisibility(
  http: Http,
  songId: string,
  visibility: Visibility,
): ResultAsync<unknown, ApiFailure> {
  return http.call(
    { method: 'PUT', path: `/songs/${songId}/fields`, json: { visibility } },
    z.object({}),
  );
}

export function deleteSong(http: Http, songId: string): ResultAsync<void, ApiFailure> {
  return http.call({ method: 'DELETE', path: `/songs/${songId}` }, z.void());
}
