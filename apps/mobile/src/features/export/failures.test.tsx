import { screen } from '@testing-library/react-native';

import { tap } from '../../../test/actions.ts';
import { createAudioFiles } from '../../../test/audioFiles.ts';
import { openArrangedBeat, openExport } from '../../../test/exportScreen.ts';
import { openPage, pageThat } from '../../../test/openPage.ts';
import { launchApp } from '../../../test/phone.tsx';
import { songLink } from '../../../test/server.ts';
import type { Fetch } from '../../api/http.ts';
import type { Services } from '../../services/services.ts';

/** Exports on a phone that has these in place of its usual stand-ins. */
async function exportWith(services: Partial<Services>) {
  const beat = await openArrangedBeat();
  screen.unmount();
  const phone = launchApp({ signedInAs: beat.creator, link: songLink(beat.songId), services });

  await openExport();
  await tap('Export song');
  return { ...beat, phone };
}

/** Exports over a network on which the first chunk of the upload meets this fate. */
function exportWithFirstChunk(fate: Fetch) {
  const putChunk = jest
    .fn<ReturnType<Fetch>, Parameters<Fetch>>(fetch)
    .mockImplementationOnce(fate);

  return exportWith({
    fetch: (url, options) => (options.method === 'PUT' ? putChunk : fetch)(url, options),
  });
}

describe('an encoder that dies halfway', () => {
  async function dieHalfway() {
    const beat = await openArrangedBeat();
    beat.phone.openPage.mockImplementationOnce(pageThat('dies', 1));

    await tap('Export song');
    await screen.findByText(/^The encoder stopped before the end/);
    await beat.expectStatuses('failed');
    return beat;
  }

  test('leaves no half-written file', async () => {
    const { phone } = await dieHalfway();

    expect(phone.exportFiles.names()).toEqual([]);
  });

  test('is reported', async () => {
    const { phone } = await dieHalfway();

    expect(phone.reportError).toHaveBeenCalledWith(new Error('The system ended the page.'));
  });

  test('is got over by a retry', async () => {
    const { expectStatuses } = await dieHalfway();

    await tap('Retry');

    await expectStatuses('done');
  });
});

test('a phone without WebAssembly is told what to change', async () => {
  const { phone } = await openArrangedBeat();
  phone.openPage.mockImplementation((request) => openPage(request, { WebAssembly: undefined }));

  await tap('Export song');

  expect(await screen.findByText(/turn off Lockdown Mode/)).toBeOnTheScreen();
});

test('a phone that fills up says so, and gets its space back', async () => {
  const { exportFiles } = (await openArrangedBeat()).phone;
  const { append } = exportFiles;
  exportFiles.append = (name, bytes) => {
    append(name, bytes.slice(0, 100));
    throw new Error('No space left on device');
  };

  await tap('Export song');

  await screen.findByText(/storage is full/);
  expect(exportFiles.names()).toEqual([]);
});

test('a sample that cannot be loaded fails the export by name', async () => {
  const audioFiles = createAudioFiles(() => Promise.reject(new Error('Network request failed')));

  await exportWith({ audioFiles });

  expect(await screen.findByText(/^“Dusty Kick” couldn’t be loaded/)).toBeOnTheScreen();
});

test('a fault of any other kind fails the export, not the app', async () => {
  const { expectStatuses } = await exportWith({
    openPage() {
      throw new Error('No web view');
    },
  });

  expect(await screen.findByText(/^The song couldn’t be rendered/)).toBeOnTheScreen();
  await expectStatuses('failed');
});

test('a refused upload is retried without a second render', async () => {
  const refusal = JSON.stringify({ code: 'export_quota', message: 'There is no room.' });
  const { phone, expectStatuses } = await exportWithFirstChunk(() =>
    Promise.resolve(new Response(refusal, { status: 409 })),
  );
  await screen.findByText(/^Your exports have filled your space/);
  await expectStatuses('failed');

  await tap('Retry upload');

  await expectStatuses('done');
  expect(phone.openPage).toHaveBeenCalledTimes(1);
});

test('a cancelled upload leaves the file on the phone alone', async () => {
  const { expectStatuses } = await exportWithFirstChunk(async () => {
    await tap('Cancel');
    throw new Error('Network request failed');
  });

  await screen.findByText('Not uploaded');

  await expectStatuses();
});

test('an upload that was cancelled while stalled does not take the next one with it', async () => {
  let endStall = () => {};
  const { expectStatuses } = await exportWithFirstChunk(async () => {
    await tap('Cancel');
    await new Promise<void>((resolve) => (endStall = resolve));
    return new Response(JSON.stringify({ offset: 1 }));
  });
  await screen.findByText('Not uploaded');
  await tap(/^More for the export/);
  await tap('Upload');
  await screen.findByText(/^Ready\./);

  endStall();
  await tap('Publish');

  await screen.findByText('Published');
  await expectStatuses('done');
});
