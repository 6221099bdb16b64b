import { afterEach, expect } from '@jest/globals';
import { WebSocket } from 'ws';

import type { Person } from '../../test/person.ts';
import { openWithoutScreen } from '../../test/screenlessPhone.ts';
import { eventually } from './eventually.ts';

/** A second phone, run by script. Call this once, at the top of a file. */
export function scriptSecondPhone() {
  let stopPhone: (() => void) | undefined;
  afterEach(() => stopPhone?.());

  return {
    async openSongAs(person: Person, songId: string) {
      const { openSong, stop } = openWithoutScreen({ fetch, WebSocket }, person, songId);
      stopPhone = stop;

      await eventually(() => expect(openSong.store.getState().status).toBe('ready'));
      return openSong;
    },
  };
}
