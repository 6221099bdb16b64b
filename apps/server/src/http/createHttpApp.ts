import { fastifyCompress } from '@fastify/compress';
import { fastifyHelmet } from '@fastify/helmet';
import {
  fastify,
  LogController,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Logger } from '../monitoring/logger.ts';
import { allowEmptyBodies } from './allowEmptyBodies.ts';
import { ApiError } from './ApiError.ts';
import { logRequest } from './logRequest.ts';
import { refuseConnection } from './refuseConnection.ts';
import { compileSerializer, compileValidator } from './schemaCompilers.ts';
import { sendError } from './sendError.ts';

/** Long enough for the largest request on a slow link, and an end to one that never finishes. */
const REQUEST_TIMEOUT_MS = 120_000;
/** On a large song, the default of 6 takes three times as long to save a tenth of the bytes. */
const GZIP_LEVEL = 4;

/** Fastify, with requests and replies typed by their zod schemas. */
export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  Logger,
  ZodTypeProvider
>;

/** What all routes share: validation, the shape of errors, security headers and compression. */
export async function createHttpApp(logger: Logger, trustedProxies: string[]): Promise<App> {
  const app = fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    clientErrorHandler: refuseConnection,
    // A request that arrives during shutdown is served, and its connection then closed.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  // iOS would keep each reply on disk, beside the token that asked for it.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  app.addHook('onResponse', logRequest);

  app.addHook('onRequest', allowEmptyBodies);
  app.removeContentTypeParser('text/plain');
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'There is no such route.');
  });

  await app.register(fastifyHelmet, {
    // Only a browser heeds these headers, so `sendPage` adds them and JSON replies go without.
    global: false,
    // HSTS already keeps an https site on https, and a local server has nothing to upgrade to.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  await app.register(fastifyCompress, {
    globalDecompression: false,
    zlibOptions: { level: GZIP_LEVEL },
  });

  return app;
}
