import type { ServerMessage } from '@stepjam/core/api/socket';
import type { SongStatus } from '@stepjam/core/api/sync';
import { fromContent } from '@stepjam/core/song';
import isEqual from 'fast-deep-equal';
import { err, ok, type ResultAsync } from 'neverthrow';

import { UNREACHABLE, type ApiFailure } from '../../api/failure.ts';
import { TIMEOUT_MS, type Http } from '../../api/http.ts';
import { getEditsSince, getSong } from '../../api/songs.ts';
import type { LocalSong } from '../local/localSong.ts';
import { lostAccessOf } from '../lostAccess.ts';
import { oneAtATime } from '../oneAtATime.ts';
import type { LostAccess, SongDetails } from '../types.ts';
import type { Inbox } from './inbox.ts';

/** For the try after a time-out, or a long catch-up on a slow link would never finish. */
const PATIENT_TIMEOUT_MS = 30_000;

/** Keeps a song level with the server's log. */
export interface Follower {
  /** Fetches what was missed. It settles once that is done or has failed. */
  catchUp: () => Promise<void>;
  receive: (message: ServerMessage) => void;
}

interface FollowerDependencies {
  http: Http;
  inbox: Inbox;
  userId: string;
  isRunning: () => boolean;
  onCaughtUp: () => void;
  onLostAccess: (lostAccess: LostAccess) => void;
  reportError: (error: unknown) => void;
}

export function createFollower(local: LocalSong, dependencies: FollowerDependencies): Follower {
  const { http, inbox, userId, isRunning, onCaughtUp, onLostAccess, reportError } = dependencies;
  const { id, outbox, replica, store } = local;
  let hasTimedOut = false;

  /** A reply that comes after sign-out must leave nothing on the phone. */
  function unlessStopped<Reply>(
    request: ResultAsync<Reply, ApiFailure>,
  ): ResultAsync<Reply, ApiFailure> {
    return request.andThen((reply) => (isRunning() ? ok(reply) : err(UNREACHABLE)));
  }

  function fetchSong(): ResultAsync<void, ApiFailure> {
    const clientId = outbox.sendingClientId();

    return unlessStopped(getSong(http, id, clientId)).map((reply) => {
      const { version, lastSeq } = reply;
      inbox.receiveSong({
        song: fromContent(id, reply),
        version,
        details: detailsOf(reply, reply.remixOf),
        handled: { clientId, lastSeq },
      });
      onCaughtUp();
      // The socket may have run ahead of the reply.
      inbox.receiveEdits([]);
    });
  }

  function fetchEdits(): ResultAsync<void, ApiFailure> {
    const clientId = outbox.sendingClientId();
    const since = replica.confirmed().version;
    const request = getEditsSince(
      http,
      id,
      { since, clientId },
      hasTimedOut ? PATIENT_TIMEOUT_MS : TIMEOUT_MS,
    );

    return unlessStopped(request).andThen((reply) => {
      // A server is behind the phone after its database has been restored from a backup.
      if (!reply.edits || reply.version < since) return fetchSong();

      const lastSeq = outbox.lastSeqAmong({ clientId, lastSeq: reply.lastSeq });
      if (inbox.receiveEdits(reply.edits, lastSeq).isErr()) {
        reportError(new Error(`The log does not apply to song ${id} after version ${since}.`));
        return fetchSong();
      }

      const known = store.getState().details;
      const details = detailsOf(reply, known?.remixOf ?? null);
      if (!isEqual(details, known)) store.setState({ details });
      onCaughtUp();
      return ok();
    });
  }

  function handleFailure(failure: ApiFailure): void {
    const lostAccess = lostAccessOf(failure);

    if (lostAccess) onLostAccess(lostAccess);
    else if (store.getState().status === 'loading') store.setState({ status: 'unreachable' });
  }

  async function fetchMissed(): Promise<void> {
    const result = await (store.getState().status === 'ready' ? fetchEdits() : fetchSong());
    hasTimedOut = result.isErr() && result.error.code === 'timeout';
    if (result.isErr()) handleFailure(result.error);
  }

  const catchUp = oneAtATime(() => fetchMissed().catch(reportError));

  function receive(message: ServerMessage): void {
    if (message.type === 'presence') {
      store.setState({ others: message.users.filter((user) => user.userId !== userId) });
      return;
    }
    if (message.type === 'change') inbox.receiveEdits([message]);

    const isBehind = message.type === 'details' || message.version > replica.confirmed().version;
    if (isBehind) void catchUp();
  }

  return { catchUp, receive };
}

function detailsOf(
  { ownerId, visibility, role }: SongStatus,
  remixOf: SongDetails['remixOf'],
): SongDetails {
  return { ownerId, visibility, role, remixOf };
}
