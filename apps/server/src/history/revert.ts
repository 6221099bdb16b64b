import type { RevertRequest } from '@stepjam/core/api/history';
import type { LoggedEdit } from '@stepjam/core/api/sync';
import { applyChanges, diffSongs, invert, type Change, type Song } from '@stepjam/core/song';
import { sql } from 'kysely';

import type { Tx } from '../db/database.ts';
import { ApiError } from '../http/ApiError.ts';
import type { SongState } from '../songs/songCache.ts';
import { readEdits } from '../sync/editLog.ts';
import { createLaterWork } from './laterWork.ts';

const PAGE = { maxEdits: 1000, maxChanges: 25_000 };

/**
 * The changes that take back one edit, or all of one person's. They are the net result, so that
 * taking back a flood of any size is still one edit no larger than a restore.
 */
export async function changesToRevert(
  tx: Tx,
  state: SongState,
  target: RevertRequest,
): Promise<Change[]> {
  const laterWork = createLaterWork();
  // Someone who was removed has no say, or one vandal could keep another's damage in place.
  const participantIds = await readParticipantIds(tx, state.song.id);
  let reverted = state.song;

  for await (const edit of editsBackTo(tx, state, await firstVersionOf(tx, state, target))) {
    if (isTarget(edit, target)) {
      reverted = applyWhatFits(reverted, laterWork.spare(invert(edit.changes)));
    } else if (participantIds.has(edit.userId)) {
      laterWork.add(edit);
    }
  }

  return diffSongs(state.song, reverted);
}

function isTarget(edit: LoggedEdit, target: RevertRequest): boolean {
  return 'userId' in target ? edit.userId === target.userId : edit.version === target.version;
}

async function readParticipantIds(tx: Tx, songId: string): Promise<Set<string>> {
  const rows = await tx
    .selectFrom('participants')
    .select('userId')
    .where('songId', '=', songId)
    .execute();
  return new Set(rows.map(({ userId }) => userId));
}

/** For a person with no kept edits, it is a version that has not happened yet. */
async function firstVersionOf(tx: Tx, state: SongState, target: RevertRequest): Promise<number> {
  const first = await tx
    .selectFrom('edits')
    .select('version')
    .where((eb) => eb.and({ songId: state.song.id, ...target }))
    .orderBy('version')
    .limit(1)
    .executeTakeFirst();

  if (!first && 'version' in target) {
    throw new ApiError(404, 'not_found', 'That edit is not in the log of this song.');
  }
  return first?.version ?? state.version + 1;
}

async function* editsBackTo(tx: Tx, state: SongState, oldest: number): AsyncGenerator<LoggedEdit> {
  let newest = state.version;

  while (newest >= oldest) {
    const where = sql`version between ${oldest} and ${newest}`;
    const page = await readEdits(tx, { songId: state.song.id, where, ...PAGE });
    yield* page;
    newest = (page.at(-1)?.version ?? 0) - 1;
  }
}

/** A sampler whose place has been taken must not keep the rest of a cleared song from returning. */
function applyWhatFits(song: Song, changes: Change[]): Song {
  const result = applyChanges(song, changes);
  if (result.isOk()) return result.value.song;
  if (changes.length === 1) return song;

  const middle = Math.floor(changes.length / 2);
  return applyWhatFits(applyWhatFits(song, changes.slice(0, middle)), changes.slice(middle));
}
