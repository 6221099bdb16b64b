import type { ErrorCode, ErrorDetails } from '@stepjam/core/api/errors';

/** A refusal, which reaches the caller as `{code, message}` with this status. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly code: ErrorCode;
  readonly details?: ErrorDetails;

  constructor(statusCode: number, code: ErrorCode, message: string, details?: ErrorDetails) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}
