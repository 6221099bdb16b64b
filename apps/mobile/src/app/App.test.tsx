import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { signInWithPassword, tap } from '../../test/actions.ts';
import { createPerson } from '../../test/person.ts';
import { launchApp } from '../../test/phone.tsx';
import { songLink } from '../../test/server.ts';

async function createSong() {
  const creator = await createPerson('Creator');
  return { creator, song: await creator.createSong({ title: 'Linked' }) };
}

test("a song's link opened while signed out leads to the song after signing in", async () => {
  const { creator, song } = await createSong();
  launchApp({ link: songLink(song.id) });
  await screen.findByText('Sign in to open the song.');

  await signInWithPassword(creator.email);

  expect(await screen.findByRole('heading', { name: 'Linked' })).toBeOnTheScreen();
});

test("a song's link takes the place of the song that is open", async () => {
  const { creator, song } = await createSong();
  const other = await creator.createSong({ title: 'Other' });
  const phone = launchApp({ signedInAs: creator, link: songLink(other.id) });
  await screen.findByRole('heading', { name: 'Other' });

  phone.openLink(songLink(song.id));
  await screen.findByRole('heading', { name: 'Linked' });
  await tap('Back');

  expect(await screen.findByRole('heading', { name: 'Songs' })).toBeOnTheScreen();
});

test('a link is followed only once', async () => {
  const { creator, song } = await createSong();
  const phone = launchApp({ signedInAs: creator, link: songLink(song.id) });
  await screen.findByRole('heading', { name: 'Linked' });

  phone.restart();

  expect(await screen.findByRole('button', { name: /^Linked/ })).toBeOnTheScreen();
});

describe('a crash', () => {
  const fault = new Error('The storage could not be read.');

  async function crashWithUnsentEdit() {
    const { creator, song } = await createSong();
    const other = await creator.createSong();
    const phone = launchApp({ signedInAs: creator, link: songLink(song.id) });
    await tap('Song menu');
    await tap('Song settings');
    phone.goOffline();
    await tap('Increase Tempo');

    const log = jest.spyOn(console, 'error').mockImplementation(() => {});
    const storage = jest.spyOn(phone.keyValueStore, 'getAllKeysSync').mockImplementation(() => {
      throw fault;
    });
    phone.openLink(songLink(other.id));
    await screen.findByText('Stepjam skipped a beat');
    storage.mockRestore();
    log.mockRestore();

    return { creator, song, phone };
  }

  test('is reported', async () => {
    const { phone } = await crashWithUnsentEdit();

    expect(phone.reportError).toHaveBeenCalledWith(fault);
  });

  test('loses no unsent edit', async () => {
    const { creator, song, phone } = await crashWithUnsentEdit();

    phone.goOnline();
    await tap('Back to my songs');

    await waitFor(async () => expect(await creator.readSong(song.id)).toMatchObject({ bpm: 121 }));
  });
});

test("Android's back button closes a sheet, and stays on the screen", async () => {
  launchApp({ signedInAs: await createPerson('Creator') });
  await tap('Account');
  await tap('Delete account');

  fireEvent(await screen.findByText('Delete your account?'), 'requestClose');

  expect(screen.queryByText('Delete your account?')).not.toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Account' })).toBeOnTheScreen();
});
