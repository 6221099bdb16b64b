import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, it } from 'vitest';

import { itBehavesAsStorage } from '../../test/storageContract.ts';
import { createDiskStorage } from './diskStorage.ts';
import { StorageError } from './storage.ts';

const scratch = await mkdtemp(join(tmpdir(), 'stepjam-disk-'));
afterAll(() => rm(scratch, { recursive: true }));

itBehavesAsStorage(() => createDiskStorage(join(scratch, 'media')));

it('leaves no stray file behind when the disk refuses a write', async () => {
  const root = await mkdtemp(join(scratch, 'broken-'));
  await writeFile(join(root, 'samples'), 'A file, where a folder should be');

  const stored = createDiskStorage(root).put('samples/beat.wav', Buffer.from('boom bap'));

  await expect(stored).rejects.toThrow(StorageError);
  expect(await readdir(join(root, '.unfinished'))).toEqual([]);
});
