import {
  saveVersionRequestSchema,
  savedVersionSchema,
  versionParamsSchema,
  versionReplySchema,
  versionsQuerySchema,
  versionsReplySchema,
} from '@stepjam/core/api/history';
import { songParamsSchema } from '@stepjam/core/api/songs';

import type { Database } from '../db/database.ts';
import { callerOf } from '../http/authentication.ts';
import type { App } from '../http/createHttpApp.ts';
import type { RateLimits } from '../http/rateLimits.ts';
import { requireAccess } from '../songs/access.ts';
import type { SongCache } from '../songs/songCache.ts';
import { deleteNamedVersion, saveNamedVersion } from './namedVersions.ts';
import { listVersions, readVersion } from './versions.ts';

const NAMING_RATE = { points: 30, perSeconds: 60 };

interface VersionDependencies {
  database: Database;
  rateLimits: RateLimits;
  songCache: SongCache;
}

export function registerVersionRoutes(app: App, dependencies: VersionDependencies): void {
  const { database, rateLimits, songCache } = dependencies;
  const namingLimit = rateLimits.inProcess(NAMING_RATE);

  app.get(
    '/songs/:id/versions',
    {
      schema: {
        summary: "List a song's saved versions",
        params: songParamsSchema,
        querystring: versionsQuerySchema,
        response: { 200: versionsReplySchema },
      },
    },
    (request) =>
      database.asUser(callerOf(request).userId, async (tx) => {
        await requireAccess(tx, request.params.id, 'read');
        return listVersions(tx, request.params.id, request.query.before);
      }),
  );

  app.post(
    '/songs/:id/versions',
    {
      schema: {
        summary: 'Save the song as it is, under a name',
        params: songParamsSchema,
        body: saveVersionRequestSchema,
        response: { 200: savedVersionSchema },
      },
    },
    async (request) => {
      const { userId } = callerOf(request);
      const songId = request.params.id;
      await namingLimit.consume(userId);

      return database.asUser(userId, (tx) =>
        saveNamedVersion(tx, songCache, { songId, userId }, request.body.name),
      );
    },
  );

  app.get(
    '/songs/:id/versions/:versionId',
    {
      schema: {
        summary: 'Read a saved version',
        params: versionParamsSchema,
        response: { 200: versionReplySchema },
      },
    },
    (request) =>
      database.asUser(callerOf(request).userId, async (tx) => {
        await requireAccess(tx, request.params.id, 'read');
        return readVersion(tx, request.params.id, request.params.versionId);
      }),
  );

  app.delete(
    '/songs/:id/versions/:versionId',
    { schema: { summary: 'Delete a version that I named', params: versionParamsSchema } },
    async (request, reply) => {
      const { userId } = callerOf(request);
      const { id: songId, versionId } = request.params;

      await database.asUser(userId, (tx) => deleteNamedVersion(tx, { songId, userId }, versionId));
      return reply.status(204).send();
    },
  );
}
