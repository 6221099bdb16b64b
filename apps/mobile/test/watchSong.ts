import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';

import { createSync } from '../src/sync/createSync.ts';
import type { OpenSong } from '../src/sync/types.ts';
import { createKeyValueStore } from './keyValueStore.ts';
import { createNetwork } from './network.ts';
import type { Person } from './person.ts';
import { serverUrl } from './server.ts';

const stops: (() => void)[] = [];

afterEach(() => stops.splice(0).forEach((stop) => stop()));

/** A second phone with the song open: the app's own sync, live and present, with no screen. */
export async function watchSong({ http, token, user }: Person, songId: string): Promise<OpenSong> {
  const sync = createSync({
    ...createNetwork(node),
    keyValueStore: createKeyValueStore(),
    createId: randomUUID,
    reportError: console.error,
    serverUrl,
    http,
    token,
    userId: user.id,
  });
  const openSong = sync.song(songId);
  stops.push(sync.start());
  openSong.hold();

  await waitFor(() => expect(openSong.store.getState().status).toBe('ready'));
  return openSong;
}
