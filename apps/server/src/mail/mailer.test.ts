import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { startInbox } from '../../dev/inbox.ts';
import { freePort } from '../../test/freePort.ts';
import { codeIn, linkIn, tokenIn, waitForMail } from '../../test/readMail.ts';
import { uniqueEmail } from '../../test/testClient.ts';
import { useTestServer } from '../../test/testServer.ts';

const smtpPort = await freePort();
const server = useTestServer({ SMTP_URL: `smtp://127.0.0.1:${smtpPort}`, LOG_LEVEL: 'silent' });

async function bringMailServerUp() {
  const inbox = await startInbox({ smtpPort });
  onTestFinished(() => inbox.stop());
  return inbox.webUrl;
}

async function failedJobs() {
  const query = sql`select from graphile_worker.jobs where last_error is not null`;
  return (await query.execute(server.database.asOwner)).rows;
}

test('a mail has the same link and code as HTML and as text', async () => {
  const inboxUrl = await bringMailServerUp();
  const email = uniqueEmail('friend');

  await server.anonymous.post('/auth/magic', { email });

  const mail = await waitForMail(inboxUrl, email, /Sign in/);
  expect(mail.html).toContain(`href="${linkIn(mail)}"`);
  expect(mail.html).toContain(codeIn(mail));
});

test('a link asked for while the mail server is down arrives later, and works', async () => {
  const email = uniqueEmail('friend');
  await server.anonymous.post('/auth/magic', { email });
  await expect.poll(failedJobs).not.toEqual([]);

  const mail = await waitForMail(await bringMailServerUp(), email, /Sign in/);

  const reply = await server.anonymous.post('/auth/magic/redeem', { token: tokenIn(mail) });
  expect(reply.statusCode).toBe(200);
});

test('signing up works while the mail server is down', async () => {
  const creator = await server.signUp('creator');

  expect((await creator.get('/me')).statusCode).toBe(200);
});
