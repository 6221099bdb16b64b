import { randomUUID } from 'node:crypto';

import { expect, test, type Page } from '@playwright/test';
import { exportSchema } from '@stepjam/core/api/exports';
import { createSlot } from '@stepjam/core/song';
import { orThrow } from '@stepjam/mobile/src/api/orThrow.ts';
import { fileOfBytes, upload } from '@stepjam/mobile/src/api/upload.ts';
import { createPerson } from '@stepjam/mobile/test/person.ts';

import { encodeOgg } from '../../server/test/ogg.ts';

const SONG_SECONDS = 20;

async function publishSong() {
  const creator = await createPerson('Creator');
  const { http } = creator;
  const song = await creator.createSong({ title: 'Night Bus' });
  await creator.edit(song.id, [createSlot(randomUUID(), { pattern: 1, position: 'a0' })]);

  const { id } = await orThrow(
    http.call({ method: 'POST', path: `/songs/${song.id}/exports` }, exportSchema),
  );
  const file = fileOfBytes(await encodeOgg(SONG_SECONDS));
  await upload(http, {
    path: `/exports/${id}/content`,
    file,
    replySchema: exportSchema,
    onProgress() {},
  });

  function setPublished(published: boolean) {
    return orThrow(
      http.call(
        { method: 'PUT', path: `/exports/${id}/publication`, json: { published } },
        exportSchema,
      ),
    );
  }

  return { setPublished, publicUrl: String((await setPublished(true)).publicUrl) };
}

function positionSeconds(page: Page) {
  return page.locator('audio').evaluate((audio: HTMLAudioElement) => audio.currentTime);
}

test('someone signed out hears the song from its public link', async ({ page }) => {
  await page.goto((await publishSong()).publicUrl);

  await page.getByRole('button', { name: 'Play' }).tap();

  const analyser = await page.locator('audio').evaluateHandle((audio: HTMLAudioElement) => {
    const context = new AudioContext();
    const analyser = context.createAnalyser();
    context.createMediaElementSource(audio).connect(analyser).connect(context.destination);
    return analyser;
  });
  const peak = () =>
    analyser.evaluate((node) => {
      const values = new Float32Array(node.fftSize);
      node.getFloatTimeDomainData(values);
      return Math.max(...values);
    });

  // The tone peaks at 0.5 on the left and 0.25 on the right, and the analyser averages the two.
  await expect.poll(peak).toBeCloseTo(0.375, 1);
});

test('the slider seeks', async ({ page }) => {
  await page.goto((await publishSong()).publicUrl);

  await page.getByRole('slider', { name: 'Position' }).fill('15');

  await expect.poll(() => positionSeconds(page)).toBe(15);
});

test('the download is named after the song', async ({ page }) => {
  await page.goto((await publishSong()).publicUrl);
  const download = page.waitForEvent('download');

  await page.getByRole('link', { name: 'Download' }).tap();

  expect((await download).suggestedFilename()).toBe('Night Bus.ogg');
});

test('unpublishing takes the page and the file even from a browser that had both', async ({
  page,
}) => {
  const { publicUrl, setPublished } = await publishSong();
  await page.goto(publicUrl);
  const audioUrl = String(await page.locator('audio').getAttribute('src'));
  const audioStatus = () => page.evaluate(async (url) => (await fetch(url)).status, audioUrl);
  expect(await audioStatus()).toBe(200);

  await setPublished(false);

  await page.goto(publicUrl);
  await expect(page.getByText('This song is no longer published')).toBeVisible();
  expect(await audioStatus()).toBe(404);
});
