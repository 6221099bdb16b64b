import { expect, test, type Page } from '@playwright/test';
import { openOggEncoder } from '@stepjam/mobile/src/features/export/encoder/oggEncoder.ts';
import type { OpenPage } from '@stepjam/mobile/src/services/openPage.ts';
import { createEmitter } from '@stepjam/mobile/src/sync/emitter.ts';
import { difference, peakOf } from '@stepjam/mobile/test/audio/measure.ts';
import { decodeOgg } from '@stepjam/mobile/test/ogg.ts';

const FRAMES = 123_457;
const TONE = Float32Array.from(
  { length: FRAMES },
  (_, frame) => Math.sin(frame / 20) * Math.sin((Math.PI * frame) / FRAMES) * 0.8,
);

/** Speaks to the browser's page as react-native-webview does, which differs in a message's target. */
async function asWebView(page: Page, target: 'window' | 'document'): Promise<OpenPage> {
  const messages = createEmitter<string>();
  await page.context().setOffline(true);
  await page.exposeFunction('toApp', messages.emit);
  await page.evaluate('window.ReactNativeWebView = { postMessage: toApp }');

  return ({ html, onMessage }) => {
    void page.setContent(html);

    return {
      close: messages.subscribe(onMessage),
      send(data) {
        const event = `new MessageEvent('message', ${JSON.stringify({ data })})`;
        void page.evaluate(`${target}.dispatchEvent(${event})`);
      },
    };
  };
}

for (const [phone, target] of [
  ['iOS', 'window'],
  ['Android', 'document'],
] as const) {
  test(`with no network, the page encodes what it is sent in the way of ${phone}`, async ({
    page,
  }) => {
    const parts: Uint8Array[] = [];
    const encoder = openOggEncoder(await asWebView(page, target), {}, (bytes) => parts.push(bytes));

    await encoder.ready;
    await encoder.encode({ left: TONE, right: new Float32Array(FRAMES) });
    await encoder.finish();
    encoder.close();

    const { OggVorbisDecoder } = await import('@wasm-audio-decoders/ogg-vorbis');
    const { left, right } = await decodeOgg(OggVorbisDecoder, Buffer.concat(parts));
    expect(left.length).toBe(FRAMES);
    expect(peakOf(difference(TONE, left))).toBeLessThan(0.02);
    expect(peakOf(right)).toBeLessThan(0.001);
  });
}

test('the page says so when it has no WebAssembly', async ({ page }) => {
  await page.evaluate('delete window.WebAssembly');

  const encoder = openOggEncoder(await asWebView(page, 'window'), {}, () => {});

  await expect(encoder.ready.finally(encoder.close)).rejects.toMatchObject({
    code: 'no_webassembly',
  });
});
