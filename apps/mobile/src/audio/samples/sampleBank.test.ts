import { BASS } from '@stepjam/core/test/songs';

import { openBooth } from '../../../test/audio/booth.ts';
import { beOffline, createLibrary } from '../../../test/audio/library.ts';
import { RISING, STEADY } from '../../../test/audio/samples.ts';
import { drum, hit, instrument, levelsAt, note, steadySong } from '../../../test/audio/songs.ts';
import { until } from '../../../test/audio/until.ts';
import { createSampleBank } from './sampleBank.ts';

/** The drum sounds at 0 and 1 s, and the instrument at 0.5 and 1.5 s. */
const takingTurns = [drum({ trimEnd: 0.3 }), hit(0), note(4), hit(8), note(12)];
const TURN_SECONDS = [0.1, 0.6, 1.1, 1.6];

describe('while a song plays', () => {
  test("a friend's new sample loads without stopping the loop", async () => {
    const booth = await openBooth(2);
    let finishDownload = () => {};
    const download = new Promise<void>((resolve) => (finishDownload = resolve));
    booth.obstacles.set(RISING, () => download);
    await booth.play(steadySong(takingTurns));

    booth.edit(instrument({ sampleId: RISING.id }));
    await booth.runUntil(1);
    finishDownload();
    await until(() => booth.samples.peek(RISING.id));

    expect(levelsAt((await booth.finish()).left, ...TURN_SECONDS)).toEqual([1, 0, 1, 0.1]);
  });

  test('a sample that cannot be loaded is marked, and the rest plays', async () => {
    const booth = await openBooth(2);
    booth.obstacles.set(RISING, beOffline);
    await booth.play(steadySong(takingTurns, instrument({ sampleId: RISING.id })));

    expect(booth.samples.failedIds.getState()).toEqual(new Set([RISING.id]));
    expect(levelsAt((await booth.finish()).left, ...TURN_SECONDS)).toEqual([1, 0, 1, 0]);
  });

  test('another sound can be tried on a track, and taken back', async () => {
    const booth = await openBooth(2);
    await booth.play(steadySong(takingTurns));

    booth.player.trySound({ samplerId: BASS, sample: RISING });
    await until(() => booth.samples.peek(RISING.id));
    await booth.runUntil(1);
    booth.player.trySound(null);

    expect(levelsAt((await booth.finish()).left, ...TURN_SECONDS)).toEqual([1, 0.1, 1, 1]);
  });
});

describe('the sample bank', () => {
  test('downloads a sample once, however many ask for it', async () => {
    const { samples, obstacles } = createLibrary((await openTape(0)).engine);
    let downloads = 0;
    obstacles.set(STEADY, () => Promise.resolve(downloads++));

    await Promise.all([samples.load(STEADY.id), samples.load(STEADY.id)]);
    await samples.load(STEADY.id);

    expect(downloads).toBe(1);
  });

  test('unmarks a sample once a retry has worked', async () => {
    const { samples, obstacles } = createLibrary((await openTape(0)).engine);
    obstacles.set(STEADY, beOffline);
    await samples.load(STEADY.id);

    obstacles.clear();
    await samples.load(STEADY.id);

    expect(samples.failedIds.getState().size).toBe(0);
  });

  test('removes a cached file that is not audio', async () => {
    const removed: string[] = [];
    const samples = createSampleBank({
      engine: (await openTape(0)).engine,
      findSample: () => Promise.resolve(STEADY),
      media: {
        obtain: () => Promise.resolve('file:///sign-in-page'),
        read: () => Promise.resolve(new ArrayBuffer(500)),
        remove: (uri) => removed.push(uri),
      },
    });

    expect(await samples.load(STEADY.id)).toMatchObject({ error: { sampleName: 'Steady' } });
    expect(removed).toEqual(['file:///sign-in-page']);
  });
});
