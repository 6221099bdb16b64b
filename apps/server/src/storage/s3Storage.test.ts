import { once } from 'node:events';
import { createServer } from 'node:http';

import { afterAll, expect, it } from 'vitest';

import { bucketAt } from '../../test/seaweed.ts';
import { createS3Storage } from './s3Storage.ts';
import { StorageError } from './storage.ts';

const brokenStore = createServer((request) => request.socket.destroy());
await once(brokenStore.listen(0, '127.0.0.1'), 'listening');
afterAll(() => brokenStore.close());

it.each([
  { action: 'write', run: (storage) => storage.put('builtin/kick.wav', Buffer.from('boom')) },
  { action: 'read', run: (storage) => storage.get('builtin/kick.wav') },
  { action: 'removal', run: (storage) => storage.remove('builtin/kick.wav') },
])('reports a $action on which the store hangs up as a storage failure', async ({ run }) => {
  const storage = createS3Storage(bucketAt(`http://127.0.0.1:${brokenStore.address().port}`));

  await expect(run(storage)).rejects.toThrow(StorageError);
});
