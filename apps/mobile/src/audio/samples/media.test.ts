import { createAudioFiles } from '../../../test/audioFiles.ts';
import { createMedia, type RemoteFile } from './media.ts';

async function requestsFor(...remoteFiles: RemoteFile[]) {
  const requests: unknown[] = [];
  const files = createAudioFiles((url, options) => {
    requests.push([url, options?.headers]);
    return Promise.resolve(new Response('audio'));
  });

  const media = createMedia({ files, serverUrl: 'https://example.com', token: 'secret' });
  for (const file of remoteFiles) await media.obtain(file, new AbortController().signal);
  return requests;
}

test("a stored file is downloaded once, with the account's token", async () => {
  const file = { storagePath: 'builtin/kick.wav' };

  expect(await requestsFor(file, file)).toEqual([
    ['https://example.com/media/builtin/kick.wav', { Authorization: 'Bearer secret' }],
  ]);
});

test('a public address is never sent the token', async () => {
  const url = 'https://listen.example.com/audio.ogg';

  expect(await requestsFor({ url })).toEqual([[url, {}]]);
});
