import { waitFor } from '@testing-library/react-native';

import type { OpenSong } from '../src/sync/types.ts';
import type { Person } from './person.ts';
import { openWithoutScreen } from './screenlessPhone.ts';

const stops: (() => void)[] = [];

afterEach(() => stops.splice(0).forEach((stop) => stop()));

/** A second phone that has the song open until the test ends. */
export async function watchSong(person: Person, songId: string): Promise<OpenSong> {
  const { openSong, stop } = openWithoutScreen(node, person, songId);
  stops.push(stop);

  await waitFor(() => expect(openSong.store.getState().status).toBe('ready'));
  return openSong;
}
