import { MAX_UNFINISHED_UPLOADS, UPLOAD_LIFETIME_HOURS } from '@stepjam/core/api/uploads';
import type { Insertable, Selectable } from 'kysely';

import type { Tx } from '../db/database.ts';
import { lockAllowance } from '../db/lockAllowance.ts';
import type { Uploads } from '../db/schema.ts';
import { ApiError } from '../http/ApiError.ts';

export type Upload = Selectable<Uploads>;

export async function beginUpload(tx: Tx, upload: Insertable<Uploads>): Promise<Upload> {
  await lockAllowance(tx, 'uploads');

  const unfinished = await tx
    .selectFrom('uploads')
    .select('id')
    .where('userId', '=', upload.userId)
    .where('isFinished', '=', false)
    .execute();

  if (unfinished.length >= MAX_UNFINISHED_UPLOADS) {
    const message = `You have ${MAX_UNFINISHED_UPLOADS} unfinished uploads. Finish or delete one, or wait ${UPLOAD_LIFETIME_HOURS} hours.`;
    throw new ApiError(409, 'too_many_uploads', message);
  }

  return tx.insertInto('uploads').values(upload).returningAll().executeTakeFirstOrThrow();
}

export function findUpload(tx: Tx, storagePath: string): Promise<Upload | undefined> {
  return tx
    .selectFrom('uploads')
    .selectAll()
    .where('storagePath', '=', storagePath)
    .executeTakeFirst();
}

export async function requireUpload(tx: Tx, storagePath: string): Promise<Upload> {
  const upload = await findUpload(tx, storagePath);
  if (!upload) {
    throw new ApiError(404, 'not_found', 'There is no such upload. It may have expired.');
  }
  return upload;
}

/** Returns whether there was one. */
export async function discardUpload(tx: Tx, storagePath: string): Promise<boolean> {
  const result = await tx
    .deleteFrom('uploads')
    .where('storagePath', '=', storagePath)
    .executeTakeFirst();
  return result.numDeletedRows > 0;
}

/**
 * The byte to send next. If storing the whole file failed, that is the last one again, since only
 * a chunk can set off another try.
 */
export function resumeOffset({ isFinished, receivedBytes, sizeBytes }: Upload): number {
  return isFinished ? sizeBytes : Math.min(receivedBytes, sizeBytes - 1);
}
