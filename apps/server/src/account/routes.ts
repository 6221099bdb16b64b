import {
  setPasswordRequestSchema,
  updateAccountRequestSchema,
  userSchema,
} from '@stepjam/core/api/auth';

import { slowHash } from '../auth/slowHash.ts';
import { toUser } from '../auth/toUser.ts';
import type { Database } from '../db/database.ts';
import { callerOf, unauthenticated } from '../http/authentication.ts';
import type { App } from '../http/createHttpApp.ts';

interface AccountDependencies {
  database: Database;
}

/** These act as the owner, because the restricted role cannot read any address or password. */
export function registerAccountRoutes(app: App, { database }: AccountDependencies): void {
  app.get(
    '/me',
    { schema: { summary: 'Read my account', response: { 200: userSchema } } },
    async (request) => {
      const user = await database.asOwner
        .selectFrom('users')
        .selectAll()
        .where('id', '=', callerOf(request).userId)
        .executeTakeFirstOrThrow(() => unauthenticated());

      return toUser(user);
    },
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Change my display name or language',
        body: updateAccountRequestSchema,
        response: { 200: userSchema },
      },
    },
    async (request) => {
      const user = await database.asOwner
        .updateTable('users')
        .set(request.body)
        .where('id', '=', callerOf(request).userId)
        .returningAll()
        .executeTakeFirstOrThrow(() => unauthenticated());

      return toUser(user);
    },
  );

  app.put(
    '/me/password',
    { schema: { summary: 'Set my password', body: setPasswordRequestSchema } },
    async (request, reply) => {
      const passwordHash = await slowHash(request.body.password);
      await database.asOwner
        .updateTable('users')
        .set({ passwordHash })
        .where('id', '=', callerOf(request).userId)
        .execute();
      return reply.status(204).send();
    },
  );
}
