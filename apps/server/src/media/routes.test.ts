import { beforeAll, expect, it } from 'vitest';

import { uploadSample, WAV } from '../../test/media.ts';
import type { TestUser } from '../../test/testClient.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();
let uploader: TestUser;
let url: string;

beforeAll(async () => {
  uploader = await server.signUp('uploader');
  url = `/media/${(await uploadSample(uploader)).storagePath}`;
});

it('serves a whole file as it is stored, even to a client that takes gzip', async () => {
  const reply = await uploader.request({ url, headers: { 'accept-encoding': 'gzip' } });

  expect(reply.headers).toMatchObject({ 'content-type': 'audio/wav', 'accept-ranges': 'bytes' });
  expect(reply.rawPayload).toEqual(WAV);
});

it.each([
  { range: 'bytes=0-43', start: 0, end: 43 },
  { range: 'bytes=4000-', start: 4000, end: 4453 },
  { range: 'bytes=-54', start: 4400, end: 4453 },
  { range: 'bytes=4400-9999', start: 4400, end: 4453 },
])('serves $range', async ({ range, start, end }) => {
  const reply = await uploader.request({ url, headers: { range } });

  expect([reply.statusCode, reply.headers['content-range']]).toEqual([
    206,
    `bytes ${start}-${end}/4454`,
  ]);
  expect(reply.rawPayload).toEqual(WAV.subarray(start, end + 1));
});

it('refuses a range beyond the end, and gives the size', async () => {
  const reply = await uploader.request({ url, headers: { range: 'bytes=4454-' } });

  expect([reply.statusCode, reply.headers['content-range']]).toEqual([416, 'bytes */4454']);
});

it.each(['nonsense', 'bytes=a-b', 'bytes=0-9,100-109', 'bytes=-9999'])(
  'answers the range "%s" with the whole file',
  async (range) => {
    expect((await uploader.request({ url, headers: { range } })).rawPayload).toEqual(WAV);
  },
);

it("answers HEAD with the file's size", async () => {
  const { headers } = await uploader.request({ method: 'HEAD', url });

  expect(Number(headers['content-length'])).toBe(WAV.length);
});

it('tells a cache that its copy is still good', async () => {
  const { etag } = (await uploader.get(url)).headers;

  expect((await uploader.request({ url, headers: { 'if-none-match': etag } })).statusCode).toBe(
    304,
  );
});

it.each([
  'stray/notes.txt',
  'samples/..%2Fstray/notes.txt',
  '..%2Fnotes.txt',
  'samples/%00.wav',
  'samples',
  '',
])('serves nothing at "%s", which no sample or export names', async (path) => {
  await server.dependencies.storage.put('stray/notes.txt', Buffer.from('Not for listeners'));

  expect((await uploader.get(`/media/${path}`)).statusCode).toBe(404);
});

it('says that storage is at fault when a file has gone from it', async () => {
  const { storagePath } = await uploadSample(uploader);
  await server.dependencies.storage.remove(storagePath);

  const reply = await uploader.get(`/media/${storagePath}`);

  expect([reply.statusCode, reply.json().code]).toEqual([503, 'unavailable']);
});
