import { MUSESCORE_CREDIT } from '@stepjam/core/api/library';
import { createNote, updateSampler } from '@stepjam/core/song';
import { screen, waitFor } from '@testing-library/react-native';

import { tap } from '../../../test/actions.ts';
import { openBeat } from '../../../test/editor.ts';
import { exportSong, openArrangedBeat, openExport, shareFile } from '../../../test/exportScreen.ts';
import { readTags } from '../../../test/ogg.ts';
import { pageThat } from '../../../test/openPage.ts';
import { createPerson } from '../../../test/person.ts';
import { launchApp } from '../../../test/phone.tsx';
import { songLink } from '../../../test/server.ts';

/** Starts an export that gets as far as writing its first second. */
async function exportHalfway() {
  const beat = await openArrangedBeat();
  const letSleep = jest.fn();
  beat.phone.keepAwake.mockReturnValue(letSleep);
  beat.phone.openPage.mockImplementationOnce(pageThat('hangs', 1));

  await tap('Export song');
  await waitFor(() => expect(beat.phone.exportFiles.names()).toHaveLength(1));
  return { ...beat, letSleep };
}

describe('before an export', () => {
  test('an empty arrangement leads to the arranger', async () => {
    await openBeat();
    await openExport();

    await screen.findByText('Add a pattern to the arranger first');
    await tap('Open the arranger');

    expect(await screen.findByRole('tab', { name: 'Arranger', selected: true })).toBeOnTheScreen();
  });

  test.each([
    [{ muted: true }, 'Dusty Kick is muted, so it is left out.'],
    [{ solo: true }, 'Dusty Kick is soloed, so the other tracks are left out.'],
  ])('a track with %j is pointed out', async (fields, notice) => {
    await openArrangedBeat(({ kickId }) => [updateSampler(kickId, fields)]);

    expect(await screen.findByText(notice)).toBeOnTheScreen();
  });

  test('a track that has notes but no sound is pointed out', async () => {
    await openArrangedBeat(({ snareId, snareAt }) => [
      createNote(snareAt(4)),
      updateSampler(snareId, { sampleId: null }),
    ]);

    expect(await screen.findByText(/^One track has no sound/)).toBeOnTheScreen();
  });
});

describe('someone who only looks at a public song', () => {
  async function openExportAsStranger() {
    const { songId } = await openArrangedBeat();
    screen.unmount();

    launchApp({ signedInAs: await createPerson('Stranger'), link: songLink(songId) });
    await openExport();
  }

  test('is told that they cannot export it', async () => {
    await openExportAsStranger();

    expect(await screen.findByText(/^Only the people in a song/)).toBeOnTheScreen();
  });

  test('can remix it instead', async () => {
    await openExportAsStranger();
    await screen.findByText(/^Only the people in a song/);

    await tap('Remix');

    expect(await screen.findByText('This is your private remix')).toBeOnTheScreen();
  });
});

describe('during an export', () => {
  test('the server knows that it is rendering', async () => {
    const { expectStatuses } = await exportHalfway();

    await expectStatuses('rendering');
  });

  test('the screen stays awake until it ends', async () => {
    const { letSleep } = await exportHalfway();
    expect(letSleep).not.toHaveBeenCalled();

    await tap('Cancel');

    expect(letSleep).toHaveBeenCalledTimes(1);
  });

  test.each([[['Cancel']], [['Back', 'Stop and leave']]])(
    '%j leaves nothing on the phone or the server',
    async (buttons) => {
      const { phone, expectStatuses } = await exportHalfway();

      for (const button of buttons) await tap(button);

      await expectStatuses();
      expect(phone.exportFiles.names()).toEqual([]);
      expect(phone.reportError).not.toHaveBeenCalled();
    },
  );
});

describe('the file', () => {
  test('is named and tagged after the song and the people in it', async () => {
    const { phone, creator, songId } = await openArrangedBeat();
    await creator.bringIn(songId, await createPerson('Friend'));

    await exportSong();
    const { name, read } = await shareFile(phone);

    expect(name).toBe('Test.ogg');
    expect(readTags(await read())).toEqual([
      'TITLE=Test',
      'ARTIST=Creator, Friend',
      'BPM=120',
      'ENCODER=Stepjam',
    ]);
  });

  test('credits MuseScore when one of its sounds is heard', async () => {
    const { phone } = await openArrangedBeat(({ bassAt }) => [createNote(bassAt(0, 36))]);

    await exportSong();
    const { read } = await shareFile(phone);

    expect(readTags(await read())).toContain(`COMMENT=${MUSESCORE_CREDIT}`);
  });

  test('plays in the app', async () => {
    await openArrangedBeat();
    await exportSong();

    await tap(/^Play the export/);

    expect(
      await screen.findByRole('button', { name: /^Stop playing/, busy: false }),
    ).toBeOnTheScreen();
  });
});
