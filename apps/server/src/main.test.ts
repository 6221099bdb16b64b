import { once } from 'node:events';
import { request } from 'node:http';

import { Client } from 'pg';
import { expect, test } from 'vitest';

import { useFileResource } from '../test/fileResource.ts';
import { waitForMail } from '../test/readMail.ts';
import { startStack } from '../test/stack.ts';
import { TEST_PASSWORD, uniqueEmail } from '../test/testClient.ts';

const JSON_HEADERS = { 'content-type': 'application/json' };

const stack = useFileResource(async () => {
  const started = await startStack({ LOG_LEVEL: 'silent' });
  return { ...started, close: () => started.stop() };
});

function statusOf(url: string, init?: RequestInit) {
  return fetch(url, init).then(
    ({ status }) => status,
    () => 'refused',
  );
}

test('a request under way at SIGTERM is answered before the process exits cleanly', async () => {
  const server = await stack().startServer();
  const login = request(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { ...JSON_HEADERS, expect: '100-continue' },
  });
  await once(login, 'continue');

  const exitCode = server.stop();
  await expect.poll(() => statusOf(`${server.url}/health`)).toBe('refused');
  login.end(JSON.stringify({ email: uniqueEmail('creator'), password: TEST_PASSWORD }));

  expect(await once(login, 'response')).toMatchObject([{ statusCode: 200 }]);
  expect(await exitCode).toBe(0);
});

test('the process refuses to start on a bad setting', async () => {
  await expect(stack().startServer({ SMTP_URL: '' })).rejects.toThrow('exited');
});

test('mail still goes out after every database connection was cut', async () => {
  const { url, databaseUrl, inboxUrl } = stack();
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(`
    select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = current_database() and usename = user and pid <> pg_backend_pid()`);
  await client.end();
  await expect.poll(() => statusOf(`${url}/ready`)).toBe(200);

  const email = uniqueEmail('friend');
  await fetch(`${url}/auth/magic`, {
    method: 'POST',
    headers: JSON_HEADERS,
    body: JSON.stringify({ email }),
  });

  expect(await waitForMail(inboxUrl, email, /./)).toMatchObject({ subject: 'Sign in to Stepjam' });
});
