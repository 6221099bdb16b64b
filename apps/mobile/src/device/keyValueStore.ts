import { openDatabaseSync } from 'expo-sqlite';

import type { KeyValueStore } from '../sync/ports.ts';

/**
 * A write waits for the flash memory, so that an offline edit outlives a power cut, and it does so on
 * the thread that schedules the notes. With a write-ahead log it waits once, where
 * `expo-sqlite/kv-store` would wait several times.
 */
const SET_UP = `
  pragma journal_mode = wal;
  pragma synchronous = full;
  create table if not exists items (key text primary key, value text not null);
`;

export function openKeyValueStore(): KeyValueStore {
  const database = openDatabaseSync('store.v1.db');
  database.execSync(SET_UP);

  return {
    getAllKeysSync: () =>
      database.getAllSync<{ key: string }>('select key from items').map(({ key }) => key),

    getItemSync(key) {
      const query = 'select value from items where key = ?';
      return database.getFirstSync<{ value: string }>(query, key)?.value ?? null;
    },

    setItemSync(key, value) {
      database.runSync('insert or replace into items values (?, ?)', key, value);
    },

    removeItemsSync(keys) {
      database.withTransactionSync(() => {
        for (const key of keys) database.runSync('delete from items where key = ?', key);
      });
    },
  };
}
