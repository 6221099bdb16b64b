import { isDeepStrictEqual } from 'node:util';

import { MAX_CHANGES_PER_EDIT, invert } from '@stepjam/core/song';
import { sql } from 'kysely';

import type { Tx } from '../db/database.ts';
import type { ClientKey } from '../sync/clientProgress.ts';
import { countChanges } from '../sync/countChanges.ts';
import { readEdits } from '../sync/editLog.ts';
import { MAX_CHANGES_PER_WRITE, tooMuchAtOnce, type Inverse } from '../sync/write/planWrite.ts';
import { createLaterWork } from './laterWork.ts';

/** Work older than this is still spared wherever its values differ from the undone edit's. */
const RECENT_WORK = { maxEdits: 1000, maxChanges: MAX_CHANGES_PER_EDIT };

/** What takes back each of a client's logged edits, by seq, sparing what others have done since. */
export async function readInverses(
  tx: Tx,
  { songId, userId, clientId }: ClientKey,
  seqs: number[],
): Promise<Map<number, Inverse>> {
  const inverses = new Map<number, Inverse>();
  if (seqs.length === 0) return inverses;

  const undone = await readEdits(tx, {
    songId,
    where: sql`user_id = ${userId} and client_id = ${clientId} and seq = any(${seqs})`,
    maxEdits: seqs.length,
    maxChanges: MAX_CHANGES_PER_WRITE,
  });
  if (countChanges(undone) >= MAX_CHANGES_PER_WRITE) throw tooMuchAtOnce();

  const oldest = undone.at(-1);
  if (!oldest) return inverses;

  const where = sql`user_id <> ${userId} and version > ${oldest.version}`;
  const byOthers = await readEdits(tx, { songId, where, ...RECENT_WORK });
  const laterWork = createLaterWork();

  for (const edit of [...undone, ...byOthers].sort((a, b) => b.version - a.version)) {
    if (edit.userId === userId && edit.seq !== null) {
      const whole = invert(edit.changes);
      const changes = laterWork.spare(whole);
      inverses.set(edit.seq, { changes, isWhole: isDeepStrictEqual(changes, whole) });
    } else {
      laterWork.add(edit);
    }
  }

  return inverses;
}
