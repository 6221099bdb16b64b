import {
  type Export,
  exportListSchema,
  exportSchema,
  type UpdateExportRequest,
} from '@stepjam/core/api/exports';
import type { ResultAsync } from 'neverthrow';
import { z } from 'zod';

import type { ApiFailure } from './failure.ts';
import type { Http } from './http.ts';

export function listExports(http: Http, songId: string): ResultAsync<Export[], ApiFailure> {
  return http
    .call({ method: 'GET', path: `/songs/${songId}/exports` }, exportListSchema)
    .map((reply) => reply.exports);
}

export function createExport(http: Http, songId: string): ResultAsync<Export, ApiFailure> {
  return http.call({ method: 'POST', path: `/songs/${songId}/exports` }, exportSchema);
}

export function setExportStatus(
  http: Http,
  exportId: string,
  status: UpdateExportRequest['status'],
): ResultAsync<Export, ApiFailure> {
  const path = `/exports/${exportId}`;
  return http.call({ method: 'PATCH', path, json: { status } }, exportSchema);
}

export function setPublished(
  http: Http,
  exportId: string,
  published: boolean,
): ResultAsync<Export, ApiFailure> {
  const path = `/exports/${exportId}/publication`;
  return http.call({ method: 'PUT', path, json: { published } }, exportSchema);
}

export function deleteExport(http: Http, exportId: string): ResultAsync<void, ApiFailure> {
  return http.call({ method: 'DELETE', path: `/exports/${exportId}` }, z.void());
}
