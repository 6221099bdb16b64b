import { errorReplySchema, type ErrorReply } from '@stepjam/core/api/errors';
import { z } from 'zod';

/** No answer came from our server, so a write may or may not have landed. */
interface NoAnswer {
  kind: 'no_answer';
  isTemporary: true;
  code: 'unreachable' | 'timeout';
}

/** Our server said no. It is temporary when the server was only busy or broken. */
interface Refused extends ErrorReply {
  kind: 'refused';
  isTemporary: boolean;
  status: number;
  retryAfterMs: number;
}

export type ApiFailure = NoAnswer | Refused;

export const UNREACHABLE: ApiFailure = {
  kind: 'no_answer',
  isTemporary: true,
  code: 'unreachable',
};
export const TIMEOUT: ApiFailure = { kind: 'no_answer', isTemporary: true, code: 'timeout' };

// A newer server may know codes that this app does not.
const refusalSchema = errorReplySchema.extend({
  code: z.string().pipe(errorReplySchema.shape.code.catch('invalid_request')),
});

const PROXY_TOO_LARGE: ErrorReply = { code: 'too_large', message: 'The request is too large.' };

/** Reads a reply that is not a success. */
export function toFailure(status: number, body: unknown, retryAfter: string | null): ApiFailure {
  const refusal = refusalSchema.safeParse(body).data ?? (status === 413 ? PROXY_TOO_LARGE : null);
  // A 403 from a hotel's Wi-Fi portal must not count as losing access to a song.
  if (!refusal) return UNREACHABLE;

  return {
    ...refusal,
    kind: 'refused',
    isTemporary: status === 429 || status >= 500,
    status,
    retryAfterMs: (Number(retryAfter) || 0) * 1000,
  };
}
