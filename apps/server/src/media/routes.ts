import { z } from 'zod';

import type { Tx } from '../db/database.ts';
import { ApiError } from '../http/ApiError.ts';
import { callerOf } from '../http/authentication.ts';
import type { App } from '../http/createHttpApp.ts';
import { isSafePath } from '../storage/storage.ts';
import type { MediaDependencies } from './dependencies.ts';
import { sendAudio, type AudioFile } from './sendAudio.ts';

export function registerMediaRoutes(app: App, { database, storage }: MediaDependencies): void {
  app.route({
    method: ['GET', 'HEAD'],
    url: '/media/*',
    compress: false,
    schema: { summary: 'Download a sample or an export', params: z.object({ '*': z.string() }) },

    async handler(request, reply) {
      const file = await database.asUser(callerOf(request).userId, (tx) =>
        findFile(tx, request.params['*']),
      );
      if (!file) throw new ApiError(404, 'not_found', 'There is no such file.');

      return sendAudio(storage, file, request, reply);
    },
  });
}

/** A path reaches storage only by way of a row that the policies let the caller see. */
async function findFile(tx: Tx, path: string): Promise<AudioFile | undefined> {
  if (!isSafePath(path)) return undefined;

  const columns = ['id', 'storagePath', 'sizeBytes'] as const;
  const sample = tx.selectFrom('samples').select(columns).where('storagePath', '=', path);
  const render = tx
    .selectFrom('exports')
    .select(columns)
    .where('storagePath', '=', path)
    .where('status', '=', 'done');

  return sample.unionAll(render).executeTakeFirst();
}
