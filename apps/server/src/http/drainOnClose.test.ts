import { once } from 'node:events';
import { connect } from 'node:net';

import { expect, test } from 'vitest';

import { createLogger } from '../monitoring/logger.ts';
import { createHttpApp } from './createHttpApp.ts';
import { drainOnClose } from './drainOnClose.ts';

test('a connection that stays silent cannot keep the app from closing', async () => {
  const app = await createHttpApp(createLogger('silent'), []);
  drainOnClose(app, 1);
  const { hostname, port } = new URL(await app.listen({ host: '127.0.0.1', port: 0 }));
  const silent = connect(Number(port), hostname);
  await once(app.server, 'connection');

  await app.close();

  await expect.poll(() => silent.destroyed).toBe(true);
});
