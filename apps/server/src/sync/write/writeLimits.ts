import { ApiError } from '../../http/ApiError.ts';
import type { RateLimits } from '../../http/rateLimits.ts';
import { countChanges } from '../countChanges.ts';
import { MAX_CHANGES_PER_WRITE, type Plan } from './planWrite.ts';
import type { WriteRequest } from './writeUnderLock.ts';

/** A point is one edit, or a hundred changes. */
const EDIT_RATE = { points: 2000, perSeconds: 10 };
const CHANGES_PER_POINT = 100;
/** No request needs more to be let in, so an offline queue of any length gets through by waiting. */
const MAX_POINTS_TO_ENTER = EDIT_RATE.points / 4;
const HISTORY_RATE = { points: 30, perSeconds: 60 };

type Writer = (request: WriteRequest) => Promise<Plan>;

/** Makes a writer reject with a 429 once someone is writing faster than a person can. */
export function withWriteLimits(rateLimits: RateLimits, write: Writer): Writer {
  const editLimit = rateLimits.inProcess(EDIT_RATE);
  const historyLimit = rateLimits.inProcess(HISTORY_RATE);

  /** A delete or an undo may do far more than its request shows. The next request pays for it. */
  function chargeLater(userId: string, changeCount: number): void {
    const points = Math.floor(changeCount / CHANGES_PER_POINT);
    if (points > 0) editLimit.consume(userId, points).catch(() => undefined);
  }

  return async (request) => {
    const { userId } = request;
    const edits = request.clientId === null ? [] : request.edits;
    const sentCount = countChanges(edits);
    const points = Math.max(edits.length, 1) + Math.floor(sentCount / CHANGES_PER_POINT);

    await editLimit.consume(userId, Math.min(points, MAX_POINTS_TO_ENTER));
    if (request.clientId === null && request.kind !== 'edit') await historyLimit.consume(userId);

    try {
      const plan = await write(request);
      chargeLater(userId, plan.changeCount - sentCount);
      return plan;
    } catch (error) {
      const didTooMuch = error instanceof ApiError && error.code === 'too_large';
      if (didTooMuch) chargeLater(userId, MAX_CHANGES_PER_WRITE);
      throw error;
    }
  };
}
