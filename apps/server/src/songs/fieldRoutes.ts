import {
  songFieldsRequestSchema,
  songParamsSchema,
  type Visibility,
} from '@stepjam/core/api/songs';
import { noteRequestSchema, writeReplySchema } from '@stepjam/core/api/sync';
import { deleteSampler, idSchema, noteKey, updateSong } from '@stepjam/core/song';
import { z } from 'zod';

import type { Database } from '../db/database.ts';
import { callerOf } from '../http/authentication.ts';
import type { App } from '../http/createHttpApp.ts';
import type { SongWriter } from '../sync/write/songWriter.ts';
import type { AccessChanges } from './accessChanges.ts';
import { findSongOfSampler } from './findSongOfSampler.ts';
import { setVisibility } from './setVisibility.ts';

interface FieldDependencies {
  database: Database;
  accessChanges: AccessChanges;
  songWriter: SongWriter;
}

/** Routes that each make one edit, for callers that keep no outbox. */
export function registerFieldRoutes(app: App, dependencies: FieldDependencies): void {
  const { database, accessChanges, songWriter } = dependencies;

  async function changeVisibility(songId: string, userId: string, to: Visibility): Promise<void> {
    await database.asUser(userId, (tx) => setVisibility(tx, songId, to));
    await accessChanges.announce({ songId });
  }

  app.put(
    '/songs/:id/fields',
    {
      schema: {
        summary: "Change a song's title, tempo, swing or visibility",
        params: songParamsSchema,
        body: songFieldsRequestSchema,
        response: { 200: writeReplySchema },
      },
    },
    async (request) => {
      const { userId } = callerOf(request);
      const songId = request.params.id;
      const { visibility, ...settings } = request.body;

      // Either way the edit happens while the song is private, so no private title is shown.
      if (visibility === 'private') await changeVisibility(songId, userId, visibility);
      const written = await songWriter.writeEdit({
        songId,
        userId,
        need: visibility ? 'manage' : 'edit',
        kind: 'edit',
        makeChanges: () => [updateSong(songId, settings)],
      });
      if (visibility === 'public') await changeVisibility(songId, userId, visibility);

      return written;
    },
  );

  app.patch(
    '/notes',
    {
      schema: {
        summary: 'Create, update or delete one note',
        body: noteRequestSchema,
        response: { 200: writeReplySchema },
      },
    },
    (request) => {
      const { songId, op, fields, ...place } = request.body;

      return songWriter.writeEdit({
        songId,
        userId: callerOf(request).userId,
        need: 'edit',
        kind: 'edit',
        makeChanges: () => [{ entity: 'note', entityId: noteKey(place), op, fields }],
      });
    },
  );

  app.delete(
    '/samplers/:id',
    {
      schema: {
        summary: 'Delete a sampler and its notes',
        params: z.object({ id: idSchema }),
        querystring: z.object({ songId: idSchema.optional() }),
        response: { 200: writeReplySchema },
      },
    },
    async (request) => {
      const { userId } = callerOf(request);
      const samplerId = request.params.id;

      return songWriter.writeEdit({
        songId: request.query.songId ?? (await findSongOfSampler(database, samplerId, userId)),
        userId,
        need: 'edit',
        kind: 'edit',
        makeChanges: () => [deleteSampler(samplerId)],
      });
    },
  );
}
