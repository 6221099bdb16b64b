import { sql } from 'kysely';

import type { Tx } from '../db/database.ts';

/** Those that the song may use, which leaves out a stranger's unshared sample and one that is gone. */
export async function findUsableSamples(
  tx: Tx,
  songId: string,
  sampleIds: string[],
): Promise<Set<string>> {
  const query = sql<{ id: string }>`select usable_samples(${songId}, ${sampleIds}) as id`;
  const { rows } = await query.execute(tx);
  return new Set(rows.map(({ id }) => id));
}

/** Adds usable samples to a song for good, which lets everyone who can read the song hear them. */
export async function attachSamples(tx: Tx, songId: string, sampleIds: string[]): Promise<void> {
  if (sampleIds.length > 0) await sql`select attach_samples(${songId}, ${sampleIds})`.execute(tx);
}
