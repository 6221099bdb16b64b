import { loginRequestSchema, signInReplySchema } from '@stepjam/core/api/auth';

import type { Database } from '../db/database.ts';
import { callerOf } from '../http/authentication.ts';
import type { App } from '../http/createHttpApp.ts';
import { deleteSessionsOf, type Sessions } from './sessions.ts';
import { signInWithPassword } from './signInWithPassword.ts';

interface AuthDependencies {
  database: Database;
  sessions: Sessions;
}

export function registerAuthRoutes(app: App, { database, sessions }: AuthDependencies): void {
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
    (request) => signInWithPassword(database, request.body),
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
