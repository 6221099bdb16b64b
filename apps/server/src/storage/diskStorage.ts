import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { assertSafePath, StorageError, type Storage } from './storage.ts';

/** Files are written here and then moved into place, so that no reader meets half of one. */
const UNFINISHED_FOLDER = '.unfinished';

export function createDiskStorage(root: string): Storage {
  function locate(path: string): string {
    assertSafePath(path);
    return join(root, path);
  }

  return {
    async put(path, content) {
      const file = locate(path);
      const unfinished = join(root, UNFINISHED_FOLDER, randomUUID());

      try {
        await mkdir(dirname(unfinished), { recursive: true });
        await writeFile(unfinished, content, { flush: true });
        await mkdir(dirname(file), { recursive: true });
        await rename(unfinished, file);
      } catch (error) {
        // On a broken disk this fails too, and the first error says more.
        await rm(unfinished, { force: true }).catch(() => undefined);
        throw new StorageError(error);
      }
    },

    async get(path, range) {
      const file = locate(path);

      try {
        const handle = await open(file);
        return handle.createReadStream(range);
      } catch (error) {
        if (isMissing(error)) return null;
        throw new StorageError(error);
      }
    },

    async list(folder) {
      const directory = locate(folder);

      try {
        const entries = await readdir(directory, { withFileTypes: true });
        return entries.filter((entry) => entry.isFile()).map(({ name }) => `${folder}/${name}`);
      } catch (error) {
        if (isMissing(error)) return [];
        throw new StorageError(error);
      }
    },

    async remove(path) {
      const file = locate(path);

      try {
        await rm(file, { force: true, recursive: true });
      } catch (error) {
        throw new StorageError(error);
      }
    },
  };
}

function isMissing(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ENOENT';
}
