import type { Thumbnail } from '@stepjam/core/api/songs';
import type { Kysely } from 'kysely';

import { hashToken } from '../auth/tokens.ts';
import type { DB } from '../db/schema.ts';
import { IS_PENDING } from './invitations.ts';

/** What an invitation's mail and page say about it. */
export interface InvitationPreview {
  title: string;
  thumbnail: Thumbnail;
  inviterName: string;
  /** That of the invited address's account or, failing that, the inviter's. */
  language: string;
}

/** Changes nothing, and finds nothing unless the invitation can still be accepted. */
export function previewInvitation(
  owner: Kysely<DB>,
  token: string,
): Promise<InvitationPreview | undefined> {
  return owner
    .selectFrom('invitations')
    .innerJoin('songs', 'songs.id', 'invitations.songId')
    .innerJoin('users as inviter', 'inviter.id', 'invitations.inviterId')
    .leftJoin('users as invitee', 'invitee.email', 'invitations.email')
    .select(({ fn }) => [
      'songs.title',
      'songs.thumbnail',
      'inviter.displayName as inviterName',
      fn.coalesce('invitee.language', 'inviter.language').as('language'),
    ])
    .where('tokenHash', '=', hashToken(token))
    .where(IS_PENDING)
    .where('songs.deletedAt', 'is', null)
    .$narrowType<{ thumbnail: Thumbnail }>()
    .executeTakeFirst();
}
