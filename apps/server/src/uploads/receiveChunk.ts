import { randomUUID } from 'node:crypto';

import { MAX_CHUNKS_PER_UPLOAD } from '@stepjam/core/api/uploads';
import { sql } from 'kysely';

import { ApiError } from '../http/ApiError.ts';
import type { MediaDependencies } from '../media/dependencies.ts';
import type { Chunk } from './chunk.ts';
import { finishUpload, type Destination } from './finishUpload.ts';
import { requireUpload, resumeOffset, type Upload } from './upload.ts';

/**
 * Takes one chunk of an upload, and finishes the upload if that was the last. Returns how many
 * bytes have arrived. A chunk that arrived before changes nothing, so any request can be repeated.
 */
export async function receiveChunk<Facts>(
  dependencies: MediaDependencies,
  upload: Upload,
  chunk: Chunk,
  destination: Destination<Facts>,
): Promise<number> {
  if (chunk.totalBytes !== upload.sizeBytes) {
    const message = `This upload is of ${upload.sizeBytes} bytes, not ${chunk.totalBytes}.`;
    throw new ApiError(400, 'invalid_request', message);
  }

  const isNext = chunk.offset === upload.receivedBytes;
  const current = isNext ? await stageChunk(dependencies, upload, chunk) : upload;

  if (chunk.offset + chunk.bytes.length > current.receivedBytes) {
    const offset = resumeOffset(current);
    throw new ApiError(409, 'wrong_offset', `Resume from byte ${offset}.`, { offset });
  }

  if (current.receivedBytes === current.sizeBytes && !current.isFinished) {
    await finishUpload(dependencies, current, destination);
  }

  return current.receivedBytes;
}

/**
 * No lock is held while storage is at work, so a slow bucket cannot use up the database's
 * connections. Instead each copy of a chunk has its own name, and the first to be recorded counts.
 */
async function stageChunk(
  { database, storage }: MediaDependencies,
  upload: Upload,
  chunk: Chunk,
): Promise<Upload> {
  if (upload.chunkPaths.length >= MAX_CHUNKS_PER_UPLOAD) {
    const message = `A file may come in up to ${MAX_CHUNKS_PER_UPLOAD} chunks. Begin again, with larger ones.`;
    throw new ApiError(413, 'too_large', message);
  }

  const path = `uploads/${upload.id}/${randomUUID()}`;
  await storage.put(path, chunk.bytes);

  const advanced = await database.asUser(upload.userId, (tx) =>
    tx
      .updateTable('uploads')
      .set({
        receivedBytes: chunk.offset + chunk.bytes.length,
        chunkPaths: sql`array_append(chunk_paths, ${path})`,
        updatedAt: sql`now()`,
      })
      .where('id', '=', upload.id)
      .where('receivedBytes', '=', chunk.offset)
      .returningAll()
      .executeTakeFirst(),
  );
  if (advanced) return advanced;

  await storage.remove(path);
  return database.asUser(upload.userId, (tx) => requireUpload(tx, upload.storagePath));
}
