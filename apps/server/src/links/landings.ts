import type { Language } from '@stepjam/core/api/auth';
import { invitationLinkPath, signInLinkPath, songLinkPath } from '@stepjam/core/api/links';
import type { Thumbnail } from '@stepjam/core/api/songs';
import { idSchema } from '@stepjam/core/song';

import type { Database } from '../db/database.ts';
import { previewInvitation } from '../invitations/previewInvitation.ts';
import { INVITATION_WORDING } from '../invitations/wording.ts';
import type { Landing } from './LandingPage.tsx';
import { LINK_WORDING } from './wording.ts';

export function signInLanding(token: string, language: Language): Landing {
  return { path: signInLinkPath(encodeURIComponent(token)), ...LINK_WORDING[language].signIn };
}

export async function invitationLanding(
  database: Database,
  token: string,
  language: Language,
): Promise<Landing> {
  const path = invitationLinkPath(encodeURIComponent(token));
  const invitation = await previewInvitation(database.asOwner, token);
  if (!invitation) return { path, ...LINK_WORDING[language].staleInvitation };

  const { subject, body, codeHint } = INVITATION_WORDING[language](invitation);
  return { path, title: subject, body, thumbnail: invitation.thumbnail, codeHint, code: token };
}

/** A private song's page is the same as that of a song that does not exist. */
export async function songLanding(
  database: Database,
  id: string,
  language: Language,
): Promise<Landing> {
  const path = songLinkPath(encodeURIComponent(id));
  const { publicSongBody, otherSong } = LINK_WORDING[language];
  if (!idSchema.safeParse(id).success) return { path, ...otherSong };

  const song = await database.asOwner
    .selectFrom('songs')
    .select(['title', 'thumbnail'])
    .where('id', '=', id)
    .where('visibility', '=', 'public')
    .where('deletedAt', 'is', null)
    .$narrowType<{ thumbnail: Thumbnail }>()
    .executeTakeFirst();

  return song ? { path, ...song, body: publicSongBody } : { path, ...otherSong };
}
