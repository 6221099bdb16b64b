import { Readable } from 'node:stream';

import { MAX_EXPORT_BYTES } from '@stepjam/core/api/exports';

import type { Tx } from '../db/database.ts';
import { lockAllowance } from '../db/lockAllowance.ts';
import { ApiError } from '../http/ApiError.ts';
import type { Destination } from '../uploads/finishUpload.ts';
import { beginUpload, findUpload, resumeOffset, type Upload } from '../uploads/upload.ts';
import { exportFinished } from './manageExports.ts';
import { measureOgg } from './measureOgg.ts';
import { requireRoom } from './quota.ts';
import { readOwnExport } from './readExports.ts';

export async function exportOffset(tx: Tx, userId: string, id: string): Promise<number> {
  const { status, storagePath, sizeBytes } = await readOwnExport(tx, userId, id);
  if (status === 'done') return sizeBytes;

  const upload = await findUpload(tx, storagePath);
  return upload ? resumeOffset(upload) : 0;
}

/** An export's size is known only once it is rendered, so its first chunk begins the upload. */
export async function openExportUpload(
  tx: Tx,
  userId: string,
  id: string,
  sizeBytes: number,
): Promise<Upload> {
  await lockAllowance(tx, 'uploads');
  const { status, storagePath } = await readOwnExport(tx, userId, id);

  const upload = await findUpload(tx, storagePath);
  if (upload) return upload;

  if (status === 'done') throw exportFinished();
  if (sizeBytes > MAX_EXPORT_BYTES) {
    throw new ApiError(
      413,
      'too_large',
      `This export has ${sizeBytes} bytes. The limit is ${MAX_EXPORT_BYTES}.`,
    );
  }

  await requireRoom(tx, { exportCount: 0, sizeBytes });
  await tx.updateTable('exports').set({ sizeBytes }).where('id', '=', id).execute();
  return beginUpload(tx, { userId, storagePath, sizeBytes });
}

export const EXPORT_DESTINATION: Destination<{ durationMs: number }> = {
  // The file is read twice rather than held, since it may be over a hundred megabytes.
  async inspect(read) {
    return { facts: await measureOgg(read()), content: Readable.from(read()) };
  },

  async record(tx, { storagePath }, { durationMs }) {
    await tx
      .updateTable('exports')
      .set({ status: 'done', durationMs })
      .where('storagePath', '=', storagePath)
      .execute();
  },

  async recordRefusal(tx, { storagePath }) {
    await tx
      .updateTable('exports')
      .set({ status: 'failed', sizeBytes: 0 })
      .where('storagePath', '=', storagePath)
      .execute();
  },
};
