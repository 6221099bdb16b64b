import { tap } from '../actions.ts';
import { frameAt, peakOf } from '../audio/measure.ts';
import { exportSong, openArrangedBeat } from '../exportScreen.ts';
import { decodeOgg } from '../ogg.ts';

test('a published export plays from the link that the share sheet is given', async () => {
  const { phone } = await openArrangedBeat();

  await exportSong();
  await tap('Publish');
  await tap('Share link');

  const [{ url }] = phone.sharing.shareLink.mock.lastCall;
  const page = await (await fetch(url)).text();
  const [, audioUrl = ''] = /<audio[^>]* src="([^"]+)"/.exec(page) ?? [];
  const ogg = new Uint8Array(await (await fetch(audioUrl)).arrayBuffer());
  const { left } = await decodeOgg(node.OggVorbisDecoder, ogg);

  expect(left.length).toBe(frameAt(2));
  expect(peakOf(left)).toBeGreaterThan(0.1);
});
