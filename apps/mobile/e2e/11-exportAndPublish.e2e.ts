import { expect, test } from '@jest/globals';
import { createNote } from '@stepjam/core/song';
import { arrange } from '@stepjam/core/test/arrange';
import type * as vorbis from '@wasm-audio-decoders/ogg-vorbis';
import { by, device } from 'detox';

import { frameAt, peakOf } from '../test/audio/measure.ts';
import { decodeOgg } from '../test/ogg.ts';
import { tap } from './support/actions.ts';
import { createBeat } from './support/beat.ts';
import { eventually } from './support/eventually.ts';
import { connectPhone } from './support/phone.ts';
import { serveSystemSheets } from './support/systemSheets.ts';

/** From support/environment.js. */
declare const OggVorbisDecoder: typeof vorbis.OggVorbisDecoder;

/** Android 14 moved its share sheet to a package of its own. */
const ANDROID_SHARE_SHEETS = ['android', 'com.android.intentresolver'];

const phone = connectPhone();
const { sharedLinks } = serveSystemSheets();

/** Android tells which app is in front. iOS does not, so there a picture is left to look at. */
async function witnessShareSheet() {
  if (device.getPlatform() === 'ios') {
    await device.takeScreenshot('share-sheet');
    return;
  }

  const system = device.getUiDevice();
  await eventually(async () =>
    expect(ANDROID_SHARE_SHEETS).toContain(await system.getCurrentPackageName()),
  );
  await system.pressBack();
}

async function listenAt(link: string) {
  const page = await (await fetch(link)).text();
  const [, audioUrl = ''] = /<audio[^>]* src="([^"]+)"/.exec(page) ?? [];
  const ogg = new Uint8Array(await (await fetch(audioUrl)).arrayBuffer());

  return decodeOgg(OggVorbisDecoder, ogg);
}

test('a published export plays from the link that the share sheet is given', async () => {
  const { creator, songId, kickAt } = await createBeat();
  await creator.edit(songId, [createNote(kickAt(0)), ...arrange(1)]);
  await phone.openSongAs(creator, songId);

  await tap(by.id('song-menu'));
  await tap(by.id('open-export'));
  await tap(by.id('start-export'));
  await tap(by.id('publish-export'));
  await tap(by.id('share-export-link'));

  await eventually(() => expect(sharedLinks).toHaveLength(1));
  await witnessShareSheet();

  const { left } = await listenAt(String(sharedLinks[0]));
  expect(left.length).toBe(frameAt(2));
  expect(peakOf(left)).toBeGreaterThan(0.1);
});
