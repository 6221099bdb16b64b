import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino, type DestinationStream } from 'pino';

export type Logger = FastifyBaseLogger;

/** Writes one JSON line an event, to standard output unless given a destination. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { req: describeRequest } }, destination);
}

/** Gives the route's pattern and never the URL, since the URL of a link holds its token. */
function describeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url, ip: request.ip };
}
