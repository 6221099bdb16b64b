import {
  newSampleReplySchema,
  sampleListSchema,
  sampleSchema,
  type NewSampleRequest,
  type Sample,
  type SampleList,
  type SampleListQuery,
  type UpdateSampleRequest,
} from '@stepjam/core/api/samples';
import { errAsync, okAsync, type ResultAsync } from 'neverthrow';
import { z } from 'zod';

import type { ApiFailure } from './failure.ts';
import type { Http } from './http.ts';

export function listSamples(
  http: Http,
  query: SampleListQuery,
): ResultAsync<SampleList, ApiFailure> {
  return http.call({ method: 'GET', path: '/samples', query }, sampleListSchema);
}

export function listBuiltinSamples(http: Http): ResultAsync<Sample[], ApiFailure> {
  return listSamples(http, { source: 'builtin' }).map(({ samples }) => samples);
}

/** Null for a sample that is gone, or that this account may not hear. */
export function getSample(http: Http, sampleId: string): ResultAsync<Sample | null, ApiFailure> {
  return http
    .call({ method: 'GET', path: `/samples/${sampleId}` }, sampleSchema)
    .orElse((failure) => (failure.code === 'not_found' ? okAsync(null) : errAsync(failure)));
}

/** Announces an upload, and returns the id to send its audio to. */
export function createSample(http: Http, json: NewSampleRequest): ResultAsync<string, ApiFailure> {
  return http
    .call({ method: 'POST', path: '/samples', json }, newSampleReplySchema)
    .map(({ id }) => id);
}

export function updateSample(
  http: Http,
  sampleId: string,
  json: UpdateSampleRequest,
): ResultAsync<Sample, ApiFailure> {
  return http.call({ method: 'PATCH', path: `/samples/${sampleId}`, json }, sampleSchema);
}

export function deleteSample(http: Http, sampleId: string): ResultAsync<void, ApiFailure> {
  return http.call({ method: 'DELETE', path: `/samples/${sampleId}` }, z.void());
}
