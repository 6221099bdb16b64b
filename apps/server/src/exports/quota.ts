import { EXPORT_QUOTA_BYTES, MAX_EXPORTS_PER_USER } from '@stepjam/core/api/exports';
import { sql } from 'kysely';

import type { Tx } from '../db/database.ts';
import { lockAllowance } from '../db/lockAllowance.ts';
import { ApiError } from '../http/ApiError.ts';

interface Room {
  exportCount: number;
  sizeBytes: number;
}

/**
 * Counts every export that the caller has made. They cannot delete those in songs that they have
 * left, so these give way when the quota is full. A refusal rolls that back.
 */
export async function makeRoom(tx: Tx, wanted: Room): Promise<void> {
  await lockAllowance(tx, 'uploads');

  while (!(await hasRoom(tx, wanted))) {
    const hasDeleted = await deleteOneLeftBehind(tx);
    if (!hasDeleted) throw quotaFull();
  }
}

async function hasRoom(tx: Tx, wanted: Room): Promise<boolean> {
  const kept = await tx
    .selectFrom(sql<Room>`export_usage()`.as('kept'))
    .selectAll()
    .executeTakeFirstOrThrow();

  return (
    kept.exportCount + wanted.exportCount <= MAX_EXPORTS_PER_USER &&
    kept.sizeBytes + wanted.sizeBytes <= EXPORT_QUOTA_BYTES
  );
}

async function deleteOneLeftBehind(tx: Tx): Promise<boolean> {
  const { id } = await tx
    .selectNoFrom(sql<string | null>`delete_export_left_behind()`.as('id'))
    .executeTakeFirstOrThrow();

  return id !== null;
}

function quotaFull(): ApiError {
  const message = `You can keep ${MAX_EXPORTS_PER_USER} exports, of ${EXPORT_QUOTA_BYTES} bytes in all. Delete an earlier one.`;
  return new ApiError(409, 'export_quota', message);
}
