import {
  activityReplySchema,
  remixRequestSchema,
  restoreRequestSchema,
  revertRequestSchema,
} from '@stepjam/core/api/history';
import { songParamsSchema } from '@stepjam/core/api/songs';
import { songReplySchema, writeReplySchema } from '@stepjam/core/api/sync';
import { fromContent } from '@stepjam/core/song';

import type { Database } from '../db/database.ts';
import { callerOf } from '../http/authentication.ts';
import type { App } from '../http/createHttpApp.ts';
import type { RateLimits } from '../http/rateLimits.ts';
import { requireAccess } from '../songs/access.ts';
import { readSong } from '../songs/readSong.ts';
import type { SongCache } from '../songs/songCache.ts';
import type { SongWriter } from '../sync/write/songWriter.ts';
import { readActivity } from './activity.ts';
import { remixSong } from './remix.ts';
import { changesToRestore, isWholeSong } from './restore.ts';
import { changesToRevert } from './revert.ts';
import { readVersion } from './versions.ts';

const REMIX_RATE = { points: 20, perSeconds: 60 };

interface HistoryDependencies {
  database: Database;
  rateLimits: RateLimits;
  songCache: SongCache;
  songWriter: SongWriter;
}

export function registerHistoryRoutes(app: App, dependencies: HistoryDependencies): void {
  const { database, rateLimits, songCache, songWriter } = dependencies;
  const remixLimit = rateLimits.inProcess(REMIX_RATE);

  app.get(
    '/songs/:id/activity',
    {
      schema: {
        summary: "Read a song's latest edits",
        params: songParamsSchema,
        response: { 200: activityReplySchema },
      },
    },
    (request) =>
      database.asUser(callerOf(request).userId, async (tx) => {
        await requireAccess(tx, request.params.id, 'read');
        return { edits: await readActivity(tx, request.params.id) };
      }),
  );

  app.post(
    '/songs/:id/restore',
    {
      schema: {
        summary: 'Bring back a saved version, or one track or pattern of it',
        params: songParamsSchema,
        body: restoreRequestSchema,
        response: { 200: writeReplySchema },
      },
    },
    (request) => {
      const { versionId, ...part } = request.body;

      return songWriter.writeEdit({
        songId: request.params.id,
        userId: callerOf(request).userId,
        need: isWholeSong(part) ? 'manage' : 'edit',
        kind: 'restore',
        async makeChanges(tx, { song }) {
          const { content } = await readVersion(tx, song.id, versionId);
          return changesToRestore(song, fromContent(song.id, content), part);
        },
      });
    },
  );

  app.post(
    '/songs/:id/revert',
    {
      schema: {
        summary: "Take back one edit, or all of one person's",
        params: songParamsSchema,
        body: revertRequestSchema,
        response: { 200: writeReplySchema },
      },
    },
    (request) =>
      songWriter.writeEdit({
        songId: request.params.id,
        userId: callerOf(request).userId,
        need: 'edit',
        kind: 'revert',
        makeChanges: (tx, state) => changesToRevert(tx, state, request.body),
      }),
  );

  app.post(
    '/songs/:id/remix',
    {
      schema: {
        summary: 'Copy a song, or a saved version of it, into a new private song',
        params: songParamsSchema,
        body: remixRequestSchema,
        response: { 200: songReplySchema },
      },
    },
    async (request) => {
      const { userId } = callerOf(request);
      await remixLimit.consume(userId);

      return database.asUser(userId, async (tx) => {
        const remix = { ...request.body, songId: request.params.id, userId };
        const songId = await remixSong(tx, songCache, remix);
        return readSong(tx, songCache, { songId, userId, clientId: null });
      });
    },
  );
}
