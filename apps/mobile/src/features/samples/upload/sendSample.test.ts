import { plainWav, toneFormat } from '@stepjam/core/test/wavParts';
import { expect, test } from 'vitest';

import { createAppSignals } from '../../../../test/appSignals.ts';
import { createKeyValueStore } from '../../../../test/keyValueStore.ts';
import { signUp, stackForFile } from '../../../../test/sync/server.ts';
import { createStoredQueries } from '../../../account/storedQueries.ts';
import { createFolder } from '../../../sync/folder.ts';
import { sendSample } from './sendSample.ts';
import { suggestDetails } from './suggestDetails.ts';

const FOUR_CHUNKS = plainWav({ ...toneFormat(44_100, 16, 1), frameCount: (1024 * 1024 - 44) / 2 });

const stack = stackForFile();

/** Stops an upload halfway. Each later attempt is made by an app that has been started anew. */
async function interruptUpload() {
  const uploader = await signUp(stack().url, 'uploader');
  const folder = createFolder(createKeyValueStore(), 'queries');

  async function attempt({ http = uploader.http, fileKey = 'a', name = 'Tone', stopAt = NaN }) {
    const queries = createStoredQueries(folder, createAppSignals());
    queries.start();

    const stop = new AbortController();
    const progress: number[] = [];
    const sent = await sendSample(
      { http, queryClient: queries.client },
      {
        wav: { fileKey, bytes: FOUR_CHUNKS },
        details: suggestDetails(name, null),
        signal: stop.signal,
        onProgress(fraction) {
          progress.push(fraction);
          if (fraction === stopAt) stop.abort();
        },
      },
    );
    return { startedAt: progress[0], name: sent.unwrapOr(null)?.name };
  }

  await attempt({ stopAt: 0.25 });
  return attempt;
}

test('the same file carries on from where it stopped', async () => {
  const attempt = await interruptUpload();

  expect(await attempt({})).toEqual({ startedAt: 0.5, name: 'Tone' });
});

test('another file starts from its beginning', async () => {
  const attempt = await interruptUpload();

  expect(await attempt({ fileKey: 'b' })).toEqual({ startedAt: 0, name: 'Tone' });
});

test('a name that was changed in the meantime is the one that is saved', async () => {
  const attempt = await interruptUpload();

  expect(await attempt({ name: 'Doorbell' })).toMatchObject({ name: 'Doorbell' });
});

test('an upload that the server does not know starts again', async () => {
  const attempt = await interruptUpload();
  const { http } = await signUp(stack().url, 'stranger');

  expect(await attempt({ http })).toEqual({ startedAt: 0, name: 'Tone' });
});

test('a file that has been uploaded whole can be uploaded once more', async () => {
  const attempt = await interruptUpload();
  await attempt({});

  expect(await attempt({})).toMatchObject({ startedAt: 0 });
});
