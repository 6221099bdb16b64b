import type { UpdateSampleRequest } from '@stepjam/core/api/samples';
import { sql, type Kysely } from 'kysely';

import type { Tx } from '../db/database.ts';
import type { DB } from '../db/schema.ts';
import { discardUpload } from '../uploads/upload.ts';
import { sampleNotFound } from './readSamples.ts';
import { samplePath } from './uploadSample.ts';

export async function updateSample(
  tx: Tx,
  userId: string,
  id: string,
  details: UpdateSampleRequest,
): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('samples')
    .set(details)
    .where('id', '=', id)
    .where('ownerId', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();

  if (numUpdatedRows === 0n) throw sampleNotFound();
}

/** Also cancels an upload that has not finished. */
export async function deleteSample(tx: Tx, userId: string, id: string): Promise<void> {
  const hadUpload = await discardUpload(tx, samplePath(userId, id));
  const { hadSample } = await tx
    .selectNoFrom(sql<boolean>`delete_sample(${id})`.as('hadSample'))
    .executeTakeFirstOrThrow();

  if (!hadUpload && !hadSample) throw sampleNotFound();
}

/**
 * Spares a person's shared samples that songs use from the deletion of their account, which takes
 * the rest of their files with it. Run it as the owner, in the same transaction.
 */
export async function disownSharedSamples(db: Kysely<DB>, userId: string): Promise<void> {
  await db
    .updateTable('samples')
    .set({ ownerId: null, deletedAt: sql`now()` })
    .where('ownerId', '=', userId)
    .where('shared', '=', true)
    .where('id', 'in', db.selectFrom('songSamples').select('sampleId'))
    .execute();
}
