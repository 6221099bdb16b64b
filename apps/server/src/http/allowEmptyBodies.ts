import type { IncomingHttpHeaders } from 'node:http';

import type { FastifyReply, FastifyRequest } from 'fastify';

/** Reads a request without a body as `{}`, whatever content type a script sends with every call. */
export function allowEmptyBodies(
  request: FastifyRequest,
  _reply: FastifyReply,
  done: () => void,
): void {
  if (!hasBody(request.headers)) {
    delete request.headers['content-type'];
    request.body = {};
  }
  done();
}

function hasBody(headers: IncomingHttpHeaders): boolean {
  return 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
}
