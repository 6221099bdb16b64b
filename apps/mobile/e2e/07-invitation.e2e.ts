import { test } from '@jest/globals';
import { by } from 'detox';

import { createPerson, uniqueEmail } from '../test/person.ts';
import { linkIn, mailTo } from '../test/server.ts';
import { enter, expectSpoken, see, tap } from './support/actions.ts';
import { connectPhone } from './support/phone.ts';

const phone = connectPhone();

async function signUpAsFriend(email: string) {
  await tap(by.id('sign-in-by-link'));
  await enter(by.id('sign-in-email'), email);
  await see(by.id('sign-in-code'));

  await phone.openLink(linkIn(await mailTo(email, /^Sign in/)));
  await enter(by.id('display-name'), 'Friend');
}

test('a friend who signs in through an invitation finds the song in "Shared with me"', async () => {
  const creator = await createPerson('Creator');
  const song = await creator.createSong({ title: 'Together' });
  const friendEmail = uniqueEmail('friend');

  await phone.openSongAs(creator, song.id);
  await tap(by.id('open-invite'));
  await enter(by.id('invite-email'), friendEmail);
  const invitation = await mailTo(friendEmail, /invited you/);

  await phone.installAfresh();
  await phone.openLink(linkIn(invitation));
  await signUpAsFriend(friendEmail);
  await see(by.id('song-menu'));
  await tap(by.id('header-back'));

  await see(by.text(/^Shared with me$/i));
  await expectSpoken(by.id('song-row'), /^Together, Private, 2 participants/);
});
