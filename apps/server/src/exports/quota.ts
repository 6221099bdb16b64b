import { EXPORT_QUOTA_BYTES, MAX_EXPORTS_PER_USER } from '@stepjam/core/api/exports';
import { sql } from 'kysely';

import type { Tx } from '../db/database.ts';
import { lockAllowance } from '../db/lockAllowance.ts';
import { ApiError } from '../http/ApiError.ts';

interface Room {
  exportCount: number;
  sizeBytes: number;
}

export async function requireRoom(tx: Tx, wanted: Room): Promise<void> {
  await lockAllowance(tx, 'uploads');

  const kept = await tx
    .selectFrom(sql<Room>`export_usage()`.as('kept'))
    .selectAll()
    .executeTakeFirstOrThrow();

  const isTooMany = kept.exportCount + wanted.exportCount > MAX_EXPORTS_PER_USER;
  if (isTooMany || kept.sizeBytes + wanted.sizeBytes > EXPORT_QUOTA_BYTES) {
    const message = `You can keep ${MAX_EXPORTS_PER_USER} exports, of ${EXPORT_QUOTA_BYTES} bytes in all. Delete an earlier one.`;
    throw new ApiError(409, 'export_quota', message);
  }
}
