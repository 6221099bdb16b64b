import { randomUUID } from 'node:crypto';

import { packSong, packedSongSchema } from '@stepjam/core/api/packedSong';
import {
  createSongRequestSchema,
  seenRequestSchema,
  songListReplySchema,
  songParamsSchema,
} from '@stepjam/core/api/songs';
import { songQuerySchema, songReplySchema } from '@stepjam/core/api/sync';
import { emptySong } from '@stepjam/core/song';

import type { Database } from '../db/database.ts';
import { callerOf } from '../http/authentication.ts';
import type { App } from '../http/createHttpApp.ts';
import type { RateLimits } from '../http/rateLimits.ts';
import { lockSong, requireAccess } from './access.ts';
import type { AccessChanges } from './accessChanges.ts';
import { insertSong } from './insertSong.ts';
import { listSongs, markSeen } from './listSongs.ts';
import { readSong } from './readSong.ts';
import type { SongCache } from './songCache.ts';

const CREATION_RATE = { points: 60, perSeconds: 60 };

interface SongDependencies {
  database: Database;
  rateLimits: RateLimits;
  accessChanges: AccessChanges;
  songCache: SongCache;
}

export function registerSongRoutes(app: App, dependencies: SongDependencies): void {
  const { database, rateLimits, accessChanges, songCache } = dependencies;
  const creationLimit = rateLimits.inProcess(CREATION_RATE);

  app.post(
    '/songs',
    {
      schema: {
        summary: 'Create a song',
        body: createSongRequestSchema,
        response: { 200: songReplySchema },
      },
    },
    async (request) => {
      const { userId } = callerOf(request);
      const { visibility, ...settings } = request.body;
      await creationLimit.consume(userId);

      const song = emptySong(randomUUID(), settings);
      return database.asUser(userId, async (tx) => {
        await insertSong(tx, song, { ownerId: userId, visibility });
        return readSong(tx, songCache, { songId: song.id, userId, clientId: null });
      });
    },
  );

  app.get(
    '/songs',
    {
      schema: { summary: 'List the songs I take part in', response: { 200: songListReplySchema } },
    },
    async (request) => {
      const { userId } = callerOf(request);
      return { songs: await database.asUser(userId, (tx) => listSongs(tx, userId)) };
    },
  );

  app.get(
    '/songs/:id',
    {
      schema: {
        summary: 'Read a whole song',
        params: songParamsSchema,
        querystring: songQuerySchema,
        response: { 200: songReplySchema.or(packedSongSchema) },
      },
      // Every note has passed the song's rules. Checking them all again would double the time.
      serializerCompiler: () => JSON.stringify,
    },
    async (request) => {
      const { userId } = callerOf(request);
      const { clientId = null, notes } = request.query;
      const reader = { songId: request.params.id, userId, clientId };

      const song = await database.asUser(
        userId,
        (tx) => readSong(tx, songCache, reader),
        'repeatable read',
      );
      return notes === 'packed' ? packSong(song) : song;
    },
  );

  app.put(
    '/songs/:id/seen',
    {
      schema: {
        summary: 'Record the version of a song that I have seen',
        params: songParamsSchema,
        body: seenRequestSchema,
      },
    },
    async (request, reply) => {
      const { userId } = callerOf(request);
      const songId = request.params.id;

      await database.asUser(userId, async (tx) => {
        await requireAccess(tx, songId, 'read');
        await markSeen(tx, { songId, userId, version: request.body.version });
      });
      return reply.status(204).send();
    },
  );

  app.delete(
    '/songs/:id',
    { schema: { summary: 'Delete a song', params: songParamsSchema } },
    async (request, reply) => {
      const songId = request.params.id;

      await database.asUser(callerOf(request).userId, async (tx) => {
        await lockSong(tx, songId, 'manage');
        await tx
          .updateTable('songs')
          .set({ deletedAt: new Date() })
          .where('id', '=', songId)
          .execute();
      });
      await accessChanges.announce({ songId });
      return reply.status(204).send();
    },
  );
}
