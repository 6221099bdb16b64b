// Draws the README's picture from the preview. `npm run screenshots` runs it.
import { expect, type Page } from '@playwright/test';
import { createPerson } from '@stepjam/mobile/test/person.ts';
import { songLink } from '@stepjam/mobile/test/server.ts';

import { test } from '../test/fixtures.ts';
import { makeBeat } from './beat.ts';

const PICTURE_PATH = '../../docs/screens.png';
/** Skia draws on a canvas, which gives nothing to wait for. */
const SETTLE_MS = 1500;

const STRIP_STYLE = `
  main { display: flex; gap: 20px; width: max-content; padding: 20px; border-radius: 44px; background: #3a3d4a }
  img { width: 390px; padding: 15px 0; border-radius: 28px; background: #0e0f13 }`;

async function tap(phone: Page, ...testIds: string[]): Promise<void> {
  for (const testId of testIds) await phone.getByTestId(testId).tap();
}

async function photograph(phone: Page): Promise<string> {
  await phone.waitForTimeout(SETTLE_MS);
  const png = await phone.screenshot();

  return `<img src="data:image/png;base64,${png.toString('base64')}">`;
}

test('five screens of a song that two people have open', async ({ openPhone, browser }) => {
  const [drummer, bassist] = await Promise.all([createPerson('Drummer'), createPerson('Bassist')]);
  const link = songLink(await makeBeat(drummer, bassist));

  await tap(await openPhone({ signedInAs: bassist, link }), 'pattern-2', 'track-instrument-1');
  const phone = await openPhone({ signedInAs: drummer, link });
  await expect(phone.getByTestId('online-person')).toBeVisible();

  const screens = [];
  for (const way of [
    ['pattern-2', 'track-drum-3'],
    ['track-instrument-1'],
    ['track-drum-2', 'editor-tab-arranger', 'slot-6', 'play'],
    ['editor-tab-mixer'],
    ['play', 'song-menu', 'open-activity'],
  ]) {
    await tap(phone, ...way);
    screens.push(await photograph(phone));
  }

  const strip = await browser.newPage({ isMobile: false, viewport: { width: 2400, height: 1000 } });
  await strip.setContent(`<style>${STRIP_STYLE}</style><main>${screens.join('')}</main>`);
  await strip.locator('main').screenshot({ path: PICTURE_PATH, omitBackground: true });
});
