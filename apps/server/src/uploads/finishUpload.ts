import type { Readable } from 'node:stream';

import type { Tx } from '../db/database.ts';
import { lockAllowance } from '../db/lockAllowance.ts';
import { ApiError } from '../http/ApiError.ts';
import type { MediaDependencies } from '../media/dependencies.ts';
import { removeLater } from '../media/removeFromStorage.ts';
import { openFile } from '../storage/storage.ts';
import { discardUpload, type Upload } from './upload.ts';

/** Reads the staged chunks as one file, from the start each time it is called. */
type ReadUpload = () => AsyncIterable<Buffer>;

/** What makes a whole upload a sample or an export. `inspect` and `record` refuse by ApiError. */
export interface Destination<Facts> {
  /** Checks the file, and says what to store and what it found. */
  inspect(read: ReadUpload): Promise<{ content: Uint8Array | Readable; facts: Facts }>;
  /** Runs once, after the file is stored, and never beside another of the same person's. */
  record(tx: Tx, upload: Upload, facts: Facts): Promise<void>;
  recordRefusal?(tx: Tx, upload: Upload): Promise<void>;
}

/**
 * Stores the whole file and only then records it, so that no row ever names a file that is not
 * there. A refusal discards the upload, while any other failure leaves it to be tried again.
 */
export async function finishUpload<Facts>(
  { database, storage }: MediaDependencies,
  upload: Upload,
  destination: Destination<Facts>,
): Promise<void> {
  async function* read(): AsyncIterable<Buffer> {
    for (const path of upload.chunkPaths) yield* await openFile(storage, path);
  }

  try {
    const { content, facts } = await destination.inspect(read);
    await storage.put(upload.storagePath, content);

    await database.asUser(upload.userId, async (tx) => {
      await lockAllowance(tx, 'uploads');

      // Meanwhile a repeated request may have finished it, or its sender deleted it.
      if (await markFinished(tx, upload.id)) await destination.record(tx, upload, facts);
      else await removeLater(tx, upload.storagePath);
    });
  } catch (error) {
    if (error instanceof ApiError) {
      await database.asUser(upload.userId, async (tx) => {
        await discardUpload(tx, upload.storagePath);
        await destination.recordRefusal?.(tx, upload);
      });
    }
    throw error;
  }
}

async function markFinished(tx: Tx, uploadId: string): Promise<boolean> {
  const { numUpdatedRows } = await tx
    .updateTable('uploads')
    .set({ isFinished: true })
    .where('id', '=', uploadId)
    .where('isFinished', '=', false)
    .executeTakeFirst();

  return numUpdatedRows > 0;
}
