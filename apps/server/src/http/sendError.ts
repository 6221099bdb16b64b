import type { ErrorReply } from '@stepjam/core/api/errors';
import { MAX_CHUNK_BYTES } from '@stepjam/core/api/uploads';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isUnavailable } from '../db/isUnavailable.ts';
import { wasOvertaken } from '../db/wasOvertaken.ts';
import { StorageError } from '../storage/storage.ts';
import { ApiError } from './ApiError.ts';

/** Validation lists every fault, and a large request can have thousands. */
const MAX_MESSAGE_LENGTH = 500;

/** Answers any failure as `{code, message}`, and logs those that are the server's fault. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, details } = toApiError(error, request);

  const route = request.routeOptions.url;
  if (statusCode >= 500) request.log.error({ err: error, route }, 'A request failed');
  if (details?.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);

  // Fastify would hang up on a body that is still arriving, and its sender never read the refusal.
  if (statusCode === 413) reply.removeHeader('connection');

  const body: ErrorReply = { code, message: message.slice(0, MAX_MESSAGE_LENGTH), details };
  reply.status(statusCode).type('application/json').send(body);
}

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof StorageError) {
    return new ApiError(503, 'unavailable', 'Media storage is unavailable. Try again later.');
  }

  const { statusCode = 500 } = error;
  const message = adviceFor(error, request) ?? error.message;
  if (statusCode === 413) return new ApiError(413, 'too_large', message);
  if (statusCode < 500) return new ApiError(statusCode, 'invalid_request', message);
  if (isUnavailable(error) || wasOvertaken(error)) {
    return new ApiError(503, 'unavailable', 'Try again in a moment.');
  }

  return new ApiError(500, 'internal_error', 'Something went wrong on the server.');
}

/** What to do instead, where Fastify's own message does not say. */
function adviceFor({ code }: FastifyError, request: FastifyRequest): string | undefined {
  switch (code) {
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return `The limit is ${request.routeOptions.bodyLimit} bytes of JSON, or ${MAX_CHUNK_BYTES} in a file's chunk.`;
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return "Send JSON as application/json, and a file's chunks as application/octet-stream.";
    case 'FST_ERR_CTP_INVALID_CONTENT_LENGTH':
      // Some clients offer HTTP/2 this way, and Node then reads no body.
      return request.headers.upgrade && 'Use HTTP/1.1, without an Upgrade header.';
    default:
      return undefined;
  }
}
