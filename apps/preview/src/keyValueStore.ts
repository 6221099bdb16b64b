import type { KeyValueStore } from '@stepjam/mobile/src/sync/ports.ts';

export const keyValueStore: KeyValueStore = {
  getItemSync: (key) => localStorage.getItem(key),
  setItemSync: (key, value) => localStorage.setItem(key, value),
  removeItemsSync: (keys) => keys.forEach((key) => localStorage.removeItem(key)),
  getAllKeysSync: () => Object.keys(localStorage),
};
