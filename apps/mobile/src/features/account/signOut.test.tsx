import { screen, waitFor } from '@testing-library/react-native';

import { signInWithPassword, tap } from '../../../test/actions.ts';
import { createPerson } from '../../../test/person.ts';
import { launchApp } from '../../../test/phone.tsx';
import { logOutEverywhere } from '../../api/auth.ts';

/** The phone has a sign-in of its own, apart from the one that the script uses. */
async function openSongOnPhone() {
  const creator = await createPerson('Creator');
  const song = await creator.createSong({ title: 'Secret' });
  const phone = launchApp();
  await signInWithPassword(creator.email);
  await tap(/^Secret/);
  await screen.findByRole('heading', { name: 'Secret' });

  return { creator, song, phone };
}

async function editOffline() {
  const opened = await openSongOnPhone();
  opened.phone.goOffline();

  await tap('Song menu');
  await tap('Song settings');
  await tap('Increase Tempo');
  await tap('Back');
  await tap('Back');

  return opened;
}

test('signing out leaves nothing of the account on the phone', async () => {
  const { phone } = await openSongOnPhone();
  await tap('Back');
  await tap('Account');

  await tap('Sign out');
  phone.restart();

  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('');
  expect(phone.keyValueStore.getAllKeysSync()).toEqual([]);
});

test('signing out offline ends the sign-in on the server once the phone is online', async () => {
  const creator = await createPerson('Creator');
  const song = await creator.createSong();
  const phone = launchApp({ signedInAs: creator });
  phone.goOffline();
  await tap('Account');
  await tap('Sign out');
  phone.restart();

  phone.goOnline();

  await waitFor(() => expect(creator.readSong(song.id)).rejects.toThrow('unauthenticated'));
});

test('signing out asks first if edits are unsent', async () => {
  await editOffline();
  await tap('Account');

  await tap('Sign out');

  expect(await screen.findByText(/^1 edit has not reached the server/)).toBeOnTheScreen();
});

test('signing out everywhere ends the other sign-ins too', async () => {
  const { creator, song } = await openSongOnPhone();
  await tap('Back');
  await tap('Account');

  await tap('Sign out everywhere');
  await tap('Sign out on every device');
  await screen.findByLabelText('E-mail');

  await expect(creator.readSong(song.id)).rejects.toThrow('unauthenticated');
});

describe('when the server ends the sign-in', () => {
  async function expireWithUnsentEdit() {
    const { creator, phone } = await editOffline();
    await logOutEverywhere(creator.http);
    phone.goOnline();
    await screen.findByText(/You were signed out/);

    return creator;
  }

  test('unsent edits wait for the same account to return', async () => {
    const creator = await expireWithUnsentEdit();

    await signInWithPassword(creator.email);
    await tap(/^Secret/);

    await waitFor(() => expect(screen.getByTestId('sync-status')).toHaveTextContent('Saved'));
    expect(screen.getByTestId('transport-bpm')).toHaveTextContent(/121/);
  });

  test('the next account never sees the stored songs', async () => {
    await expireWithUnsentEdit();
    const stranger = await createPerson('Stranger');

    await signInWithPassword(stranger.email);
    await screen.findByRole('heading', { name: 'Songs' });

    expect(screen.queryByText('Secret')).not.toBeOnTheScreen();
  });
});
