import { LRUCache } from 'lru-cache';

import type { SongState } from '../../songs/songCache.ts';
import type { ClientKey } from '../clientProgress.ts';
import { countChanges } from '../countChanges.ts';
import { samplesNamedIn } from './namedSamples.ts';
import { planWrite, type Plan, type Sender } from './planWrite.ts';
import type { ClientRequest, WriteRequest } from './writeUnderLock.ts';

/** Each of a sender's stored refusals counts as one more. */
const MAX_KNOWN_SENDERS = 50_000;
/** Songs share a commit, so one song's part in it must not keep the others waiting. */
const MAX_QUICK_CHANGES = 256;

interface KnownSender {
  sender: Sender;
  versionDueAtMs: number;
}

/** Plans everyday edits from what this process remembers, without asking the database first. */
export interface QuickWrites {
  /** One plan for each request, up to the first that has to be written under the song's lock. */
  plan(state: SongState, requests: WriteRequest[]): Plan[];
  /** Takes note of a plan that was stored. */
  remember(plan: Plan, versionDueAtMs?: number): void;
}

export function createQuickWrites(): QuickWrites {
  const known = new LRUCache<string, KnownSender>({
    maxSize: MAX_KNOWN_SENDERS,
    sizeCalculation: ({ sender }) => 1 + sender.refused.length,
  });

  return {
    plan(state, requests) {
      const plans: Plan[] = [];
      const planned = new Map<string, Sender>();
      let changeCount = 0;

      for (const request of requests) {
        const key = keyOf(request);
        const last = known.get(key);
        if (!last || Date.now() >= last.versionDueAtMs || !needsNoLookUp(request)) break;

        const before = plans.at(-1)?.after ?? state;
        const sender = planned.get(key) ?? last.sender;
        const plan = planWrite(before, sender, { kind: 'edit', edits: request.edits });

        changeCount += Math.max(plan.changeCount, 1);
        if (changeCount > MAX_QUICK_CHANGES) break;

        plans.push(plan);
        planned.set(key, plan.senderAfter);
      }

      return plans;
    },

    remember({ after, senderAfter: sender }, versionDueAtMs) {
      const key = keyOf({
        songId: after.song.id,
        userId: sender.userId,
        clientId: sender.clientId,
      });
      known.set(key, {
        sender,
        versionDueAtMs: versionDueAtMs ?? known.get(key)?.versionDueAtMs ?? 0,
      });
    },
  };
}

function keyOf({ songId, userId, clientId }: ClientKey): string {
  return `${songId} ${userId} ${clientId ?? ''}`;
}

/** An undo needs the log, and a sample needs its permission checked. */
function needsNoLookUp(request: WriteRequest): request is ClientRequest {
  if (request.clientId === null || request.edits.some(({ undoes }) => undoes)) return false;

  const { edits } = request;
  return countChanges(edits) <= MAX_QUICK_CHANGES && samplesNamedIn(edits).length === 0;
}
