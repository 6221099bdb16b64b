import type { RevertRequest } from '@stepjam/core/api/history';
import type { ResultAsync } from 'neverthrow';
import { z } from 'zod';

import type { ApiFailure } from './failure.ts';
import type { Http } from './http.ts';
import { WHOLE_SONG_TIMEOUT_MS } from './songs.ts';

export function revertEdits(
  http: Http,
  songId: string,
  json: RevertRequest,
): ResultAsync<unknown, ApiFailure> {
  return http.call(
    { method: 'POST', path: `/songs/${songId}/revert`, json, timeoutMs: WHOLE_SONG_TIMEOUT_MS },
    z.object({}),
  );
}
