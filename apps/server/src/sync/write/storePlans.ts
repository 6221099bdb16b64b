import { MAX_CHANGES_IN_ACTIVITY } from '@stepjam/core/api/history';
import type { LoggedEdit } from '@stepjam/core/api/sync';
import { parseNoteKey, type AppliedChange, type NotePlace } from '@stepjam/core/song';
import { sql } from 'kysely';
import type { Pool } from 'pg';

import type { Tx } from '../../db/database.ts';
import { changedRows } from '../../songs/changedRows.ts';
import { mayChangeThumbnail, thumbnailOf } from '../../songs/thumbnail.ts';
import type { Plan } from './planWrite.ts';

interface Outcome {
  stored: boolean;
}

/** False if what the plan assumes no longer holds, in which case nothing is written. */
export async function storePlan(tx: Tx, plan: Plan): Promise<boolean> {
  const write = JSON.stringify(toArgument(plan));
  const { rows } = await sql<Outcome>`select store_write(${write}) as stored`.execute(tx);
  return rows.every(({ stored }) => stored);
}

/** `storePlan` for any number of songs and people, in order, with one round trip and one commit. */
export async function storePlans(pool: Pool, plans: Plan[]): Promise<boolean[]> {
  const { rows } = await pool.query<Outcome>({
    name: 'store-plans',
    text: 'select store_write(write) as stored from jsonb_array_elements($1) as write',
    values: [JSON.stringify(plans.map(toArgument))],
  });
  return rows.map(({ stored }) => stored);
}

/** The argument of the SQL function `store_write`. */
function toArgument({ before, after, senderBefore, senderAfter, ts, logged }: Plan): object {
  const changedNotes = notesChangedBy(logged);
  const mayLookDifferent =
    before.song.samplers !== after.song.samplers || mayChangeThumbnail(after.song, changedNotes);

  return {
    songId: after.song.id,
    userId: senderAfter.userId,
    clientId: senderAfter.clientId,
    assumed: {
      revision: before.revision,
      standing: senderBefore.standing,
      lastSeq: senderBefore.lastSeq,
    },
    revision: after.revision,
    lastSeq: senderAfter.lastSeq,
    refused: senderAfter.refused,
    ts,
    edits: logged.map(({ version, seq, kind, changes }) => ({
      version,
      seq,
      kind,
      changes,
      outline: changes.length > MAX_CHANGES_IN_ACTIVITY ? outlineOf(changes) : undefined,
    })),
    thumbnail: mayLookDifferent ? thumbnailOf(after.song) : undefined,
    changed: changedRows(before.song, after.song, changedNotes),
  };
}

function notesChangedBy(edits: LoggedEdit[]): NotePlace[] {
  const changes = edits.flatMap((edit) => edit.changes).filter(({ entity }) => entity === 'note');
  const keys = new Set(changes.map(({ entityId }) => entityId));
  return [...keys].flatMap((key) => parseNoteKey(key) ?? []);
}

/** "Removed the kick" says more than its first 200 notes do, so notes go last. */
function outlineOf(changes: AppliedChange[]): AppliedChange[] {
  const others = changes.filter(({ entity }) => entity !== 'note');
  const notes = changes.filter(({ entity }) => entity === 'note');
  return others.concat(notes).slice(0, MAX_CHANGES_IN_ACTIVITY);
}
