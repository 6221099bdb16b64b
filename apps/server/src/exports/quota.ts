import { EXPORT_QUOTA_BYTES, MAX_EXPORTS_PER_USER } from '@stepjam/core/api/exports';

import type { Tx } from '../db/database.ts';
import { lockAllowance } from '../db/lockAllowance.ts';
import { ApiError } from '../http/ApiError.ts';

interface Room {
  exportCount: number;
  sizeBytes: number;
}

/** Counts only the exports that the policies still show the caller, who can delete no others. */
export async function requireRoom(tx: Tx, userId: string, wanted: Room): Promise<void> {
  await lockAllowance(tx, 'uploads');

  const kept = await tx
    .selectFrom('exports')
    .select('sizeBytes')
    .where('userId', '=', userId)
    .execute();
  const keptBytes = kept.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

  const isTooMany = kept.length + wanted.exportCount > MAX_EXPORTS_PER_USER;
  if (isTooMany || keptBytes + wanted.sizeBytes > EXPORT_QUOTA_BYTES) {
    const message = `You can keep ${MAX_EXPORTS_PER_USER} exports, of ${EXPORT_QUOTA_BYTES} bytes in all. Delete an earlier one.`;
    throw new ApiError(409, 'export_quota', message);
  }
}
