import { screen } from '@testing-library/react-native';

import { signInWithPassword, tap, type } from '../../../test/actions.ts';
import { createPerson } from '../../../test/person.ts';
import { launchApp } from '../../../test/phone.tsx';
import { codeIn, mailTo } from '../../../test/server.ts';

async function openAccount() {
  const creator = await createPerson('Creator');
  const phone = launchApp({ signedInAs: creator });
  await tap('Account');

  return { creator, phone };
}

test('the display name can be changed', async () => {
  await openAccount();

  await tap('Change name');
  await type('Display name', '  Drum   Maker ');
  await tap('Save');

  expect(await screen.findByText('Drum Maker')).toBeOnTheScreen();
});

test('a chosen language applies at once, and after a restart offline', async () => {
  const { phone } = await openAccount();
  await tap(/Language/);
  await tap('Italiano');
  await screen.findByText('Lingua');

  phone.goOffline();
  phone.restart();

  expect(await screen.findByRole('heading', { name: 'Brani' })).toBeOnTheScreen();
});

test('a new password signs in', async () => {
  const { creator } = await openAccount();
  await tap('Change password');
  await type('New password', 'boom bap boom boom bap');
  await tap('Save');
  await screen.findByText('Password saved.');

  await tap('Sign out');
  await signInWithPassword(creator.email, 'boom bap boom boom bap');

  expect(await screen.findByRole('heading', { name: 'Songs' })).toBeOnTheScreen();
});

test('an address can be confirmed with a mailed code', async () => {
  const { creator } = await openAccount();

  await tap('Confirm');
  await type('Code', codeIn(await mailTo(creator.email, /Sign in/)));
  await tap('Continue');

  expect(await screen.findByText('Your address is confirmed.')).toBeOnTheScreen();
});

test('after deleting the account, its address starts a new one', async () => {
  const { creator } = await openAccount();

  await tap('Delete account');
  await tap('Delete my account for good');
  await screen.findByText('Your account was deleted.');
  await signInWithPassword(creator.email);

  expect(await screen.findByText('Your new account')).toBeOnTheScreen();
});
