import type { Socket } from 'node:net';

import type { App } from './createHttpApp.ts';

const SWEEP_EVERY_MS = 50;

/**
 * Makes sure that closing the app ends. Node closes only the connections that are idle at that
 * moment, and would wait on one that is kept alive after its reply, or on a phone gone silent.
 */
export function drainOnClose(app: App, timeoutMs: number): void {
  const connections = new Set<Socket>();

  app.server.on('connection', (connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });

  app.addHook('preClose', (done) => {
    const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_EVERY_MS);
    const deadline = setTimeout(() => connections.forEach((open) => open.destroy()), timeoutMs);

    app.server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
    done();
  });
}
