import { songParamsSchema } from '@stepjam/core/api/songs';
import {
  MAX_EDITS_BODY_BYTES,
  editsReplySchema,
  editsRequestSchema,
  editsSinceQuerySchema,
  editsSinceReplySchema,
  type EditsSinceReply,
} from '@stepjam/core/api/sync';

import type { Database, Tx } from '../db/database.ts';
import { callerOf } from '../http/authentication.ts';
import type { App } from '../http/createHttpApp.ts';
import { readSongStatus } from '../songs/readSong.ts';
import type { ClientKey } from './clientProgress.ts';
import { readEditsBetween } from './editLog.ts';
import type { SongWriter } from './write/songWriter.ts';

interface SyncDependencies {
  database: Database;
  songWriter: SongWriter;
}

export function registerSyncRoutes(app: App, { database, songWriter }: SyncDependencies): void {
  app.post(
    '/songs/:id/edits',
    {
      bodyLimit: MAX_EDITS_BODY_BYTES,
      compress: false,
      schema: {
        summary: "Send a client's numbered edits, each of which is applied at most once",
        params: songParamsSchema,
        body: editsRequestSchema,
        response: { 200: editsReplySchema },
      },
    },
    (request) => {
      const { userId } = callerOf(request);
      return songWriter.writeClientEdits({ songId: request.params.id, userId, ...request.body });
    },
  );

  app.get(
    '/songs/:id/edits',
    {
      schema: {
        summary: 'Read the edits since a version',
        params: songParamsSchema,
        querystring: editsSinceQuerySchema,
        response: { 200: editsSinceReplySchema },
      },
    },
    (request) => {
      const { userId } = callerOf(request);
      const { since, clientId = null } = request.query;
      const reader = { songId: request.params.id, userId, clientId };

      return database.asUser(userId, (tx) => readEditsSince(tx, reader, since), 'repeatable read');
    },
  );
}

async function readEditsSince(tx: Tx, reader: ClientKey, since: number): Promise<EditsSinceReply> {
  const status = await readSongStatus(tx, reader);
  return { ...status, edits: await readEditsBetween(tx, reader.songId, since, status.version) };
}
