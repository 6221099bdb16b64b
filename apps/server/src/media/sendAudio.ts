import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';

import { ApiError } from '../http/ApiError.ts';
import { openFile, type ByteRange, type Storage } from '../storage/storage.ts';

const UNSATISFIABLE = -1;

export interface AudioFile {
  id: string;
  storagePath: string;
  sizeBytes: number;
}

/** Answers a GET or a HEAD with a stored file, or with the part of it that `Range` asks for. */
export async function sendAudio(
  storage: Storage,
  file: AudioFile,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { id, storagePath, sizeBytes } = file;

  // The audio never changes, but the right to hear it does, so a cache must ask each time.
  const caching = { etag: `"${id}"`, 'cache-control': 'private, no-cache' };
  if (request.headers['if-none-match'] === caching.etag) {
    return reply.status(304).headers(caching).send();
  }

  const range = requestedRange(request, reply, sizeBytes);
  const content =
    request.method === 'HEAD' ? undefined : await openFile(storage, storagePath, range);

  if (range) {
    reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  }
  return reply
    .headers(caching)
    .header('accept-ranges', 'bytes')
    .header('content-length', range ? range.end - range.start + 1 : sizeBytes)
    .type(storagePath.endsWith('.ogg') ? 'audio/ogg' : 'audio/wav')
    .send(content);
}

/** As HTTP allows, a header that is malformed or asks for several parts gets the whole file. */
function requestedRange(
  request: FastifyRequest,
  reply: FastifyReply,
  sizeBytes: number,
): ByteRange | undefined {
  const header = request.headers.range ?? '';
  const ranges = parseRange(sizeBytes, header, { combine: true });

  // The parser also rejects "the last N bytes" of a shorter file, which means all of it.
  if (ranges === UNSATISFIABLE && !header.startsWith('bytes=-')) {
    reply.header('content-range', `bytes */${sizeBytes}`);
    throw new ApiError(
      416,
      'invalid_request',
      `The range is outside the file's ${sizeBytes} bytes.`,
    );
  }

  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
    ? ranges[0]
    : undefined;
}
