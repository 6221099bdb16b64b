import { MAX_SAMPLE_BYTES, PEAK_COUNT } from '@stepjam/core/samples';
import { MP3_FILE, REFUSED_WAVS } from '@stepjam/core/test/refusedWavs';
import { ACCEPTED_WAV_LAYOUTS } from '@stepjam/core/test/wavLayouts';
import { plainWav, samplerChunk, toneFormat } from '@stepjam/core/test/wavParts';
import { afterEach, beforeAll, describe, expect, it } from 'vitest';

import { beginSample, putChunk, uploadSample, WAV } from '../../test/media.ts';
import type { TestUser } from '../../test/testClient.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

function offer(uploader, sizeBytes) {
  return uploader.post('/samples', { name: 'Rim', category: 'percussion', sizeBytes });
}

describe('a file', () => {
  const PITCHED_WAV = plainWav(toneFormat(44_100, 16, 1), samplerChunk(69));
  let uploader: TestUser;

  beforeAll(async () => {
    uploader = await server.signUp('uploader');
  });
  afterEach(() =>
    server.database.asOwner.deleteFrom('samples').where('ownerId', '=', uploader.id).execute(),
  );

  it("becomes an unshared sample under its uploader's prefix", async () => {
    const sample = await uploadSample(uploader);

    expect(sample).toMatchObject({
      source: 'user',
      ownerName: 'uploader',
      shared: false,
      storagePath: `samples/${uploader.id}/${sample.id}.wav`,
      durationMs: 50,
      peaks: { length: PEAK_COUNT },
    });
  });

  it.each(ACCEPTED_WAV_LAYOUTS)(
    'is stored as a clean header and the same audio: $name',
    async ({ file, format }) => {
      const { storagePath } = await uploadSample(uploader, {}, file);

      const { rawPayload } = await uploader.get(`/media/${storagePath}`);
      expect(rawPayload.equals(plainWav(format))).toBe(true);
    },
  );

  it.each(REFUSED_WAVS.filter(({ file }) => file.length > 0))(
    'is refused with what was found in it: $name',
    async ({ file, refusal }) => {
      const { url } = await beginSample(uploader, file);
      const [, value = ''] = Object.values(refusal);

      expect((await putChunk(uploader, url, file)).json()).toEqual({
        code: 'invalid_wav',
        message: expect.stringContaining(String(value)),
        details: refusal,
      });
    },
  );

  it('is refused as "WAV only" if it is an MP3', async () => {
    const { url } = await beginSample(uploader, MP3_FILE, { name: 'renamed.wav' });

    expect((await putChunk(uploader, url, MP3_FILE)).json().message).toBe(
      'WAV only. This file is MP3.',
    );
  });

  it.each([
    { sizeBytes: 0, reason: 'empty' },
    { sizeBytes: MAX_SAMPLE_BYTES + 1, reason: 'too_big' },
  ])('is refused as $reason before any of it is sent', async ({ sizeBytes, reason }) => {
    expect((await offer(uploader, sizeBytes)).json().details.reason).toBe(reason);
  });

  it.each(['ZOOM0001.WAV', 'Caffè più forte 🥁 #1 (100%).wav', '../kick'])(
    'may be named "%s"',
    async (name) => {
      expect((await uploadSample(uploader, { name })).name).toBe(name);
    },
  );

  it('brings its own pitch', async () => {
    expect((await uploadSample(uploader, {}, PITCHED_WAV)).basePitch).toBe(69);
  });

  it.each([57, null])('has its pitch corrected to %s by the uploader', async (basePitch) => {
    expect((await uploadSample(uploader, { basePitch }, PITCHED_WAV)).basePitch).toBe(basePitch);
  });
});

describe('the thirty slots', () => {
  async function uploaderWith(sampleCount) {
    const uploader = await server.signUp('uploader');
    await Promise.all(Array.from({ length: sampleCount }, () => uploadSample(uploader)));
    return uploader;
  }

  async function listMine(uploader) {
    return (await uploader.get('/samples?source=mine')).json().samples;
  }

  it('refuse a 31st upload with "30 of 30 used"', async () => {
    const uploader = await uploaderWith(30);

    expect((await offer(uploader, WAV.length)).json()).toMatchObject({
      code: 'sample_limit',
      message: expect.stringContaining('30 of 30 used'),
    });
  });

  it('end at exactly 30 samples and files when ten uploads race for the last', async () => {
    const uploader = await uploaderWith(29);
    const racers = await Promise.all(Array.from({ length: 10 }, () => beginSample(uploader)));

    const replies = await Promise.all(racers.map(({ url }) => putChunk(uploader, url, WAV)));

    expect(replies.filter((reply) => reply.json().code === 'sample_limit')).toHaveLength(9);
    expect(await listMine(uploader)).toHaveLength(30);
    await expect
      .poll(() => server.dependencies.storage.list(`samples/${uploader.id}`))
      .toHaveLength(30);
  });

  it('are not held by an abandoned upload', async () => {
    const uploader = await uploaderWith(29);
    const abandoned = await beginSample(uploader);
    await putChunk(uploader, abandoned.url, WAV, 0, 1000);

    await uploadSample(uploader);

    expect(await listMine(uploader)).toHaveLength(30);
  });
});
