import { openBooth } from '@stepjam/mobile/test/audio/booth.ts';
import { drum, hitsOnEveryStep, steadySong } from '@stepjam/mobile/test/audio/songs.ts';

import { collectGarbage } from '../collectGarbage.ts';

test('a stopped playback is freed, with the 9 MB of its delay', async () => {
  const song = steadySong(drum({ delaySend: 1, reverbSend: 1 }), hitsOnEveryStep());
  const booth = await openBooth(0);
  const megabytes: number[] = [];

  for (let press = 1; press <= 50; press++) {
    await booth.play(song);
    await booth.runUntil(press / 2);
    await collectGarbage();
    megabytes.push(process.memoryUsage.rss() / 2 ** 20);
  }
  await booth.finish();

  const gainedInThirty = Math.min(...megabytes.slice(-5)) - Math.max(...megabytes.slice(0, 15));
  expect(gainedInThirty).toBeLessThan(90);
});
