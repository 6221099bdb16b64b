import { record } from '@stepjam/mobile/test/audio/booth.ts';
import { between, clickFrames, frameAt } from '@stepjam/mobile/test/audio/measure.ts';
import { CLICK } from '@stepjam/mobile/test/audio/samples.ts';
import {
  drum,
  FULL_LEVEL,
  hit,
  hitsOnEveryStep,
  settings,
  songOf,
  steadySong,
  STEP_FRAMES,
} from '@stepjam/mobile/test/audio/songs.ts';

test('every hit is at full level from its very first frame, at any tempo', async () => {
  const song = steadySong(settings({ bpm: 133 }), drum({ trimEnd: 0.06 }), hitsOnEveryStep());
  const { left } = await record(song, 1.8);

  const leaps = [...left.keys()].filter(
    (frame) => (left[frame] ?? 0) - (left[frame - 1] ?? 0) > 0.999 * FULL_LEVEL,
  );
  expect(leaps).toEqual(Array.from({ length: 16 }, (_, step) => frameAt((step * 60) / 133 / 4)));
});

test('swing 50 at 120 BPM is 31.25 ms in measure 1 and in measure 500', async () => {
  const { left } = await record(songOf(CLICK, settings({ swing: 50 }), hit(0), hit(1)), 1000);
  const swung = [0, STEP_FRAMES + frameAt(0.03125)];

  expect(clickFrames(between(left, 0, 2))).toEqual(swung);
  expect(clickFrames(between(left, 998, 1000))).toEqual(swung);
});
