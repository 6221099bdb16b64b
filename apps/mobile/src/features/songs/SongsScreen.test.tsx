import { updateSong } from '@stepjam/core/song';
import { screen, waitFor } from '@testing-library/react-native';

import { tap } from '../../../test/actions.ts';
import { createPerson } from '../../../test/person.ts';
import { launchApp } from '../../../test/phone.tsx';

async function songEditedByFriend() {
  const [creator, friend] = await Promise.all([createPerson('Creator'), createPerson('Friend')]);
  const song = await creator.createSong({ title: 'Ours' });
  await creator.bringIn(song.id, friend);
  await friend.edit(song.id, [updateSong(song.id, { bpm: 90 })]);

  return { creator, friend };
}

async function restartOffline() {
  const { creator } = await songEditedByFriend();
  const phone = launchApp({ signedInAs: creator });
  await screen.findByText('Ours');

  phone.goOffline();
  phone.restart();
  await screen.findByText(/^Offline/);

  return phone;
}

test('my songs come before those shared with me', async () => {
  const { friend } = await songEditedByFriend();
  await friend.createSong({ title: 'Mine' });

  launchApp({ signedInAs: friend });

  const lines = await screen.findAllByText(/^(My songs|Mine|Shared with me|Ours)$/);
  expect(lines.map((line) => line.props.children)).toEqual([
    'My songs',
    'Mine',
    'Shared with me',
    'Ours',
  ]);
});

test('a row gives the title, visibility, participants and last edit', async () => {
  const creator = await createPerson('Creator');
  await creator.createSong({ title: 'Open', visibility: 'public' });

  launchApp({ signedInAs: creator });

  expect(await screen.findByLabelText('Open, Public, 1 participant, just now')).toBeOnTheScreen();
});

test("a friend's edit marks the song until I have looked", async () => {
  const { creator } = await songEditedByFriend();
  launchApp({ signedInAs: creator });

  await tap(/^Ours.*new edits$/);
  await screen.findByRole('heading', { name: 'Ours' });
  await tap('Back');

  await waitFor(() => expect(screen.getByTestId('song-row')).not.toHaveAccessibleName(/new edits/));
});

test('offline, the list comes from the phone, however often it fails to refresh', async () => {
  const phone = await restartOffline();

  phone.restart();

  expect(await screen.findByText('Ours')).toBeOnTheScreen();
});

test('the offline banner leaves when the network returns', async () => {
  const phone = await restartOffline();

  phone.goOnline();

  await waitFor(() => expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen());
});

test('offline with no stored list, it offers a retry', async () => {
  const creator = await createPerson('Creator');

  launchApp({
    signedInAs: creator,
    services: { fetch: () => Promise.reject(new Error('Offline')) },
  });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
