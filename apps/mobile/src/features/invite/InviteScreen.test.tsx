import { MAX_PENDING_INVITATIONS } from '@stepjam/core/api/invitations';
import { screen } from '@testing-library/react-native';

import { tap, type } from '../../../test/actions.ts';
import { createPerson, uniqueEmail } from '../../../test/person.ts';
import { launchApp } from '../../../test/phone.tsx';
import { serverUrl, songLink } from '../../../test/server.ts';

async function openInvite() {
  const creator = await createPerson('Creator');
  const song = await creator.createSong();
  const phone = launchApp({ signedInAs: creator, link: songLink(song.id) });
  await tap('Invite');

  return { creator, song, phone };
}

async function invite(email: string) {
  await type('E-mail', email);
  await tap('Send invitation');
}

test('an invitation is listed as pending until it is revoked', async () => {
  const email = uniqueEmail('friend');
  await openInvite();
  await invite(email);

  await tap(`Revoke: ${email}`);

  expect(await screen.findByText(/Invitations wait here/)).toBeOnTheScreen();
});

test('a shared link opens the share sheet, and counts as pending', async () => {
  const { phone } = await openInvite();

  await tap('Share a link instead');

  expect(await screen.findByText('Pending · 1 of 20')).toBeOnTheScreen();
  expect(phone.sharing.shareLink).toHaveBeenCalledWith({
    url: expect.stringContaining(`${serverUrl}/invite/`),
    title: 'Join “Test” on Stepjam',
  });
});

test('half an address is refused', async () => {
  await openInvite();

  await invite('friend@example');

  expect(await screen.findByText(/Enter a whole address/)).toBeOnTheScreen();
});

test('my own address is refused', async () => {
  const { creator } = await openInvite();

  await invite(creator.email.toUpperCase());

  expect(await screen.findByText('That is your own address.')).toBeOnTheScreen();
});

test("a participant's address is refused", async () => {
  const { creator, song } = await openInvite();
  const friend = await createPerson('Friend');
  await creator.bringIn(song.id, friend);

  await invite(friend.email);

  expect(await screen.findByText('That person is already in this song.')).toBeOnTheScreen();
});

test('a 21st pending invitation is refused', async () => {
  const { creator, song } = await openInvite();
  for (let count = 0; count < MAX_PENDING_INVITATIONS; count++)
    await creator.createInvitation(song.id);

  await invite(uniqueEmail('friend'));

  expect(await screen.findByText(/can have 20 pending invitations/)).toBeOnTheScreen();
});
