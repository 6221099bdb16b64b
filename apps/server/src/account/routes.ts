import {
  setPasswordRequestSchema,
  updateAccountRequestSchema,
  userSchema,
} from '@stepjam/core/api/auth';

import { toUser } from '../auth/toUser.ts';
import { callerOf, unauthenticated } from '../http/authentication.ts';
import type { App } from '../http/createHttpApp.ts';
import type { RateLimits } from '../http/rateLimits.ts';
import { deleteAccount, type DeletionDependencies } from './deleteAccount.ts';
import { setPassword } from './setPassword.ts';

/** Each costs the server a slow hash. */
const PASSWORD_CHANGES = { name: 'password-changes', points: 10, perSeconds: 15 * 60 };

interface AccountDependencies extends DeletionDependencies {
  rateLimits: RateLimits;
}

/** These act as the owner, because the restricted role cannot read any address or password. */
export function registerAccountRoutes(app: App, dependencies: AccountDependencies): void {
  const { database, accessChanges, rateLimits } = dependencies;
  const passwordLimit = rateLimits.shared(PASSWORD_CHANGES);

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

      // Open sockets show the name in their song's presence.
      await accessChanges.announce({ userId: user.id });
      return toUser(user);
    },
  );

  app.put(
    '/me/password',
    { schema: { summary: 'Set my password', body: setPasswordRequestSchema } },
    async (request, reply) => {
      const caller = callerOf(request);
      await passwordLimit.consume(caller.userId);
      await setPassword(database, caller, request.body.password);
      return reply.status(204).send();
    },
  );

  app.delete('/me', { schema: { summary: 'Delete my account' } }, async (request, reply) => {
    await deleteAccount(dependencies, callerOf(request).userId);
    return reply.status(204).send();
  });
}
