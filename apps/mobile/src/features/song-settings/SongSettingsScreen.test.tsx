import type { Visibility } from '@stepjam/core/api/songs';
import { updateSong } from '@stepjam/core/song';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { perform, tap, type } from '../../../test/actions.ts';
import { createPerson, type Person } from '../../../test/person.ts';
import { launchApp } from '../../../test/phone.tsx';
import { songLink } from '../../../test/server.ts';
import { remixSong } from '../../api/history.ts';
import { orThrow } from '../../api/orThrow.ts';
import { deleteSong } from '../../api/songAccess.ts';

async function songOfTwo(visibility: Visibility = 'private') {
  const [creator, friend] = await Promise.all([createPerson('Creator'), createPerson('Friend')]);
  const { id: songId } = await creator.createSong({ visibility });
  await creator.bringIn(songId, friend);

  return { creator, friend, songId };
}

async function openSettings(person: Person, songId: string) {
  const phone = launchApp({ signedInAs: person, link: songLink(songId) });
  await tap('Song menu');
  await tap('Song settings');
  await screen.findByTestId('participant-creator');

  return phone;
}

test('the title, tempo and swing that a participant sets reach the server', async () => {
  const { creator, friend, songId } = await songOfTwo();
  await openSettings(friend, songId);

  await type('Title', 'Renamed ');
  await tap('Save');
  await tap('Decrease Tempo');
  await perform('Swing', 'increment');

  await waitFor(async () => {
    expect(await creator.readSong(songId)).toMatchObject({ title: 'Renamed', bpm: 119, swing: 1 });
  });
});

test("a friend's new title appears in the field, even after I have been in it", async () => {
  const { creator, friend, songId } = await songOfTwo();
  await openSettings(creator, songId);
  fireEvent(screen.getByLabelText('Title'), 'blur');

  await friend.edit(songId, [updateSong(songId, { title: 'Theirs' })]);

  expect(await screen.findByDisplayValue('Theirs')).toBeOnTheScreen();
});

test("a friend's new title leaves alone the one that I am typing", async () => {
  const { creator, friend, songId } = await songOfTwo();
  await openSettings(creator, songId);
  await type('Title', 'Mine');

  await friend.edit(songId, [updateSong(songId, { title: 'Theirs', bpm: 90 })]);
  await waitFor(() =>
    expect(screen.getByLabelText('Tempo')).toHaveAccessibilityValue({ text: '90 BPM' }),
  );

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Mine');
});

test('a remix credits its original, and leads to it', async () => {
  const { friend, songId } = await songOfTwo('public');
  const remix = await orThrow(remixSong(friend.http, songId, { title: 'Mine' }));
  await openSettings(friend, remix.id);
  await screen.findByText('by Creator');

  await tap(/Remix of “Test”/);

  expect(await screen.findByRole('heading', { name: 'Test' })).toBeOnTheScreen();
});

test('a song goes public once that is confirmed', async () => {
  const { creator, songId } = await songOfTwo();
  await openSettings(creator, songId);

  await tap('Public');
  await tap('Make public');
  await screen.findByRole('radio', { name: 'Public', checked: true });

  expect(await creator.readSong(songId)).toMatchObject({ visibility: 'public' });
});

test('offline, a change of visibility fails instead of waiting', async () => {
  const { creator, songId } = await songOfTwo();
  const phone = await openSettings(creator, songId);
  phone.goOffline();

  await tap('Public');
  await tap('Make public');
  await screen.findByText("Can't reach server");

  expect(screen.getByRole('radio', { name: 'Private' })).toBeChecked();
});

test('going private first names those who joined by editing, even a moment ago', async () => {
  const { creator, songId } = await songOfTwo('public');
  await openSettings(creator, songId);
  const stranger = await createPerson('Stranger');
  await stranger.edit(songId, [updateSong(songId, { bpm: 90 })]);

  await tap('Private');

  expect(await screen.findByText(/^Stranger joined without an invitation/)).toBeOnTheScreen();
});

test('an editor cannot change visibility, remove people or delete the song', async () => {
  const { friend, songId } = await songOfTwo();

  await openSettings(friend, songId);

  expect(screen.getByRole('radio', { name: 'Public' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: /^(Remove|Delete)/ })).not.toBeOnTheScreen();
});

test.each([
  { choice: 'keep', outcome: 'Friend was removed.', bpm: 90 },
  { choice: 'revert', outcome: 'Friend was removed, and their edits reverted.', bpm: 120 },
])('removing someone can $choice their edits', async ({ choice, outcome, bpm }) => {
  const { creator, friend, songId } = await songOfTwo();
  await friend.edit(songId, [updateSong(songId, { bpm: 90 })]);
  await openSettings(creator, songId);

  await tap('Remove Friend');
  await tap(`Remove, and ${choice} their edits`);
  await screen.findByText(outcome);

  await expect(friend.readSong(songId)).rejects.toThrow('forbidden');
  expect(await creator.readSong(songId)).toMatchObject({ bpm });
});

test('leaving a song returns to Songs, without it', async () => {
  const { friend, songId } = await songOfTwo();
  await openSettings(friend, songId);

  await tap('Leave song');
  await tap('Leave');

  expect(await screen.findByText('No songs yet')).toBeOnTheScreen();
});

test('deleting a song returns to Songs, without it', async () => {
  const { creator, songId } = await songOfTwo();
  await openSettings(creator, songId);

  await tap('Delete song');
  await tap('Delete for everyone');

  expect(await screen.findByText('No songs yet')).toBeOnTheScreen();
});

test('someone who has a song open when it is deleted is told, and returns to Songs', async () => {
  const { creator, friend, songId } = await songOfTwo();
  await openSettings(friend, songId);

  await deleteSong(creator.http, songId);

  expect(await screen.findByText('This song was deleted')).toBeOnTheScreen();
  expect(await screen.findByText('No songs yet')).toBeOnTheScreen();
});
