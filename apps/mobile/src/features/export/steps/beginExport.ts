import { errAsync, ResultAsync } from 'neverthrow';

import { createExport } from '../../../api/exports.ts';
import { type ApiFailure, TIMEOUT } from '../../../api/failure.ts';
import type { Http } from '../../../api/http.ts';
import type { OpenSong } from '../../../sync/types.ts';

const SYNC_TIMEOUT_MS = 15_000;

/** Gives a new export's id. Edits go first, or the server might find the arrangement empty. */
export function beginExport(http: Http, openSong: OpenSong): ResultAsync<string, ApiFailure> {
  return ResultAsync.fromSafePromise(sendPendingEdits(openSong))
    .andThen((areSent) => (areSent ? createExport(http, openSong.id) : errAsync(TIMEOUT)))
    .map(({ id }) => id);
}

function sendPendingEdits({ store, refresh }: OpenSong): Promise<boolean> {
  const areSent = (): boolean => store.getState().pendingCount === 0;
  if (areSent()) return Promise.resolve(true);

  return new Promise((resolve) => {
    const timer = setTimeout(finish, SYNC_TIMEOUT_MS);
    const unsubscribe = store.subscribe(() => areSent() && finish());

    function finish(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(areSent());
    }

    refresh();
  });
}
