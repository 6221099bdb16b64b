import type { FastifyRequest } from 'fastify';

import { ApiError } from './ApiError.ts';
import type { App } from './createHttpApp.ts';

const BEARER_HEADER = /^Bearer +(\S+)$/i;

export interface Caller {
  userId: string;
  sessionId: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Null only on a public route. */
    caller: Caller | null;
  }

  interface FastifyContextConfig {
    /** Lets in people who are signed out. */
    isPublic?: boolean;
  }
}

/** Makes every route, the socket included, ask for a bearer token unless it says `isPublic`. */
export function requireSignIn(
  app: App,
  findCaller: (token: string) => Promise<Caller | null>,
): void {
  app.decorateRequest('caller', null);

  // Before parsing, so that the server never reads a large body from someone unknown.
  app.addHook('preParsing', async (request) => {
    const token = BEARER_HEADER.exec(request.headers.authorization ?? '')?.[1];
    request.caller = token ? await findCaller(token) : null;
    if (request.caller) return;

    const isOpenToAll = request.is404 || request.routeOptions.config.isPublic;
    if (!isOpenToAll) throw unauthenticated();
  });
}

export function callerOf(request: Pick<FastifyRequest, 'caller'>): Caller {
  if (!request.caller) throw unauthenticated();
  return request.caller;
}

export function unauthenticated(): ApiError {
  return new ApiError(401, 'unauthenticated', 'Sign in first.');
}
