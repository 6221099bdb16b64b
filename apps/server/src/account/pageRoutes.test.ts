import { expect, test } from 'vitest';

import { linkIn, tokenIn, waitForMail } from '../../test/readMail.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

async function submit(url: string, fields = {}) {
  const reply = await fetch(new URL(url, server.url), {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  return reply.text();
}

async function askToDelete() {
  const creator = await server.signUp('creator');
  await submit('/delete-account', { email: creator.email });
  return { creator, mail: await waitForMail(server.inboxUrl, creator.email, /Delete/) };
}

test('confirming on the mailed page deletes the account', async () => {
  const { creator, mail } = await askToDelete();

  await submit(linkIn(mail));

  expect((await creator.get('/me')).statusCode).toBe(401);
});

test('fetching the mailed page deletes nothing', async () => {
  const { creator, mail } = await askToDelete();

  await fetch(linkIn(mail));

  expect((await creator.get('/me')).statusCode).toBe(200);
});

test('the page does not reveal whether an address has an account', async () => {
  const { email } = await server.signUp('creator');

  const page = await submit('/delete-account', { email });

  expect(page).toBe(await submit('/delete-account', { email: 'nobody@example.com' }));
});

test('a mistyped address comes back in the form', async () => {
  expect(await submit('/delete-account', { email: 'creator@' })).toContain('value="creator@"');
});

test('a sign-in link cannot delete an account', async () => {
  const creator = await server.signUp('creator');
  const mail = await waitForMail(server.inboxUrl, creator.email, /Confirm/);

  expect(await submit(`/delete-account/${tokenIn(mail)}`)).toContain('no longer works');
});

test('a deletion link cannot sign in', async () => {
  const { mail } = await askToDelete();

  const reply = await server.anonymous.post('/auth/magic/redeem', { token: tokenIn(mail) });

  expect(reply.json()).toMatchObject({ code: 'link_expired' });
});
