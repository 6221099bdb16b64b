import type { ErrorReply } from '@stepjam/core/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isUnavailable } from '../db/isUnavailable.ts';
import { StorageError } from '../storage/storage.ts';
import { ApiError } from './ApiError.ts';

/** Validation lists every fault, and a large request can have thousands. */
const MAX_MESSAGE_LENGTH = 500;

/** Answers any failure as `{code, message}`, and logs those that are the server's fault. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, details } = toApiError(error);

  const route = request.routeOptions.url;
  if (statusCode >= 500) request.log.error({ err: error, route }, 'A request failed');
  if (details?.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);

  const body: ErrorReply = { code, message: message.slice(0, MAX_MESSAGE_LENGTH), details };
  reply.status(statusCode).type('application/json').send(body);
}

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof StorageError) {
    return new ApiError(503, 'unavailable', 'Media storage is unavailable. Try again later.');
  }

  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new ApiError(413, 'too_large', message);
  if (statusCode < 500) return new ApiError(statusCode, 'invalid_request', message);
  if (isUnavailable(error)) return new ApiError(503, 'unavailable', 'Try again in a moment.');

  return new ApiError(500, 'internal_error', 'Something went wrong on the server.');
}
