import { sql } from 'kysely';

import type { Tx } from '../db/database.ts';

/**
 * Adds samples to a song for good, which lets everyone who can read the song hear them. Returns
 * those that the song may use, leaving out a stranger's unshared sample and one that is gone.
 */
export async function attachSamples(
  tx: Tx,
  songId: string,
  sampleIds: string[],
): Promise<Set<string>> {
  if (sampleIds.length === 0) return new Set();

  const query = sql<{ id: string }>`select attach_samples(${songId}, ${sampleIds}) as id`;
  const { rows } = await query.execute(tx);
  return new Set(rows.map(({ id }) => id));
}
