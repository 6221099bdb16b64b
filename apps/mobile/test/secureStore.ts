import type { SecureStore } from '../src/services/services.ts';

export function createSecureStore(): SecureStore {
  const items = new Map<string, string>();

  return {
    getItem: (key) => items.get(key) ?? null,
    setItemAsync: (key, value) => Promise.resolve(void items.set(key, value)),
    deleteItemAsync: (key) => Promise.resolve(void items.delete(key)),
  };
}
