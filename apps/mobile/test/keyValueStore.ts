import type { KeyValueStore } from '../src/sync/ports.ts';

/** A phone's storage. Hand the same one to a second app to restart it. */
export function createKeyValueStore(): KeyValueStore {
  const items = new Map<string, string>();

  return {
    getItemSync: (key) => items.get(key) ?? null,
    setItemSync: (key, value) => void items.set(key, value),
    removeItemsSync: (keys) => keys.forEach((key) => items.delete(key)),
    getAllKeysSync: () => [...items.keys()],
  };
}
