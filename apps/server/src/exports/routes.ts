import {
  exportListSchema,
  exportParamsSchema,
  exportSchema,
  publicationRequestSchema,
  updateExportRequestSchema,
  type Export,
} from '@stepjam/core/api/exports';
import { songParamsSchema } from '@stepjam/core/api/songs';

import type { Tx } from '../db/database.ts';
import { callerOf } from '../http/authentication.ts';
import type { App } from '../http/createHttpApp.ts';
import type { ExportDependencies } from './dependencies.ts';
import { registerListeningRoutes } from './listening/routes.tsx';
import { beginExport, deleteExport, setPublished, updateExport } from './manageExports.ts';
import { listExports, readExport, toExport, type ExportRow } from './readExports.ts';
import { registerExportUploadRoutes } from './uploadRoutes.ts';

export function registerExportRoutes(app: App, dependencies: ExportDependencies): void {
  const { database, settings } = dependencies;
  const response = { 200: exportSchema };

  async function exportAfter(
    userId: string,
    work: (tx: Tx) => Promise<ExportRow>,
  ): Promise<Export> {
    return toExport(await database.asUser(userId, work), settings.publicUrl);
  }

  registerExportUploadRoutes(app, dependencies);
  registerListeningRoutes(app, dependencies);

  app.post(
    '/songs/:id/exports',
    { schema: { summary: 'Begin an export of a song', params: songParamsSchema, response } },
    (request) => {
      const { userId } = callerOf(request);
      return exportAfter(userId, (tx) => beginExport(tx, userId, request.params.id));
    },
  );

  app.get(
    '/songs/:id/exports',
    {
      schema: {
        summary: "List a song's exports",
        params: songParamsSchema,
        response: { 200: exportListSchema },
      },
    },
    async (request) => {
      const rows = await database.asUser(callerOf(request).userId, (tx) =>
        listExports(tx, request.params.id),
      );
      return { exports: rows.map((row) => toExport(row, settings.publicUrl)) };
    },
  );

  app.get(
    '/exports/:id',
    { schema: { summary: 'Read an export', params: exportParamsSchema, response } },
    (request) => exportAfter(callerOf(request).userId, (tx) => readExport(tx, request.params.id)),
  );

  app.patch(
    '/exports/:id',
    {
      schema: {
        summary: 'Say that my export is rendering, or has failed',
        params: exportParamsSchema,
        body: updateExportRequestSchema,
        response,
      },
    },
    (request) => {
      const { userId } = callerOf(request);
      return exportAfter(userId, (tx) => updateExport(tx, userId, request.params.id, request.body));
    },
  );

  app.put(
    '/exports/:id/publication',
    {
      schema: {
        summary: 'Publish or unpublish an export',
        params: exportParamsSchema,
        body: publicationRequestSchema,
        response,
      },
    },
    (request) =>
      exportAfter(callerOf(request).userId, (tx) =>
        setPublished(tx, request.params.id, request.body.published),
      ),
  );

  app.delete(
    '/exports/:id',
    { schema: { summary: 'Delete an export, or cancel it', params: exportParamsSchema } },
    async (request, reply) => {
      const { userId } = callerOf(request);
      await database.asUser(userId, (tx) => deleteExport(tx, userId, request.params.id));
      return reply.status(204).send();
    },
  );
}
