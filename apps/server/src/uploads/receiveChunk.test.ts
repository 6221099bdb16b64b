import {
  MAX_CHUNK_BYTES,
  MAX_CHUNKS_PER_UPLOAD,
  MAX_UNFINISHED_UPLOADS,
} from '@stepjam/core/api/uploads';
import { describe, expect, it, vi } from 'vitest';

import { beginSample, putChunk, uploadOffset, WAV } from '../../test/media.ts';
import { createTestClient } from '../../test/testClient.ts';
import { useTestServer } from '../../test/testServer.ts';
import { StorageError } from '../storage/storage.ts';

const server = useTestServer();

async function begin(file = WAV) {
  const uploader = await server.signUp('uploader');
  const { id, url } = await beginSample(uploader, file);

  return {
    uploader,
    id,
    url,
    put: (start?, end?) => putChunk(uploader, url, file, start, end),
    offset: () => uploadOffset(uploader, url),
    download: () => uploader.get(`/media/samples/${uploader.id}/${id}.wav`),
    stagedChunks: () => server.dependencies.storage.list(`uploads/${id}`),
  };
}

describe('resuming', () => {
  it('answers each chunk but the last with the next offset', async () => {
    const { put } = await begin();

    const reply = await put(0, 1000);

    expect([reply.statusCode, reply.json()]).toEqual([202, { offset: 1000 }]);
  });

  it('tells a sender who comes back where to go on', async () => {
    const { put, offset } = await begin();
    await put(0, 1000);
    await put(1000, 1500);

    expect(await offset()).toBe(1500);
  });

  it('refuses a file that comes in too many chunks', async () => {
    const { id, put } = await begin();
    const chunkPaths = Array.from(
      { length: MAX_CHUNKS_PER_UPLOAD },
      (_, index) => `uploads/${id}/${index}`,
    );
    await server.database.asOwner
      .updateTable('uploads')
      .set({ chunkPaths })
      .where('id', '=', id)
      .execute();

    expect((await put(0, 1)).json()).toMatchObject({ code: 'too_large' });
  });

  it('finishes on one server an upload that began on another', async () => {
    const { uploader, url, put, download } = await begin();
    const throughPeer = createTestClient((await server.startPeer()).app, uploader.token);

    await put(0, 1000);
    await putChunk(throughPeer, url, WAV, await uploadOffset(throughPeer, url));

    expect((await download()).rawPayload).toEqual(WAV);
  });

  it('refuses a chunk that would leave a gap, and names the right offset', async () => {
    const { put } = await begin();
    await put(0, 1000);

    expect((await put(2000)).json()).toMatchObject({
      code: 'wrong_offset',
      details: { offset: 1000 },
    });
  });

  it('serves nothing of an unfinished upload', async () => {
    const { put, download } = await begin();
    await put(0, WAV.length - 1);

    expect((await download()).statusCode).toBe(404);
  });

  it('removes the staged chunks once the file is whole', async () => {
    const { put, stagedChunks } = await begin();
    await put(0, 1000);
    expect(await stagedChunks()).toHaveLength(1);

    await put(1000);

    await expect.poll(stagedChunks).toEqual([]);
  });
});

describe('repeated requests', () => {
  it('counts a chunk once when it is sent five times at the same moment', async () => {
    const { put, download } = await begin();

    await Promise.all(Array.from({ length: 5 }, () => put(0, 1000)));
    await put(1000);

    expect((await download()).rawPayload).toEqual(WAV);
  });

  it('gives the same answer again to a sender who missed the last one', async () => {
    const { put } = await begin();
    const first = await put();

    expect((await put(WAV.length - 1)).json()).toEqual(first.json());
  });

  it('never changes the audio of a finished upload', async () => {
    const { uploader, url, put, download } = await begin();
    await put();

    await putChunk(uploader, url, Buffer.from(WAV).fill(0, 44));

    expect((await download()).rawPayload).toEqual(WAV);
  });
});

describe('when storage fails', () => {
  function failWritesUnder(folder) {
    const { storage } = server.dependencies;
    const { put } = { ...storage };

    return vi
      .spyOn(storage, 'put')
      .mockImplementation((path, content) =>
        path.startsWith(folder)
          ? Promise.reject(new StorageError('The disk is full'))
          : put(path, content),
      );
  }

  it('says so, and does not count the chunk', async () => {
    const { put, offset } = await begin();
    const fault = failWritesUnder('uploads/');

    const reply = await put(0, 1000).finally(() => fault.mockRestore());

    expect([reply.statusCode, reply.json().message]).toEqual([
      503,
      expect.stringContaining('storage'),
    ]);
    expect(await offset()).toBe(0);
  });

  it('finishes from the offset that it gives, after failing to store the whole file', async () => {
    const { put, offset, download } = await begin();
    const fault = failWritesUnder('samples/');
    await put().finally(() => fault.mockRestore());
    expect((await download()).statusCode).toBe(404);

    await put(await offset());

    expect((await download()).rawPayload).toEqual(WAV);
  });
});

describe('bad requests', () => {
  it.each([
    '',
    'bytes 0-9/*',
    'bytes 9-0/4454',
    'bytes 0-99/4454',
    'bytes 0-9/5',
    'bytes 0-9/99999999999999999999',
  ])('refuses ten bytes whose Content-Range is "%s"', async (range) => {
    const { uploader, url } = await begin();
    const headers = { 'content-type': 'application/octet-stream', 'content-range': range };

    const reply = await uploader.request({
      method: 'PUT',
      url,
      headers,
      body: WAV.subarray(0, 10),
    });

    expect([reply.statusCode, reply.json().code]).toEqual([400, 'invalid_request']);
  });

  it('refuses JSON in place of a chunk', async () => {
    const { uploader, url } = await begin();

    expect((await uploader.put(url, { audio: 'RIFF' })).statusCode).toBe(415);
  });

  it('takes a chunk of 512 KiB but no more', async () => {
    const { put } = await begin(Buffer.alloc(2 * MAX_CHUNK_BYTES));

    expect((await put(0, MAX_CHUNK_BYTES + 1)).statusCode).toBe(413);
    expect((await put(0, MAX_CHUNK_BYTES)).statusCode).toBe(202);
  });

  it('limits how many uploads one person can leave unfinished', async () => {
    const uploader = await server.signUp('uploader');
    for (let count = 0; count < MAX_UNFINISHED_UPLOADS; count++) await beginSample(uploader);

    const reply = await uploader.post('/samples', {
      name: 'Rim',
      category: 'percussion',
      sizeBytes: 100,
    });

    expect(reply.json().code).toBe('too_many_uploads');
  });
});
