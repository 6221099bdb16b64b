import { z } from 'zod';

import type { Bus } from '../db/bus.ts';

const accessChangeSchema = z.union([
  z.object({ songId: z.string() }),
  z.object({ userId: z.string() }),
]);
export type AccessChange = z.infer<typeof accessChangeSchema>;

/** Row-level security does not cover open sockets, so they are told when to check again. */
export interface AccessChanges {
  /** Call it after committing a change to who may read a song, or to what a person may read. */
  announce(change: AccessChange): Promise<void>;
  /** Hears every server process, this one included. The listener must not reject. */
  onChange(listener: (change: AccessChange) => Promise<void>): void;
}

export function createAccessChanges(bus: Bus): AccessChanges {
  const channel = bus.channel('access-changed', accessChangeSchema);
  const listeners: ((change: AccessChange) => Promise<void>)[] = [];

  async function tellListeners(change: AccessChange): Promise<void> {
    await Promise.all(listeners.map((listener) => listener(change)));
  }

  channel.subscribe((change) => void tellListeners(change));

  return {
    async announce(change) {
      await Promise.all([tellListeners(change), channel.publish(change)]);
    },

    onChange(listener) {
      listeners.push(listener);
    },
  };
}
