import { Result } from 'neverthrow';

import type { KeyValueStore } from './ports.ts';

/** The JSON values under one prefix of the phone's storage. */
export interface Folder {
  folder(name: string): Folder;
  /** The names of the values and folders directly inside. */
  names(): string[];
  read<Value>(name: string): Value | undefined;
  write(name: string, value: unknown): Result<void, 'storage_full'>;
  remove(...names: string[]): void;
  clear(): void;
}

export function createFolder(store: KeyValueStore, path: string): Folder {
  const prefix = `${path}/`;

  // SQLite needs room even to delete. What stays behind is sent or fetched again, to no effect.
  const tryToRemove = Result.fromThrowable((keys: string[]) => store.removeItemsSync(keys));

  function keys(): string[] {
    return store.getAllKeysSync().filter((key) => key.startsWith(prefix));
  }

  return {
    folder: (name) => createFolder(store, prefix + name),
    names: () => [...new Set(keys().flatMap((key) => key.slice(prefix.length).split('/', 1)))],

    read<Value>(name: string): Value | undefined {
      const text = store.getItemSync(prefix + name);
      // The app wrote this itself, under a path that holds the version of its format.
      return text === null ? undefined : (JSON.parse(text) as Value);
    },

    write: Result.fromThrowable(
      (name: string, value: unknown) => store.setItemSync(prefix + name, JSON.stringify(value)),
      () => 'storage_full' as const,
    ),

    remove: (...names) => void tryToRemove(names.map((name) => prefix + name)),
    clear: () => void tryToRemove(keys()),
  };
}
