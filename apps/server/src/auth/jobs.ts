import { SIGN_IN_CODE_LENGTH, type Language } from '@stepjam/core/api/auth';
import { signInLinkPath } from '@stepjam/core/api/links';

import type { Database } from '../db/database.ts';
import type { Job } from '../jobs/job.ts';
import type { Wording } from '../mail/letter.ts';
import type { Mailer } from '../mail/mailer.tsx';
import type { Settings } from '../settings.ts';
import { deleteExpiredLinks, issueLink, recipientSchema } from './mailedLinks.ts';
import { createCode } from './tokens.ts';
import { CONFIRMATION_WORDING, SIGN_IN_WORDING } from './wording.ts';

export const MAIL_SIGN_IN_LINK = 'mail-sign-in-link';
export const MAIL_CONFIRMATION = 'mail-confirmation';

interface AuthJobDependencies {
  settings: Settings;
  database: Database;
  mailer: Mailer;
}

export function createAuthJobs({ settings, database, mailer }: AuthJobDependencies): Job[] {
  function mailLink(payload: unknown, wording: Record<Language, Wording>): Promise<void> {
    const { email, language } = recipientSchema.parse(payload);
    const code = createCode('0123456789', SIGN_IN_CODE_LENGTH);

    return issueLink(database.asOwner, { purpose: 'sign_in', email, language, code }, (token) => {
      const url = settings.publicUrl + signInLinkPath(token);
      return mailer.send({ ...wording[language], to: email, language, url, code });
    });
  }

  return [
    { name: MAIL_SIGN_IN_LINK, run: (payload) => mailLink(payload, SIGN_IN_WORDING) },
    // A confirmation is a sign-in link in other words: using either proves the address.
    { name: MAIL_CONFIRMATION, run: (payload) => mailLink(payload, CONFIRMATION_WORDING) },
    {
      name: 'delete-expired-links',
      cron: '5 * * * *',
      run: () => deleteExpiredLinks(database.asOwner),
    },
  ];
}
