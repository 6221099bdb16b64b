import { randomUUID } from 'node:crypto';

import { createSync } from '../src/sync/createSync.ts';
import { createKeyValueStore } from './keyValueStore.ts';
import { createNetwork } from './network.ts';
import type { Person } from './person.ts';
import { serverUrl } from './server.ts';

/** Opens a song in the app's own sync, live and present, with no screen. */
export function openWithoutScreen(
  modules: Parameters<typeof createNetwork>[0],
  { http, token, user }: Person,
  songId: string,
) {
  const sync = createSync({
    ...createNetwork(modules),
    keyValueStore: createKeyValueStore(),
    createId: randomUUID,
    reportError: console.error,
    serverUrl,
    http,
    token,
    userId: user.id,
  });
  const openSong = sync.song(songId);
  const stop = sync.start();
  openSong.hold();

  return { openSong, stop };
}
