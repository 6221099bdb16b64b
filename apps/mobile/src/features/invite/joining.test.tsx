import { screen } from '@testing-library/react-native';

import { chooseName, signInWithPassword, tap, type } from '../../../test/actions.ts';
import { createPerson, uniqueEmail } from '../../../test/person.ts';
import { launchApp } from '../../../test/phone.tsx';
import { codeIn, linkIn, mailTo } from '../../../test/server.ts';
import { inviteByEmail, revokeInvitation } from '../../api/invitations.ts';
import { orThrow } from '../../api/orThrow.ts';

async function inviteFriend() {
  const [creator, friend] = await Promise.all([createPerson('Creator'), createPerson('Friend')]);
  const song = await creator.createSong({ title: 'Together' });
  const invitation = await orThrow(inviteByEmail(creator.http, song.id, friend.email));

  return { creator, friend, invitation, mail: await mailTo(friend.email, /invited you/) };
}

function findSongInEditor() {
  return screen.findByRole('heading', { name: 'Together' });
}

test('an invitation opened while signed in lands in the song', async () => {
  const { friend, mail } = await inviteFriend();
  const phone = launchApp({ signedInAs: friend });
  await tap('Account');

  phone.openLink(linkIn(mail));

  expect(await findSongInEditor()).toBeOnTheScreen();
});

test("the mail's code joins the song, in whatever case it is typed", async () => {
  const { friend, mail } = await inviteFriend();
  launchApp({ signedInAs: friend });

  await tap('Join with a code');
  await type('Invitation code', codeIn(mail).toLowerCase());
  await tap('Join song');

  expect(await findSongInEditor()).toBeOnTheScreen();
});

test('a pending invitation survives the app closing during a sign-in by link', async () => {
  const { mail } = await inviteFriend();
  const email = uniqueEmail('newcomer');
  const phone = launchApp({ link: linkIn(mail) });
  await tap('With e-mail link');
  await type('E-mail', email);
  await tap('Send me a link');

  phone.restart(linkIn(await mailTo(email, /Sign in/)));
  await chooseName('Newcomer');

  expect(await findSongInEditor()).toBeOnTheScreen();
});

test('a mistyped address does not use up the invitation', async () => {
  const { friend, mail } = await inviteFriend();
  launchApp({ link: linkIn(mail) });
  await signInWithPassword(uniqueEmail('mistyped'));

  await tap('Wrong address?');
  await signInWithPassword(friend.email);

  expect(await findSongInEditor()).toBeOnTheScreen();
});

test('a revoked invitation says so', async () => {
  const { creator, friend, invitation, mail } = await inviteFriend();
  await orThrow(revokeInvitation(creator.http, invitation));

  launchApp({ signedInAs: friend, link: linkIn(mail) });

  expect(await screen.findByText('This invitation was withdrawn.')).toBeOnTheScreen();
});
