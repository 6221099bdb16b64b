import { fastifyCors } from '@fastify/cors';
import { z } from 'zod';

import type { App } from '../src/http/createHttpApp.ts';

const tokenQuerySchema = z.object({ token: z.string() });

/** What the browser preview needs and a phone does not. */
export async function admitBrowsers(app: App): Promise<void> {
  await app.register(fastifyCors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: '*',
    maxAge: 600,
  });

  // A browser cannot put a header on a WebSocket, so the preview sends `?token=`.
  app.addHook('onRequest', (request, _reply, done) => {
    const query = tokenQuerySchema.safeParse(request.query);
    if (query.success) request.raw.headers.authorization = `Bearer ${query.data.token}`;
    done();
  });
}
