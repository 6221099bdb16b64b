import { screen } from '@testing-library/react-native';

import { signInWithPassword, tap, type } from '../../../test/actions.ts';
import { createPerson, type Person } from '../../../test/person.ts';
import { launchApp } from '../../../test/phone.tsx';
import { codeIn, linkIn, mailTo } from '../../../test/server.ts';

async function askForLink() {
  const { email } = await createPerson('Creator');
  const phone = launchApp();

  await tap('With e-mail link');
  await type('E-mail', email);
  await tap('Send me a link');
  await screen.findByText('Check your e-mail');

  return { phone, mail: await mailTo(email, /Sign in/) };
}

async function confirmationLinkOf({ email }: Person) {
  return linkIn(await mailTo(email, /Confirm your address/));
}

test('the link signs in while the app is open', async () => {
  const { phone, mail } = await askForLink();

  phone.openLink(linkIn(mail));

  expect(await screen.findByRole('heading', { name: 'Songs' })).toBeOnTheScreen();
});

test('the link signs in when it starts the app', async () => {
  const { phone, mail } = await askForLink();

  phone.restart(linkIn(mail));

  expect(await screen.findByRole('heading', { name: 'Songs' })).toBeOnTheScreen();
});

test('the code signs in, typed as the mail shows it', async () => {
  const { mail } = await askForLink();

  await type('Code', codeIn(mail));
  await tap('Continue');

  expect(await screen.findByRole('heading', { name: 'Songs' })).toBeOnTheScreen();
});

test('a wrong code is named as the cause', async () => {
  await askForLink();

  await type('Code', '0000 0000');
  await tap('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(/code is wrong/);
});

test('a link that was used says so', async () => {
  const { phone, mail } = await askForLink();
  phone.openLink(linkIn(mail));
  await screen.findByRole('heading', { name: 'Songs' });

  phone.openLink(linkIn(mail));

  expect(await screen.findByText('This link no longer works')).toBeOnTheScreen();
});

test('a link opened offline can be tried again', async () => {
  const { phone, mail } = await askForLink();
  phone.goOffline();
  phone.openLink(linkIn(mail));
  await screen.findByText("Can't reach server");

  phone.goOnline();
  await tap('Retry');

  expect(await screen.findByRole('heading', { name: 'Songs' })).toBeOnTheScreen();
});

test('a password that was refused does not stop a link from being sent', async () => {
  const { email } = await createPerson('Creator');
  launchApp();
  await signInWithPassword(email, 'short');
  await screen.findByRole('alert');

  await tap('With e-mail link');
  await tap('Send me a link');

  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
});

test('confirming my address on my own phone keeps my password', async () => {
  const creator = await createPerson('Creator');
  launchApp({ signedInAs: creator, link: await confirmationLinkOf(creator) });
  await screen.findByText('Your address is confirmed.');

  await tap('Account');
  await tap('Sign out');
  await signInWithPassword(creator.email);

  expect(await screen.findByRole('heading', { name: 'Songs' })).toBeOnTheScreen();
});

test("someone else's link switches account only when I agree", async () => {
  const friend = await createPerson('Friend');
  launchApp({ signedInAs: await createPerson('Creator'), link: await confirmationLinkOf(friend) });

  await tap('Switch account');
  await tap('Account');

  expect(await screen.findByText(friend.email)).toBeOnTheScreen();
});
