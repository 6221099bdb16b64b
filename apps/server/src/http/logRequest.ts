import type { FastifyReply, FastifyRequest } from 'fastify';

const SLOW_MS = 1_000;

/** One line a request. Quick successes, of which there can be thousands a second, are `debug`. */
export function logRequest(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  const { statusCode: status, elapsedTime } = reply;
  const level = status >= 400 || elapsedTime >= SLOW_MS ? 'info' : 'debug';

  request.log[level](
    {
      method: request.method,
      // The route's pattern and never the URL, since the URL of a link holds its token.
      route: request.routeOptions.url,
      status,
      durationMs: Math.round(elapsedTime),
      userId: request.caller?.userId,
    },
    'Answered a request',
  );
  done();
}
