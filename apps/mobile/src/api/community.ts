import {
  blockListSchema,
  communityPageSchema,
  type CommunityPage,
  type CommunityQuery,
  type ReportRequest,
} from '@stepjam/core/api/community';
import type { Person } from '@stepjam/core/api/songs';
import type { ResultAsync } from 'neverthrow';
import { z } from 'zod';

import type { ApiFailure } from './failure.ts';
import type { Http } from './http.ts';

export function listCommunity(
  http: Http,
  query: CommunityQuery,
): ResultAsync<CommunityPage, ApiFailure> {
  return http.call({ method: 'GET', path: '/community', query }, communityPageSchema);
}

export function sendReport(http: Http, json: ReportRequest): ResultAsync<void, ApiFailure> {
  return http.call({ method: 'POST', path: '/reports', json }, z.void());
}

export function listBlocked(http: Http): ResultAsync<Person[], ApiFailure> {
  return http.call({ method: 'GET', path: '/blocks' }, blockListSchema).map(({ people }) => people);
}

export function block(http: Http, userId: string): ResultAsync<void, ApiFailure> {
  return http.call({ method: 'PUT', path: `/blocks/${userId}` }, z.void());
}

export function unblock(http: Http, userId: string): ResultAsync<void, ApiFailure> {
  return http.call({ method: 'DELETE', path: `/blocks/${userId}` }, z.void());
}
