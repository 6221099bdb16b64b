import { MAX_CHUNK_BYTES, UPLOAD_OFFSET_HEADER } from '@stepjam/core/api/uploads';
import type { FastifyRequest } from 'fastify';

import { ApiError } from '../http/ApiError.ts';
import type { App } from '../http/createHttpApp.ts';

const CHUNK_TYPE = 'application/octet-stream';
const CONTENT_RANGE = /^bytes (\d+)-(\d+)\/(\d+)$/i;

export interface Chunk {
  offset: number;
  bytes: Buffer;
  /** The size of the whole file. */
  totalBytes: number;
}

/** Lets routes take a chunk as their body, and refuses one that is too large before reading it. */
export function acceptChunks(app: App): void {
  const options = { parseAs: 'buffer', bodyLimit: MAX_CHUNK_BYTES } as const;
  app.addContentTypeParser(CHUNK_TYPE, options, (_request, body, done) => done(null, body));
}

export function readChunk({ headers, body }: Pick<FastifyRequest, 'headers' | 'body'>): Chunk {
  if (!Buffer.isBuffer(body)) {
    throw new ApiError(415, 'invalid_request', `Send each chunk as ${CHUNK_TYPE}.`);
  }

  const range = CONTENT_RANGE.exec(headers['content-range'] ?? '');
  if (!range) {
    throw new ApiError(400, 'invalid_request', 'Send a Content-Range such as "bytes 0-1023/4096".');
  }

  const offset = Number(range[1]);
  const end = Number(range[2]) + 1;
  const totalBytes = Number(range[3]);
  if (body.length === 0 || offset + body.length !== end || end > totalBytes) {
    const message = `The Content-Range does not fit a chunk of ${body.length} bytes.`;
    throw new ApiError(400, 'invalid_request', message);
  }

  return { offset, bytes: body, totalBytes };
}

/** Tells a sender where its next chunk starts. */
export function offsetHeaders(offset: number): Record<string, number> {
  return { [UPLOAD_OFFSET_HEADER]: offset };
}
