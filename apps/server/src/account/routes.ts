import {
  setPasswordRequestSchema,
  updateAccountRequestSchema,
  userSchema,
} from '@stepjam/core/api/auth';

import { toUser } from '../auth/toUser.ts';
import { callerOf, unauthenticated } from '../http/authentication.ts';
import type { App } from '../http/createHttpApp.ts';
import { deleteAccount, type DeletionDependencies } from './deleteAccount.ts';
import { setPassword } from './setPassword.ts';

/** These act as the owner, because the restricted role cannot read any address or password. */
export function registerAccountRoutes(app: App, dependencies: DeletionDependencies): void {
  const { database, accessChanges } = dependencies;

  app.get(
    '/me',
    { schema: { summary: 'Read my account', response: { 200: userSchema } } },
    async (request) => {
      const user = await database.asOwner
        .selectFrom('users')
        .selectAll()
        .where('id', '=', callerOf(request).userId)
        .executeTakeFirstOrThrow(() => unauthenticated());

      // Open sockets show the name in their song's presence.
      await accessChanges.announce({ userId: user.id });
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

      // Open sockets show the name in their song's presence.
      await accessChanges.announce({ userId: user.id });
      return toUser(user);
    },
  );

  app.put(
    '/me/password',
    { schema: { summary: 'Set my password', body: setPasswordRequestSchema } },
    async (request, reply) => {
      await setPassword(database, callerOf(request), request.body.password);
      return reply.status(204).send();
    },
  );

  app.delete('/me', { schema: { summary: 'Delete my account' } }, async (request, reply) => {
    await deleteAccount(dependencies, callerOf(request).userId);
    return reply.status(204).send();
  });
}
