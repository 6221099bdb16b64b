import { sampleSchema } from '@stepjam/core/api/samples';
import { MP3_FILE } from '@stepjam/core/test/refusedWavs';
import { plainWav, toneFormat } from '@stepjam/core/test/wavParts';
import { expect, it, onTestFinished, vi } from 'vitest';

import { signUp, stackForFile } from '../../test/sync/server.ts';
import { createHttp, type Fetch } from './http.ts';
import { orThrow } from './orThrow.ts';
import { createSample } from './samples.ts';
import { fileOfBytes, upload } from './upload.ts';

/** Four chunks exactly. */
const WAV = plainWav({ ...toneFormat(44_100, 16, 1), frameCount: (1024 * 1024 - 44) / 2 });

const stack = stackForFile();

async function beginSample(serverUrl = stack().url, bytes: Uint8Array = WAV) {
  const { http, token } = await signUp(serverUrl, 'uploader');
  const id = await orThrow(
    createSample(http, { name: 'Rim', category: 'percussion', sizeBytes: bytes.length }),
  );

  const progress: number[] = [];
  const request = {
    path: `/samples/${id}/content`,
    file: fileOfBytes(bytes),
    replySchema: sampleSchema,
    onProgress: (fraction: number) => void progress.push(fraction),
  };

  return { http, token, request, progress };
}

function stoppedHalfway() {
  const stop = new AbortController();
  return {
    signal: stop.signal,
    onProgress: (fraction: number) => fraction === 0.25 && stop.abort(),
  };
}

it('reports progress chunk by chunk, and answers with the sample', async () => {
  const { http, request, progress } = await beginSample();

  const sample = (await upload(http, request))._unsafeUnwrap();

  expect(progress).toEqual([0, 0.25, 0.5, 0.75, 1]);
  expect(sample.sizeBytes).toBe(WAV.length);
});

it('stops when it is cancelled', async () => {
  const { http, request } = await beginSample();

  const result = await upload(http, { ...request, ...stoppedHalfway() });

  expect(result._unsafeUnwrapErr().code).toBe('cancelled');
});

it('resumes where it stopped after the server was killed, and the file arrives whole', async () => {
  const server = await stack().startServer();
  const { http, token, request, progress } = await beginSample(server.url);
  await upload(http, { ...request, ...stoppedHalfway() });

  await server.stop('SIGKILL');
  await stack().startServer({ PORT: new URL(server.url).port });
  const { storagePath } = (await upload(http, request))._unsafeUnwrap();

  const headers = { Authorization: `Bearer ${token}` };
  const stored = await fetch(`${server.url}/media/${storagePath}`, { headers });
  expect(progress[0]).toBe(0.5);
  expect(Buffer.from(await stored.arrayBuffer()).equals(WAV)).toBe(true);
});

it('gets through when every other reply is lost', async () => {
  const { token, request } = await beginSample();
  let requestCount = 0;
  const lossyFetch: Fetch = async (url, options) => {
    const response = await fetch(url, options);
    if (requestCount++ % 2 === 0) throw new TypeError('Network request failed');
    return response;
  };

  const result = await upload(
    createHttp({ fetch: lossyFetch, serverUrl: stack().url, token }),
    request,
  );

  expect(result._unsafeUnwrap().sizeBytes).toBe(WAV.length);
});

it('answers with the same sample when it is resumed after it had finished', async () => {
  const { http, request } = await beginSample();
  const sample = (await upload(http, request))._unsafeUnwrap();

  expect((await upload(http, request))._unsafeUnwrap()).toEqual(sample);
});

it("passes on the server's refusal", async () => {
  const { http, request } = await beginSample(stack().url, MP3_FILE);

  expect((await upload(http, request))._unsafeUnwrapErr()).toMatchObject({
    code: 'invalid_wav',
    details: { reason: 'not_wav' },
  });
});

it('says that an upload is gone, rather than that the server is', async () => {
  const { http, request } = await beginSample();
  await http.send({ method: 'DELETE', path: request.path.replace('/content', '') });

  expect((await upload(http, request))._unsafeUnwrapErr().code).toBe('not_found');
});

it('says when the phone cannot read the file', async () => {
  const { http, request } = await beginSample();
  const file = { sizeBytes: WAV.length, read: () => Promise.reject(new Error('No such file')) };

  expect((await upload(http, { ...request, file }))._unsafeUnwrapErr().code).toBe(
    'unreadable_file',
  );
});

it('gives up when the network stays away', async () => {
  const { token, request } = await beginSample();
  const offline: Fetch = () => Promise.reject(new TypeError('Network request failed'));
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());

  const result = upload(createHttp({ fetch: offline, serverUrl: stack().url, token }), request);
  await vi.runAllTimersAsync();

  expect((await result)._unsafeUnwrapErr().code).toBe('unreachable');
});
