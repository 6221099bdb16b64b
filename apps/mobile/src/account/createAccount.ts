import type { QueryClient } from '@tanstack/react-query';

import { createHttp, type Http } from '../api/http.ts';
import type { Services } from '../services/services.ts';
import { type AccountAudio, createAccountAudio } from '../studio/accountAudio.ts';
import { createSync } from '../sync/createSync.ts';
import { createFolder } from '../sync/folder.ts';
import type { Sync } from '../sync/types.ts';
import { createLocalExports, type LocalExports } from './localExports.ts';
import type { Session, SignIn } from './session.ts';
import { createStoredQueries } from './storedQueries.ts';

/** All that belongs to one sign-in. The next one shares none of it. */
export interface Account extends AccountAudio {
  token: string;
  http: Http;
  sync: Sync;
  queryClient: QueryClient;
  localExports: LocalExports;
  /** Runs until the returned function is called. */
  start(): () => void;
  /** Removes the account's lists, songs, sounds, exports and unsent edits from this phone. */
  erase(): void;
}

export function createAccount(
  services: Services,
  session: Session,
  { token, user }: SignIn,
): Account {
  const { fetch, serverUrl, keyValueStore, appSignals, reportError } = services;

  const http = createHttp({ fetch, serverUrl, token, onSignedOut: () => session.expire(token) });
  const sync = createSync({ ...services, http, token, userId: user.id });
  const queries = createStoredQueries(
    createFolder(keyValueStore, `queries.v1/${user.id}`),
    appSignals,
  );
  const queryClient = queries.client;
  const audio = createAccountAudio({
    ports: services,
    http,
    serverUrl,
    token,
    queryClient,
    reportError,
  });
  const localExports = createLocalExports(
    createFolder(keyValueStore, `exports.v1/${user.id}`),
    services.exportFiles,
  );

  return {
    ...audio,
    token,
    http,
    sync,
    queryClient,
    localExports,

    start() {
      const stops = [sync.start(), queries.start()];
      return () => stops.forEach((stop) => stop());
    },

    erase() {
      sync.erase();
      queries.erase();
      localExports.erase();
      services.audioFiles.clear();
    },
  };
}
