import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { beginExport, OGG, putChunk } from '../../test/media.ts';
import { startSeaweed } from '../../test/seaweed.ts';
import { startSong } from '../../test/songs.ts';
import { itBehavesAsStorage } from '../../test/storageContract.ts';
import { createTestClient } from '../../test/testClient.ts';
import { useTestServer } from '../../test/testServer.ts';
import { LIBRARY_FOLDER } from '../library/recipes/recipe.ts';
import { createS3Storage } from './s3Storage.ts';
import { openFile, StorageError } from './storage.ts';

const seaweed = await startSeaweed();
const { settings } = seaweed;
afterAll(() => seaweed.close());

describe('a bucket', () => {
  itBehavesAsStorage(() => createS3Storage(settings));

  it('reports a wrong key as a failure, not as a missing file', async () => {
    const credentials = { ...settings.credentials, secretAccessKey: 'mistyped' };
    const storage = createS3Storage({ ...settings, credentials });

    await expect(storage.get('builtin/kick.wav')).rejects.toThrow(StorageError);
  });
});

describe('servers that share a bucket', () => {
  const server = useTestServer();
  const onBucket = {
    MEDIA_DIR: '',
    S3_BUCKET: settings.bucket,
    S3_ENDPOINT: settings.endpoint,
    S3_ACCESS_KEY_ID: settings.credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: settings.credentials.secretAccessKey,
  };

  // Otherwise the first server on the bucket would build the whole library again.
  beforeAll(async () => {
    const disk = server.dependencies.storage;
    const bucket = createS3Storage(settings);

    for (const path of await disk.list(LIBRARY_FOLDER)) {
      await bucket.put(path, await openFile(disk, path));
    }
  });

  it('serve a range of an export that one began and another finished', async () => {
    const { creator, id } = await startSong(await server.startPeer(onBucket));
    const throughPeer = createTestClient((await server.startPeer(onBucket)).app, creator.token);
    const { url } = await beginExport(creator, id);

    await putChunk(creator, url, OGG, 0, 1000);
    const { audioPath } = (await putChunk(throughPeer, url, OGG, 1000)).json();
    const reply = await creator.request({
      url: `/media/${audioPath}`,
      headers: { range: 'bytes=900-1099' },
    });

    expect(reply.rawPayload).toEqual(OGG.subarray(900, 1100));
  });
});
