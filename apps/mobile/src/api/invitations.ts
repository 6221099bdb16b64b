import {
  acceptInvitationReplySchema,
  type Invitation,
  type InvitationLink,
  invitationLinkSchema,
  invitationListSchema,
  invitationSchema,
} from '@stepjam/core/api/invitations';
import type { ResultAsync } from 'neverthrow';
import { z } from 'zod';

import type { ApiFailure } from './failure.ts';
import type { Http } from './http.ts';

export function listInvitations(http: Http, songId: string): ResultAsync<Invitation[], ApiFailure> {
  return http
    .call({ method: 'GET', path: `/songs/${songId}/invitations` }, invitationListSchema)
    .map(({ invitations }) => invitations);
}

export function inviteByEmail(
  http: Http,
  songId: string,
  email: string,
): ResultAsync<Invitation, ApiFailure> {
  return http.call(
    { method: 'POST', path: `/songs/${songId}/invitations`, json: { email } },
    invitationSchema,
  );
}

export function createInvitationLink(
  http: Http,
  songId: string,
): ResultAsync<InvitationLink, ApiFailure> {
  return http.call(
    { method: 'POST', path: `/songs/${songId}/invitation-links` },
    invitationLinkSchema,
  );
}

export function revokeInvitation(
  http: Http,
  { id, songId }: Invitation,
): ResultAsync<void, ApiFailure> {
  return http.call({ method: 'DELETE', path: `/songs/${songId}/invitations/${id}` }, z.void());
}

/** Gives the id of the song that was joined. */
export function acceptInvitation(http: Http, token: string): ResultAsync<string, ApiFailure> {
  return http
    .call(
      { method: 'POST', path: '/invitations/accept', json: { token } },
      acceptInvitationReplySchema,
    )
    .map(({ songId }) => songId);
}
