import { randomUUID } from 'node:crypto';

import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { createHttp, type Fetch } from '../../src/api/http.ts';
import { createSync } from '../../src/sync/createSync.ts';
import type { KeyValueStore, OpenSocket } from '../../src/sync/ports.ts';
import type { Notice } from '../../src/sync/types.ts';
import { createKeyValueStore } from '../keyValueStore.ts';
import { createNetwork } from '../network.ts';
import type { Account } from './server.ts';
import { until } from './waiting.ts';

export interface Ports {
  fetch: Fetch;
  openSocket: OpenSocket;
  keyValueStore: KeyValueStore;
}

export interface PhoneOptions {
  serverUrl?: string;
  storage?: KeyValueStore;
  /** Gives faulty ports in place of the working ones. */
  tamper?: (ports: Ports) => Partial<Ports>;
}

export type Phone = ReturnType<typeof startPhone>;

/** The app's sync client without its screens. It stops when the test ends. */
export function startPhone(account: Account, options: PhoneOptions = {}) {
  const { serverUrl = account.serverUrl, storage = createKeyValueStore(), tamper } = options;
  const { token, userId } = account;

  const network = createNetwork({ fetch, WebSocket });
  const working = { ...network, keyValueStore: storage };
  const ports = { ...working, ...tamper?.(working) };

  const notices: Notice[] = [];
  const errors: unknown[] = [];
  const sync = createSync({
    ...ports,
    http: createHttp({ fetch: ports.fetch, serverUrl, token }),
    createId: randomUUID,
    serverUrl,
    token,
    userId,
    reportError: (error) => errors.push(error),
  });
  sync.notices.subscribe((notice) => notices.push(notice));
  const stop = sync.start();
  onTestFinished(stop);

  return {
    ...network,
    sync,
    storage,
    notices,
    errors,

    async open(songId: string) {
      const song = sync.song(songId);
      const close = song.hold();
      await until(song, ({ status }) => status !== 'loading');
      return { ...song, close };
    },

    /** Ends the app with no chance to tidy up. Returns its storage as it was at that moment. */
    kill() {
      const remains = copyOf(storage);
      network.goOffline();
      queueMicrotask(stop);
      return remains;
    },
  };
}

function copyOf(storage: KeyValueStore) {
  const copy = createKeyValueStore();
  for (const key of storage.getAllKeysSync()) copy.setItemSync(key, storage.getItemSync(key) ?? '');
  return copy;
}
