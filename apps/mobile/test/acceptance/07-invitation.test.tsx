import { screen } from '@testing-library/react-native';

import { chooseName, signInWithPassword, tap, type } from '../actions.ts';
import { createPerson, uniqueEmail } from '../person.ts';
import { launchApp } from '../phone.tsx';
import { linkIn, mailTo, songLink } from '../server.ts';

test('a friend who signs in through an invitation finds the song in "Shared with me"', async () => {
  const creator = await createPerson('Creator');
  const song = await creator.createSong({ title: 'Together' });
  const friendEmail = uniqueEmail('friend');

  launchApp({ signedInAs: creator, link: songLink(song.id) });
  await tap('Invite');
  await type('E-mail', friendEmail);
  await tap('Send invitation');
  const invitation = await mailTo(friendEmail, /invited you/);
  screen.unmount();

  launchApp({ link: linkIn(invitation) });
  await signInWithPassword(friendEmail);
  await chooseName('Friend');
  await screen.findByRole('heading', { name: 'Together' });
  await tap('Back');

  expect(await screen.findByRole('heading', { name: 'Shared with me' })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Together, Private, 2 participants/ }),
  ).toBeOnTheScreen();
});
