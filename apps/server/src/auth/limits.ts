import type { FastifyRequest } from 'fastify';

import { networkOf } from '../http/networkOf.ts';
import type { RateLimits } from '../http/rateLimits.ts';
import { hashToken } from './tokens.ts';

const QUARTER_HOUR_SECONDS = 15 * 60;

/** Tries in a quarter of an hour. A network gets enough for a classroom behind one router. */
const LIMITS = {
  password: { perAddress: 10, perNetwork: 100 },
  code: { perAddress: 5, perNetwork: 100 },
  deletion: { perAddress: 3, perNetwork: 10 },
  magicLink: { perAddress: 5, perNetwork: 60 },
  invitation: { perAddress: 10, perNetwork: 100 },
};

type AttemptLimit = (request: Pick<FastifyRequest, 'ip'>, email?: string) => Promise<void>;

/** Limits guessing and mail, both by the caller's network and by the address that they aim at. */
export function createAttemptLimit(
  rateLimits: RateLimits,
  kind: keyof typeof LIMITS,
): AttemptLimit {
  const { perAddress, perNetwork } = LIMITS[kind];
  const perSeconds = QUARTER_HOUR_SECONDS;
  const byNetwork = rateLimits.shared({ name: `${kind}-network`, points: perNetwork, perSeconds });
  const byAddress = rateLimits.shared({ name: `${kind}-address`, points: perAddress, perSeconds });

  return async (request, email) => {
    await byNetwork.consume(networkOf(request.ip));
    if (email) await byAddress.consume(hashToken(email));
  };
}
