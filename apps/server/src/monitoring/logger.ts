import type { FastifyBaseLogger } from 'fastify';
import { pino, type DestinationStream } from 'pino';

export type Logger = FastifyBaseLogger;

/** The driver's errors carry the row that was refused, and sometimes the whole connection. */
const UNLOGGED = ['err.detail', 'err.client'];

/** Writes one JSON line an event, to standard output unless given a destination. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, redact: { paths: UNLOGGED, remove: true } }, destination);
}
