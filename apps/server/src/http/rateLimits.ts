import type { Pool } from 'pg';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';

import { ApiError } from './ApiError.ts';

interface Rate {
  points: number;
  perSeconds: number;
}

interface RateLimit {
  /** Rejects with a 429, which says how long to wait, once the key has spent its points. */
  consume(key: string, points?: number): Promise<void>;
}

export interface RateLimits {
  /** Counted by each server process apart, at no cost to the database. */
  inProcess(rate: Rate): RateLimit;
  /** Counted in PostgreSQL, so that it holds across processes and restarts. */
  shared(rate: Rate & { name: string }): RateLimit;
}

export function createRateLimits(pool: Pool, multiplier: number): RateLimits {
  function scale({ points, perSeconds }: Rate): { points: number; duration: number } {
    return { points: Math.ceil(points * multiplier), duration: perSeconds };
  }

  return {
    inProcess: (rate) => toRateLimit(new RateLimiterMemory(scale(rate))),

    shared(rate) {
      const store = {
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
      };
      return toRateLimit(
        new RateLimiterPostgres({ ...store, ...scale(rate), keyPrefix: rate.name }),
      );
    },
  };
}

function toRateLimit(limiter: RateLimiterAbstract): RateLimit {
  return {
    async consume(key, points = 1) {
      try {
        await limiter.consume(key, points);
      } catch (refusal) {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;

        const retryAfterSeconds = Math.max(1, Math.ceil(refusal.msBeforeNext / 1000));
        const message = `Too many requests. Try again in ${retryAfterSeconds} s.`;
        throw new ApiError(429, 'rate_limited', message, { retryAfterSeconds });
      }
    },
  };
}
