import { UPLOAD_OFFSET_HEADER, uploadProgressSchema } from '@stepjam/core/api/uploads';
import { err, ok, ResultAsync, type Result } from 'neverthrow';
import { z, type ZodType } from 'zod';

import type { ApiFailure } from './failure.ts';
import type { Http } from './http.ts';

/** Together, these let a chunk through on a link as slow as 35 kbit/s. */
const CHUNK_BYTES = 256 * 1024;
const CHUNK_TIMEOUT_MS = 60_000;

/** Long enough in all to outlast a server's restart or a change of network. */
const RETRY_DELAYS_MS = [500, 1000, 2000, 4000, 8000];

/** A file that is read in pieces, since an export may not fit in memory. */
export interface UploadFile {
  sizeBytes: number;
  read(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
}

export type UploadFailure =
  ApiFailure | { kind: 'stopped'; isTemporary: false; code: 'cancelled' | 'unreadable_file' };

const CANCELLED: UploadFailure = { kind: 'stopped', isTemporary: false, code: 'cancelled' };
const UNREADABLE: UploadFailure = { kind: 'stopped', isTemporary: false, code: 'unreadable_file' };

interface UploadRequest<Reply> {
  /** `/samples/:id/content` or `/exports/:id/content` */
  path: string;
  file: UploadFile;
  /** What the last chunk is answered with. */
  replySchema: ZodType<Reply>;
  /** The share of the file that the server holds, from 0 to 1. */
  onProgress(fraction: number): void;
  /** Stops the upload, without waiting for a chunk that is on its way. */
  signal?: AbortSignal;
}

export function fileOfBytes(bytes: Uint8Array): UploadFile {
  return {
    sizeBytes: bytes.length,
    read: (offset, length) => Promise.resolve(bytes.slice(offset, offset + length)),
  };
}

/** Sends what the server still lacks of a file. After a failure, the same call resumes it. */
export function upload<Reply>(
  http: Http,
  request: UploadRequest<Reply>,
): ResultAsync<Reply, UploadFailure> {
  return new ResultAsync(sendChunks(http, request));
}

async function sendChunks<Reply>(
  http: Http,
  request: UploadRequest<Reply>,
): Promise<Result<Reply, UploadFailure>> {
  const { path, file, signal } = request;

  // If all of it has arrived, the last byte is sent again, to get the reply that was missed.
  let offset = Math.min(await receivedBytes(http, path), file.sizeBytes - 1);
  let failureCount = 0;

  while (!signal?.aborted) {
    request.onProgress(offset / file.sizeBytes);
    const answer = await sendChunk(http, request, offset);

    if (answer.isErr()) {
      const delayMs = RETRY_DELAYS_MS[failureCount++];
      if (!answer.error.isTemporary || delayMs === undefined) return err(answer.error);
      await new Promise<void>((resolve) => setTimeout(resolve, delayMs));
    } else if ('offset' in answer.value) {
      offset = answer.value.offset;
      failureCount = 0;
    } else {
      request.onProgress(1);
      return ok(answer.value.reply);
    }
  }

  return err(CANCELLED);
}

/**
 * A refused HEAD has no body to say why, so it counts as 0. The first chunk then meets either the
 * same refusal in full, or the true offset.
 */
function receivedBytes(http: Http, path: string): Promise<number> {
  return http
    .send({ method: 'HEAD', path })
    .map(({ headers }) => Number(headers.get(UPLOAD_OFFSET_HEADER)))
    .unwrapOr(0);
}

function sendChunk<Reply>(
  http: Http,
  { path, file, replySchema, signal }: UploadRequest<Reply>,
  offset: number,
): ResultAsync<{ offset: number } | { reply: Reply }, UploadFailure> {
  const length = Math.min(CHUNK_BYTES, file.sizeBytes - offset);
  const headers = { 'Content-Range': `bytes ${offset}-${offset + length - 1}/${file.sizeBytes}` };
  const answerSchema = z.union([
    uploadProgressSchema,
    replySchema.transform((reply) => ({ reply })),
  ]);
  const readChunk = ResultAsync.fromThrowable(
    () => file.read(offset, length),
    () => UNREADABLE,
  );

  return readChunk()
    .andThen((bytes) =>
      http.call(
        { method: 'PUT', path, headers, bytes, timeoutMs: CHUNK_TIMEOUT_MS, signal },
        answerSchema,
      ),
    )
    .mapErr((failure) => (signal?.aborted ? CANCELLED : failure));
}
