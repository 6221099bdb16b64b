import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { openBooth } from '@stepjam/mobile/test/audio/booth.ts';
import { centsAboveA440, peakOf } from '@stepjam/mobile/test/audio/measure.ts';
import { createEncoder } from 'wasm-media-encoders';

import { collectGarbage } from '../collectGarbage.ts';
import { listen, SAMPLE_RATE } from '../phoneEngine.ts';

const ONE_SECOND = new Float32Array(SAMPLE_RATE).map(
  (_, frame) => 0.5 * Math.sin((2 * Math.PI * 440 * frame) / SAMPLE_RATE),
);
/** The player is ticked by hand, between listens. */
const TICK_MS = 25;
const LISTEN_FRAMES = 2048;

async function encodeTone(seconds: number) {
  const wasm = readFileSync(require.resolve('wasm-media-encoders/wasm/ogg'));
  const encoder = await createEncoder('audio/ogg', wasm);
  encoder.configure({ channels: 2, sampleRate: SAMPLE_RATE, vbrQuality: 3 });

  const pages = Array.from({ length: seconds }, () =>
    encoder.encode([ONE_SECOND, ONE_SECOND]).slice(),
  );
  return new Uint8Array(Buffer.concat([...pages, encoder.finalize()])).buffer;
}

async function startPlaying(ogg: ArrayBuffer) {
  const { start, player, clock, media } = await openBooth(0);
  media.read = () => Promise.resolve(ogg);
  await start({ id: 'render', kind: 'render', file: { uri: 'file:///render.ogg' } });

  /** The file is decoded on another thread, which a busy machine may leave behind for a while. */
  async function listenUntil(isDone: (sound: Float32Array) => boolean) {
    for (;;) {
      await sleep(5);
      const { left } = listen(LISTEN_FRAMES);
      clock.advance(TICK_MS);
      if (isDone(left)) return left;
    }
  }

  return { player, listenUntil };
}

function isUnbroken(sound: Float32Array) {
  return !sound.includes(0);
}

describe('a rendered OGG', () => {
  test('plays at its own pitch and level', async () => {
    const { listenUntil } = await startPlaying(await encodeTone(2));
    const sound = await listenUntil(isUnbroken);

    expect(Math.abs(centsAboveA440(sound))).toBeLessThan(5);
    expect(peakOf(sound)).toBeCloseTo(0.5, 1);
  });

  test('stops the player at its end', async () => {
    const { player, listenUntil } = await startPlaying(await encodeTone(1));
    await listenUntil(() => player.store.getState().status === 'stopped');

    expect(player.store.getState().failedId).toBeNull();
  });

  test('falls silent when it is stopped', async () => {
    const { player, listenUntil } = await startPlaying(await encodeTone(5));
    await listenUntil(isUnbroken);

    player.stop();
    listen(LISTEN_FRAMES);

    expect(peakOf(listen(LISTEN_FRAMES).left)).toBe(0);
  });

  test('of five minutes takes a fraction of the 115 MB that its samples would', async () => {
    const file = await encodeTone(300);
    const bytesBefore = process.memoryUsage.rss();

    await (await startPlaying(file)).listenUntil(isUnbroken);

    expect(process.memoryUsage.rss() - bytesBefore).toBeLessThan(30 * 2 ** 20);
  });

  test('is freed once it has been stopped', async () => {
    const padded = new Uint8Array(5 * 2 ** 20);
    padded.set(new Uint8Array(await encodeTone(5)));
    const megabytes: number[] = [];

    for (let press = 0; press < 30; press++) {
      const { player, listenUntil } = await startPlaying(padded.buffer);
      await listenUntil(isUnbroken);
      player.stop();

      await collectGarbage();
      listen(LISTEN_FRAMES);
      megabytes.push(process.memoryUsage.rss() / 2 ** 20);
    }

    expect(Math.min(...megabytes.slice(-5)) - Math.max(...megabytes.slice(0, 5))).toBeLessThan(50);
  });

  test('that is damaged fails, without a crash', async () => {
    const file = (await encodeTone(1)).slice(0, 1000);
    const { player, listenUntil } = await startPlaying(file);
    await listenUntil(() => player.store.getState().status === 'stopped');

    expect(player.store.getState().failedId).toBe('render');
  });
});
