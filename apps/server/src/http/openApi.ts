import { fastifySwagger } from '@fastify/swagger';
import { errorReplySchema } from '@stepjam/core/api/errors';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { App } from './createHttpApp.ts';

const UNDESCRIBED_SUCCESS = { '2xx': z.null().describe('A page, a file, or no content') };

/** Describes the routes that are registered after it, from the schemas that validate them. */
export async function registerOpenApi(app: App, publicUrl: string): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Stepjam', version: '1' },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },

    transform(operation) {
      const security = operation.route.config?.isPublic ? [] : [{ bearer: [] }];
      const successes = operation.schema?.response ?? UNDESCRIBED_SUCCESS;
      const response = { ...successes, default: errorReplySchema };

      return jsonSchemaTransform({
        ...operation,
        schema: { ...operation.schema, security, response },
      });
    },
  });

  app.get(
    '/openapi.json',
    { config: { isPublic: true }, schema: { summary: 'This document' } },
    () => app.swagger(),
  );
}
