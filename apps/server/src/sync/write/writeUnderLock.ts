import type { Edit, EditKind } from '@stepjam/core/api/sync';
import type { Change } from '@stepjam/core/song';

import type { Tx } from '../../db/database.ts';
import { saveAutomaticVersion } from '../../history/automaticVersions.ts';
import { readInverses } from '../../history/undo.ts';
import { ApiError } from '../../http/ApiError.ts';
import { attachSamples } from '../../samples/attachSamples.ts';
import { lockSong, type Need } from '../../songs/access.ts';
import type { SongCache, SongState } from '../../songs/songCache.ts';
import { readClientProgress, type ClientKey } from '../clientProgress.ts';
import { samplesNamedIn, withUsableSamples } from './namedSamples.ts';
import { planWrite, type Plan, type Write } from './planWrite.ts';
import { storePlan } from './storePlans.ts';

/** Edits from a phone's outbox. */
export interface ClientRequest extends ClientKey {
  clientId: string;
  edits: Edit[];
}

/** One edit that a route works out from the song as it stands, in the write's own transaction. */
export interface ServerRequest extends ClientKey {
  clientId: null;
  need: Need;
  kind: EditKind;
  makeChanges(tx: Tx, state: SongState): Change[] | Promise<Change[]>;
}

export type WriteRequest = ClientRequest | ServerRequest;

interface LockedWrite {
  plan: Plan;
  /** Until this time, the sender's edits need no version saved before them. */
  versionDueAtMs: number;
}

/** The way that any write can take: lock the song, read all that the write needs, then store it. */
export async function writeUnderLock(
  tx: Tx,
  songCache: SongCache,
  request: WriteRequest,
): Promise<LockedWrite> {
  const { songId, userId, clientId } = request;

  const standing = await lockSong(tx, songId, request.clientId === null ? request.need : 'edit');
  const state = await songCache.read(tx, songId);
  const sender = { userId, clientId, standing, ...(await readClientProgress(tx, request)) };

  const write = await toWrite(tx, request, state);
  const plan = planWrite(state, sender, write);
  // Only those of edits that land, or a refused one would let the song's readers hear an upload.
  await attachSamples(tx, songId, samplesNamedIn(plan.logged));

  const versionDueAtMs =
    plan.logged.length > 0 ? await saveAutomaticVersion(tx, state, userId, write.kind) : 0;

  // An operator's take-down does not wait for the song's lock.
  const isStored = await storePlan(tx, plan);
  if (!isStored) throw new ApiError(503, 'unavailable', 'Your access has just changed. Try again.');

  return { plan, versionDueAtMs };
}

async function toWrite(tx: Tx, request: WriteRequest, state: SongState): Promise<Write> {
  if (request.clientId === null) {
    const changes = await request.makeChanges(tx, state);
    return { kind: request.kind, edits: [{ seq: 1, changes }] };
  }

  const undoneSeqs = request.edits.flatMap(({ undoes }) => undoes ?? []);
  return {
    kind: 'edit',
    edits: await withUsableSamples(tx, request.songId, request.edits),
    inverses: await readInverses(tx, request, undoneSeqs),
  };
}
