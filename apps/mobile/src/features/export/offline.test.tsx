import { createNote } from '@stepjam/core/song';
import { screen } from '@testing-library/react-native';

import { tap } from '../../../test/actions.ts';
import { openBeat } from '../../../test/editor.ts';
import { openArrangedBeat, openExport, shareFile } from '../../../test/exportScreen.ts';
import { decodeOgg } from '../../../test/ogg.ts';
import { openPage } from '../../../test/openPage.ts';
import { songLink } from '../../../test/server.ts';

const ON_THIS_PHONE = /The file is on this phone/;

async function exportOffline() {
  const beat = await openArrangedBeat();
  // The sounds must be on the phone first, and they are by the time that the encoder opens.
  beat.phone.openPage.mockImplementationOnce((request) => {
    beat.phone.goOffline();
    return openPage(request);
  });

  await tap('Export song');
  await screen.findByText(ON_THIS_PHONE);
  return beat;
}

describe('an export made offline', () => {
  test('can be shared', async () => {
    const { phone } = await exportOffline();

    const { read } = await shareFile(phone);

    expect((await decodeOgg(node.OggVorbisDecoder, await read())).left.length).toBe(96_000);
  });

  test('is uploaded when the network returns, without a second render', async () => {
    const { phone, expectStatuses } = await exportOffline();

    phone.goOnline();

    await expectStatuses('done');
    expect(phone.openPage).toHaveBeenCalledTimes(1);
  });

  test('can be uploaded after a restart', async () => {
    const { phone, songId, expectStatuses } = await exportOffline();
    phone.restart(songLink(songId));
    phone.goOnline();

    await openExport();
    await tap(/^More for the export/);
    await tap('Upload');

    await expectStatuses('done');
  });

  test('is rendered again if the system has taken the file away', async () => {
    const { phone, expectStatuses } = await exportOffline();
    phone.exportFiles.names().forEach(phone.exportFiles.remove);
    phone.goOnline();

    await screen.findByText(/^The file is no longer on this phone/);
    await screen.findByText('Failed');
    await tap('Retry');

    await expectStatuses('done', 'failed');
  });

  test('reaches the server after the edit that arranged the song', async () => {
    const { phone } = await openBeat(({ kickAt }) => [createNote(kickAt(0))]);
    await tap('Play');
    await screen.findByRole('button', { name: 'Stop', busy: false });
    phone.goOffline();
    await tap('Arranger');
    await tap(/^Pattern 1/);
    await openExport();
    await tap('Export song');
    await screen.findByText(ON_THIS_PHONE);

    phone.goOnline();

    expect(await screen.findByRole('button', { name: 'Publish' })).toBeOnTheScreen();
  });
});
