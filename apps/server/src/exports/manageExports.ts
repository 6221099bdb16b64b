import type { UpdateExportRequest } from '@stepjam/core/api/exports';

import type { Tx } from '../db/database.ts';
import { ApiError } from '../http/ApiError.ts';
import { requireAccess } from '../songs/access.ts';
import { discardUpload } from '../uploads/upload.ts';
import { requireRoom } from './quota.ts';
import { readExport, readOwnExport, type ExportRow } from './readExports.ts';

export async function beginExport(tx: Tx, userId: string, songId: string): Promise<ExportRow> {
  await requireAccess(tx, songId, 'participate');

  const filledSlot = await tx
    .selectFrom('slots')
    .select('id')
    .where('songId', '=', songId)
    .where('pattern', '>', 0)
    .executeTakeFirst();
  if (!filledSlot) {
    throw new ApiError(409, 'empty_arrangement', 'Add a pattern to the arranger first');
  }

  // The size is not known yet, but a full quota can be reported before the phone starts to render.
  await requireRoom(tx, { exportCount: 1, sizeBytes: 1 });

  const { id } = await tx
    .insertInto('exports')
    .values({ songId, userId, creditsMusescore: await usesMusescore(tx, songId) })
    .returning('id')
    .executeTakeFirstOrThrow();

  return readExport(tx, id);
}

async function usesMusescore(tx: Tx, songId: string): Promise<boolean> {
  const sampler = await tx
    .selectFrom('samplers')
    .innerJoin('samples', 'samples.id', 'samplers.sampleId')
    .select('samplers.id')
    .where('songId', '=', songId)
    .where('origin', '=', 'musescore')
    .executeTakeFirst();

  return sampler !== undefined;
}

export async function updateExport(
  tx: Tx,
  userId: string,
  id: string,
  { status }: UpdateExportRequest,
): Promise<ExportRow> {
  const row = await readOwnExport(tx, userId, id);
  if (row.status === 'done') throw exportFinished();

  await tx.updateTable('exports').set({ status }).where('id', '=', id).execute();
  return readExport(tx, id);
}

export function exportFinished(): ApiError {
  return new ApiError(409, 'export_finished', 'This export is done, and can no longer change.');
}

export async function setPublished(tx: Tx, id: string, published: boolean): Promise<ExportRow> {
  const row = await readExport(tx, id);
  await requireAccess(tx, row.songId, 'manage');

  if (!published) {
    await tx.deleteFrom('publications').where('exportId', '=', id).execute();
  } else if (row.status === 'done') {
    await tx
      .insertInto('publications')
      .values({ exportId: id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } else {
    throw new ApiError(409, 'export_unfinished', 'Only an export that is done can be published.');
  }

  return readExport(tx, id);
}

/** For its maker or the song's creator. It also cancels an export that is under way. */
export async function deleteExport(tx: Tx, userId: string, id: string): Promise<void> {
  const row = await readExport(tx, id);
  await requireAccess(tx, row.songId, row.userId === userId ? 'participate' : 'manage');

  await discardUpload(tx, row.storagePath);
  await tx.deleteFrom('exports').where('id', '=', id).execute();
}
