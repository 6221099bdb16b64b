import { issueLink, recipientSchema } from '../auth/mailedLinks.ts';
import type { Database } from '../db/database.ts';
import type { Job } from '../jobs/job.ts';
import type { Mailer } from '../mail/mailer.tsx';
import type { Settings } from '../settings.ts';
import { DELETION_PATH } from './DeletionPage.tsx';
import { DELETION_WORDING } from './wording.ts';

export const MAIL_DELETION_LINK = 'mail-deletion-link';

const payloadSchema = recipientSchema.pick({ email: true });

interface AccountJobDependencies {
  settings: Settings;
  database: Database;
  mailer: Mailer;
}

export function createAccountJobs({ settings, database, mailer }: AccountJobDependencies): Job[] {
  /** The account is looked up here, so that the page cannot reveal which addresses have one. */
  async function mailDeletionLink(payload: unknown): Promise<void> {
    const account = await database.asOwner
      .selectFrom('users')
      .select(['email', 'language'])
      .where('email', '=', payloadSchema.parse(payload).email)
      .executeTakeFirst();
    if (!account) return;

    const { email, language } = recipientSchema.parse(account);
    await issueLink(database.asOwner, { purpose: 'delete_account', email, language }, (token) => {
      const url = `${settings.publicUrl}${DELETION_PATH}/${token}`;
      return mailer.send({ ...DELETION_WORDING[language].mail, to: email, language, url });
    });
  }

  return [{ name: MAIL_DELETION_LINK, run: mailDeletionLink }];
}
