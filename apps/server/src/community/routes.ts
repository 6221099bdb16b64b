import {
  blockListSchema,
  blockParamsSchema,
  communityPageSchema,
  communityQuerySchema,
  reportRequestSchema,
} from '@stepjam/core/api/community';

import type { Database } from '../db/database.ts';
import { callerOf } from '../http/authentication.ts';
import type { App } from '../http/createHttpApp.ts';
import type { RateLimits } from '../http/rateLimits.ts';
import type { Settings } from '../settings.ts';
import type { AccessChanges } from '../songs/accessChanges.ts';
import { block, listBlocked, unblock } from './blocks.ts';
import { fileReport } from './fileReport.ts';
import { listCommunity } from './listCommunity.ts';

const REPORTS_PER_HOUR = { name: 'reports', points: 60, perSeconds: 3600 };

interface CommunityDependencies {
  database: Database;
  settings: Pick<Settings, 'publicUrl'>;
  rateLimits: RateLimits;
  accessChanges: AccessChanges;
}

export function registerCommunityRoutes(
  app: App,
  { database, settings, rateLimits, accessChanges }: CommunityDependencies,
): void {
  const reportLimit = rateLimits.shared(REPORTS_PER_HOUR);

  app.get(
    '/community',
    {
      schema: {
        summary: 'List public songs and published renders',
        querystring: communityQuerySchema,
        response: { 200: communityPageSchema },
      },
    },
    (request) =>
      listCommunity(database.asOwner, {
        ...request.query,
        viewerId: callerOf(request).userId,
        serverUrl: settings.publicUrl,
      }),
  );

  app.post(
    '/reports',
    { schema: { summary: 'Report a song, render, sample or person', body: reportRequestSchema } },
    async (request, reply) => {
      const { userId } = callerOf(request);
      await reportLimit.consume(userId);
      await database.asUser(userId, (tx) => fileReport(tx, userId, request.body));
      return reply.status(204).send();
    },
  );

  app.get(
    '/blocks',
    { schema: { summary: 'List the people I have blocked', response: { 200: blockListSchema } } },
    async (request) => {
      const { userId } = callerOf(request);
      return { people: await database.asUser(userId, (tx) => listBlocked(tx, userId)) };
    },
  );

  app.put(
    '/blocks/:userId',
    { schema: { summary: 'Block a person', params: blockParamsSchema } },
    async (request, reply) => {
      const { userId } = callerOf(request);
      await database.asUser(userId, (tx) => block(tx, userId, request.params.userId));
      await accessChanges.announce({ userId: request.params.userId });
      return reply.status(204).send();
    },
  );

  app.delete(
    '/blocks/:userId',
    { schema: { summary: 'Unblock a person', params: blockParamsSchema } },
    async (request, reply) => {
      const { userId } = callerOf(request);
      await database.asUser(userId, (tx) => unblock(tx, userId, request.params.userId));
      return reply.status(204).send();
    },
  );
}
