import {
  sampleListQuerySchema,
  sampleListSchema,
  sampleParamsSchema,
  sampleSchema,
  updateSampleRequestSchema,
} from '@stepjam/core/api/samples';

import { callerOf } from '../http/authentication.ts';
import type { App } from '../http/createHttpApp.ts';
import { deleteSample, updateSample } from './manageSamples.ts';
import { listSamples, readSample } from './readSamples.ts';
import { registerSampleUploadRoutes, type SampleDependencies } from './uploadRoutes.ts';

export function registerSampleRoutes(app: App, dependencies: SampleDependencies): void {
  const { database } = dependencies;

  registerSampleUploadRoutes(app, dependencies);

  app.get(
    '/samples',
    {
      schema: {
        summary: "List built-in samples, my own or the community's",
        querystring: sampleListQuerySchema,
        response: { 200: sampleListSchema },
      },
    },
    (request) => listSamples(database, callerOf(request).userId, request.query),
  );

  app.get(
    '/samples/:id',
    {
      schema: {
        summary: 'Read a sample',
        params: sampleParamsSchema,
        response: { 200: sampleSchema },
      },
    },
    (request) =>
      database.asUser(callerOf(request).userId, (tx) => readSample(tx, request.params.id)),
  );

  app.patch(
    '/samples/:id',
    {
      schema: {
        summary: 'Rename, share or unshare one of my samples',
        params: sampleParamsSchema,
        body: updateSampleRequestSchema,
        response: { 200: sampleSchema },
      },
    },
    (request) => {
      const { userId } = callerOf(request);

      return database.asUser(userId, async (tx) => {
        await updateSample(tx, userId, request.params.id, request.body);
        return readSample(tx, request.params.id);
      });
    },
  );

  app.delete(
    '/samples/:id',
    {
      schema: {
        summary: 'Delete one of my samples, or cancel its upload',
        params: sampleParamsSchema,
      },
    },
    async (request, reply) => {
      const { userId } = callerOf(request);
      await database.asUser(userId, (tx) => deleteSample(tx, userId, request.params.id));
      return reply.status(204).send();
    },
  );
}
