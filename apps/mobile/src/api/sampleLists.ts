import { sampleListSchema, sampleSchema, type Sample } from '@stepjam/core/api/samples';
import { errAsync, okAsync, type ResultAsync } from 'neverthrow';

import type { ApiFailure } from './failure.ts';
import type { Http } from './http.ts';

export function listBuiltinSamples(http: Http): ResultAsync<Sample[], ApiFailure> {
  return http
    .call({ method: 'GET', path: '/samples', query: { source: 'builtin' } }, sampleListSchema)
    .map(({ samples }) => samples);
}

/** Null for a sample that is gone, or that this account may not hear. */
export function getSample(http: Http, sampleId: string): ResultAsync<Sample | null, ApiFailure> {
  return http
    .call({ method: 'GET', path: `/samples/${sampleId}` }, sampleSchema)
    .orElse((failure) => (failure.code === 'not_found' ? okAsync(null) : errAsync(failure)));
}
