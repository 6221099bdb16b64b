import type { Visibility } from '@stepjam/core/api/songs';

import type { Tx } from '../db/database.ts';
import { lockSong } from './access.ts';

/** A song that turns private loses the people who joined it by editing. */
export async function setVisibility(tx: Tx, songId: string, visibility: Visibility): Promise<void> {
  await lockSong(tx, songId, 'manage');
  await tx.updateTable('songs').set({ visibility }).where('id', '=', songId).execute();
  if (visibility === 'public') return;

  await tx
    .deleteFrom('participants')
    .where('songId', '=', songId)
    .where('role', '=', 'editor')
    .where('isInvited', '=', false)
    .execute();
}
