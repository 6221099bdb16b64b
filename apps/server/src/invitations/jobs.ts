import { languageSchema } from '@stepjam/core/api/auth';
import { invitationLinkPath } from '@stepjam/core/api/links';
import { sql } from 'kysely';
import { z } from 'zod';

import { hashToken } from '../auth/tokens.ts';
import type { Database } from '../db/database.ts';
import type { Job } from '../jobs/job.ts';
import type { Mailer } from '../mail/mailer.tsx';
import type { Settings } from '../settings.ts';
import { createInvitationToken, IS_PENDING } from './invitations.ts';
import { previewInvitation } from './previewInvitation.ts';
import { INVITATION_WORDING } from './wording.ts';

export const MAIL_INVITATION = 'mail-invitation';

const DAYS_KEPT_AFTER_EXPIRY = 30;

const payloadSchema = z.object({ invitationId: z.uuid() });

/** The inviter is not told: their invitation stays pending, like one that was ignored. */
const IS_WELCOME = sql<boolean>`not exists (
  select from blocks join users on users.id = blocker_id
  where users.email = invitations.email and blocked_id = inviter_id
)`;

interface InvitationJobDependencies {
  settings: Settings;
  database: Database;
  mailer: Mailer;
}

export function createInvitationJobs({
  settings,
  database,
  mailer,
}: InvitationJobDependencies): Job[] {
  async function mailInvitation(payload: unknown): Promise<void> {
    const token = createInvitationToken();
    const invitation = await database.asOwner
      .updateTable('invitations')
      .set({ tokenHash: hashToken(token) })
      .where('id', '=', payloadSchema.parse(payload).invitationId)
      .where(IS_PENDING)
      .where(IS_WELCOME)
      .returning('email')
      .executeTakeFirst();

    // It may have been revoked, or its song deleted, while the mail waited.
    const preview = await previewInvitation(database.asOwner, token);
    if (!invitation?.email || !preview) return;

    const language = languageSchema.parse(preview.language);
    const url = settings.publicUrl + invitationLinkPath(token);
    const wording = INVITATION_WORDING[language](preview);
    await mailer.send({ ...wording, to: invitation.email, language, url, code: token });
  }

  /** An old invitation is kept for a while, so that its link can say why it no longer works. */
  async function expireInvitations(): Promise<void> {
    await sql`
      delete from invitations
      where expires_at < now() - make_interval(days => ${DAYS_KEPT_AFTER_EXPIRY})
    `.execute(database.asOwner);
    await sql`
      update invitations set status = 'expired' where status = 'pending' and expires_at <= now()
    `.execute(database.asOwner);
  }

  return [
    { name: MAIL_INVITATION, run: mailInvitation },
    { name: 'expire-invitations', cron: '15 3 * * *', run: expireInvitations },
  ];
}
