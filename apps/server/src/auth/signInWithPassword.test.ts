import { expect, test } from 'vitest';

import { signIn, TEST_PASSWORD, uniqueEmail } from '../../test/testClient.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

function logIn(email: string, password = TEST_PASSWORD) {
  return server.anonymous.post('/auth/login', { email, password });
}

test('the first sign-in creates an account with no name yet', async () => {
  const email = uniqueEmail('creator');

  const reply = await logIn(email);

  expect(reply.json()).toMatchObject({
    created: true,
    user: { email, displayName: '', hasPassword: true, isEmailConfirmed: false },
  });
});

test('an address in capitals with stray spaces reaches the same account', async () => {
  const creator = await server.signUp('creator');

  const reply = await logIn(` ${creator.email.toUpperCase()} `);

  expect(reply.json()).toMatchObject({ created: false, user: { id: creator.id } });
});

test('a wrong password is refused', async () => {
  const creator = await server.signUp('creator');

  const reply = await logIn(creator.email, 'not the password');

  expect(reply.statusCode).toBe(401);
  expect(reply.json()).toMatchObject({ code: 'wrong_password' });
});

test('an accented password works however the keyboard composes it', async () => {
  const email = uniqueEmail('creator');
  await logIn(email, 'perché no'.normalize('NFC'));

  const reply = await logIn(email, 'perché no'.normalize('NFD'));

  expect(reply.statusCode).toBe(200);
});

test('two first sign-ins at once share one account', async () => {
  const email = uniqueEmail('creator');

  const [phone, tablet] = await Promise.all([signIn(server.app, email), signIn(server.app, email)]);

  expect(phone.id).toBe(tablet.id);
});

test('a password is stored as an argon2 hash', async () => {
  const creator = await server.signUp('creator');

  const user = await server.database.asOwner
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', creator.id)
    .executeTakeFirstOrThrow();

  expect(user.passwordHash).toMatch(/^\$argon2id\$/);
});

test('a bearer token is not stored', async () => {
  const creator = await server.signUp('creator');

  const sessions = await server.database.asOwner
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', creator.id)
    .execute();

  expect(sessions).toHaveLength(1);
  expect(JSON.stringify(sessions)).not.toContain(creator.token);
});
