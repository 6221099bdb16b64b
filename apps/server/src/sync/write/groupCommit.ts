import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Pool } from 'pg';

import type { Logger } from '../../monitoring/logger.ts';
import type { Plan } from './planWrite.ts';
import { storePlans } from './storePlans.ts';

/** Enough to keep the database busy while a commit waits for the disk. */
const MAX_COMMITS_UNDER_WAY = 3;
const MAX_SONGS_PER_COMMIT = 16;

interface Waiting {
  plans: Plan[];
  resolve(storedCount: number): void;
}

/**
 * Commits one song's plans, each built on the last, along with those of other songs that are
 * waiting. Resolves with how many are known to be stored, and never rejects.
 */
export type GroupCommit = (plans: Plan[]) => Promise<number>;

export function createGroupCommit(pool: Pool, logger: Logger): GroupCommit {
  const waiting: Waiting[] = [];
  let underWay = 0;

  async function commit(group: Waiting[]): Promise<void> {
    const plans = group.flatMap((song) => song.plans);
    const outcomes = await storePlans(pool, plans).catch((error: unknown) => {
      logger.warn({ err: error }, 'A group commit failed, so its writes are tried one by one');
      return [];
    });

    for (const song of group) {
      song.resolve(outcomes.splice(0, song.plans.length).filter(Boolean).length);
    }
  }

  async function commitAllWaiting(): Promise<void> {
    underWay += 1;
    // Requests that have already arrived get to join the first commit.
    await nextTurn();
    while (waiting.length > 0) await commit(waiting.splice(0, MAX_SONGS_PER_COMMIT));
    underWay -= 1;
  }

  return (plans) =>
    new Promise((resolve) => {
      waiting.push({ plans, resolve });
      if (underWay < MAX_COMMITS_UNDER_WAY) void commitAllWaiting();
    });
}
