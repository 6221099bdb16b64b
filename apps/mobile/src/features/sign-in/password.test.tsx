import { screen } from '@testing-library/react-native';

import { chooseName, signInWithPassword, tap } from '../../../test/actions.ts';
import { createPerson, uniqueEmail } from '../../../test/person.ts';
import { launchApp } from '../../../test/phone.tsx';

test('a first sign-in shows the address, asks for a name, and leads to Songs', async () => {
  const email = uniqueEmail('creator');
  launchApp();

  await signInWithPassword(` ${email.toUpperCase()} `);
  expect(await screen.findByText(email)).toBeOnTheScreen();
  await chooseName('Creator');

  expect(await screen.findByRole('button', { name: 'Create your first song' })).toBeOnTheScreen();
});

test('"Wrong address?" goes back to Sign In', async () => {
  launchApp();
  await signInWithPassword(uniqueEmail('mistyped'));

  await tap('Wrong address?');

  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('');
});

test('a sign-in outlasts a restart', async () => {
  const creator = await createPerson('Creator');
  const phone = launchApp();
  await signInWithPassword(creator.email);
  await screen.findByRole('heading', { name: 'Songs' });

  phone.restart();

  expect(await screen.findByRole('heading', { name: 'Songs' })).toBeOnTheScreen();
});

test('the token is kept out of ordinary storage', async () => {
  const creator = await createPerson('Creator');
  const { keyValueStore } = launchApp({ signedInAs: creator });
  await screen.findByText('No songs yet');

  const stored = keyValueStore.getAllKeysSync().map((key) => key + keyValueStore.getItemSync(key));

  expect(stored).not.toHaveLength(0);
  expect(stored.join()).not.toContain(creator.token);
});

test('a wrong password is named as the cause', async () => {
  const creator = await createPerson('Creator');
  launchApp();

  await signInWithPassword(creator.email, 'not the password');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Wrong password/);
});

test('each field that breaks its rule says so', async () => {
  launchApp();

  await signInWithPassword('creator@', 'short');

  expect(await screen.findByText(/Enter a whole address/)).toBeOnTheScreen();
  expect(await screen.findByText('Use 8 to 256 characters.')).toBeOnTheScreen();
});

test('an unreachable server offers a retry, which signs in with what was typed', async () => {
  const creator = await createPerson('Creator');
  const phone = launchApp();
  phone.goOffline();
  await signInWithPassword(creator.email);
  await screen.findByText("Can't reach server");

  phone.goOnline();
  await tap('Retry');

  expect(await screen.findByRole('heading', { name: 'Songs' })).toBeOnTheScreen();
});

test('an Italian phone is greeted in Italian', async () => {
  launchApp({ services: { languageTags: ['de-CH', 'it-CH', 'en-GB'] } });

  expect(await screen.findByRole('button', { name: 'Continua' })).toBeOnTheScreen();
});
