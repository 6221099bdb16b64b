import {
  loginRequestSchema,
  magicLinkRequestSchema,
  redeemRequestSchema,
  signInReplySchema,
} from '@stepjam/core/api/auth';

import type { Database } from '../db/database.ts';
import { callerOf } from '../http/authentication.ts';
import type { App } from '../http/createHttpApp.ts';
import type { RateLimits } from '../http/rateLimits.ts';
import { enqueue } from '../jobs/job.ts';
import { MAIL_SIGN_IN_LINK } from './jobs.ts';
import { createAttemptLimit } from './limits.ts';
import { deleteSessionsOf, type Sessions } from './sessions.ts';
import { signInWithLink } from './signInWithLink.ts';
import { signInWithPassword } from './signInWithPassword.ts';

interface AuthDependencies {
  database: Database;
  sessions: Sessions;
  rateLimits: RateLimits;
}

export function registerAuthRoutes(app: App, dependencies: AuthDependencies): void {
  const { database, sessions, rateLimits } = dependencies;
  const limitPasswords = createAttemptLimit(rateLimits, 'password');
  const limitCodes = createAttemptLimit(rateLimits, 'code');
  const limitMail = createAttemptLimit(rateLimits, 'magicLink');

  app.post(
    '/auth/login',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Sign in with a password, creating the account on first use',
        body: loginRequestSchema,
        response: { 200: signInReplySchema },
      },
    },
    async (request) => {
      await limitPasswords(request, request.body.email);
      return signInWithPassword(database, request.body);
    },
  );

  app.post(
    '/auth/magic',
    {
      config: { isPublic: true },
      schema: { summary: 'Mail a sign-in link and code', body: magicLinkRequestSchema },
    },
    async (request, reply) => {
      const { email, language } = request.body;
      await limitMail(request, email);

      const account = await database.asOwner
        .selectFrom('users')
        .select('language')
        .where('email', '=', email)
        .executeTakeFirst();
      await enqueue(database.asOwner, MAIL_SIGN_IN_LINK, {
        email,
        language: account?.language ?? language,
      });
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/magic/redeem',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Sign in with a mailed link or code, creating the account on first use',
        body: redeemRequestSchema,
        response: { 200: signInReplySchema },
      },
    },
    async (request) => {
      await limitCodes(request, 'email' in request.body ? request.body.email : undefined);
      return signInWithLink(dependencies, request.body, request.caller);
    },
  );

  app.post(
    '/auth/logout',
    { schema: { summary: 'Sign out this device' } },
    async (request, reply) => {
      const { sessionId } = callerOf(request);

      await database.asOwner.deleteFrom('sessions').where('id', '=', sessionId).execute();
      await sessions.announceEnded([sessionId]);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/logout-everywhere',
    { schema: { summary: 'Sign out every device' } },
    async (request, reply) => {
      const ended = await deleteSessionsOf(database.asOwner, callerOf(request).userId);

      await sessions.announceEnded(ended);
      return reply.status(204).send();
    },
  );
}
