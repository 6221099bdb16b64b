import type { IncomingHttpHeaders } from 'node:http';

import type { App } from './createHttpApp.ts';

/** Reads a request without a body as `{}`, whatever content type a script sends with every call. */
export function allowEmptyBodies(app: App): void {
  app.addHook('onRequest', (request, _reply, done) => {
    if (!hasBody(request.headers)) {
      delete request.headers['content-type'];
      request.body = {};
    }
    done();
  });
}

function hasBody(headers: IncomingHttpHeaders): boolean {
  return 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
}
