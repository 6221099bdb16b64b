import { screen, waitFor } from '@testing-library/react-native';

import { tap } from '../../../../test/actions.ts';
import {
  exportSong,
  openArrangedBeat,
  openExport,
  shareFile,
} from '../../../../test/exportScreen.ts';
import { createPerson } from '../../../../test/person.ts';
import { launchApp } from '../../../../test/phone.tsx';
import { songLink } from '../../../../test/server.ts';

const MENU = /^More for the export/;

async function publishBeat() {
  const beat = await openArrangedBeat();
  await exportSong();
  await tap('Publish');
  await screen.findByText('Published');

  const [published] = await beat.savedExports();
  return { ...beat, url: String(published?.publicUrl) };
}

/** The creator exports, and then a friend opens Export on another phone. */
async function openAsFriend() {
  const { creator, songId, savedExports } = await openArrangedBeat();
  await exportSong();
  screen.unmount();

  const friend = await createPerson('Friend');
  await creator.bringIn(songId, friend);
  const phone = launchApp({ signedInAs: friend, link: songLink(songId) });
  await openExport();
  return { phone, savedExports };
}

test('the link can be copied', async () => {
  const { phone, url } = await publishBeat();

  await tap('Copy link');

  expect(phone.sharing.copyText).toHaveBeenCalledWith(url);
});

test('unpublishing ends the link', async () => {
  const { url } = await publishBeat();

  await tap(MENU);
  await tap('Unpublish');
  await tap('Unpublish export');

  await screen.findByText('Not published');
  expect((await fetch(url)).status).toBe(404);
});

test('deleting takes an export from the server and the phone', async () => {
  const { phone, savedExports } = await publishBeat();

  await tap(MENU);
  await tap('Delete');
  await tap('Delete export');

  await screen.findByRole('button', { name: 'Export song' });
  expect([await savedExports(), phone.exportFiles.names()]).toEqual([[], []]);
});

test('exporting again keeps the earlier export in the list', async () => {
  await publishBeat();

  await tap('Export again');

  await screen.findByText('Not published');
  expect(screen.getByText('Published')).toBeOnTheScreen();
});

test("a friend can share the file of the creator's export", async () => {
  const { phone, savedExports } = await openAsFriend();

  await tap(MENU);
  const { uri } = await shareFile(phone);

  const { byteLength } = await phone.audioFiles.read(uri);
  expect(await savedExports()).toMatchObject([{ sizeBytes: byteLength }]);
});

test("a friend can neither publish nor delete the creator's export", async () => {
  await openAsFriend();

  await tap(MENU);

  await screen.findByRole('button', { name: 'Share file' });
  expect(screen.queryByRole('button', { name: /^(Publish|Delete)$/ })).toBeNull();
});

test('signing out takes the files off the phone', async () => {
  const { phone } = await openArrangedBeat();
  await exportSong();
  phone.restart();

  await tap('Account');
  await tap('Sign out');

  await waitFor(() => expect(phone.exportFiles.names()).toEqual([]));
});

test('signing out takes downloaded audio off the phone too', async () => {
  const { phone } = await openAsFriend();
  await tap(MENU);
  const { uri } = await shareFile(phone);
  phone.restart();

  await tap('Account');
  await tap('Sign out');

  await expect(phone.audioFiles.read(uri)).rejects.toThrow();
});
