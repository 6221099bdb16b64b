import { setPatternLength } from '@stepjam/core/song';
import { arrange } from '@stepjam/core/test/arrange';
import { BASS, KICK, numberedId } from '@stepjam/core/test/songs';

import { clickFrames, frameAt, peakOf } from '../../../test/audio/measure.ts';
import { render } from '../../../test/audio/render.ts';
import { A440, CLICK } from '../../../test/audio/samples.ts';
import {
  drum,
  hit,
  instrument,
  note,
  settings,
  songOf,
  steadySong,
  STEP_FRAMES,
} from '../../../test/audio/songs.ts';

const halfAMinute = songOf(CLICK, setPatternLength(1, 4), hit(0), arrange(1, 1, 1, 1));

describe('a render', () => {
  test('lasts as long as the arrangement, without its trailing empty slots', async () => {
    const { result, left } = await render(songOf(CLICK, hit(0), arrange(1, 0, 1, 0)));

    expect(result).toMatchObject({ value: { frames: frameAt(6) } });
    expect(left).toHaveLength(frameAt(6));
  });

  test('of patterns with no notes is silence', async () => {
    const { left } = await render(songOf(CLICK, arrange(1)));

    expect([left.length, peakOf(left)]).toEqual([frameAt(2), 0]);
  });

  test("keeps every one of the delay's echoes after the last step", async () => {
    const echoes = [drum({ delaySend: 1 }), settings({ delaySteps: 8, delayFeedback: 0.9 })];
    const { left } = await render(songOf(CLICK, echoes, hit(15), arrange(1)));

    expect(clickFrames(left).map((frame) => frame / STEP_FRAMES)).toEqual([
      15, 23, 31, 39, 47, 55, 63, 71, 79,
    ]);
  });

  test.each(['delaySend', 'reverbSend'])('rings out to silence with a full %s', async (send) => {
    const wet = [drum({ [send]: 1, release: 0 }), settings({ reverbSize: 1 })];
    const { left } = await render(steadySong(wet, hit(15), arrange(1)));

    expect(peakOf(left.subarray(frameAt(3)))).toBeGreaterThan(0.01);
    expect(peakOf(left.subarray(-16))).toBeLessThan(0.001);
  });

  test('reports as progress how much has been handed over', async () => {
    expect((await render(halfAMinute)).progress).toEqual([0.25, 0.5, 0.75, 1]);
  });

  test('hands over no chunk until the one before has been dealt with', async () => {
    const log: string[] = [];

    await render(halfAMinute, {
      async onChunk() {
        log.push('given');
        await new Promise((resolve) => setTimeout(resolve, 100));
        log.push('done');
      },
    });

    expect(log.join(' ')).toBe('given done given done given done given done');
  });

  test('hands over nothing more once it is cancelled', async () => {
    const cancellation = new AbortController();
    const { result, left } = await render(halfAMinute, {
      signal: cancellation.signal,
      onProgress: () => cancellation.abort(),
    });

    expect(result).toMatchObject({ error: { code: 'cancelled' } });
    expect(left).toHaveLength(frameAt(8));
  });

  test('fails with the cause when a chunk cannot be dealt with', async () => {
    const cause = new Error('The disk is full');
    const { result } = await render(halfAMinute, { onChunk: () => Promise.reject(cause) });

    expect(result).toMatchObject({ error: { code: 'render_failed', cause } });
  });

  test('refuses an empty arrangement', async () => {
    const { result } = await render(songOf(CLICK, hit(0), arrange(0)));

    expect(result).toMatchObject({ error: { code: 'empty_arrangement' } });
  });
});

describe('a sample that cannot be loaded', () => {
  const twoSounds = [hit(0), instrument({ sampleId: A440.id }), note(0), ...arrange(1)];

  test('fails the render by name', async () => {
    const { result } = await render(songOf(CLICK, twoSounds), { unreachable: A440 });

    expect(result).toMatchObject({
      error: { code: 'sample_unavailable', sampleName: 'A 440', samplerId: BASS },
    });
  });

  test('fails it by track when the sample is gone altogether', async () => {
    const { result } = await render(songOf(CLICK, twoSounds, drum({ sampleId: numberedId(404) })));

    expect(result).toMatchObject({
      error: { code: 'sample_unavailable', sampleName: null, samplerId: KICK },
    });
  });

  test('does not matter on a muted track', async () => {
    const song = songOf(CLICK, twoSounds, instrument({ muted: true }));
    const { result } = await render(song, { unreachable: A440 });

    expect(result).toMatchObject({ value: { samples: [CLICK] } });
  });
});
