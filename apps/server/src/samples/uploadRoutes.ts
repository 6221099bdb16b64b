import {
  newSampleReplySchema,
  newSampleRequestSchema,
  sampleParamsSchema,
  sampleSchema,
} from '@stepjam/core/api/samples';
import { uploadProgressSchema } from '@stepjam/core/api/uploads';

import { callerOf } from '../http/authentication.ts';
import type { App } from '../http/createHttpApp.ts';
import type { RateLimits } from '../http/rateLimits.ts';
import type { MediaDependencies } from '../media/dependencies.ts';
import { offsetHeaders, readChunk } from '../uploads/chunk.ts';
import { receiveChunk } from '../uploads/receiveChunk.ts';
import { requireUpload, resumeOffset, type Upload } from '../uploads/upload.ts';
import { readSample } from './readSamples.ts';
import { beginSample, SAMPLE_DESTINATION, samplePath } from './uploadSample.ts';

/** The thirty slots alone do not bound storage, since songs keep deleted samples. */
const UPLOADS_PER_DAY = { name: 'sample-uploads', points: 300, perSeconds: 24 * 3600 };

export interface SampleDependencies extends MediaDependencies {
  rateLimits: RateLimits;
}

export function registerSampleUploadRoutes(app: App, dependencies: SampleDependencies): void {
  const { database, rateLimits } = dependencies;
  const uploadLimit = rateLimits.shared(UPLOADS_PER_DAY);

  function uploadOf(userId: string, sampleId: string): Promise<Upload> {
    return database.asUser(userId, (tx) => requireUpload(tx, samplePath(userId, sampleId)));
  }

  app.post(
    '/samples',
    {
      schema: {
        summary: 'Begin uploading a sample',
        body: newSampleRequestSchema,
        response: { 200: newSampleReplySchema },
      },
    },
    async (request) => {
      const { userId } = callerOf(request);
      await uploadLimit.consume(userId);
      return { id: await database.asUser(userId, (tx) => beginSample(tx, userId, request.body)) };
    },
  );

  app.head(
    '/samples/:id/content',
    {
      config: { swagger: { exposeHeadRoute: true } },
      schema: { summary: "Learn where to resume a sample's upload", params: sampleParamsSchema },
    },
    async (request, reply) => {
      const upload = await uploadOf(callerOf(request).userId, request.params.id);
      return reply.headers(offsetHeaders(resumeOffset(upload))).send();
    },
  );

  app.put(
    '/samples/:id/content',
    {
      schema: {
        summary: "Send a chunk of a sample's WAV file",
        params: sampleParamsSchema,
        response: { 200: sampleSchema, 202: uploadProgressSchema },
      },
    },
    async (request, reply) => {
      const { userId } = callerOf(request);
      const { id } = request.params;

      const upload = await uploadOf(userId, id);
      const offset = await receiveChunk(
        dependencies,
        upload,
        readChunk(request),
        SAMPLE_DESTINATION,
      );
      if (offset < upload.sizeBytes) return reply.status(202).send({ offset });

      return database.asUser(userId, (tx) => readSample(tx, id));
    },
  );
}
