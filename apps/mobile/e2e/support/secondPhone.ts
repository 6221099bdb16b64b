import { randomUUID } from 'node:crypto';

import { afterEach, expect } from '@jest/globals';
import { WebSocket } from 'ws';

import { createSync } from '../../src/sync/createSync.ts';
import { createKeyValueStore } from '../../test/keyValueStore.ts';
import { createNetwork } from '../../test/network.ts';
import type { Person } from '../../test/person.ts';
import { serverUrl } from '../../test/server.ts';
import { eventually } from './eventually.ts';

/** The app's own sync, run by script with no screen. Call this once, at the top of a file. */
export function scriptSecondPhone() {
  let stop: (() => void) | undefined;
  afterEach(() => stop?.());

  return {
    async openSongAs({ http, token, user }: Person, songId: string) {
      const sync = createSync({
        ...createNetwork({ fetch, WebSocket }),
        keyValueStore: createKeyValueStore(),
        createId: randomUUID,
        reportError: console.error,
        serverUrl,
        http,
        token,
        userId: user.id,
      });
      const openSong = sync.song(songId);
      stop = sync.start();
      openSong.hold();

      await eventually(() => expect(openSong.store.getState().status).toBe('ready'));
      return openSong;
    },
  };
}
