import type { EditsReply, WriteReply } from '@stepjam/core/api/sync';
import { REFUSAL_CODES, SKIP_CODES } from '@stepjam/core/song';
import { Counter, type Registry } from 'prom-client';

import type { Bus } from '../../db/bus.ts';
import type { Database } from '../../db/database.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { RateLimits } from '../../http/rateLimits.ts';
import type { Logger } from '../../monitoring/logger.ts';
import type { SongCache } from '../../songs/songCache.ts';
import type { Broadcaster } from '../live/broadcaster.ts';
import { createGroupCommit } from './groupCommit.ts';
import type { Plan } from './planWrite.ts';
import { createQuickWrites } from './quickWrites.ts';
import { withWriteLimits } from './writeLimits.ts';
import {
  writeUnderLock,
  type ClientRequest,
  type ServerRequest,
  type WriteRequest,
} from './writeUnderLock.ts';

/** The one way in which a song changes. Both methods resolve once the write is committed. */
export interface SongWriter {
  writeClientEdits(request: ClientRequest): Promise<EditsReply>;
  writeEdit(request: Omit<ServerRequest, 'clientId'>): Promise<WriteReply>;
}

interface WriterDependencies {
  database: Database;
  bus: Bus;
  logger: Logger;
  metrics: Registry;
  rateLimits: RateLimits;
  songCache: SongCache;
  broadcaster: Broadcaster;
}

interface Waiting {
  request: WriteRequest;
  resolve(plan: Plan): void;
  reject(error: unknown): void;
}

export function createSongWriter(dependencies: WriterDependencies): SongWriter {
  const { database, bus, logger, metrics, rateLimits, songCache, broadcaster } = dependencies;
  const write = withWriteLimits(rateLimits, enqueue);
  const groupCommit = createGroupCommit(database.pool, logger);
  const quickWrites = createQuickWrites();
  // Requests wait here, not for a lock, so a busy song takes one connection and starves no other.
  const queues = new Map<string, Waiting[]>();

  const editCounter = new Counter({
    name: 'stepjam_edits_total',
    help: 'Edits committed by this process',
    registers: [metrics],
  });

  // The database may have been restored meanwhile, and have other edits under the same versions.
  bus.onReconnect(songCache.clear);

  function enqueue(request: WriteRequest): Promise<Plan> {
    return new Promise((resolve, reject) => {
      const waiting = { request, resolve, reject };
      const queue = queues.get(request.songId);
      if (queue) queue.push(waiting);
      else void drain(request.songId, [waiting]);
    });
  }

  async function drain(songId: string, queue: Waiting[]): Promise<void> {
    queues.set(songId, queue);
    while (queue.length > 0) {
      // Whatever goes wrong there goes wrong under the lock too, where it fails one request alone.
      const wentQuickly = await writeQuickly(songId, queue).catch(() => false);
      if (!wentQuickly) await writeFirstUnderLock(queue);
    }
    queues.delete(songId);
  }

  /** Takes the requests that it stores off the queue. False if the next one needs the lock. */
  async function writeQuickly(songId: string, queue: Waiting[]): Promise<boolean> {
    const state = songCache.peek(songId);
    const requests = queue.map(({ request }) => request);
    const plans = state ? quickWrites.plan(state, requests) : [];
    if (plans.length === 0) return false;

    const stored = plans.slice(0, await groupCommit(plans));
    handleCommitted(stored);
    for (const plan of stored) queue.shift()?.resolve(plan);
    return stored.length === plans.length;
  }

  async function writeFirstUnderLock(queue: Waiting[]): Promise<void> {
    const first = queue.shift();
    if (!first) return;

    try {
      const { plan, versionDueAtMs } = await database.asUser(first.request.userId, (tx) =>
        writeUnderLock(tx, songCache, first.request),
      );
      handleCommitted([plan], versionDueAtMs);
      first.resolve(plan);
    } catch (error) {
      first.reject(error);
    }
  }

  function handleCommitted(plans: Plan[], versionDueAtMs?: number): void {
    const state = plans.at(-1)?.after;
    if (!state) return;

    songCache.remember(state);
    for (const plan of plans) quickWrites.remember(plan, versionDueAtMs);

    const edits = plans.flatMap(({ logged }) => logged);
    editCounter.inc(edits.length);
    broadcaster.broadcast(state.song.id, edits);
  }

  return {
    async writeClientEdits(request) {
      const { after, refused } = await write(request);
      return { version: after.version, refused };
    },

    async writeEdit(request) {
      const { after, logged, refused } = await write({ ...request, clientId: null });
      const codes = refused.map(({ code }) => code);

      const reason = REFUSAL_CODES.find((code) => codes.includes(code));
      if (reason) {
        const message = `This would break one of the song's rules: ${reason}.`;
        throw new ApiError(400, 'edit_refused', message, { reason });
      }

      const skipped = SKIP_CODES.filter((code) => codes.includes(code));
      return { version: after.version, changed: logged.length > 0, skipped };
    },
  };
}
