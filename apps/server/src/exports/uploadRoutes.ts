import { exportParamsSchema, exportSchema } from '@stepjam/core/api/exports';
import { uploadProgressSchema } from '@stepjam/core/api/uploads';

import { callerOf } from '../http/authentication.ts';
import type { App } from '../http/createHttpApp.ts';
import { offsetHeaders, readChunk } from '../uploads/chunk.ts';
import { receiveChunk } from '../uploads/receiveChunk.ts';
import type { ExportDependencies } from './dependencies.ts';
import { readExport, toExport } from './readExports.ts';
import { EXPORT_DESTINATION, exportOffset, openExportUpload } from './uploadExport.ts';

export function registerExportUploadRoutes(app: App, dependencies: ExportDependencies): void {
  const { database, settings } = dependencies;

  app.head(
    '/exports/:id/content',
    {
      config: { swagger: { exposeHeadRoute: true } },
      schema: { summary: "Learn where to resume an export's upload", params: exportParamsSchema },
    },
    async (request, reply) => {
      const { userId } = callerOf(request);
      const offset = await database.asUser(userId, (tx) =>
        exportOffset(tx, userId, request.params.id),
      );
      return reply.headers(offsetHeaders(offset)).send();
    },
  );

  app.put(
    '/exports/:id/content',
    {
      schema: {
        summary: "Send a chunk of an export's OGG file",
        params: exportParamsSchema,
        response: { 200: exportSchema, 202: uploadProgressSchema },
      },
    },
    async (request, reply) => {
      const { userId } = callerOf(request);
      const { id } = request.params;
      const chunk = readChunk(request);

      const upload = await database.asUser(userId, (tx) =>
        openExportUpload(tx, userId, id, chunk.totalBytes),
      );
      const offset = await receiveChunk(dependencies, upload, chunk, EXPORT_DESTINATION);
      if (offset < upload.sizeBytes) return reply.status(202).send({ offset });

      const row = await database.asUser(userId, (tx) => readExport(tx, id));
      return toExport(row, settings.publicUrl);
    },
  );
}
