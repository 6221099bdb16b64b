import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { codeIn, linkIn, tokenIn, waitForMail } from '../../test/readMail.ts';
import { signedInBy, TEST_PASSWORD, uniqueEmail } from '../../test/testClient.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

async function askForLink(email: string) {
  await server.anonymous.post('/auth/magic', { email });
  return waitForMail(server.inboxUrl, email, /Sign in/);
}

function redeem(proof: object, client = server.anonymous) {
  return client.post('/auth/magic/redeem', proof);
}

function logIn(email: string, password = TEST_PASSWORD) {
  return server.anonymous.post('/auth/login', { email, password });
}

describe('a magic link', () => {
  test('creates a confirmed account with no password', async () => {
    const email = uniqueEmail('friend');
    const mail = await askForLink(email);

    const reply = await redeem({ token: tokenIn(mail) });

    expect(reply.json()).toMatchObject({
      created: true,
      user: { email, isEmailConfirmed: true, hasPassword: false },
    });
  });

  test('has a code that signs in as it is shown in the mail', async () => {
    const email = uniqueEmail('friend');
    const mail = await askForLink(email);

    const reply = await redeem({ email, code: codeIn(mail) });

    expect(reply.json()).toMatchObject({ user: { email } });
  });

  test('has a code that is of no use with another address', async () => {
    const mail = await askForLink(uniqueEmail('stranger'));

    const reply = await redeem({ email: uniqueEmail('friend'), code: codeIn(mail) });

    expect(reply.json()).toMatchObject({ code: 'wrong_code' });
  });

  test('is used up by its code', async () => {
    const email = uniqueEmail('friend');
    const mail = await askForLink(email);
    await redeem({ email, code: codeIn(mail) });

    const reply = await redeem({ token: tokenIn(mail) });

    expect(reply.json()).toMatchObject({ code: 'link_expired' });
  });

  test('admits one of two people who redeem it at the same moment', async () => {
    const token = tokenIn(await askForLink(uniqueEmail('friend')));

    const replies = await Promise.all([redeem({ token }), redeem({ token })]);

    expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([200, 410]);
  });

  test('is not used up by fetching its page', async () => {
    const mail = await askForLink(uniqueEmail('friend'));
    const page = await fetch(linkIn(mail));

    const reply = await redeem({ token: tokenIn(mail) });

    expect([page.status, reply.statusCode]).toEqual([200, 200]);
  });

  test('stops working after 15 minutes', async () => {
    const mail = await askForLink(uniqueEmail('friend'));
    await sql`update mailed_links set expires_at = expires_at - interval '15 minutes'`.execute(
      server.database.asOwner,
    );

    const reply = await redeem({ token: tokenIn(mail) });

    expect(reply.json()).toMatchObject({ code: 'link_expired' });
  });

  test('is stored with neither its token nor its code', async () => {
    const mail = await askForLink(uniqueEmail('friend'));

    const stored = JSON.stringify(
      await server.database.asOwner.selectFrom('mailedLinks').selectAll().execute(),
    );

    expect(stored).not.toContain(tokenIn(mail));
    expect(stored).not.toContain(codeIn(mail).replace(' ', ''));
  });

  test("is written in the account's language, whatever the asking phone's", async () => {
    const friend = await server.signUp('friend');
    await friend.patch('/me', { language: 'it' });

    await server.anonymous.post('/auth/magic', { email: friend.email, language: 'en' });

    const mail = await waitForMail(server.inboxUrl, friend.email, /Accedi|Sign in/);
    expect(mail.subject).toBe('Accedi a Stepjam');
  });
});

describe('an address that was registered with a password', () => {
  test('keeps its password when confirmed from inside the account', async () => {
    const friend = await server.signUp('friend');
    const mail = await waitForMail(server.inboxUrl, friend.email, /Confirm/);

    await redeem({ token: tokenIn(mail) }, friend);

    const reply = await friend.get('/me');
    expect(reply.json()).toMatchObject({ isEmailConfirmed: true, hasPassword: true });
  });

  test('keeps its password and sign-ins through later links, once confirmed', async () => {
    const friend = await server.signUp('friend');
    const confirmation = await waitForMail(server.inboxUrl, friend.email, /Confirm/);
    await redeem({ token: tokenIn(confirmation) }, friend);

    await redeem({ token: tokenIn(await askForLink(friend.email)) });

    const reply = await friend.get('/me');
    expect(reply.json()).toMatchObject({ hasPassword: true });
  });

  test('shuts out whoever registered it when its owner signs in by link', async () => {
    const stranger = await server.signUp('stranger');

    await redeem({ token: tokenIn(await askForLink(stranger.email)) });

    expect((await stranger.get('/me')).statusCode).toBe(401);
    expect((await logIn(stranger.email)).statusCode).toBe(401);
  });

  test('takes no password from a sign-in that its owner is ending at that moment', async () => {
    const stranger = await server.signUp('stranger');
    const token = tokenIn(await askForLink(stranger.email));

    await Promise.all([
      stranger.put('/me/password', { password: 'a way back in' }),
      redeem({ token }),
    ]);

    expect((await logIn(stranger.email, 'a way back in')).statusCode).toBe(401);
  });

  test('takes a new password after a sign-in by link', async () => {
    const { email } = await server.signUp('friend');
    const friend = signedInBy(
      server.app,
      await redeem({ token: tokenIn(await askForLink(email)) }),
    );

    await friend.put('/me/password', { password: 'a new password' });

    expect((await logIn(email, 'a new password')).statusCode).toBe(200);
  });
});
