import { z } from 'zod';

import type { Bus } from '../db/bus.ts';
import type { Database, Tx } from '../db/database.ts';
import type { Caller } from '../http/authentication.ts';
import { createToken, hashToken } from './tokens.ts';

/** Also the longest that an ended session can outlive a lost message from another process. */
const FORGET_EVERY_MS = 10_000;

/** Who is signed in, remembered briefly so that a run of requests costs one query. */
export interface Sessions {
  findCaller(token: string): Promise<Caller | null>;
  /** Tells every server process, once the deletion of these sessions is committed. */
  announceEnded(sessionIds: string[]): Promise<void>;
  onEnded(listener: (sessionId: string) => void): void;
}

export function createSessions({ asOwner }: Database, bus: Bus): Sessions {
  // Holding the promise means that a sign-out also discards a look-up that is still under way.
  const callers = new Map<string, Promise<Caller | null>>();
  let forgetAt = 0;

  const listeners: ((sessionId: string) => void)[] = [];
  const endings = bus.channel('session-ended', z.string());

  function handleEnded(sessionId: string): void {
    callers.delete(sessionId);
    listeners.forEach((listener) => listener(sessionId));
  }

  async function lookUp(sessionId: string): Promise<Caller | null> {
    try {
      const session = await asOwner
        .selectFrom('sessions')
        .select('userId')
        .where('id', '=', sessionId)
        .executeTakeFirst();
      return session ? { sessionId, userId: session.userId } : null;
    } catch (error) {
      callers.delete(sessionId);
      throw error;
    }
  }

  endings.subscribe(handleEnded);
  bus.onReconnect(() => callers.clear());

  return {
    findCaller(token) {
      if (performance.now() >= forgetAt) {
        callers.clear();
        forgetAt = performance.now() + FORGET_EVERY_MS;
      }

      const sessionId = hashToken(token);
      const caller = callers.get(sessionId) ?? lookUp(sessionId);
      callers.set(sessionId, caller);
      return caller;
    },

    async announceEnded(sessionIds) {
      sessionIds.forEach(handleEnded);
      await Promise.all(sessionIds.map((sessionId) => endings.publish(sessionId)));
    },

    onEnded(listener) {
      listeners.push(listener);
    },
  };
}

/** Returns the new session's bearer token, which is stored only as a hash. */
export async function insertSession(tx: Tx, userId: string): Promise<string> {
  const token = createToken();
  await tx
    .insertInto('sessions')
    .values({ id: hashToken(token), userId })
    .execute();
  return token;
}

/** Returns the ids to give to `announceEnded` after the commit. */
export async function deleteSessionsOf(db: Database['asOwner'], userId: string): Promise<string[]> {
  const deleted = await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .returning('id')
    .execute();
  return deleted.map(({ id }) => id);
}
