import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import type { ErrorReply } from '@stepjam/core/api/errors';
import type { ConnectionError } from 'fastify';

type Refusal = ErrorReply & { status: number };

const MALFORMED: Refusal = { status: 400, code: 'invalid_request', message: 'This is not HTTP.' };

const REFUSALS: Record<string, Refusal> = {
  HPE_HEADER_OVERFLOW: {
    status: 431,
    code: 'too_large',
    message: 'The URL or headers are too long.',
  },
  ERR_HTTP_REQUEST_TIMEOUT: {
    status: 408,
    code: 'unavailable',
    message: 'The request took too long.',
  },
};

/** Answers, as `{code, message}` too, what Node turns down before it has become a request. */
export function refuseConnection(error: ConnectionError, socket: Socket): void {
  const { status, ...body } = REFUSALS[error.code] ?? MALFORMED;
  const json = JSON.stringify(body);
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Content-Type: application/json',
    `Content-Length: ${json.length}`,
  ];

  if (socket.writable) socket.write([...head, '', json].join('\r\n'));
  socket.destroy();
}
