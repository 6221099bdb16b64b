import { Readable } from 'node:stream';
import { afterEach, expect, test, vi } from 'vitest';

import { measureOgg } from '../../../../../server/src/exports/measureOgg.ts';
import { frameAt } from '../../../../test/audio/measure.ts';
import { readTags } from '../../../../test/ogg.ts';
import { openPage, pageThat } from '../../../../test/openPage.ts';
import type { OpenPage } from '../../../services/openPage.ts';
import { MAX_SILENT_SECONDS } from './connection.ts';
import { openOggEncoder } from './oggEncoder.ts';
import type { Tags } from './tags.ts';

const THREE_SECONDS = { left: new Float32Array(frameAt(3)), right: new Float32Array(frameAt(3)) };

async function encode(tags: Tags, open: OpenPage = openPage) {
  const parts: Uint8Array[] = [];
  const encoder = openOggEncoder(open, tags, (bytes) => parts.push(bytes));

  await encoder.ready
    .then(() => encoder.encode(THREE_SECONDS))
    .then(encoder.finish)
    .finally(encoder.close);
  return Buffer.concat(parts);
}

afterEach(() => vi.useRealTimers());

test('tags hold any text', async () => {
  const ogg = await encode({ TITLE: 'Città </script> = 夜 🥁', ARTIST: 'é'.repeat(1000) });

  expect(readTags(ogg)).toEqual(['TITLE=Città </script> = 夜 🥁', `ARTIST=${'é'.repeat(1000)}`]);
});

// With a title of 177 bytes, the comment packet fills one segment exactly.
test.each([176, 177, 178])(
  'the server accepts a file whose title takes %i bytes',
  async (bytes) => {
    const ogg = await encode({ TITLE: 'x'.repeat(bytes) });

    expect(await measureOgg(Readable.from([ogg]))).toEqual({ durationMs: 3000 });
  },
);

test('a second of audio is sent only once the one before is encoded', async () => {
  const log: string[] = [];

  await encode({}, (request) => {
    const page = openPage({
      ...request,
      onMessage(text) {
        log.push('reply');
        request.onMessage(text);
      },
    });

    return {
      ...page,
      send(text) {
        log.push(JSON.parse(text).type);
        page.send(text);
      },
    };
  });

  expect(log.join(' ')).toBe('reply encode reply encode reply encode reply finish reply');
});

test('an error inside the page arrives with its message', async () => {
  const atob = () => {
    throw new RangeError('Out of memory');
  };

  await expect(encode({}, (request) => openPage(request, { atob }))).rejects.toMatchObject({
    code: 'encoder_died',
    cause: new Error('RangeError: Out of memory'),
  });
});

test('a page that stops answering counts as dead', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const encoder = openOggEncoder(pageThat('hangs', 0), {}, () => {});
  await encoder.ready;

  const encoding = encoder.encode(THREE_SECONDS);
  vi.advanceTimersByTime(MAX_SILENT_SECONDS * 1000);

  await expect(encoding).rejects.toMatchObject({ code: 'encoder_died' });
});
