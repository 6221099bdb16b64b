import { fastifyFormbody } from '@fastify/formbody';
import { emailSchema } from '@stepjam/core/api/auth';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import { createAttemptLimit } from '../auth/limits.ts';
import { spendLink } from '../auth/mailedLinks.ts';
import { hashToken } from '../auth/tokens.ts';
import { ApiError } from '../http/ApiError.ts';
import type { App } from '../http/createHttpApp.ts';
import type { RateLimits } from '../http/rateLimits.ts';
import { enqueue } from '../jobs/job.ts';
import { languageOf, sendPage } from '../pages/sendPage.ts';
import { deleteAccount, type DeletionDependencies } from './deleteAccount.ts';
import { DELETION_PATH, DeletionPage } from './DeletionPage.tsx';
import { MAIL_DELETION_LINK } from './jobs.ts';
import type { DeletionStep } from './wording.ts';

const config = { isPublic: true };
const params = z.object({ token: z.string() });
const formSchema = z.object({ email: z.string() });

type DeletionPageDependencies = DeletionDependencies & { rateLimits: RateLimits };

/** Deleting an account without the app. Register it as a plugin, so that only it accepts forms. */
export async function deletionPages(
  app: App,
  dependencies: DeletionPageDependencies,
): Promise<void> {
  const { asOwner } = dependencies.database;
  const limitMail = createAttemptLimit(dependencies.rateLimits, 'deletion');
  await app.register(fastifyFormbody);

  app.get(
    DELETION_PATH,
    { config, schema: { summary: 'The page that asks which account to delete' } },
    (_request, reply) => show(reply, 'ask'),
  );

  app.post(
    DELETION_PATH,
    { config, schema: { summary: 'Mail a link that deletes an account', body: formSchema } },
    async (request, reply) => {
      const { data: email } = emailSchema.safeParse(request.body.email);
      if (!email) return show(reply.status(400), 'invalid', request.body.email);

      try {
        await limitMail(request, email);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        return show(reply.status(429), 'limited', email);
      }

      await enqueue(asOwner, MAIL_DELETION_LINK, { email });
      return show(reply, 'sent');
    },
  );

  app.get(
    `${DELETION_PATH}/:token`,
    { config, schema: { summary: 'The page that asks to confirm a deletion', params } },
    (_request, reply) => show(reply, 'confirm'),
  );

  app.post(
    `${DELETION_PATH}/:token`,
    { config, schema: { summary: 'Delete the account that a link was mailed to', params } },
    async (request, reply) => {
      const link = await spendLink(asOwner, 'delete_account', hashToken(request.params.token));
      if (!link) return show(reply.status(410), 'expired');

      const account = await asOwner
        .selectFrom('users')
        .select('id')
        .where('email', '=', link.email)
        .executeTakeFirst();
      if (account) await deleteAccount(dependencies, account.id);

      return show(reply, 'deleted');
    },
  );
}

function show(reply: FastifyReply, step: DeletionStep, typedEmail?: string): FastifyReply {
  const language = languageOf(reply.request);
  return sendPage(reply, <DeletionPage language={language} step={step} typedEmail={typedEmail} />);
}
