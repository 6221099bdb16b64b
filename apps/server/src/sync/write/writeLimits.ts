import type { RateLimits } from '../../http/rateLimits.ts';
import { countChanges } from '../countChanges.ts';
import type { WriteRequest } from './writeUnderLock.ts';

/** A point is one edit, or a hundred changes. */
const EDIT_RATE = { points: 2000, perSeconds: 10 };
const CHANGES_PER_POINT = 100;
/** No request costs more, so an offline queue of any length gets through by waiting. */
const MAX_POINTS_PER_REQUEST = EDIT_RATE.points / 4;
const HISTORY_RATE = { points: 30, perSeconds: 60 };

/** Rejects with a 429 once a person is writing faster than a person can. */
export type WriteLimits = (request: WriteRequest) => Promise<void>;

export function createWriteLimits(rateLimits: RateLimits): WriteLimits {
  const editLimit = rateLimits.inProcess(EDIT_RATE);
  const historyLimit = rateLimits.inProcess(HISTORY_RATE);

  return (request) => {
    if (request.clientId === null) {
      const limit = request.kind === 'edit' ? editLimit : historyLimit;
      return limit.consume(request.userId);
    }

    const { userId, edits } = request;
    const points = Math.max(edits.length, 1) + Math.floor(countChanges(edits) / CHANGES_PER_POINT);
    return editLimit.consume(userId, Math.min(points, MAX_POINTS_PER_REQUEST));
  };
}
