import type { Refusal } from '@stepjam/core/api/sync';

import type { Tx } from '../db/database.ts';

/** One phone's outbox for one song. */
export interface ClientKey {
  songId: string;
  userId: string;
  clientId: string | null;
}

export interface ClientProgress {
  lastSeq: number;
  /** Stored with the seq, so that a phone whose reply was lost still learns of them. */
  refused: Refusal[];
}

const NO_PROGRESS: ClientProgress = { lastSeq: 0, refused: [] };

export async function readClientProgress(tx: Tx, key: ClientKey): Promise<ClientProgress> {
  if (key.clientId === null) return NO_PROGRESS;

  const progress = await tx
    .selectFrom('syncClients')
    .select(['lastSeq', 'refused'])
    .where('songId', '=', key.songId)
    .where('userId', '=', key.userId)
    .where('clientId', '=', key.clientId)
    .$narrowType<{ refused: Refusal[] }>()
    .executeTakeFirst();

  return progress ?? NO_PROGRESS;
}
