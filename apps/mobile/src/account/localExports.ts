import type { Result } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ExportFiles } from '../services/exportFiles.ts';
import type { Folder } from '../sync/folder.ts';

const MAX_LOCAL_EXPORTS = 5;

/** A whole OGG on this phone. */
export interface LocalExport {
  fileName: string;
  songId: string;
  /** Null until the server has heard of it. */
  exportId: string | null;
  sizeBytes: number;
  durationMs: number;
  createdAt: string;
}

export interface LocalExports {
  /** Newest first. */
  store: StoreApi<LocalExport[]>;
  /** Reads what is there now, since the system may take a file away at any time. */
  refresh(): void;
  /** Records a file that is whole, or a change to one. */
  save(local: LocalExport): Result<void, 'storage_full'>;
  remove(fileName: string): void;
  /** Removes every file but this account's newest: older ones, and any that a crash left unfinished. */
  prune(): void;
  erase(): void;
}

/** A file is offered only by way of its record, so never half written, nor to another account. */
export function createLocalExports(records: Folder, files: ExportFiles): LocalExports {
  const store = createStore<LocalExport[]>(() => []);

  function readRecords(): LocalExport[] {
    return files
      .names()
      .flatMap((fileName) => records.read<LocalExport>(fileName) ?? [])
      .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  }

  function refresh(): void {
    store.setState(readRecords(), true);
  }

  function remove(fileName: string): void {
    files.remove(fileName);
    records.remove(fileName);
    refresh();
  }

  function keepNewest(count: number): void {
    const kept = readRecords().slice(0, count);

    for (const name of new Set([...files.names(), ...records.names()])) {
      if (!kept.some(({ fileName }) => fileName === name)) remove(name);
    }
  }

  return {
    store,
    refresh,
    save: (local) => records.write(local.fileName, local).map(refresh),
    remove,
    prune: () => keepNewest(MAX_LOCAL_EXPORTS),
    erase: () => keepNewest(0),
  };
}
