import { CLOSE_CODES } from '@stepjam/core/api/socket';
import { sql } from 'kysely';

import type { Sessions } from '../../auth/sessions.ts';
import type { Database } from '../../db/database.ts';
import type { Logger } from '../../monitoring/logger.ts';
import type { Standing } from '../../songs/access.ts';
import type { AccessChange, AccessChanges } from '../../songs/accessChanges.ts';
import { encode } from './connection.ts';
import type { PresenceTracker } from './presence.ts';
import type { Member, Rooms } from './rooms.ts';

const TRY_AGAIN_LATER = 1013;

/** Closes the sockets of people who may no longer hear a song. */
export interface AccessWatch {
  /** If the database cannot say, the sockets are closed: their phones will reconnect. */
  check(members: Member[]): Promise<void>;
  /** For when no loss was announced: if the database cannot say, it rejects and closes nothing. */
  confirm(members: Member[]): Promise<void>;
}

interface AccessWatchDependencies {
  database: Database;
  logger: Logger;
  sessions: Sessions;
  accessChanges: AccessChanges;
  rooms: Rooms;
  presence: PresenceTracker;
}

interface Access {
  isSignedIn: boolean;
  standing: Standing | null;
  displayName: string | null;
}

export function createAccessWatch(dependencies: AccessWatchDependencies): AccessWatch {
  const { database, logger, sessions, accessChanges, rooms, presence } = dependencies;

  async function confirm(members: Member[]): Promise<void> {
    if (members.length === 0) return;

    const accesses = await readAccess(database, members);

    members.forEach((member, index) => {
      const { isSignedIn, standing, displayName } = accesses[index] ?? {};

      if (!isSignedIn) member.connection.close(CLOSE_CODES.signedOut);
      else if (!standing) member.connection.close(CLOSE_CODES.songDeleted);
      else if (isLoss(member.standing, standing)) member.connection.close(CLOSE_CODES.accessLost);
      else keep(member, standing, displayName ?? '');
    });
  }

  function keep(member: Member, standing: Standing, displayName: string): void {
    const isRenamed = displayName !== member.displayName;
    member.standing = standing;
    member.displayName = displayName;
    if (isRenamed) presence.update(member);
  }

  async function check(members: Member[]): Promise<void> {
    try {
      await confirm(members);
    } catch (error) {
      logger.warn({ err: error }, 'Could not check who may keep a socket open');
      for (const { connection } of members) connection.close(TRY_AGAIN_LATER);
    }
  }

  function membersAffectedBy(change: AccessChange): Member[] {
    if ('songId' in change) return [...(rooms.find(change.songId)?.members ?? [])];
    return rooms.members().filter(({ userId }) => userId === change.userId);
  }

  accessChanges.onChange(async (change) => {
    const members = membersAffectedBy(change);
    await check(members);
    for (const { connection } of members) connection.send(encode({ type: 'details' }));
  });

  sessions.onEnded((sessionId) => {
    const members = rooms.members().filter((member) => member.sessionId === sessionId);
    for (const { connection } of members) connection.close(CLOSE_CODES.signedOut);
  });

  return { check, confirm };
}

function isLoss(before: Standing, now: Standing): boolean {
  return now === 'outsider' || (now === 'removed' && before !== 'removed');
}

/** One row for each member, in their order. */
async function readAccess({ asOwner }: Database, members: Member[]): Promise<Access[]> {
  const songIds = members.map(({ songId }) => songId);
  const userIds = members.map(({ userId }) => userId);
  const sessionIds = members.map(({ sessionId }) => sessionId);

  const { rows } = await sql<Access>`
    select song_standing(song_id, user_id) as standing, display_name,
      exists (select from sessions where sessions.id = session_id) as is_signed_in
    from unnest(${songIds}::uuid[], ${userIds}::uuid[], ${sessionIds}::text[])
      with ordinality as members (song_id, user_id, session_id)
    left join users on users.id = user_id
    order by ordinality
  `.execute(asOwner);

  return rows;
}
