import { type Credit, creditListSchema, type Kit, kitListSchema } from '@stepjam/core/api/library';
import type { ResultAsync } from 'neverthrow';

import type { ApiFailure } from './failure.ts';
import type { Http } from './http.ts';

export function listKits(http: Http): ResultAsync<Kit[], ApiFailure> {
  return http.call({ method: 'GET', path: '/kits' }, kitListSchema).map(({ kits }) => kits);
}

export function listCredits(http: Http): ResultAsync<Credit[], ApiFailure> {
  return http
    .call({ method: 'GET', path: '/credits' }, creditListSchema)
    .map(({ credits }) => credits);
}
