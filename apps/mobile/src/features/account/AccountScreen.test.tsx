import { screen, waitFor } from '@testing-library/react-native';

import { signInWithPassword, tap, type } from '../../../test/actions.ts';
import { createPerson } from '../../../test/person.ts';
import { launchApp } from '../../../test/phone.tsx';
import { codeIn, mailTo } from '../../../test/server.ts';
import { getAccount } from '../../api/auth.ts';
import { orThrow } from '../../api/orThrow.ts';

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

describe('a language chosen offline', () => {
  async function chooseItalianOffline() {
    const opened = await openAccount();
    opened.phone.goOffline();

    await tap(/Language/);
    await tap('Italiano');
    await screen.findByText('Lingua');
    return opened;
  }

  test('outlasts a restart', async () => {
    const { phone } = await chooseItalianOffline();

    phone.restart();

    expect(await screen.findByRole('heading', { name: 'Brani' })).toBeOnTheScreen();
  });

  test('reaches the server once the phone is online', async () => {
    const { creator, phone } = await chooseItalianOffline();
    phone.restart();

    phone.goOnline();

    await waitFor(async () =>
      expect(await orThrow(getAccount(creator.http))).toMatchObject({ language: 'it' }),
    );
  });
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
