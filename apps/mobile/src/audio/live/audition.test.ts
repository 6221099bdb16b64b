import { setTimeout as sleep } from 'node:timers/promises';
import { toContent, type Song } from '@stepjam/core/song';

import { openBooth } from '../../../test/audio/booth.ts';
import { STEADY } from '../../../test/audio/samples.ts';
import { hit, instrument, levelsAt, note, steadySong } from '../../../test/audio/songs.ts';

/** Auditions all of the song's notes. It starts a little before the booth's time 0. */
async function audition(booth: Awaited<ReturnType<typeof openBooth>>, song: Song) {
  await Promise.all([booth.samples.load(STEADY.id), booth.speaker.open()]);
  booth.player.audition(song, toContent(song).notes);
  await sleep();
  return (await booth.finish()).left;
}

describe('an audition', () => {
  test('sounds a chord at once, through its track, for a beat at most', async () => {
    const chord = [50, 55].map((pitch) => note(9, { pitch, lengthSteps: 7 }));
    const left = await audition(await openBooth(1), steadySong(instrument({ volume: 0.3 }), chord));

    expect(levelsAt(left, 0, 0.4, 0.6)).toEqual([0.6, 0.6, 0]);
  });

  test('is heard on a muted track', async () => {
    const left = await audition(
      await openBooth(0.1),
      steadySong(instrument({ muted: true }), note(3)),
    );

    expect(levelsAt(left, 0)).toEqual([1]);
  });

  test('is silent while the song plays', async () => {
    const booth = await openBooth(0.7);
    const song = steadySong(hit(4));
    await booth.play(song);

    expect(levelsAt(await audition(booth, song), 0, 0.6)).toEqual([0, 1]);
  });
});
